import { daysToSave } from '@fitness/domain/rules/saving';
import type { Reward, Standing } from '@fitness/domain/schemas/rewards';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { reasonAgainst } from '../../i18n/obstacles';
import { space } from '../../theme/tokens';
import { Bar } from '../ui/Bar';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Props = { reward: Reward; standing: Standing };

export function SavingGoal({ reward, standing }: Props): ReactElement {
  const { coins, coinsADay } = standing;
  const navigation = useNavigation();
  const label = t('rewards.savingFor', { title: reward.title });
  const days = daysToSave(reward.coinCost - coins, coinsADay);
  const outlook =
    reward.archived || reward.stock < 1 || coins >= reward.coinCost
      ? (reasonAgainst(reward, standing, true) ?? t('rewards.enough'))
      : days !== null && t('rewards.estimate', { count: days });
  return (
    <Tappable style={styles.goal} onPress={() => navigation.navigate('Reward', { id: reward.id })}>
      <Text variant="label">{label}</Text>
      <Bar fraction={coins / reward.coinCost} accent="amber" label={label} />
      <Row spread>
        <Text variant="note">
          {t('rewards.saved', { coins: Math.min(coins, reward.coinCost), price: reward.coinCost })}
        </Text>
        {outlook && <Text variant="note">{outlook}</Text>}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ goal: { gap: space.sm } });
