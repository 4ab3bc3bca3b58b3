import { COACH_QUOTA } from '@fitness/domain/rules/coaching';
import { TIERS, type Tier } from '@fitness/domain/rules/prices';
import { useState, type ReactElement } from 'react';

import { BillingNotice } from '../../components/billing/BillingNotice';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Fact } from '../../components/ui/Fact';
import { Failure } from '../../components/ui/Failure';
import { Headline } from '../../components/ui/Headline';
import { Icon } from '../../components/ui/Icon';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useProfile, useServiceInfo } from '../../hooks/accounts/useProfile';
import { useOffers, usePurchase, useRestore } from '../../hooks/billing/useBilling';
import { t } from '../../i18n';
import { monthlyPrice } from '../../i18n/money';
import { accents } from '../../theme/tokens';

export function PaywallScreen(): ReactElement {
  const held = useProfile().data?.tier;
  const available = useServiceInfo().data?.billing === 'local';
  const offers = useOffers();
  const purchase = usePurchase();
  const restore = useRestore();
  const [chosen, setChosen] = useState<(typeof offers)[number]>();
  return (
    <Screen>
      <BillingNotice />

      {TIERS.map((tier) => {
        const offer = offers.find(({ id }) => id === tier);
        const name = t(`billing.tiers.${tier}`);
        const perks = [
          t('billing.perks.all'),
          t('billing.perks.coach', { count: COACH_QUOTA[tier] }),
          ...(tier === 'elite' ? [t('billing.perks.freeze')] : []),
        ];
        return (
          <Card key={tier}>
            <Headline
              icon={tier === 'free' ? 'leaf' : 'diamond'}
              accent={tier === 'elite' ? 'amber' : 'indigo'}
              title={name}
              note={monthlyPrice(offer?.cents ?? 0)}
            >
              {tier === held && <Pill accent="green" icon="checkmark" label={t('billing.current')} />}
            </Headline>
            {perks.map((perk) => (
              <Row key={perk}>
                <Icon name="checkmark" size={16} color={accents.green.text} />
                <Text variant="note">{perk}</Text>
              </Row>
            ))}
            {available && offer && tier !== held && (
              <Button
                label={t('billing.choose', { name })}
                onPress={() => {
                  purchase.reset();
                  setChosen(offer);
                }}
              />
            )}
          </Card>
        );
      })}
      {available && <Text variant="note">{t('billing.renews')}</Text>}
      <Failure of={restore} />
      {available && (
        <Button
          look="soft"
          label={t('billing.restore')}
          busy={restore.isPending}
          onPress={() => restore.mutate()}
        />
      )}
      {chosen && (
        <ConfirmSheet
          title={t('billing.choose', { name: t(`billing.tiers.${chosen.id as Tier}`) })}
          action={t('billing.buy')}
          status={purchase}
          onConfirm={() => purchase.mutate(chosen, { onSuccess: () => setChosen(undefined) })}
          onClose={() => setChosen(undefined)}
        >
          <Fact label={t('billing.price')} value={monthlyPrice(chosen.cents)} />
          {held && held !== 'free' && (
            <Text>{t('billing.replaces', { name: t(`billing.tiers.${held}`) })}</Text>
          )}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
