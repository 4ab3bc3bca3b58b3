import type { Body } from '@fitness/domain/schemas/api';
import type { FoodEntry } from '@fitness/domain/schemas/food';
import { and, eq } from 'drizzle-orm';

import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { foodEntries } from '../../models/food.ts';
import type { MemberContext } from '../context.ts';
import { addRecord } from '../progress/records.ts';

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
  return db
    .insert(foodEntries)
    .values({ ...request, id: newId(), userId, requestHash, date: log.date })
    .returning()
    .get();
}
