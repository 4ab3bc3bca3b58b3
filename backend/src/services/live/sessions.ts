import { shiftInstant } from '@fitness/domain/rules/days';
import { DOORS_OPEN_MS, isOpenAt, SESSION_LENGTH_MS } from '@fitness/domain/rules/liveRoom';
import type { Body, Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { LiveSession } from '@fitness/domain/schemas/live';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';

import { found, invalid, Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { param, prepared } from '../../db/prepared.ts';
import { liveSessions } from '../../models/live.ts';
import { identifyCaller } from '../accounts/tokens.ts';
import { loadUser } from '../accounts/users.ts';
import { loadOwnCommunity } from '../communities/ownership.ts';
import { requireMembership } from '../communities/standing.ts';
import type { Context, MemberContext } from '../context.ts';

type Row = typeof liveSessions.$inferSelect;

const position = z.tuple([z.string(), z.string()]);
const sessionById = prepared((db) =>
  db
    .select()
    .from(liveSessions)
    .where(eq(liveSessions.id, param('id')))
    .prepare(),
);

function requireBeta({ settings }: Context): void {
  if (!settings.LIVE_BETA) throw new Problem(404, 'live_disabled', 'Live sessions are not turned on.');
}

function describeSession({ now }: Context, row: Row): LiveSession {
  const { id, startsAt, closedAt } = row;
  const isOver = closedAt !== null || now >= shiftInstant(startsAt, SESSION_LENGTH_MS);
  const status =
    closedAt !== null && closedAt < startsAt
      ? 'cancelled'
      : isOver
        ? 'ended'
        : now < startsAt
          ? 'scheduled'
          : 'live';
  return { ...row, status, channel: id };
}

export function readSession(ctx: Context, id: string): LiveSession {
  requireBeta(ctx);
  return describeSession(ctx, found(sessionById(ctx.db).get({ id }), 'session'));
}

export function listSessions(
  ctx: Context,
  communityId: string,
  { cursor }: Query<'GET /communities/:id/sessions'>,
): Page<LiveSession> {
  requireBeta(ctx);
  const [startsAt, id] = readCursor(cursor, position) ?? [shiftInstant(ctx.now, -SESSION_LENGTH_MS), ''];
  const rows = ctx.db
    .select()
    .from(liveSessions)
    .where(
      and(
        eq(liveSessions.communityId, communityId),
        isNull(liveSessions.closedAt),
        sql`(starts_at, id) > (${startsAt}, ${id})`,
      ),
    )
    .orderBy(liveSessions.startsAt, liveSessions.id)
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    (row) => [row.startsAt, row.id],
    (row) => describeSession(ctx, row),
  );
}

export function scheduleSession(
  ctx: MemberContext,
  communityId: string,
  request: Body<'POST /communities/:id/sessions'>,
): LiveSession {
  requireBeta(ctx);
  loadOwnCommunity(ctx, communityId);
  const earlier = ctx.db
    .select()
    .from(liveSessions)
    .where(and(eq(liveSessions.communityId, communityId), eq(liveSessions.clientId, request.clientId)))
    .get();
  if (isRepeat(earlier, request)) return describeSession(ctx, earlier);
  if (request.startsAt < shiftInstant(ctx.now, -DOORS_OPEN_MS))
    throw invalid({ field: 'startsAt', message: 'That time has passed' });

  const row = {
    ...request,
    id: newId(),
    communityId,
    hostId: ctx.userId,
    requestHash: requestHashOf(request),
  };
  return describeSession(ctx, ctx.db.insert(liveSessions).values(row).returning().get());
}

export function closeSession(ctx: MemberContext, id: string): LiveSession {
  loadOwnCommunity(ctx, readSession(ctx, id).communityId);
  ctx.db
    .update(liveSessions)
    .set({ closedAt: ctx.now })
    .where(and(eq(liveSessions.id, id), isNull(liveSessions.closedAt)))
    .run();
  return readSession(ctx, id);
}

/** Checked on joining, at each message, and regularly in between. */
export function admitToRoom(
  ctx: Context,
  channel: string,
  token: string,
): { userId: string; name: string; isHost: boolean } {
  const caller = identifyCaller(ctx, token);
  const session = readSession(ctx, channel);
  const isHost = session.hostId === caller.userId;
  if (!isHost) requireMembership({ ...ctx, ...caller }, session.communityId);
  if (!isOpenAt(session, Date.parse(ctx.now)))
    throw new Problem(
      409,
      'not_open',
      session.status === 'scheduled'
        ? 'The room opens 10 minutes before the start.'
        : 'This session is over.',
    );
  return { userId: caller.userId, name: loadUser(ctx, caller.userId).displayName, isHost };
}
