import type { Body, Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { QueuedRequest } from '@fitness/domain/schemas/rewardAdmin';
import type { Redemption } from '@fitness/domain/schemas/rewards';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { z } from 'zod';

import { forbidden, found, invalid } from '../../core/errors.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { users } from '../../models/accounts.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import type { Context, MemberContext } from '../context.ts';
import { sendTypedCode } from './codes.ts';
import { endRequest } from './ending.ts';

function loadRequest({ db }: Context, id: string): RedemptionRow {
  return found(db.select().from(redemptions).where(eq(redemptions.id, id)).get(), 'request');
}

export function listQueue({ db }: Context, { cursor }: Query<'GET /admin/redemptions'>): Page<QueuedRequest> {
  const after = readCursor(cursor, z.string()) ?? '';
  const rows = db
    .select({ ...getTableColumns(redemptions), memberName: users.displayName })
    .from(redemptions)
    .innerJoin(users, eq(users.id, redemptions.userId))
    .where(and(eq(redemptions.status, 'pending'), gt(redemptions.id, after)))
    .orderBy(redemptions.id)
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ id }) => id,
    (row) => row,
  );
}

export function fulfilRequest(
  ctx: MemberContext,
  id: string,
  { code, note }: Body<'POST /admin/redemptions/:id/fulfil'>,
): Redemption {
  const request = loadRequest(ctx, id);
  if (request.userId === ctx.userId) throw forbidden('Another operator must fulfil your own request.');
  if (!code && !note) throw invalid({ field: 'code', message: 'Give a code or a tracking note' });
  const fulfilled = endRequest(ctx, request, { status: 'fulfilled', note });
  if (code) sendTypedCode(ctx, fulfilled, code);
  return fulfilled;
}

export function rejectRequest(ctx: Context, id: string, reason: string): Redemption {
  return endRequest(ctx, loadRequest(ctx, id), { status: 'rejected', reason });
}
