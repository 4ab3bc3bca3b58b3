import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import {
  clientId,
  day,
  dayInput,
  flagInput,
  id,
  idInput,
  line,
  pageOf,
  pageQuery,
  searchText,
} from './fields.ts';
import { CHALLENGE_ORDERS } from '../rules/browsing.ts';
import { KIND_RULES, KINDS, MEALS, SOURCES, unitFitsKind } from '../rules/kinds.ts';
import { PRICE_TIERS } from '../rules/prices.ts';

export const challengeFields = z.object({
  title: line(3, 60),
  kind: z.enum(KINDS),
  goal: z.number().min(0.01, 'The goal must be at least 0.01'),
  unit: line(1, 20),
  xpReward: z.int().min(5, 'Give from 5 to 100 XP').max(100, 'Give from 5 to 100 XP'),
  coinReward: z.int().min(0, 'Give from 0 to 20 coins').max(20, 'Give from 0 to 20 coins'),
  startDate: dayInput,
  endDate: dayInput.nullish(),
});

export const challengeInput = challengeFields.superRefine(
  ({ kind, unit, goal, startDate, endDate }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const countsMeals = kind === 'nutrition' && unit === 'meals';
    const max = countsMeals ? MEALS.length : KIND_RULES[kind].max;
    if (!unitFitsKind(kind, unit)) refuse('unit', `Use ${KIND_RULES[kind].units.join(' or ')}`);
    if (goal > max) refuse('goal', `The goal can be at most ${max.toLocaleString('en')}`);
    if ((KIND_RULES[kind].whole || countsMeals) && !Number.isInteger(goal))
      refuse('goal', 'Use a whole number');
    if (endDate && endDate < startDate) refuse('endDate', 'The end comes before the start');
  },
);

const terms = z.object({ goal: z.number(), xpReward: z.number(), coinReward: z.number() });

export const challenge = terms.extend({
  id,
  communityId: id,
  communityName: z.string(),
  title: z.string(),
  kind: z.enum(KINDS),
  source: z.enum(SOURCES),
  unit: z.string(),
  startDate: day,
  endDate: day.nullable(),
  earlierTerms: z
    .array(terms.extend({ until: day }))
    .describe('Goals and rewards that hold through an earlier day'),
  participantCount: z.number(),
  priceTier: z.enum(PRICE_TIERS).describe("Its community's"),
  coinsStopped: z.boolean().describe("An operator has stopped its community's coins"),
});
export type Challenge = z.infer<typeof challenge>;

const suggestion = challenge.extend({ reason: z.string() });
export type Suggestion = z.infer<typeof suggestion>;

export const challengeEndpoints = {
  'GET /challenges': {
    summary: "Running and upcoming challenges: those of one's own communities, then all others",
    query: pageQuery.extend({
      q: searchText.optional(),
      kind: z.enum(KINDS).optional(),
      communityId: idInput.optional(),
      tracking: z.enum(['automatic', 'manual']).optional(),
      price: z.enum(['free', 'paid']).optional(),
      upcoming: flagInput.optional(),
      notAdded: flagInput.optional(),
      joined: flagInput.optional().describe("Only one's own communities"),
      sort: z.enum(CHALLENGE_ORDERS).optional().describe('Popular by default'),
    }),
    response: pageOf(challenge),
  },
  'GET /challenges/suggested': {
    summary: 'The best few to add next',
    query: pageQuery.extend({ communityId: idInput.optional() }),
    response: pageOf(suggestion),
  },
  'PUT /challenges/:id/dismissal': { summary: 'Never suggest this one again' },
  'DELETE /challenges/:id/dismissal': { summary: 'Let it be suggested again' },
  'GET /challenges/:id': {
    summary: 'One challenge',
    response: challenge.extend({
      finishRate: z
        .number()
        .nullable()
        .describe('The share of the last 7 days on which people met it; null with too few'),
    }),
  },
  'PATCH /challenges/:id': {
    summary: 'Edit a challenge. Once anyone has added it, new terms apply from the next day.',
    access: 'creator',
    body: challengeFields.partial(),
    response: challenge,
  },
  'DELETE /challenges/:id': {
    summary: 'End a challenge after today',
    access: 'creator',
    response: challenge,
  },
  'POST /communities/:id/challenges': {
    summary: "Create a challenge in one's own community",
    access: 'creator',
    body: challengeInput.safeExtend({ clientId }),
    response: challenge,
  },
} as const satisfies Endpoints;
