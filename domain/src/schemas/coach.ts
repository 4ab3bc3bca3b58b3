import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, day, id, instant, pageOf, pageQuery, paragraph } from './fields.ts';

export const COACH_ROLES = ['user', 'coach'] as const;

const coachMessage = z.object({
  id,
  userId: id,
  role: z.enum(COACH_ROLES),
  text: z.string(),
  createdAt: instant,
});
export type CoachMessage = z.infer<typeof coachMessage>;

export const coachEndpoints = {
  'POST /coach': {
    summary: 'Ask the coach. The server adds goals, streak, progress and food totals.',
    body: z.object({ message: paragraph(1, 2000), clientId: clientId.optional() }),
    response: z.object({ text: z.string() }),
  },
  'GET /coach': { summary: 'The thread, newest first', query: pageQuery, response: pageOf(coachMessage) },
  'GET /coach/quota': {
    summary: "Today's messages",
    response: z.object({ date: day, used: z.number(), limit: z.number() }),
  },
} as const satisfies Endpoints;
