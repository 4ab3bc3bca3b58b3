import { and, eq, sql } from 'drizzle-orm';

import { prepared } from '../../db/prepared.ts';
import { codeBatches } from '../../models/giftCodes.ts';
import { rewards } from '../../models/rewards.ts';
import type { Context } from '../context.ts';

const heldRewards = prepared((db) =>
  db
    .selectDistinct({ id: rewards.id, title: rewards.title })
    .from(codeBatches)
    .innerJoin(rewards, eq(rewards.id, codeBatches.rewardId))
    .where(eq(codeBatches.state, 'held'))
    .prepare(),
);

/** A code that a backup shows as unsent may have been sent since. Returns how many batches now wait for an operator. */
export function holdUnsentCodes({ db }: Pick<Context, 'db'>): number {
  return db
    .update(codeBatches)
    .set({ state: 'held' })
    .where(
      and(
        sql`state in ('active', 'held')`,
        sql`id in (select batch_id from gift_codes where sent_at is null)`,
      ),
    )
    .run().changes;
}

/** While there are any, redemptions are paused. */
export function rewardsOnHold({ db }: Context): { id: string; title: string }[] {
  return heldRewards(db).all();
}
