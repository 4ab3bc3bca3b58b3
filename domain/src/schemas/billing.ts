import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, instant, pageOf, pageQuery } from './fields.ts';

const offerId = z.union([
  z.enum(['pro', 'elite']),
  z.templateLiteral(['community:', z.string().min(1).max(80)]),
]);

const subscription = z.object({
  offerId: z.string(),
  communityName: z.string().nullable(),
  cents: z.number(),
  expiresAt: instant,
  renews: z.boolean(),
  renewable: z.boolean().describe('False once its community is hidden, or the server sells nothing'),
});
export type Subscription = z.infer<typeof subscription>;

export const billingEndpoints = {
  'POST /billing/entitlements': {
    summary: 'Record a simulated monthly purchase. Needs BILLING=local.',
    body: z.object({
      clientId,
      offerId,
      cents: z.int().min(0).optional().describe('The price that was shown'),
    }),
  },
  'GET /billing/subscriptions': {
    summary: 'Current subscriptions, all of them simulated',
    query: pageQuery,
    response: pageOf(subscription),
  },
  'DELETE /billing/subscriptions/:id': {
    summary: 'Stop renewing an offer. It lasts to the end of its month.',
  },
} as const satisfies Endpoints;
