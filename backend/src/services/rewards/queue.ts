import { DAY_MS, shiftInstant } from '@fitness/domain/rules/days';
import { comparisonKey } from '@fitness/domain/rules/names';
import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import {
  REQUEST_FLAGS,
  type QueuedRequest,
  type QueueView,
  type RequestFlag,
} from '@fitness/domain/schemas/queue';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { PAGE_FETCH, toPage } from '../../core/paging.ts';
import { users, type UserRow } from '../../models/accounts.ts';
import { redemptions } from '../../models/redemptions.ts';
import type { Context } from '../context.ts';
import { readAddress } from './addresses.ts';
import { lacksCode } from './pool.ts';
import { hasOpenReport, positionOfRequest, requestPaging } from './requests.ts';

const NEW_ACCOUNT_DAYS = 7;

const shareOver = (coins: SQLiteColumn, share: number): SQL =>
  sql`(${users.coinsEarned} > 0 and ${coins} >= ${share} * ${users.coinsEarned})`;

function flagConditions(ctx: Context): Record<RequestFlag, SQL> {
  return {
    newAccount: gt(users.createdAt, shiftInstant(ctx.now, -NEW_ACCOUNT_DAYS * DAY_MS)),
    manual: shareOver(users.coinsFromManual, 0.9),
    late: shareOver(users.coinsFromLate, 0.5),
    ownCommunity: shareOver(users.coinsFromOwn, 0.5),
    paused: eq(users.redemptionsPaused, true),
    noCode: lacksCode(ctx),
    restored: sql`(${redemptions.restored} and ${redemptions.status} = 'pending')`,
  };
}

function sharesOf({
  coinsEarned,
  coinsFromManual,
  coinsFromLate,
  coinsFromOwn,
}: UserRow): QueuedRequest['shares'] {
  if (coinsEarned === 0) return null;
  return {
    manual: coinsFromManual / coinsEarned,
    late: coinsFromLate / coinsEarned,
    ownCommunity: coinsFromOwn / coinsEarned,
  };
}

export function listQueue(
  ctx: Context,
  { view, q, cursor }: Query<'GET /admin/redemptions'>,
): Page<QueuedRequest> {
  const flags = flagConditions(ctx);
  const views: Record<QueueView, SQL | undefined> = {
    pending: eq(redemptions.status, 'pending'),
    flagged: and(eq(redemptions.status, 'pending'), or(...Object.values(flags))),
    problems: hasOpenReport,
    fulfilled: eq(redemptions.status, 'fulfilled'),
    rejected: eq(redemptions.status, 'rejected'),
  };
  const { after, order } = requestPaging(
    cursor,
    view === 'fulfilled' || view === 'rejected' ? 'newest' : 'oldest',
  );
  const searched = sql`${users.nameKey} || ' ' || ${users.emailKey} || ' ' || comparison_key(${redemptions.title})`;
  const rows = ctx.db
    .select({ request: redemptions, member: users, raised: flags })
    .from(redemptions)
    .innerJoin(users, eq(users.id, redemptions.userId))
    .where(and(views[view], after, q ? sql`instr(${searched}, ${comparisonKey(q)}) > 0` : undefined))
    .orderBy(...order)
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ request }) => positionOfRequest(request),
    ({ request, member, raised }) => ({
      ...request,
      memberName: member.displayName,
      memberSince: member.createdAt,
      shares: sharesOf(member),
      flags: REQUEST_FLAGS.filter((flag) => raised[flag]),
      address: readAddress(ctx, request),
    }),
  );
}
