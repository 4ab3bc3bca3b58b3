import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { found, Problem } from '../../core/errors.ts';
import { readCursor } from '../../core/paging.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import type { Context } from '../context.ts';

export const hasOpenReport = sql`reported_at is not null and answered_at is null`;

const position = z.tuple([z.string(), z.string()]);

export function loadRequest({ db }: Context, id: string, ownerId?: string): RedemptionRow {
  return found(
    db
      .select()
      .from(redemptions)
      .where(and(eq(redemptions.id, id), ownerId ? eq(redemptions.userId, ownerId) : undefined))
      .get(),
    'request',
  );
}

export function updateRequest(
  { db }: Context,
  { id }: RedemptionRow,
  change: Partial<RedemptionRow>,
): RedemptionRow {
  return db.update(redemptions).set(change).where(eq(redemptions.id, id)).returning().get();
}

export function requireStatus({ status, cancelled }: RedemptionRow, wanted: 'pending' | 'fulfilled'): void {
  if (status === wanted) return;
  const state = status === 'pending' ? 'is still pending' : `was already ${cancelled ? 'cancelled' : status}`;
  throw new Problem(409, `not_${wanted}`, `This request ${state}.`);
}

/** The filter and the order for one page of requests. */
export function requestPaging(
  cursor: string | undefined,
  first: 'oldest' | 'newest',
): { after: SQL | undefined; order: SQL[] } {
  const last = readCursor(cursor, position);
  const [beyond, direction] = first === 'oldest' ? [sql`>`, asc] : [sql`<`, desc];
  return {
    after: last && sql`(${redemptions.createdAt}, ${redemptions.id}) ${beyond} (${last[0]}, ${last[1]})`,
    order: [direction(redemptions.createdAt), direction(redemptions.id)],
  };
}

export const positionOfRequest = ({ createdAt, id }: RedemptionRow): [string, string] => [createdAt, id];
