import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, id, instant, instantInput } from './fields.ts';
import { DAY_MS } from '../rules/days.ts';
import { KIND_RULES } from '../rules/kinds.ts';
import { GPS_TYPES, MAX_PAUSES } from '../rules/route.ts';

export const ACTIVITY_TYPES = [...GPS_TYPES, 'workout', 'pushups'] as const;
export const ACTIVITY_SOURCES = ['gps', 'health', 'camera'] as const;

const MAX_ROUTE_POINTS = 90_000;

const epochMs = z.number().min(0).max(8e12);
const routePoint = z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180), epochMs]);
const pause = z.tuple([epochMs, epochMs]).refine(([from, to]) => from <= to, 'A pause ends before it starts');
const span = z.object({ clientId, startedAt: instantInput, endedAt: instantInput });

const activityInput = z
  .discriminatedUnion('type', [
    span.extend({
      type: z.enum(GPS_TYPES),
      route: z.array(routePoint).max(MAX_ROUTE_POINTS),
      pauses: z.array(pause).max(MAX_PAUSES).default([]),
    }),
    span.extend({ type: z.literal('pushups'), reps: z.int().min(1).max(KIND_RULES.pushups.max) }),
    span.extend({ type: z.literal('workout') }),
  ])
  .refine(({ startedAt, endedAt }) => startedAt <= endedAt, {
    path: ['endedAt'],
    error: 'The end comes before the start',
  })
  .refine(({ startedAt, endedAt }) => Date.parse(endedAt) - Date.parse(startedAt) <= DAY_MS, {
    path: ['endedAt'],
    error: 'An activity can last at most 24 hours',
  });

const activity = z.object({
  id,
  userId: id,
  type: z.enum(ACTIVITY_TYPES),
  startedAt: instant,
  endedAt: instant,
  distanceM: z.number(),
  durationS: z.number(),
  reps: z.number().nullable(),
  route: z.array(routePoint),
  pauses: z.array(pause),
  source: z.enum(ACTIVITY_SOURCES),
});
export type Activity = z.infer<typeof activity>;

export const activityEndpoints = {
  'POST /activities': {
    summary: 'Save an activity. The server measures its distance.',
    body: activityInput,
    maxBytes: 6_000_000,
    response: activity,
  },
} as const satisfies Endpoints;
