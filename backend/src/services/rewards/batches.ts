import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { CodeBatch } from '@fitness/domain/schemas/giftCodes';
import { and, desc, eq, getTableColumns, inArray, lt, ne, sql } from 'drizzle-orm';
import { z } from 'zod';

import { found, Problem } from '../../core/errors.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { codeBatches, codeLots, NEVER } from '../../models/giftCodes.ts';
import type { Context, MemberContext } from '../context.ts';
import { loadReward } from './catalog.ts';
import { reserveForWaiting } from './pool.ts';
import { recordAction } from './trail.ts';
import { redemptions } from '../../models/redemptions.ts';

/** A pool that has codes, or owes one, is tied to its face value. */
export function isPoolInUse({ db }: Context, rewardId: string): boolean {
  const active = and(eq(codeBatches.rewardId, rewardId), inArray(codeBatches.state, ['active', 'held']));
  const waiting = and(
    eq(redemptions.rewardId, rewardId),
    eq(redemptions.status, 'pending'),
    eq(redemptions.delivery, 'pool'),
  );
  return Boolean(
    db.select().from(codeBatches).where(active).get() ?? db.select().from(redemptions).where(waiting).get(),
  );
}

export function listBatches(
  { db }: Context,
  rewardId: string,
  { cursor }: Query<'GET /admin/rewards/:id/batches'>,
): Page<CodeBatch> {
  const before = readCursor(cursor, z.string());
  const rows = db
    .select({
      ...getTableColumns(codeBatches),
      size: sql<number>`sum(size)`,
      free: sql<number>`sum(free)`,
      reserved: sql<number>`(select count(*) from redemptions cross join gift_codes code on redemption_id = redemptions.id
        where status = 'pending' and code.replaced_at is null and code.batch_id = code_batches.id)`,
      firstExpiry: sql<string | null>`nullif(min(code_lots.expires_on), ${NEVER})`,
    })
    .from(codeBatches)
    .innerJoin(codeLots, eq(codeLots.batchId, codeBatches.id))
    .where(
      and(
        eq(codeBatches.rewardId, rewardId),
        ne(codeBatches.state, 'loading'),
        before ? lt(codeBatches.id, before) : undefined,
      ),
    )
    .groupBy(codeBatches.id)
    .orderBy(desc(codeBatches.id))
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ id }) => id,
    (row) => row,
  );
}

/** Voiding is final, and only a held batch can become active again. */
export function decideBatch(ctx: MemberContext, id: string, decision: 'active' | 'voided'): void {
  const batch = found(ctx.db.select().from(codeBatches).where(eq(codeBatches.id, id)).get(), 'batch');
  const wasHeld = batch.state === 'held' || batch.state === 'writtenOff';
  const state = decision === 'voided' && wasHeld ? 'writtenOff' : decision;
  if (batch.state === state) return;
  if (batch.state !== 'held' && batch.state !== 'active')
    throw new Problem(409, 'batch_closed', 'This batch has been voided, or is still loading.');
  ctx.db.update(codeBatches).set({ state }).where(eq(codeBatches.id, id)).run();
  reserveForWaiting(ctx);
  recordAction(ctx, decision === 'voided' ? 'voided' : 'confirmedBatch', {
    subject: loadReward(ctx, batch.rewardId).title,
  });
}
