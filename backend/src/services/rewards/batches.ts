import type { Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { CodeBatch } from '@fitness/domain/schemas/giftCodes';
import { and, desc, eq, getTableColumns, lt, ne, sql } from 'drizzle-orm';
import { z } from 'zod';

import { found } from '../../core/errors.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { codeBatches, codeLots } from '../../models/giftCodes.ts';
import type { Context, MemberContext } from '../context.ts';
import { loadReward } from './catalog.ts';
import { reserveForWaiting } from './pool.ts';
import { recordAction } from './trail.ts';

export function hasBatches({ db }: Context, rewardId: string): boolean {
  const active = and(eq(codeBatches.rewardId, rewardId), eq(codeBatches.state, 'active'));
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

export function voidBatch(ctx: MemberContext, id: string): void {
  const batch = found(ctx.db.select().from(codeBatches).where(eq(codeBatches.id, id)).get(), 'batch');
  if (batch.state !== 'active') return;
  ctx.db.update(codeBatches).set({ state: 'voided' }).where(eq(codeBatches.id, id)).run();
  reserveForWaiting(ctx);
  recordAction(ctx, 'voided', { subject: loadReward(ctx, batch.rewardId).title });
}
