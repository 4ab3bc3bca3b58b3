import { hasOpenProblem } from '@fitness/domain/rules/timeline';
import type { QueuedRequest } from '@fitness/domain/schemas/queue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestActions } from './RequestActions';
import { RequestSignals } from './RequestSignals';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { faceValueOf } from '../../i18n/money';
import { colors } from '../../theme/tokens';
import { Timeline } from '../rewards/Timeline';
import { Card } from '../ui/Card';
import { CoinPill } from '../ui/CoinPill';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { request: QueuedRequest; selected: boolean; hasMoved: boolean; onSelect: () => void };

export function RequestCard({ request, selected, hasMoved, onSelect }: Props): ReactElement {
  const { title, memberName, status } = request;
  return (
    <Card>
      <Row>
        {status === 'pending' && (
          <IconButton
            role="checkbox"
            aria-checked={selected}
            icon={selected ? 'checkbox' : 'square-outline'}
            ground={colors.card}
            label={t('admin.queue.select', { title, name: memberName })}
            onPress={onSelect}
          />
        )}
        <View style={styles.lines}>
          <Text variant="title">{title}</Text>
          <Text variant="note">{memberName}</Text>
          <Text variant="note">
            {[faceValueOf(request), formatInstant(request.createdAt)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <CoinPill coins={request.coins} />
      </Row>
      <RequestSignals request={request} />
      {status === 'fulfilled' && <Timeline redemption={request} />}
      {[request.address, request.note, request.reason].map(
        (text, index) =>
          text && (
            <Text key={index} selectable>
              {text}
            </Text>
          ),
      )}
      {hasOpenProblem(request) && (
        <Notice
          accent="amber"
          icon="flag"
          text={t('admin.queue.problem', { problem: request.problem ?? '' })}
        />
      )}
      <RequestActions request={request} hasMoved={hasMoved} />
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1 } });
