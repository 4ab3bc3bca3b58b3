import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, id, idInput, instant, instantInput, line, pageOf, pageQuery } from './fields.ts';
import { MAX_LIVE_TEXT, SESSION_KINDS, SESSION_STATUSES } from '../rules/liveRoom.ts';

export const sessionInput = z.object({
  title: line(3, 60),
  kind: z.enum(SESSION_KINDS),
  startsAt: instantInput,
});

const liveSession = z.object({
  id,
  communityId: id,
  hostId: id,
  title: z.string(),
  kind: z.enum(SESSION_KINDS),
  startsAt: instant,
  status: z.enum(SESSION_STATUSES),
  channel: z.string(),
});
export type LiveSession = z.infer<typeof liveSession>;

const said = line(1, MAX_LIVE_TEXT);

/** What a client sends on `/live/:channel`. The first must be `join`, so that no token is ever in an address. */
export const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join'), token: z.string().max(200) }),
  z.object({ type: z.literal('leave') }),
  z.object({ type: z.enum(['chat', 'question']), text: said }),
  z.object({ type: z.literal('upvote'), id: idInput }),
  z.object({ type: z.literal('answer'), id: idInput, text: said }),
  z.object({ type: z.literal('timer_start'), seconds: z.int().min(1).max(3600) }),
]);
export type ClientMessage = z.infer<typeof clientMessage>;

export const liveEndpoints = {
  'GET /communities/:id/sessions': {
    summary: 'Live and upcoming sessions, soonest first',
    query: pageQuery,
    response: pageOf(liveSession),
  },
  'POST /communities/:id/sessions': {
    summary: 'Schedule a live session',
    access: 'creator',
    body: sessionInput.extend({ clientId }),
    response: liveSession,
  },
  'GET /sessions/:id': { summary: 'One session', response: liveSession },
  'DELETE /sessions/:id': {
    summary: 'Cancel a session, or end one that has started',
    access: 'creator',
    response: liveSession,
  },
} as const satisfies Endpoints;
