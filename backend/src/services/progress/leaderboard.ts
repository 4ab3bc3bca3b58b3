import { boardOf } from '@fitness/domain/rules/leaderboard';
import type { Answer, Query } from '@fitness/domain/schemas/api';
import type { BoardRow } from '@fitness/domain/schemas/leaderboard';
import { and, count, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import type { Db } from '../../db/connection.ts';
import { param, prepared } from '../../db/prepared.ts';
import { users } from '../../models/accounts.ts';
import { scores } from '../../models/progress.ts';
import { localMember } from '../accounts/users.ts';
import { loadCommunity } from '../communities/ownership.ts';
import type { MemberContext } from '../context.ts';

const position = z.tuple([z.int(), z.int(), z.int()]);
const onBoard = and(eq(scores.communityId, param('communityId')), eq(scores.board, param('board')));
const columns = {
  userId: scores.userId,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
  xp: scores.xp,
  reached: scores.reached,
};

const rowsWhere = (
  filter: SQL | undefined,
): ((db: Db) => { all(values: Record<string, unknown>): (Omit<BoardRow, 'rank'> & { reached: number })[] }) =>
  prepared((db) =>
    db
      .select(columns)
      .from(scores)
      .innerJoin(users, eq(users.id, scores.userId))
      .where(and(onBoard, filter))
      .orderBy(desc(scores.xp), scores.reached)
      .limit(PAGE_FETCH)
      .prepare(),
  );
const countWhere = (
  filter: SQL | undefined,
): ((db: Db) => { get(values: Record<string, unknown>): { total: number } | undefined }) =>
  prepared((db) => db.select({ total: count() }).from(scores).where(and(onBoard, filter)).prepare());

// Each is one range of the index. Joined by OR, they would scan the board.
const tiedBehind = rowsWhere(and(eq(scores.xp, param('xp')), gt(scores.reached, param('reached'))));
const lower = rowsWhere(lt(scores.xp, param('xp')));
const tiedAhead = countWhere(and(eq(scores.xp, param('xp')), lt(scores.reached, param('reached'))));
const higher = countWhere(gt(scores.xp, param('xp')));
const ownRow = rowsWhere(eq(scores.userId, param('userId')));

export function readLeaderboard(
  ctx: MemberContext,
  { communityId, period, cursor }: Query<'GET /leaderboard'>,
): Answer<'GET /leaderboard'> {
  const { db, userId } = ctx;
  const key = {
    communityId: loadCommunity(ctx, communityId).id,
    board: boardOf(period, localMember(ctx).today),
  };
  const [xp, reached, rankBefore] = readCursor(cursor, position) ?? [Number.MAX_SAFE_INTEGER, 0, 0];
  const rows = [tiedBehind, lower]
    .flatMap((range) => range(db).all({ ...key, xp, reached }))
    .map((row, index) => ({ ...row, rank: rankBefore + index + 1 }));

  const [own] = ownRow(db).all({ ...key, userId });
  const ahead = own
    ? [higher, tiedAhead].reduce((sum, range) => sum + (range(db).get({ ...key, ...own })?.total ?? 0), 0)
    : 0;
  return {
    ...toPage(
      rows,
      (row) => [row.xp, row.reached, row.rank],
      (row) => row,
    ),
    me: own ? { ...own, rank: ahead + 1 } : null,
  };
}
