import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { CodeBatch } from '@fitness/domain/schemas/giftCodes';
import { and, desc, eq, getTableColumns, inArray, lt, ne, sql } from 'drizzle-orm';
import { z } from 'zod';

import { found, Problem } from '../../core/errors.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { codeBatches, codeLots } from '../../models/giftCodes.ts';
import type { Context, MemberContext } from '../context.ts';
import { loadReward } from './catalog.ts';
import { reserveForWaiting } from './pool.ts';
import { recordAction } from './trail.ts';

export function hasBatches({ db }: Context, rewardId: string): boolean {
  const active = and(eq(codeBatches.rewardId, rewardId), inArray(codeBatches.state, ['active', 'held']));
  return db.select().from(codeBatches).where(active).get() !== undefined;
}

export function listBatches(
  { db }: Context,
  rewardId: string,
  { cursor }: Query<'GET /admin/rewards/:id/batches'>,
): Page<CodeBatch> {
  const before = readCursor(cursor, z.string());
  const rows = db
    .select({ ...getTableColumns(codeBatches), size: sql<number>`sum(size)`, free: sql<number>`sum(free)` })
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
export function decideBatch(ctx: MemberContext, id: string, state: 'active' | 'voided'): void {
  const batch = found(ctx.db.select().from(codeBatches).where(eq(codeBatches.id, id)).get(), 'batch');
  if (batch.state === state) return;
  if (batch.state !== 'held' && batch.state !== 'active')
    throw new Problem(409, 'batch_closed', 'This batch has been voided, or is still loading.');
  ctx.db.update(codeBatches).set({ state }).where(eq(codeBatches.id, id)).run();
  reserveForWaiting(ctx);
  recordAction(ctx, state === 'voided' ? 'voided' : 'confirmedBatch', {
    subject: loadReward(ctx, batch.rewardId).title,
  });
}
