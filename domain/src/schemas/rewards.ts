import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, day, id, idInput, instant, instantInput, pageOf, pageQuery, paragraph } from './fields.ts';
import { CATEGORIES, DELIVERIES, REWARD_KINDS } from '../rules/shelves.ts';

export const REDEMPTION_STATUSES = ['pending', 'fulfilled', 'rejected'] as const;

const face = {
  title: z.string(),
  kind: z.enum(REWARD_KINDS),
  category: z.enum(CATEGORIES),
  faceCents: z.number().nullable().describe('The face value, in hundredths of the currency'),
  currency: z.string().nullable(),
  delivery: z.enum(DELIVERIES),
  instructions: z.string().describe('How to use it'),
};

export const reward = z.object({
  id,
  ...face,
  brand: z.string().describe('Rewards of one brand share a card'),
  imageUrl: z.string().nullable(),
  coinCost: z.number(),
  stock: z.number(),
  minLevel: z.number(),
  countries: z.array(z.string()).describe('Empty where it can be used anywhere'),
  terms: z.string(),
  arrival: z.string().describe('When to expect it'),
  archived: z.boolean(),
  createdAt: instant,
});
export type Reward = z.infer<typeof reward>;

export const redemption = z.object({
  id,
  userId: id,
  rewardId: id,
  clientId: z.string(),
  ...face,
  coins: z.number(),
  status: z.enum(REDEMPTION_STATUSES),
  note: z.string().nullable().describe("The operator's tracking note"),
  reason: z.string().nullable().describe('Why it was rejected'),
  cancelled: z.boolean().describe('The member rejected it'),
  codesSent: z.number().describe('Above 1 after a replacement'),
  expiresOn: day.nullable().describe("The code's last valid day"),
  revealedAt: instant.nullable().describe('When the member first saw the current code'),
  usedAt: instant.nullable(),
  problem: z.string().nullable().describe("The member's report that it doesn't work"),
  reportedAt: instant.nullable(),
  answer: z.string().nullable().describe("The operator's reply to the report"),
  answeredAt: instant.nullable(),
  replacedAt: instant.nullable(),
  unseen: z.boolean().describe('An operator has changed it since the member last looked'),
  createdAt: instant,
  endedAt: instant.nullable(),
  updatedAt: instant.nullable().describe("The operator's last change"),
});
export type Redemption = z.infer<typeof redemption>;

const revealedCode = z.object({
  code: z.string().nullable(),
  pin: z.string().nullable(),
  link: z.string().nullable(),
});
export type RevealedCode = z.infer<typeof revealedCode>;

const standing = z.object({
  coins: z.number(),
  level: z.number(),
  country: z.string().nullable(),
  paused: z.boolean(),
  recentRequests: z.array(instant).describe('Those that count towards the weekly limit, oldest first'),
  savingFor: reward.nullable(),
  coinsADay: z.number().nullable().describe('Null with too little history'),
  unseenRequests: z.number(),
});
export type Standing = z.infer<typeof standing>;

export const rewardEndpoints = {
  'GET /rewards': { summary: 'The catalog', query: pageQuery, response: pageOf(reward) },
  'GET /me/standing': { summary: 'What decides whether one can redeem', response: standing },
  'POST /redemptions': {
    summary: 'Redeem a reward at the price that was shown',
    body: z.object({
      clientId,
      rewardId: idInput,
      coinCost: z.int().min(0),
      address: paragraph(10, 500).optional().describe('Where to send an item'),
    }),
    response: redemption,
  },
  'GET /redemptions': {
    summary: "One's own requests, newest first",
    query: pageQuery.extend({ clientId: idInput.optional() }),
    response: pageOf(redemption),
  },
  'POST /redemptions/seen': {
    summary: 'Clear the badge for changes up to an instant',
    body: z.object({ through: instantInput }),
  },
  'POST /redemptions/:id/cancel': { summary: 'Cancel a pending request, for a refund', response: redemption },
  'POST /redemptions/:id/reveal': {
    summary: "Show a fulfilled request's code to its owner",
    response: revealedCode,
  },
  'PUT /redemptions/:id/used': {
    summary: 'Mark a code as used, or not',
    body: z.object({ used: z.boolean() }),
    response: redemption,
  },
  'POST /redemptions/:id/report': {
    summary: "Tell the operator that it doesn't work",
    body: z.object({ problem: paragraph(1, 500) }),
    response: redemption,
  },
} as const satisfies Endpoints;
