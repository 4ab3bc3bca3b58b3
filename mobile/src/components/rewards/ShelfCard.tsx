import { obstacleTo } from '@fitness/domain/rules/eligibility';
import { LOW_STOCK } from '@fitness/domain/rules/giftCodes';
import { brandOf, type Shelf } from '@fitness/domain/rules/shelves';
import type { Standing } from '@fitness/domain/schemas/rewards';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RewardArt } from './RewardArt';
import { t } from '../../i18n';
import { faceValueOf } from '../../i18n/money';
import { reasonAgainst } from '../../i18n/obstacles';
import { accents, colors, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { CoinPill } from '../ui/CoinPill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { shelf: Shelf; standing: Standing };

export function ShelfCard({ shelf: { rewards }, standing }: Props): ReactElement {
  const navigation = useNavigation();
  const shown =
    rewards.find((reward) => !obstacleTo(reward, standing)) ??
    rewards.find(({ stock }) => stock > 0) ??
    rewards[0];
  const [from, to] = [rewards[0], rewards.at(-1) ?? rewards[0]].map(faceValueOf);
  const reason = reasonAgainst(shown, standing, true);
  return (
    <Card
      style={styles.card}

      onPress={() => navigation.navigate('Reward', { id: shown.id })}
    >
      <RewardArt
        reward={shown}
        height={96}
        caption={from && to && from !== to ? t('rewards.range', { from, to }) : (from ?? null)}
      />
      <Text variant="title" numberOfLines={2}>
        {brandOf(shown)}
      </Text>
      <Row wrap>
        <CoinPill coins={shown.coinCost} />
      </Row>
      <Text variant="note" color={reason ? colors.muted : accents.green.text}>
        {reason ??
          (shown.stock <= LOW_STOCK ? t('rewards.stockLeft', { count: shown.stock }) : t('rewards.ready'))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: space.md, gap: space.sm, justifyContent: 'flex-start' },
});
