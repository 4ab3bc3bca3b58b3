import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { eq, gt } from 'drizzle-orm';
import { z } from 'zod';

import { found } from '../../core/errors.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { rewards, type RewardRow } from '../../models/rewards.ts';
import type { Context } from '../context.ts';

export function loadReward({ db }: Context, rewardId: string): RewardRow {
  return found(db.select().from(rewards).where(eq(rewards.id, rewardId)).get(), 'reward');
}

export function listRewards(ctx: Context, { cursor }: Query<'GET /rewards'>): Page<Reward> {
  const after = readCursor(cursor, z.string()) ?? '';
  const rows = ctx.db
    .select()
    .from(rewards)
    .where(gt(rewards.id, after))
    .orderBy(rewards.id)
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ id }) => id,
    (row) => row,
  );
}
