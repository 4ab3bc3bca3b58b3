import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { TrailAction, TrailEntry } from '@fitness/domain/schemas/programme';
import { desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { users } from '../../models/accounts.ts';
import { trail } from '../../models/programme.ts';
import type { RedemptionRow } from '../../models/redemptions.ts';
import type { Context, MemberContext } from '../context.ts';

export function recordAction(
  { db, now, userId }: MemberContext,
  action: TrailAction,
  entry: { subject?: string; memberId?: string; detail?: string } = {},
): void {
  db.insert(trail)
    .values({ subject: '', detail: '', ...entry, action, actorId: userId, at: now })
    .run();
}

export function recordRequestAction(ctx: MemberContext, action: TrailAction, request: RedemptionRow): void {
  recordAction(ctx, action, { subject: request.title, memberId: request.userId });
}

export function listTrail({ db }: Context, { cursor }: Query<'GET /admin/trail'>): Page<TrailEntry> {
  const member = alias(users, 'member');
  const rows = db
    .select({ ...getTableColumns(trail), actorName: users.displayName, memberName: member.displayName })
    .from(trail)
    .innerJoin(users, eq(users.id, trail.actorId))
    .leftJoin(member, eq(member.id, trail.memberId))
    .where(lt(trail.id, readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER))
    .orderBy(desc(trail.id))
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ id }) => id,
    (row) => ({ ...row, id: String(row.id) }),
  );
}
