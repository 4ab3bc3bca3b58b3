import type { Instant } from '@fitness/domain/rules/days';
import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { Redemption, RevealedCode } from '@fitness/domain/schemas/rewards';
import { and, eq, lte, sql } from 'drizzle-orm';

import { PAGE_FETCH, toPage } from '../../core/paging.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import type { MemberContext } from '../context.ts';
import { openSentCode } from './codes.ts';
import { cancelRequest } from './ending.ts';
import { refuseIfRestored } from './holds.ts';
import { loadRequest, positionOfRequest, requestPaging, requireStatus, updateRequest } from './requests.ts';
import { recordAction } from './trail.ts';

export function listOwnRequests(
  { db, userId }: MemberContext,
  { cursor, clientId }: Query<'GET /redemptions'>,
): Page<Redemption> {
  const { after, order } = requestPaging(cursor, 'newest');
  const rows = db
    .select()
    .from(redemptions)
    .where(
      and(eq(redemptions.userId, userId), after, clientId ? eq(redemptions.clientId, clientId) : undefined),
    )
    .orderBy(...order)
    .limit(PAGE_FETCH)
    .all();
  return toPage(rows, positionOfRequest, (row) => row);
}

/** A change made after the list was read keeps its badge. */
export function markSeen({ db, userId }: MemberContext, through: Instant): void {
  db.update(redemptions)
    .set({ unseen: false })
    .where(and(eq(redemptions.userId, userId), sql`unseen`, lte(redemptions.updatedAt, through)))
    .run();
}

export function cancelOwnRequest(ctx: MemberContext, id: string): Redemption {
  const request = loadRequest(ctx, id, ctx.userId);
  refuseIfRestored(request);
  return cancelRequest(ctx, request);
}

export function revealCode(ctx: MemberContext, id: string): RevealedCode {
  const request = loadRequest(ctx, id, ctx.userId);
  recordAction(ctx, 'revealed', { subject: request.title });
  updateRequest(ctx, request, { revealedAt: request.revealedAt ?? ctx.now });
  return openSentCode(ctx, request);
}

function loadOwnFulfilled(ctx: MemberContext, id: string): RedemptionRow {
  const request = loadRequest(ctx, id, ctx.userId);
  requireStatus(request, 'fulfilled');
  return request;
}

export function markUsed(ctx: MemberContext, id: string, used: boolean): Redemption {
  const request = loadOwnFulfilled(ctx, id);
  return updateRequest(ctx, request, { usedAt: used ? (request.usedAt ?? ctx.now) : null });
}

export function reportProblem(ctx: MemberContext, id: string, problem: string): Redemption {
  return updateRequest(ctx, loadOwnFulfilled(ctx, id), {
    problem,
    reportedAt: ctx.now,
    answer: null,
    answeredAt: null,
  });
}
