import { and, eq, isNull, sql } from 'drizzle-orm';

import { giftCodes } from '../../models/giftCodes.ts';
import type { RedemptionRow } from '../../models/redemptions.ts';
import { rewards, type RewardRow } from '../../models/rewards.ts';
import type { Context } from '../context.ts';

export function stockOf({ db }: Context, reward: RewardRow): number {
  if (reward.delivery === 'manual') return reward.stock;
  return db.select({ id: giftCodes.id }).from(giftCodes).where(and(eq(giftCodes.rewardId, reward.id), isNull(giftCodes.redemptionId))).all().length;
}

function shiftStock({ db }: Context, rewardId: string, change: 1 | -1): void {
  db.update(rewards).set({ stock: sql`${rewards.stock} + ${change}` }).where(and(eq(rewards.id, rewardId), eq(rewards.delivery, 'manual'))).run();
}

export function reserveStock(ctx: Context, redemption: RedemptionRow): void {
  shiftStock(ctx, redemption.rewardId, -1);
}

export function releaseStock(ctx: Context, redemption: RedemptionRow): void {
  shiftStock(ctx, redemption.rewardId, 1);
}
