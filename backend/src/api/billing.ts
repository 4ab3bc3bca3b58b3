import type { Router } from './http/router.ts';
import { recordEntitlement } from '../services/billing/purchasing.ts';
import { listSubscriptions, stopRenewing } from '../services/billing/subscriptions.ts';

export function billingRoutes(route: Router): void {
  route.write('POST /billing/entitlements', (ctx, { body }) => recordEntitlement(ctx, body));
  route.read('GET /billing/subscriptions', (ctx, { query }) => listSubscriptions(ctx, query));
  route.write('DELETE /billing/subscriptions/:id', (ctx, { params }) => stopRenewing(ctx, params.id));
}
