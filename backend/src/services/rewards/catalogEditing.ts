import { isDeepStrictEqual } from 'node:util';

import type { Body } from '@fitness/domain/schemas/api';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { and, count, eq } from 'drizzle-orm';

import { isPoolInUse } from './batches.ts';
import { loadReward } from './catalog.ts';
import { recordAction } from './trail.ts';
import { clash, invalid, Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { cleanImage } from '../../core/images.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { rewards, type RewardRow } from '../../models/rewards.ts';
import type { Context, MemberContext, Store } from '../context.ts';
import { PICTURE_SIDE, savePicture } from '../pictures/pictures.ts';

type Change = Body<'PATCH /admin/rewards/:id'>;

// The app holds the whole catalog, to search it offline.
const MAX_LISTED_REWARDS = 1000;

function requireShelfRoom({ db }: Context): void {
  const listed = db.select({ total: count() }).from(rewards).where(eq(rewards.archived, false)).get();
  if (listed && listed.total >= MAX_LISTED_REWARDS)
    throw new Problem(409, 'catalog_full', 'The catalog holds 1,000 rewards. Archive one first.');
}

function requireConsistent({ delivery, stock, faceCents, currency }: Partial<RewardRow>): void {
  if (delivery === 'pool' && stock) throw invalid({ field: 'stock', message: "A pool's stock is its codes" });
  if (faceCents && !currency)
    throw invalid({ field: 'currency', message: 'A face value needs its currency' });
}

export function createReward(ctx: MemberContext, request: Body<'POST /admin/rewards'>): Reward {
  const { db, now, userId } = ctx;
  const earlier = db
    .select()
    .from(rewards)
    .where(and(eq(rewards.createdBy, userId), eq(rewards.clientId, request.clientId)))
    .get();
  if (isRepeat(earlier, request)) return loadReward(ctx, earlier.id);
  requireConsistent(request);
  requireShelfRoom(ctx);

  const id = newId();
  db.insert(rewards)
    .values({ ...request, id, createdBy: userId, requestHash: requestHashOf(request), createdAt: now })
    .run();
  recordAction(ctx, 'created', { subject: request.title });
  return loadReward(ctx, id);
}

function recordEdit(ctx: MemberContext, before: RewardRow, after: RewardRow): void {
  const subject = after.title;
  const { coinCost, stock, archived } = before;
  if (after.coinCost !== coinCost)
    recordAction(ctx, 'repriced', { subject, detail: `${coinCost} → ${after.coinCost}` });
  if (after.stock !== stock) recordAction(ctx, 'restocked', { subject, detail: `${stock} → ${after.stock}` });
  if (after.archived !== archived) recordAction(ctx, after.archived ? 'archived' : 'unarchived', { subject });
  if (!isDeepStrictEqual(before, { ...after, coinCost, stock, archived }))
    recordAction(ctx, 'edited', { subject });
}

export function editReward(
  ctx: MemberContext,
  id: string,
  { stockWas, ...change }: Change & { imageUrl?: string },
): Reward {
  const before = loadReward(ctx, id);
  const wanted = { ...before, stock: 0, ...change };
  requireConsistent(wanted);
  if (before.archived && !wanted.archived) requireShelfRoom(ctx);
  if (stockWas !== undefined && stockWas !== before.stock)
    throw clash('stock_changed', {
      field: 'stock',
      message: `The stock has changed to ${before.stock} meanwhile.`,
    });

  const revalued = wanted.faceCents !== before.faceCents || wanted.currency !== before.currency;
  if (revalued && before.faceCents !== null && isPoolInUse(ctx, id)) {
    throw clash('pool_has_codes', {
      field: 'faceCents',
      message: 'Its codes or pending requests have the old value. Create a new reward for the new one.',
    });
  }

  ctx.db
    .update(rewards)
    .set({ title: before.title, ...change })
    .where(eq(rewards.id, id))
    .run();
  const after = loadReward(ctx, id);
  recordEdit(ctx, before, after);
  return after;
}

export async function setRewardPicture(
  store: Store<MemberContext>,
  id: string,
  file: Uint8Array,
): Promise<Reward> {
  const bytes = await cleanImage(file, PICTURE_SIDE);
  return store.write((ctx) => editReward(ctx, id, { imageUrl: savePicture(ctx, `reward:${id}`, bytes) }));
}
