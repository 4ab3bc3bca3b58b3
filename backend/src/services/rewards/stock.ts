import { shiftDay, type Day } from '@fitness/domain/rules/days';
import { SHELF_LIFE_DAYS } from '@fitness/domain/rules/giftCodes';
import { eq, sql } from 'drizzle-orm';

import { param } from '../../db/prepared.ts';
import { rewards } from '../../models/rewards.ts';
import type { Context } from '../context.ts';

/** Codes expire by the UTC calendar. */
export function codeDay({ now }: Context): Day {
  return now.slice(0, 10);
}

/** The earliest expiry that still counts as stock. */
export function freshFrom(ctx: Context): Day {
  return shiftDay(codeDay(ctx), SHELF_LIFE_DAYS);
}

/** A reward's stock, in a query on `rewards` that binds `freshFrom`. */
export const stockOnHand = sql<number>`iif(rewards.delivery = 'pool', (
  select coalesce(sum(free), 0) from code_batches join code_lots on batch_id = code_batches.id
  where reward_id = rewards.id and state = 'active' and expires_on >= ${param('freshFrom')}
), rewards.stock)`;

export function shiftStock({ db }: Context, rewardId: string, change: 1 | -1): void {
  db.update(rewards)
    .set({ stock: sql`${rewards.stock} + ${change}` })
    .where(eq(rewards.id, rewardId))
    .run();
}
