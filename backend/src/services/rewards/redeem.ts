import { obstacleTo, WEEKLY_REDEMPTIONS, type Obstacle } from '@fitness/domain/rules/eligibility';
import type { Body } from '@fitness/domain/schemas/api';
import { and, eq } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { param, prepared } from '../../db/prepared.ts';
import { users } from '../../models/accounts.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import { loadUser } from '../accounts/users.ts';
import { moveCoins } from '../coins/ledger.ts';
import type { MemberContext } from '../context.ts';
import { loadReward } from './catalog.ts';
import { reserveCode } from './pool.ts';
import { redeemerOf } from './standing.ts';
import { shiftStock } from './stock.ts';

const requestByClientId = prepared((db) =>
  db
    .select()
    .from(redemptions)
    .where(and(eq(redemptions.userId, param('userId')), eq(redemptions.clientId, param('clientId'))))
    .prepare(),
);

function explain(obstacle: Obstacle): string {
  switch (obstacle.code) {
    case 'archived':
      return 'This reward is no longer offered.';
    case 'paused':
      return 'Redemptions are paused. Your coins are safe.';
    case 'wrong_country':
      return 'This reward is not available in your country.';
    case 'sold_out':
      return 'This reward is sold out.';
    case 'level_too_low':
      return `This reward needs level ${obstacle.level}.`;
    case 'weekly_limit':
      return `You can make ${WEEKLY_REDEMPTIONS} requests in 7 days.`;
    case 'insufficient_coins':
      return `You are ${obstacle.shortfall} coins short.`;
  }
}

export function redeem(ctx: MemberContext, { address, ...order }: Body<'POST /redemptions'>): RedemptionRow {
  const { db, now, userId, vault } = ctx;
  // The stored hash outlives the address, so it must not allow a guess at it.
  const request = { ...order, address: address && vault.fingerprint(address) };
  const earlier = requestByClientId(db).get({ userId, clientId: order.clientId });
  if (isRepeat(earlier, request)) return earlier;

  const reward = loadReward(ctx, order.rewardId);
  const {
    id: rewardId,
    title,
    kind,
    category,
    faceCents,
    currency,
    delivery,
    instructions,
    coinCost,
  } = reward;
  if (coinCost !== order.coinCost)
    throw new Problem(409, 'price_changed', `The price is now ${coinCost} coins.`, { coinCost });
  const user = loadUser(ctx, userId);
  const obstacle = obstacleTo(reward, redeemerOf(ctx, user));
  if (obstacle) throw new Problem(409, obstacle.code, explain(obstacle), obstacle);

  const redemption = db
    .insert(redemptions)
    .values({
      id: newId(),
      userId,
      rewardId,
      clientId: order.clientId,
      requestHash: requestHashOf(request),
      title,
      kind,
      category,
      faceCents,
      currency,
      delivery,
      instructions,
      coins: coinCost,
      status: 'pending',
      sealedAddress: address && kind === 'item' ? vault.seal(address) : null,
      createdAt: now,
    })
    .returning()
    .get();
  if (delivery === 'pool') reserveCode(ctx, redemption);
  else shiftStock(ctx, rewardId, -1);
  moveCoins(ctx, { userId, delta: -coinCost, reason: 'redemption', refId: redemption.id, title });
  if (user.savingFor === rewardId)
    db.update(users).set({ savingFor: null }).where(eq(users.id, userId)).run();
  return redemption;
}
