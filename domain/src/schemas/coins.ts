import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { id, instant, pageOf, pageQuery } from './fields.ts';

export const LEDGER_REASONS = ['challenge', 'bug_report', 'redemption', 'refund'] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

const ledgerRow = z.object({
  id,
  userId: id,
  delta: z.number(),
  reason: z.enum(LEDGER_REASONS),
  refId: z.string(),
  title: z.string().describe('The challenge or reward, as it was named then'),
  withheld: z.number().describe('Coins that the daily cap kept back'),
  balance: z.number().describe('After this row'),
  createdAt: instant,
});
export type LedgerRow = z.infer<typeof ledgerRow>;

const coinMonth = z.object({ month: z.string(), earned: z.number(), spent: z.number() });
export type CoinMonth = z.infer<typeof coinMonth>;

export const coinEndpoints = {
  'GET /me/ledger': {
    summary: 'Every coin movement, newest first',
    query: pageQuery.extend({ reason: z.enum(LEDGER_REASONS).optional() }),
    response: pageOf(ledgerRow),
  },
  'GET /me/ledger/months': {
    summary: 'Coins earned and spent in the last 6 months, oldest first',
    response: z.object({ months: z.array(coinMonth) }),
  },
} as const satisfies Endpoints;
