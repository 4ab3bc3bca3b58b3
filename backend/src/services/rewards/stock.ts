import { eq, sql } from 'drizzle-orm';

import { rewards } from '../../models/rewards.ts';
import type { Context } from '../context.ts';

export function shiftStock({ db }: Context, rewardId: string, change: 1 | -1): void {
  db.update(rewards)
    .set({ stock: sql`${rewards.stock} + ${change}` })
    .where(eq(rewards.id, rewardId))
    .run();
}
