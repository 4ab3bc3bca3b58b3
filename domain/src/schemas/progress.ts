import { z } from 'zod';

import { challenge } from './challenges.ts';
import type { Endpoints } from './endpoint.ts';
import { clientId, day, id, idInput, instant, instantInput } from './fields.ts';
import { foodLine } from './food.ts';
import { KIND_RULES, KINDS, MEALS, SOURCES, takesManualLogs } from '../rules/kinds.ts';

export const HISTORY_DAYS = 30;

const logInput = z
  .object({
    clientId,
    kind: z
      .enum(KINDS)
      .refine(takesManualLogs, 'This kind comes from its own records: POST /activities or POST /food'),
    value: z.number().min(0).describe("Manual: an increment. Health: the day's total."),
    source: z.enum(['manual', 'health']),
    occurredAt: instantInput.optional(),
    challengeId: idInput.optional().describe('For the custom kind'),
  })
  .superRefine(({ kind, value, source, challengeId }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const rule = KIND_RULES[kind];
    if (value > rule.max) refuse('value', `Log at most ${rule.max.toLocaleString('en')} at once`);
    if (value === 0 && source === 'manual') refuse('value', 'Log more than 0');
    if (rule.whole && !Number.isInteger(value)) refuse('value', 'Use a whole number');
    if (source === 'health' && rule.source !== 'health')
      refuse('source', 'Only steps and workouts come from the health store');
    if (kind === 'custom' && !challengeId) refuse('challengeId', 'Name the custom challenge');
  });

const grant = z.object({ challengeId: id, date: day, xpGranted: z.number(), coinsGranted: z.number() });
export type Grant = z.infer<typeof grant>;

export const outcome = z.object({
  grants: z.array(grant).describe('What this request paid; a repeat pays nothing'),
});

const log = z.object({
  clientId: z.string(),
  track: z.string().describe('The kind, or the id of a custom challenge'),
  source: z.enum(SOURCES),
  value: z.number(),
  occurredAt: instant,
  undone: z.boolean(),
});
export type Log = z.infer<typeof log>;

const dailyProgress = z.object({
  value: z.number(),
  goal: z.number(),
  completed: z.boolean(),
  xpGranted: z.number(),
  coinsGranted: z.number(),
});

const todayItem = dailyProgress.extend({
  challengeId: id,
  challenge,
  lapsed: z.boolean().describe('Hidden until the membership is renewed'),
  position: z.number(),
  weekdays: z.array(z.number()).describe("The member's own days, from 1 for Monday. Other days pay too."),
  reminder: z.string().nullable(),
});
export type TodayItem = z.infer<typeof todayItem>;

const tally = z.object({ health: z.number(), logged: z.number(), meals: z.array(z.enum(MEALS)) });

const habits = z.object({
  days: z.array(day).describe('The 14 days before today, oldest first'),
  knownDays: z.number().describe("How many of them come after the member's first record"),
  tallies: z.record(z.string(), z.array(tally.nullable())).describe('By track, one for each day'),
});
export type Habits = z.infer<typeof habits>;

const today = z.object({
  date: day,
  timezone: z.string(),
  challenges: z.array(todayItem),
  inactive: z.array(todayItem).describe('Added, but upcoming, ended or lapsed'),
  tallies: z.record(z.string(), tally),
  logs: z.array(log).describe("The day's latest records, newest first"),
  foods: z.array(foodLine),
  paidChallengeIds: z.array(id).describe('Completed today, removed ones included'),
  coinsEarned: z.number(),
  coinCap: z.number(),
});
export type Today = z.infer<typeof today>;

const historyDay = dailyProgress.extend({ date: day });
export type HistoryDay = z.infer<typeof historyDay>;

export const progressEndpoints = {
  'GET /today': { summary: "Today's challenges and progress", response: today },
  'GET /me/habits': { summary: 'Daily totals, for judging how a goal fits', response: habits },
  'POST /progress': {
    summary: 'Log an amount, for every added challenge of its kind',
    body: logInput,
    response: outcome.extend({ ...log.shape, date: day }),
  },
  'DELETE /progress/:clientId': { summary: 'Undo a manual log. What it paid stays paid.' },
  'GET /me/challenges/:challengeId/history': {
    summary: `The last ${HISTORY_DAYS} days, oldest first`,
    response: z.object({ days: z.array(historyDay) }),
  },
} as const satisfies Endpoints;
