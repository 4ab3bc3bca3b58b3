import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { id, instant, pageOf, pageQuery, searchText } from './fields.ts';

export const TRAIL_ACTIONS = [
  'created',
  'edited',
  'repriced',
  'restocked',
  'archived',
  'unarchived',
  'imported',
  'voided',
  'confirmedBatch',
  'fulfilled',
  'rejected',
  'replaced',
  'answered',
  'revealed',
  'paused',
  'resumed',
  'stoppedCoins',
  'restartedCoins',
  'hid',
  'unhid',
  'confirmedReport',
  'dismissedReport',
  'exported',
] as const;
export type TrailAction = (typeof TRAIL_ACTIONS)[number];

const trailEntry = z.object({
  id,
  actorName: z.string(),
  action: z.enum(TRAIL_ACTIONS),
  subject: z.string().describe('The reward or community, as it was named then'),
  memberName: z.string().nullable().describe('Whose request or account it was'),
  detail: z.string(),
  at: instant,
});
export type TrailEntry = z.infer<typeof trailEntry>;

const figures = z.object({
  paused: z.boolean(),
  onHold: z
    .array(z.object({ id, title: z.string() }))
    .describe('Rewards with batches that a restore has held'),
  coinsOutstanding: z.number(),
  pending: z.number(),
  problems: z.number(),
  faceValues: z.array(
    z.object({
      currency: z.string(),
      pending: z.number(),
      delivered: z.number().describe('A replacement code counts again'),
    }),
  ),
  lowStock: z.array(z.object({ id, title: z.string(), stock: z.number() })),
  medianMinutesToFulfil: z.number().nullable().describe('Over the last 30 days'),
});
export type ProgrammeFigures = z.infer<typeof figures>;

const account = z.object({ id, displayName: z.string(), email: z.string(), paused: z.boolean() });
export type ListedAccount = z.infer<typeof account>;

const pause = z.object({ paused: z.boolean() });

export const programmeEndpoints = {
  'GET /admin/figures': { summary: 'What the programme owes and holds', access: 'admin', response: figures },
  'PUT /admin/pause': { summary: 'Pause or resume all redemptions', access: 'admin', body: pause },
  'GET /admin/members': {
    summary: 'Accounts whose name or email starts with `q`; without it, the paused ones',
    access: 'admin',
    query: pageQuery.extend({ q: searchText.optional() }),
    response: pageOf(account),
  },
  'PUT /admin/members/:id/pause': {
    summary: "Pause one account's redemptions",
    access: 'admin',
    body: pause,
  },
  'PATCH /admin/communities/:id': {
    summary: "Stop a community's coins from now on, or hide it from those who are not in it",
    access: 'admin',
    body: z.object({ coinsStopped: z.boolean(), hidden: z.boolean() }).partial(),
  },
  'GET /admin/trail': {
    summary: 'Who did what, newest first',
    access: 'admin',
    query: pageQuery,
    response: pageOf(trailEntry),
  },
  'GET /admin/redemptions/export': {
    summary: 'Every request as CSV, without codes, notes or addresses',
    access: 'admin',
    rate: 'costly',
    givesFile: 'text/csv',
  },
} as const satisfies Endpoints;
