import type { Reward } from '@fitness/domain/schemas/rewards';
import { useState, type ReactElement } from 'react';

import { useRedeem } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';

type Props = { reward: Reward; coins: number; onRedeemed: () => void; onClose: () => void };

export function RedeemSheet({ reward, coins, onRedeemed, onClose }: Props): ReactElement {
  const redeem = useRedeem();
  // After a lost reply the balance has already fallen; the sum on show stays the one that was agreed.
  const [before] = useState(coins);
  return (
    <ConfirmSheet
      title={t('rewards.confirm', { title: reward.title })}
      action={t('rewards.redeem')}
      status={redeem}
      onConfirm={() => redeem.mutate(reward, { onSuccess: onRedeemed })}
      onClose={onClose}
    >
      <Fact label={t('rewards.yourCoins')} value={before.toLocaleString()} />
      <Fact label={t('rewards.price')} value={`−${reward.coinCost.toLocaleString()}`} />
      <Fact label={t('rewards.after')} value={(before - reward.coinCost).toLocaleString()} />
      <Text variant="note">{t('rewards.confirmHelp')}</Text>
    </ConfirmSheet>
  );
}
