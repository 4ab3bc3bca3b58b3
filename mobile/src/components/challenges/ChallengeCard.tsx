import { fitOf } from '@fitness/domain/rules/fit';
import { trackOf } from '@fitness/domain/rules/kinds';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AddControl } from './AddControl';
import { ChallengePills } from './ChallengePills';
import type { Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { dailyGoalOf } from '../../i18n/amounts';
import { countedIn } from '../../i18n/fit';
import { kindLooks } from '../../theme/kinds';
import { accents, colors, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Props = { challenge: Challenge; choosing: Choosing; reason?: string; onDismiss?: () => void };

export function ChallengeCard({ challenge, choosing, reason, onDismiss }: Props): ReactElement {
  const navigation = useNavigation();
  const { id, title, kind, communityName, participantCount } = challenge;
  const fit = choosing.habits && fitOf(challenge, choosing.habits);
  const sibling = choosing.today.challenges.find(
    (item) => item.challengeId !== id && trackOf(item.challenge) === trackOf(challenge),
  );
  const note = `${dailyGoalOf(challenge)}\n${communityName} · ${t('choosing.takingPart', { count: participantCount })}`;
  return (
    <Card style={styles.card}>
      <Row>
        <Tappable style={styles.wide} onPress={() => navigation.navigate('Challenge', { id })}>
          <Headline {...kindLooks[kind]} title={title} note={note} />
        </Tappable>
        <AddControl challenge={challenge} choosing={choosing} />
      </Row>
      {reason ? (
        <Row style={styles.reason}>
          <Icon name="sparkles" size={16} color={accents.violet.bright} />
          <Text variant="note" color={colors.text} style={styles.wide}>
            {reason}
          </Text>
          {onDismiss && (
            <IconButton
              once
              icon="close"
              label={t('choosing.dismiss', { title })}
              ink={colors.muted}
              ground={colors.card}
              onPress={onDismiss}
            />
          )}
        </Row>
      ) : (
        fit && fit.label !== 'unknown' && <Text variant="note">{t('choosing.reached', fit)}</Text>
      )}
      {sibling && (
        <Text variant="note">
          {t('choosing.overlaps', { counted: countedIn(challenge), title: sibling.challenge.title })}
        </Text>
      )}
      <ChallengePills challenge={challenge} choosing={choosing} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm }, wide: { flex: 1 }, reason: { gap: space.sm } });
