import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, id, idInput, instant, pageOf, pageQuery } from './fields.ts';

export const REWARD_KINDS = ['gift_card', 'item'] as const;
export const DELIVERIES = ['manual'] as const;
export const REDEMPTION_STATUSES = ['pending', 'fulfilled', 'rejected'] as const;

export const reward = z.object({
  id,
  title: z.string(),
  kind: z.enum(REWARD_KINDS),
  delivery: z.enum(DELIVERIES),
  coinCost: z.number(),
  stock: z.number(),
});
export type Reward = z.infer<typeof reward>;

export const redemption = z.object({
  id,
  userId: id,
  rewardId: id,
  clientId: z.string(),
  title: z.string(),
  kind: z.enum(REWARD_KINDS),
  coins: z.number(),
  status: z.enum(REDEMPTION_STATUSES),
  note: z.string().nullable().describe("The operator's tracking note"),
  reason: z.string().nullable().describe('Why it was rejected'),
  cancelled: z.boolean().describe('The member rejected it'),
  createdAt: instant,
  endedAt: instant.nullable(),
});
export type Redemption = z.infer<typeof redemption>;

const revealedCode = z.object({
  code: z.string().nullable(),
  pin: z.string().nullable(),
  link: z.string().nullable(),
});
export type RevealedCode = z.infer<typeof revealedCode>;

export const rewardEndpoints = {
  'GET /rewards': { summary: 'The catalog', query: pageQuery, response: pageOf(reward) },
  'POST /redemptions': {
    summary: 'Redeem a reward at the price that was shown',
    body: z.object({ clientId, rewardId: idInput, coinCost: z.int().min(0) }),
    response: redemption,
  },
  'GET /redemptions': {
    summary: "One's own requests, newest first",
    query: pageQuery,
    response: pageOf(redemption),
  },
  'POST /redemptions/:id/cancel': { summary: 'Cancel a pending request, for a refund', response: redemption },
  'POST /redemptions/:id/reveal': {
    summary: "Show a fulfilled request's code to its owner",
    response: revealedCode,
  },
} as const satisfies Endpoints;
