import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { and, eq, getTableColumns, gt, lte } from 'drizzle-orm';
import { z } from 'zod';

import { found } from '../../core/errors.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { param, prepared } from '../../db/prepared.ts';
import { rewards, type RewardRow } from '../../models/rewards.ts';
import type { Context } from '../context.ts';
import { freshFrom, stockOnHand } from './stock.ts';

const rewardColumns = { ...getTableColumns(rewards), stock: stockOnHand };

const rewardById = prepared((db) =>
  db
    .select(rewardColumns)
    .from(rewards)
    .where(eq(rewards.id, param('id')))
    .prepare(),
);

const rewardsAfter = prepared((db) =>
  db
    .select(rewardColumns)
    .from(rewards)
    .where(and(gt(rewards.id, param('after')), lte(rewards.archived, param('withArchived'))))
    .orderBy(rewards.id)
    .limit(PAGE_FETCH)
    .prepare(),
);

export function loadReward(ctx: Context, id: string): RewardRow {
  return found(rewardById(ctx.db).get({ id, freshFrom: freshFrom(ctx) }), 'reward');
}

export function listRewards(
  ctx: Context,
  { cursor }: Query<'GET /rewards'>,
  { withArchived = false } = {},
): Page<Reward> {
  const rows = rewardsAfter(ctx.db).all({
    after: readCursor(cursor, z.string()) ?? '',
    withArchived: Number(withArchived),
    freshFrom: freshFrom(ctx),
  });
  return toPage(
    rows,
    ({ id }) => id,
    (row) => row,
  );
}
