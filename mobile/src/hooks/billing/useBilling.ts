import type { Route } from '@fitness/domain/schemas/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { BillingOffer } from '../../services/billing';
import { useAccount } from '../accounts/useAccount';
import { SHOWING_MEMBERSHIP } from '../communities/useCommunities';
import { useAction } from '../useApi';

export const SHOWING_PURCHASES: Route[] = [...SHOWING_MEMBERSHIP, 'GET /me', 'GET /billing/subscriptions'];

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
