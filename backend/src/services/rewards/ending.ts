import type { RedemptionRow } from '../../models/redemptions.ts';
import { moveCoins } from '../coins/ledger.ts';
import type { Context } from '../context.ts';
import { releaseCode, reserveForWaiting } from './pool.ts';
import { requireStatus, updateRequest } from './requests.ts';
import { shiftStock } from './stock.ts';

type Ending = Partial<RedemptionRow> & { status: 'fulfilled' | 'rejected' };

/** The only way out of `pending`. It works once, so a request gets a code or a refund, never both. */
export function endRequest(ctx: Context, request: RedemptionRow, ending: Ending): RedemptionRow {
  requireStatus(request, 'pending');
  const ended = updateRequest(ctx, request, { ...ending, endedAt: ctx.now });
  if (ended.delivery === 'pool' && ended.codesSent === 0) {
    releaseCode(ctx, ended);
    reserveForWaiting(ctx);
  }
  if (ended.status === 'rejected') {
    if (ended.delivery === 'manual') shiftStock(ctx, ended.rewardId, 1);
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

export function cancelRequest(ctx: Context, request: RedemptionRow): RedemptionRow {
  return request.cancelled
    ? request
    : endRequest(ctx, request, { status: 'rejected', reason: 'Cancelled by the member', cancelled: true });
}
