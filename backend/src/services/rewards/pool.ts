import { and, eq, getTableColumns, gt, gte, isNull, sql, type SQL } from 'drizzle-orm';

import { param, prepared } from '../../db/prepared.ts';
import { codeBatches, codeLots, giftCodes, type GiftCodeRow } from '../../models/giftCodes.ts';
import { redemptions, type RedemptionRow } from '../../models/redemptions.ts';
import type { Context } from '../context.ts';
import { codeDay, freshFrom } from './stock.ts';

type Request = Pick<RedemptionRow, 'id' | 'rewardId'>;

const currentCode = prepared((db) =>
  db
    .select({ ...getTableColumns(giftCodes), state: codeBatches.state })
    .from(giftCodes)
    .leftJoin(codeBatches, eq(codeBatches.id, giftCodes.batchId))
    .where(and(eq(giftCodes.redemptionId, param('id')), isNull(giftCodes.replacedAt)))
    .prepare(),
);

const nextLot = prepared((db) =>
  db
    .select({ batchId: codeLots.batchId, expiresOn: codeLots.expiresOn })
    .from(codeBatches)
    .innerJoin(codeLots, eq(codeLots.batchId, codeBatches.id))
    .where(
      and(
        eq(codeBatches.rewardId, param('rewardId')),
        eq(codeBatches.state, 'active'),
        gte(codeLots.expiresOn, param('freshFrom')),
        gt(codeLots.free, 0),
      ),
    )
    .orderBy(codeLots.expiresOn, codeBatches.id)
    .prepare(),
);

const takeFromLot = prepared((db) =>
  db
    .update(giftCodes)
    .set({ redemptionId: param('id') })
    .where(
      eq(
        giftCodes.id,
        sql`(select min(id) from gift_codes
          where batch_id = ${param('batchId')} and expires_on = ${param('expiresOn')} and redemption_id is null)`,
      ),
    )
    .returning()
    .prepare(),
);

const shiftLot = prepared((db) =>
  db
    .update(codeLots)
    .set({ free: sql`${codeLots.free} + ${param('change')}` })
    .where(and(eq(codeLots.batchId, param('batchId')), eq(codeLots.expiresOn, param('expiresOn'))))
    .prepare(),
);

/** True for a row of `redemptions` that waits on a pool, and holds no code that could be sent. */
export function lacksCode(ctx: Context): SQL {
  return sql`(redemptions.status = 'pending' and redemptions.delivery = 'pool' and not exists (
    select 1 from gift_codes join code_batches on code_batches.id = batch_id
    where redemption_id = redemptions.id and replaced_at is null and state = 'active' and expires_on >= ${codeDay(ctx)}
  ))`;
}

export function findCode({ db }: Context, { id }: Pick<Request, 'id'>): GiftCodeRow | undefined {
  return currentCode(db).get({ id });
}

/** Puts a reserved code back. One that was sent never returns. */
export function releaseCode(ctx: Context, request: Request): void {
  const code = findCode(ctx, request);
  if (!code || code.sentAt !== null) return;
  ctx.db.update(giftCodes).set({ redemptionId: null }).where(eq(giftCodes.id, code.id)).run();
  shiftLot(ctx.db).run({ ...code, change: 1 });
}

/** Keeps the request's code if it is still good, and otherwise takes the one that expires first. */
export function reserveCode(ctx: Context, { id, rewardId }: Request): GiftCodeRow | undefined {
  const held = currentCode(ctx.db).get({ id });
  if (held?.state === 'active' && held.expiresOn >= codeDay(ctx)) return held;
  if (held) releaseCode(ctx, { id, rewardId });

  const lot = nextLot(ctx.db).get({ rewardId, freshFrom: freshFrom(ctx) });
  if (!lot) return undefined;
  shiftLot(ctx.db).run({ ...lot, change: -1 });
  return takeFromLot(ctx.db).get({ ...lot, id });
}

/** Requests whose code expired or was voided get the next ones, oldest first, ahead of any new request. */
export function reserveForWaiting(ctx: Context): void {
  const waiting = ctx.db
    .select({ id: redemptions.id, rewardId: redemptions.rewardId })
    .from(redemptions)
    .where(lacksCode(ctx))
    .orderBy(redemptions.createdAt)
    .all();
  for (const request of waiting) reserveCode(ctx, request);
}
