import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, id, idInput, instant, pageOf, pageQuery } from './fields.ts';

export const REWARD_KINDS = ['gift_card', 'item'] as const;
export const DELIVERIES = ['manual', 'pool'] as const;
export const REWARD_CATEGORIES = ['food', 'shopping', 'entertainment', 'gear', 'wellness', 'other'] as const;
export const REDEMPTION_STATUSES = ['pending', 'fulfilled', 'rejected'] as const;

export const address = z.object({
  name: z.string(),
  street: z.string(),
  city: z.string(),
  postalCode: z.string(),
  country: z.string(),
});
export type Address = z.infer<typeof address>;

export const reward = z.object({
  id,
  title: z.string(),
  brand: z.string().describe('Rewards of one brand are its denominations'),
  category: z.enum(REWARD_CATEGORIES),
  kind: z.enum(REWARD_KINDS),
  delivery: z.enum(DELIVERIES),
  coinCost: z.number(),
  stock: z.number(),
  faceValue: z.number().nullable().describe("In the currency's minor unit"),
  currency: z.string().nullable(),
  countries: z.array(z.string()).describe('ISO 3166 codes; empty means anywhere'),
  minLevel: z.number(),
  terms: z.string(),
  howToUse: z.string(),
  expectedDelivery: z.string(),
  imageUrl: z.string().nullable(),
});
export type Reward = z.infer<typeof reward>;

export const redemption = z.object({
  id,
  userId: id,
  rewardId: id,
  clientId: z.string(),
  title: z.string(),
  kind: z.enum(REWARD_KINDS),
  faceValue: z.number().nullable(),
  currency: z.string().nullable(),
  coins: z.number(),
  status: z.enum(REDEMPTION_STATUSES),
  note: z.string().nullable().describe("The operator's tracking note"),
  reason: z.string().nullable().describe('Why it was rejected'),
  cancelled: z.boolean().describe('The member rejected it'),
  createdAt: instant,
  endedAt: instant.nullable(),
});
export type Redemption = z.infer<typeof redemption>;

const revealedCode = z.object({ code: z.string().nullable(), pin: z.string().nullable(), link: z.string().nullable() });
export type RevealedCode = z.infer<typeof revealedCode>;

export const rewardEndpoints = {
  'GET /rewards': { summary: 'The catalog', query: pageQuery, response: pageOf(reward) },
  'POST /redemptions': {
    summary: 'Redeem a reward at the price that was shown',
    body: z.object({ clientId, rewardId: idInput, coinCost: z.int().min(0) }),
    response: redemption,
  },
  'GET /redemptions': { summary: "One's own requests, newest first", query: pageQuery, response: pageOf(redemption) },
  'POST /redemptions/:id/cancel': { summary: 'Cancel a pending request, for a refund', response: redemption },
  'POST /redemptions/:id/reveal': { summary: "Show a fulfilled request's code to its owner", response: revealedCode },
} as const satisfies Endpoints;
