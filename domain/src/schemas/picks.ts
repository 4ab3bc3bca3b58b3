import { z } from 'zod';

import { challenge } from './challenges.ts';
import type { Endpoints } from './endpoint.ts';
import { clockTime, id, idInput, instantInput } from './fields.ts';
import { outcome } from './progress.ts';

const when = z.object({ occurredAt: instantInput.optional() });

const advice = z.object({
  challengeId: id,
  direction: z.enum(['up', 'down']),
  reached: z.number(),
  days: z.number(),
  next: challenge,
});
export type Advice = z.infer<typeof advice>;

const result = z.object({ challengeId: id, reached: z.number(), days: z.number() });

export const pickEndpoints = {
  'GET /me/challenges/review': {
    summary: 'Steps up or down to offer, and results of ended challenges',
    response: z.object({ advice: z.array(advice), results: z.array(result) }),
  },
  'PATCH /me/challenges/:challengeId': {
    summary: 'Choose weekdays or a reminder. The latest change of each wins.',
    body: when.extend({
      weekdays: z
        .array(z.int().min(1).max(7))
        .min(1)
        .max(7)
        .overwrite((days) => [...new Set(days)].sort())
        .optional(),
      reminder: clockTime.nullish(),
      snoozeAdvice: z.literal(true).optional().describe('Offer no step for two weeks'),
    }),
  },
  'PUT /me/challenge-order': {
    summary: 'Put the named challenges in this order. The latest order wins.',
    body: when.extend({ challengeIds: z.array(idInput).max(100) }),
  },
  'POST /me/challenges/:challengeId/swap': {
    summary: 'Replace a challenge with another, which takes its place, days and reminder',
    body: when.extend({ to: idInput }),
    response: outcome,
  },
  'PUT /me/challenges/:challengeId': {
    summary: 'Add a challenge',
    query: when,
    body: when,
    response: outcome,
  },
  'DELETE /me/challenges/:challengeId': {
    summary: 'Remove a challenge, keeping its history',
    query: when,
    body: when,
  },
} as const satisfies Endpoints;
