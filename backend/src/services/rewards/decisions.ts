import { hasOpenProblem } from '@fitness/domain/rules/timeline';
import type { Body } from '@fitness/domain/schemas/api';
import type { BulkResult, TypedCode } from '@fitness/domain/schemas/queue';
import type { Redemption } from '@fitness/domain/schemas/rewards';

import { forbidden, invalid, Problem } from '../../core/errors.ts';
import type { RedemptionRow } from '../../models/redemptions.ts';
import type { Context, MemberContext } from '../context.ts';
import { sendCode } from './codes.ts';
import { endRequest } from './ending.ts';
import { refuseIfRestored } from './holds.ts';
import { loadRequest, requireStatus, updateRequest } from './requests.ts';
import { recordRequestAction } from './trail.ts';

/** Every decision shows as a badge to the member. */
const news = ({ now }: Context): Partial<RedemptionRow> => ({ unseen: true, updatedAt: now });

function loadOthersRequest(ctx: MemberContext, id: string, status: 'pending' | 'fulfilled'): RedemptionRow {
  const request = loadRequest(ctx, id);
  if (request.userId === ctx.userId) throw forbidden('Another operator must handle your own request.');
  requireStatus(request, status);
  return request;
}

export function fulfilRequest(ctx: MemberContext, id: string, typed: TypedCode): Redemption {
  const request = loadOthersRequest(ctx, id, 'pending');
  // A note alone closes a restored request whose code the member already has.
  const takesFromPool = request.delivery === 'pool' && !(request.restored && typed.note);
  const hasCode = takesFromPool || Boolean(typed.code ?? typed.link ?? typed.pin);
  if (!hasCode && !typed.note) throw invalid({ field: 'code', message: 'Give a code or a tracking note' });
  recordRequestAction(ctx, 'fulfilled', request);
  return endRequest(ctx, request, {
    ...(hasCode && sendCode(ctx, request, typed)),
    ...news(ctx),
    status: 'fulfilled',
    note: typed.note,
  });
}

export function rejectRequest(ctx: MemberContext, id: string, reason: string): Redemption {
  const request = loadRequest(ctx, id);
  recordRequestAction(ctx, 'rejected', request);
  return endRequest(ctx, request, { ...news(ctx), status: 'rejected', reason });
}

export function replaceCode(
  ctx: MemberContext,
  id: string,
  body: Body<'POST /admin/redemptions/:id/replace'>,
): Redemption {
  const request = loadOthersRequest(ctx, id, 'fulfilled');
  if (request.codesSent !== body.codesSent)
    throw new Problem(409, 'already_replaced', 'This code has been replaced meanwhile.');
  recordRequestAction(ctx, 'replaced', request);
  return updateRequest(ctx, request, {
    ...sendCode(ctx, request, body),
    ...news(ctx),
    note: body.note,
    revealedAt: null,
    usedAt: null,
    replacedAt: ctx.now,
    answeredAt: request.reportedAt && (request.answeredAt ?? ctx.now),
  });
}

export function answerReport(ctx: MemberContext, id: string, answer: string): Redemption {
  const request = loadOthersRequest(ctx, id, 'fulfilled');
  if (!hasOpenProblem(request)) throw new Problem(409, 'no_open_report', 'This request has no open report.');
  recordRequestAction(ctx, 'answered', request);
  return updateRequest(ctx, request, { ...news(ctx), answer, answeredAt: ctx.now });
}

/** Each request has its own savepoint, so that one refusal leaves the others done. */
export function decideMany(ctx: MemberContext, order: Body<'POST /admin/redemptions/bulk'>): BulkResult[] {
  return [...new Set(order.ids)].map((id) => {
    try {
      refuseIfRestored(loadRequest(ctx, id));
      ctx.db.transaction(() =>
        order.action === 'fulfil' ? fulfilRequest(ctx, id, {}) : rejectRequest(ctx, id, order.reason),
      );
      return { id, refusal: null };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      return {
        id,
        refusal: error.status === 400 ? 'It needs a typed code or a tracking note.' : error.message,
      };
    }
  });
}
