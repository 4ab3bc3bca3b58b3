import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { Redemption, RevealedCode } from '@fitness/domain/schemas/rewards';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { found } from '../../core/errors.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import type { MemberContext } from '../context.ts';
import { openSentCode } from './codes.ts';
import { endRequest } from './ending.ts';

function loadOwnRequest({ db, userId }: MemberContext, id: string): RedemptionRow {
  return found(
    db
      .select()
      .from(redemptions)
      .where(and(eq(redemptions.id, id), eq(redemptions.userId, userId)))
      .get(),
    'request',
  );
}

export function listOwnRequests(
  { db, userId }: MemberContext,
  { cursor }: Query<'GET /redemptions'>,
): Page<Redemption> {
  const before = readCursor(cursor, z.tuple([z.string(), z.string()]));
  const rows = db
    .select()
    .from(redemptions)
    .where(
      and(
        eq(redemptions.userId, userId),
        before && sql`(${redemptions.createdAt}, ${redemptions.id}) < (${before[0]}, ${before[1]})`,
      ),
    )
    .orderBy(desc(redemptions.createdAt), desc(redemptions.id))
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ createdAt, id }) => [createdAt, id],
    (row) => row,
  );
}

export function cancelRequest(ctx: MemberContext, id: string): Redemption {
  const request = loadOwnRequest(ctx, id);
  return request.cancelled
    ? request
    : endRequest(ctx, request, { status: 'rejected', reason: 'Cancelled by the member', cancelled: true });
}

export function revealCode(ctx: MemberContext, id: string): RevealedCode {
  return openSentCode(ctx, loadOwnRequest(ctx, id).id);
}
