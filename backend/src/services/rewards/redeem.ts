import { shiftInstant } from '@fitness/domain/rules/days';
import {
  obstacleTo,
  REDEMPTION_WINDOW_MS,
  WEEKLY_REDEMPTIONS,
  type Obstacle,
  type Redeemer,
} from '@fitness/domain/rules/eligibility';
import type { Body } from '@fitness/domain/schemas/api';
import { and, eq, gt, ne } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import { loadUser } from '../accounts/users.ts';
import { moveCoins } from '../coins/ledger.ts';
import type { MemberContext } from '../context.ts';
import { loadReward } from './catalog.ts';
import { shiftStock } from './stock.ts';

function explain(obstacle: Obstacle): string {
  switch (obstacle.code) {
    case 'sold_out':
      return 'This reward is sold out.';
    case 'weekly_limit':
      return `You can make ${WEEKLY_REDEMPTIONS} requests in 7 days.`;
    case 'insufficient_coins':
      return `You are ${obstacle.shortfall} coins short.`;
  }
}

function readRedeemer(ctx: MemberContext): Redeemer {
  const recent = ctx.db
    .select({ createdAt: redemptions.createdAt })
    .from(redemptions)
    .where(
      and(
        eq(redemptions.userId, ctx.userId),
        gt(redemptions.createdAt, shiftInstant(ctx.now, -REDEMPTION_WINDOW_MS)),
        ne(redemptions.status, 'rejected'),
      ),
    )
    .orderBy(redemptions.createdAt)
    .all();
  return { coins: loadUser(ctx, ctx.userId).coins, recentRequests: recent.map(({ createdAt }) => createdAt) };
}

export function redeem(ctx: MemberContext, request: Body<'POST /redemptions'>): RedemptionRow {
  const { db, now, userId } = ctx;
  const earlier = db
    .select()
    .from(redemptions)
    .where(and(eq(redemptions.userId, userId), eq(redemptions.clientId, request.clientId)))
    .get();
  if (isRepeat(earlier, request)) return earlier;

  const reward = loadReward(ctx, request.rewardId);
  const { title, kind, coinCost } = reward;
  if (coinCost !== request.coinCost)
    throw new Problem(409, 'price_changed', `The price is now ${coinCost} coins.`, { coinCost });
  const obstacle = obstacleTo(reward, readRedeemer(ctx));
  if (obstacle) throw new Problem(409, obstacle.code, explain(obstacle), obstacle);

  const redemption = db
    .insert(redemptions)
    .values({
      id: newId(),
      userId,
      rewardId: reward.id,
      clientId: request.clientId,
      requestHash: requestHashOf(request),
      title,
      kind,
      coins: coinCost,
      status: 'pending',
      createdAt: now,
    })
    .returning()
    .get();
  shiftStock(ctx, reward.id, -1);
  moveCoins(ctx, { userId, delta: -coinCost, reason: 'redemption', refId: redemption.id, title });
  return redemption;
}
