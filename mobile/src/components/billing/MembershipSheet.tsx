import { MEMBERSHIP_CENTS } from '@fitness/domain/rules/prices';
import type { Community } from '@fitness/domain/schemas/communities';
import type { ReactElement } from 'react';

import { BillingNotice } from './BillingNotice';
import { useServiceInfo } from '../../hooks/accounts/useProfile';
import { usePurchase } from '../../hooks/billing/useBilling';
import { t } from '../../i18n';
import { monthlyPrice } from '../../i18n/money';
import { Button } from '../ui/Button';
import { Fact } from '../ui/Fact';
import { Failure } from '../ui/Failure';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type Props = {
  community: Pick<Community, 'id' | 'name' | 'priceTier'>;
  onJoined: () => void;
  onClose: () => void;
};

export function MembershipSheet({
  community: { id, name, priceTier },
  onJoined,
  onClose,
}: Props): ReactElement {
  const purchase = usePurchase();
  const available = useServiceInfo().data?.billing === 'local';
  const cents = MEMBERSHIP_CENTS[priceTier];
  return (
    <Sheet title={t('billing.joinTitle', { name })} onClose={onClose}>
      <Fact label={t('billing.price')} value={monthlyPrice(cents)} />
      {available && <Text variant="note">{t('billing.renews')}</Text>}
      <BillingNotice />
      <Failure of={purchase} />
      {available && (
        <Button
          label={t('billing.buy')}
          busy={purchase.isPending}
          onPress={() => purchase.mutate({ id: `community:${id}`, cents }, { onSuccess: onJoined })}
        />
      )}
    </Sheet>
  );
}
