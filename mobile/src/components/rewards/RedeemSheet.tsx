import { WEEKLY_REDEMPTIONS } from '@fitness/domain/rules/eligibility';
import { ADDRESS_KEPT_DAYS } from '@fitness/domain/rules/giftCodes';
import type { Reward, Standing } from '@fitness/domain/schemas/rewards';
import { useState, type ReactElement } from 'react';

import { useRedeem } from '../../hooks/rewards/useRedeem';
import { t } from '../../i18n';
import { buzzSuccess } from '../../services/device/haptics';
import { isRefusal } from '../../services/failure';
import { announce } from '../../services/toasts';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Fact } from '../ui/Fact';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

type Props = { reward: Reward; standing: Standing; onRedeemed: () => void; onClose: () => void };

const MIN_ADDRESS_LENGTH = 10;

export function RedeemSheet({ reward, standing, onRedeemed, onClose }: Props): ReactElement {
  // After a lost reply the balance has already fallen; the sum on show stays the one that was agreed.
  const [{ coins, recentRequests }] = useState(standing);
  const [agreedPrice, setAgreedPrice] = useState(reward.coinCost);
  const [address, setAddress] = useState('');
  const [tried, setTried] = useState(false);
  const redeem = useRedeem({ ...reward, coinCost: agreedPrice });
  const isItem = reward.kind === 'item';
  const lacksAddress = isItem && address.trim().length < MIN_ADDRESS_LENGTH;

  function confirm(): void {
    setTried(true);
    if (lacksAddress) return;
    redeem.mutate(isItem ? address : undefined, {
      onSuccess() {
        buzzSuccess();
        announce('success', t('rewards.requested', reward));
        onRedeemed();
      },
      // The price on show changes only together with the refusal that says so.
      onError(error) {
        if (isRefusal(error) && error.problem?.code === 'price_changed')
          setAgreedPrice(Number(error.problem.coinCost));
      },
    });
  }

  return (
    <ConfirmSheet
      title={t('rewards.confirm', { title: reward.title })}
      action={t('rewards.redeem')}
      status={redeem}
      unsaved={address.trim() !== ''}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Fact label={t('rewards.yourCoins')} value={coins.toLocaleString()} />
      <Fact label={t('rewards.price')} value={`−${agreedPrice.toLocaleString()}`} />
      <Fact
        label={t('rewards.after')}
        value={
          coins < agreedPrice
            ? t('rewards.obstacles.short', { count: agreedPrice - coins })
            : (coins - agreedPrice).toLocaleString()
        }
      />
      <Fact
        label={t('rewards.requestsLeft')}
        value={t('rewards.afterThis', { count: WEEKLY_REDEMPTIONS - recentRequests.length - 1 })}
      />
      {isItem && (
        <>
          <Field
            multiline
            label={t('rewards.address')}
            autoComplete="street-address"
            maxLength={500}
            value={address}
            error={tried && lacksAddress ? t('rewards.addressShort') : undefined}
            onChangeText={setAddress}
          />
          <Text variant="note">{t('rewards.addressHelp', { days: ADDRESS_KEPT_DAYS })}</Text>
        </>
      )}
      <Text variant="note">{t('rewards.confirmHelp')}</Text>
    </ConfirmSheet>
  );
}
