import { z } from 'zod';

import { KIND_RULES, KINDS, MEALS, SOURCES, unitFitsKind } from '../rules/kinds.ts';
import type { Endpoints } from './endpoint.ts';
import { clientId, day, dayInput, id, idInput, line, pageOf, pageQuery, searchText } from './fields.ts';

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
  coinsStopped: z.boolean().describe("An operator has stopped its community's coins"),
});
export type Challenge = z.infer<typeof challenge>;

export const challengeEndpoints = {
  'GET /challenges': {
    summary: 'Running and upcoming challenges',
    query: pageQuery.extend({
      q: searchText.optional(),
      kind: z.enum(KINDS).optional(),
      communityId: idInput.optional(),
    }),
    response: pageOf(challenge),
  },
  'GET /challenges/:id': { summary: 'One challenge', response: challenge },
  'POST /communities/:id/challenges': {
    summary: "Create a challenge in one's own community",
    access: 'creator',
    body: challengeInput.safeExtend({ clientId }),
    response: challenge,
  },
} as const satisfies Endpoints;
