import { and, eq } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import { moveCoins } from '../coins/ledger.ts';
import type { Context } from '../context.ts';
import { releaseStock } from './stock.ts';

type Ending = { status: 'fulfilled'; note?: string } | { status: 'rejected'; reason: string; cancelled?: boolean };

/** The only way out of `pending`. It works once, so a request gets a code or a refund, never both. */
export function endRequest(ctx: Context, request: RedemptionRow, ending: Ending): RedemptionRow {
  const byMember = ending.status === 'rejected' && ending.cancelled === true;
  const [ended] = ctx.db
    .update(redemptions)
    .set({ ...ending, endedAt: ctx.now, unseen: !byMember })
    .where(and(eq(redemptions.id, request.id), eq(redemptions.status, 'pending')))
    .returning()
    .all();
  if (!ended) throw new Problem(409, 'not_pending', `This request was already ${request.cancelled ? 'cancelled' : request.status}.`);

  if (ended.status === 'rejected') {
    releaseStock(ctx, ended);
    moveCoins(ctx, { userId: ended.userId, delta: ended.coins, reason: 'refund', refId: ended.id, title: ended.title });
  }
  return ended;
}
