import type { OfferId, Tier } from '@fitness/domain/rules/prices';
import type { Subscription } from '@fitness/domain/schemas/billing';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BillingNotice } from '../../components/billing/BillingNotice';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Failure } from '../../components/ui/Failure';
import { Headline } from '../../components/ui/Headline';
import { PagedList } from '../../components/ui/PagedList';
import { usePurchase, useStopRenewing, useSubscriptions } from '../../hooks/billing/useBilling';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { monthlyPrice } from '../../i18n/money';

export function SubscriptionsScreen(): ReactElement {
  const navigation = useNavigation();
  const subscriptions = useSubscriptions();
  const stop = useStopRenewing();
  const resume = usePurchase();
  const card = ({
    offerId: id,
    communityName,
    cents,
    expiresAt,
    renews,
    renewable,
  }: Subscription): ReactElement => (
    <Card>
      <Headline
        icon={communityName ? 'people' : 'diamond'}
        accent="indigo"
        title={communityName ?? t(`billing.tiers.${id as Tier}`)}
        note={`${monthlyPrice(cents)}\n${t(renews ? 'billing.renewsOn' : 'billing.endsOn', { date: formatInstant(expiresAt) })}`}
      />
      {renews && (
        <Button
          look="danger"
          label={t('billing.cancel')}
          disabled={stop.isPending}
          onPress={() => stop.mutate({ params: { id } })}
        />
      )}
      {!renews && renewable && (
        <Button
          look="soft"
          label={t('billing.resume')}
          disabled={resume.isPending}
          onPress={() => resume.mutate({ id: id as OfferId, cents })}
        />
      )}
    </Card>
  );
  return (
    <PagedList
      pages={{ ...subscriptions, data: subscriptions.data?.map((item) => ({ ...item, id: item.offerId })) }}
      render={card}
      blank={<Blank icon="card-outline" title={t('billing.none')} />}
    >
      <BillingNotice />
      <Button label={t('billing.plans')} onPress={() => navigation.navigate('Paywall')} />
      <Failure of={stop} />
      <Failure of={resume} />
    </PagedList>
  );
}
