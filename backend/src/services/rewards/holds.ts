import { and, eq, sql } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { prepared } from '../../db/prepared.ts';
import { codeBatches } from '../../models/giftCodes.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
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

/** A request that a backup shows as pending may have been fulfilled since. Returns how many an operator must now decide singly. */
export function flagPendingRequests({ db }: Pick<Context, 'db'>): number {
  return db.update(redemptions).set({ restored: true }).where(eq(redemptions.status, 'pending')).run()
    .changes;
}

export function refuseIfRestored({ restored, status }: RedemptionRow): void {
  if (restored && status === 'pending')
    throw new Problem(
      409,
      'needs_checking',
      'This request may have been sent already, so an operator must check it first.',
    );
}

/** While there are any, redemptions are paused. */
export function rewardsOnHold({ db }: Context): { id: string; title: string }[] {
  return heldRewards(db).all();
}
