import type { Day } from '@fitness/domain/rules/days';
import { MAX_FOODS_A_DAY } from '@fitness/domain/rules/nutrition';
import type { Body } from '@fitness/domain/schemas/api';
import type { FoodEntry } from '@fitness/domain/schemas/food';
import { and, eq, sql } from 'drizzle-orm';

import { found, Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { param, prepared } from '../../db/prepared.ts';
import { foodEntries } from '../../models/food.ts';
import type { Context, MemberContext } from '../context.ts';
import { addRecord, reviseRecord } from '../progress/records.ts';

const foodsOfDay = prepared((db) =>
  db
    .select()
    .from(foodEntries)
    .where(
      and(
        eq(foodEntries.userId, param('userId')),
        eq(foodEntries.date, param('date')),
        eq(foodEntries.deleted, false),
      ),
    )
    .orderBy(sql`rowid`)
    .prepare(),
);

export function foodsOn({ db }: Context, key: { userId: string; date: Day }): FoodEntry[] {
  return foodsOfDay(db).all(key);
}

/** A deleted entry stays as a tombstone, so that a repeat of its request doesn't bring it back. */
export function changeFood(
  ctx: MemberContext,
  clientId: string,
  change: Body<'PUT /food/:clientId'> | { deleted: true },
): void {
  const own = and(eq(foodEntries.userId, ctx.userId), eq(foodEntries.clientId, clientId));
  const { proteinG, meal, deleted } = found(
    ctx.db.update(foodEntries).set(change).where(own).returning().all()[0],
    'food',
  );
  reviseRecord(ctx, { clientId, source: 'food' }, { value: proteinG, meal, undone: deleted });
}

export function logFood(ctx: MemberContext, request: Body<'POST /food'>): FoodEntry {
  const { db, userId } = ctx;
  const { clientId, meal, proteinG, occurredAt } = request;
  const earlier = db
    .select()
    .from(foodEntries)
    .where(and(eq(foodEntries.userId, userId), eq(foodEntries.clientId, clientId)))
    .get();
  if (isRepeat(earlier, request)) return earlier;

  const requestHash = requestHashOf(request);
  const { log } = addRecord(ctx, {
    clientId,
    requestHash,
    source: 'food',
    track: 'nutrition',
    value: proteinG,
    meal,
    occurredAt,
  });
  if (foodsOn(ctx, log).length >= MAX_FOODS_A_DAY)
    throw new Problem(409, 'too_many_foods', `A day can hold ${MAX_FOODS_A_DAY} foods.`);
  return db
    .insert(foodEntries)
    .values({ ...request, id: newId(), userId, requestHash, date: log.date })
    .returning()
    .get();
}
