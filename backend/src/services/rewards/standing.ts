import { dayOf, shiftDay, shiftInstant, type Instant } from '@fitness/domain/rules/days';
import { REDEMPTION_WINDOW_MS, type Redeemer } from '@fitness/domain/rules/eligibility';
import { levelOf } from '@fitness/domain/rules/level';
import { EARNING_WINDOW_DAYS, earningRate } from '@fitness/domain/rules/saving';
import type { Standing } from '@fitness/domain/schemas/rewards';
import { and, count, eq, gt, ne, sql } from 'drizzle-orm';

import { loadReward } from './catalog.ts';
import { rewardsOnHold } from './holds.ts';
import { isOn } from './switches.ts';
import { param, prepared } from '../../db/prepared.ts';
import type { UserRow } from '../../models/accounts.ts';
import { redemptions } from '../../models/redemptions.ts';
import { loadUser } from '../accounts/users.ts';
import type { Context, MemberContext } from '../context.ts';
import { daysPaidAfter } from '../progress/activeDays.ts';

const countedSince = prepared((db) =>
  db
    .select({ createdAt: redemptions.createdAt })
    .from(redemptions)
    .where(
      and(
        eq(redemptions.userId, param('userId')),
        gt(redemptions.createdAt, param('since')),
        ne(redemptions.status, 'rejected'),
      ),
    )
    .orderBy(redemptions.createdAt)
    .prepare(),
);

const unseenCount = prepared((db) =>
  db
    .select({ total: count() })
    .from(redemptions)
    .where(and(eq(redemptions.userId, param('userId')), sql`unseen`))
    .prepare(),
);

export function redeemerOf(ctx: Context, user: UserRow): Redeemer & { recentRequests: Instant[] } {
  const recent = countedSince(ctx.db).all({
    userId: user.id,
    since: shiftInstant(ctx.now, -REDEMPTION_WINDOW_MS),
  });
  return {
    coins: user.coins,
    level: levelOf(user.xp),
    country: user.country,
    paused: user.redemptionsPaused || isOn(ctx, 'redemptionsPaused') || rewardsOnHold(ctx).length > 0,
    recentRequests: recent.map(({ createdAt }) => createdAt),
  };
}

export function readStanding(ctx: MemberContext): Standing {
  const user = loadUser(ctx, ctx.userId);
  const today = dayOf(ctx.now, user.timezone);
  return {
    ...redeemerOf(ctx, user),
    savingFor: user.savingFor === null ? null : loadReward(ctx, user.savingFor),
    coinsADay: earningRate(daysPaidAfter(ctx, user.id, shiftDay(today, -EARNING_WINDOW_DAYS - 1)), today),
    unseenRequests: unseenCount(ctx.db).get({ userId: user.id })?.total ?? 0,
  };
}
