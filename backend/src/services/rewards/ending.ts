import { and, eq } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import { moveCoins } from '../coins/ledger.ts';
import type { Context } from '../context.ts';
import { shiftStock } from './stock.ts';

type Ending =
  { status: 'fulfilled'; note?: string } | { status: 'rejected'; reason: string; cancelled?: boolean };

/** The only way out of `pending`. It works once, so a request gets a code or a refund, never both. */
export function endRequest(ctx: Context, request: RedemptionRow, ending: Ending): RedemptionRow {
  const [ended] = ctx.db
    .update(redemptions)
    .set({ ...ending, endedAt: ctx.now })
    .where(and(eq(redemptions.id, request.id), eq(redemptions.status, 'pending')))
    .returning()
    .all();
  if (!ended)
    throw new Problem(
      409,
      'not_pending',
      `This request was already ${request.cancelled ? 'cancelled' : request.status}.`,
    );

  if (ended.status === 'rejected') {
    shiftStock(ctx, ended.rewardId, 1);
    moveCoins(ctx, {
      userId: ended.userId,
      delta: ended.coins,
      reason: 'refund',
      refId: ended.id,
      title: ended.title,
    });
  }
  return ended;
}
