import type { Route } from '@fitness/domain/schemas/api';
import type { Subscription } from '@fitness/domain/schemas/billing';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { t } from '../../i18n';
import { refresh } from '../../services/account';
import type { BillingOffer } from '../../services/billing';
import { isRefusal } from '../../services/failure';
import { send } from '../../services/http/client';
import { announce } from '../../services/toasts';
import { useAccount } from '../accounts/useAccount';
import { SHOWING_MEMBERSHIP } from '../communities/useCommunities';
import { useAction, usePages, type Action, type Pages } from '../useApi';

export const SHOWING_PURCHASES: Route[] = [
  ...SHOWING_MEMBERSHIP,
  'GET /me',
  'GET /billing/subscriptions',
  'GET /coach/quota',
];

export const useSubscriptions = (): Pages<Subscription> => usePages('GET /billing/subscriptions');
export const useStopRenewing = (): Action<'DELETE /billing/subscriptions/:id'> =>
  useAction('DELETE /billing/subscriptions/:id', SHOWING_PURCHASES);

export function useOffers(): BillingOffer[] {
  return (
    useQuery({ queryKey: ['offers'], queryFn: useAccount().billing.getOffers, networkMode: 'always' }).data ??
    []
  );
}

/** Sends the server what the store has granted, and reads back what the account holds. One that it already has is no error. */
export function useRestore(): UseMutationResult<void, Error, void> {
  const { billing, queries } = useAccount();
  return useMutation({
    async mutationFn() {
      for (const { transactionId: clientId, offerId } of await billing.restore()) {
        await send('POST /billing/entitlements', { body: { clientId, offerId } }).catch((error: unknown) => {
          if (!isRefusal(error)) throw error;
        });
      }
      await send('GET /me');
      await refresh(queries, SHOWING_PURCHASES);
    },
    onSuccess: () => announce('success', t('billing.restored')),
  });
}

/** Buys through `Billing`, and has the server store the entitlement. */
export function usePurchase(): UseMutationResult<void, Error, BillingOffer> {
  const { billing } = useAccount();
  const { mutateAsync } = useAction('POST /billing/entitlements', SHOWING_PURCHASES);
  return useMutation({
    async mutationFn({ id, cents }) {
      const { transactionId, offerId } = await billing.purchase(id);
      await mutateAsync({ body: { clientId: transactionId, offerId, cents } });
    },
  });
}
