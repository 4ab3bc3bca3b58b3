import { comparisonKey } from '@fitness/domain/rules/names';
import type { Body, Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { ListedAccount } from '@fitness/domain/schemas/programme';
import { and, between, eq, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { forbidden } from '../../core/errors.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { users } from '../../models/accounts.ts';
import { communities } from '../../models/communities.ts';
import { loadUser } from '../accounts/users.ts';
import { loadCommunity } from '../communities/ownership.ts';
import type { Context, MemberContext } from '../context.ts';
import { setSwitch } from './switches.ts';
import { recordAction } from './trail.ts';

export function pauseEveryone(ctx: MemberContext, paused: boolean): void {
  setSwitch(ctx, 'redemptionsPaused', paused);
  recordAction(ctx, paused ? 'paused' : 'resumed');
}

export function pauseAccount(ctx: MemberContext, memberId: string, paused: boolean): void {
  if (memberId === ctx.userId && !paused) throw forbidden('Another operator must resume your own account.');
  ctx.db
    .update(users)
    .set({ redemptionsPaused: paused })
    .where(eq(users.id, loadUser(ctx, memberId).id))
    .run();
  recordAction(ctx, paused ? 'paused' : 'resumed', { memberId });
}

export function moderateCommunity(
  ctx: MemberContext,
  id: string,
  change: Body<'PATCH /admin/communities/:id'>,
): void {
  const { name: subject, coinsStopped, hidden } = loadCommunity(ctx, id);
  ctx.db
    .update(communities)
    .set({ coinsStopped, ...change })
    .where(eq(communities.id, id))
    .run();
  if (change.hidden === !hidden) recordAction(ctx, hidden ? 'unhid' : 'hid', { subject });
  if (change.coinsStopped === !coinsStopped)
    recordAction(ctx, coinsStopped ? 'restartedCoins' : 'stoppedCoins', { subject });
}

export function listAccounts(
  { db }: Context,
  { q, cursor }: Query<'GET /admin/members'>,
): Page<ListedAccount> {
  const start = comparisonKey(q ?? '');
  const startsWith = (column: SQLiteColumn): SQL => between(column, start, `${start}\u{10ffff}`);
  const rows = db
    .select({
      id: users.id,
      displayName: users.displayName,
      email: users.email,
      paused: users.redemptionsPaused,
    })
    .from(users)
    .where(
      and(
        start ? or(startsWith(users.nameKey), startsWith(users.emailKey)) : eq(users.redemptionsPaused, true),
        sql`+${users.id} > ${readCursor(cursor, z.string()) ?? ''}`,
      ),
    )
    .orderBy(sql`+${users.id}`)
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ id }) => id,
    (row) => row,
  );
}
