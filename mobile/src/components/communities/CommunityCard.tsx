import { MEMBERSHIP_CENTS } from '@fitness/domain/rules/prices';
import type { Community } from '@fitness/domain/schemas/communities';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { monthlyPrice } from '../../i18n/money';
import { kindLooks } from '../../theme/kinds';
import { radius } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Picture } from '../ui/Picture';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = PropsWithChildren<{ community: Community; onPress?: () => void }>;

export function CommunityCard({ community, onPress, children }: Props): ReactElement {
  const { name, creatorName, memberCount, priceTier, kinds, description } = community;
  const price = priceTier === 'free' ? t('communities.free') : monthlyPrice(MEMBERSHIP_CENTS[priceTier]);
  return (
    <Card onPress={onPress}>
      {community.coverUrl && <Picture url={community.coverUrl} style={styles.cover} />}
      <Headline
        {...kindLooks[kinds[0] ?? 'custom']}
        title={name}
        note={t('communities.by', { name: creatorName })}
      >
        {community.membership === 'active' && (
          <Pill accent="green" icon="checkmark" label={t('communities.joined')} />
        )}
      </Headline>
      {description !== '' && (
        <Text variant="note" numberOfLines={onPress && 2}>
          {description}
        </Text>
      )}
      <Row wrap>
        <Pill accent="grey" icon="people" label={t('communities.members', { count: memberCount })} />
        <Pill accent={priceTier === 'free' ? 'indigo' : 'amber'} label={price} />
        {community.membership === 'lapsed' && <Pill accent="red" label={t('communities.lapsed')} />}
        {community.hidden && <Pill accent="red" label={t('creator.hidden')} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { height: 120, borderRadius: radius.button } });
