import type { Body } from '@fitness/domain/schemas/api';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { and, eq } from 'drizzle-orm';

import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { rewards } from '../../models/rewards.ts';
import type { MemberContext } from '../context.ts';

export function createReward(ctx: MemberContext, request: Body<'POST /admin/rewards'>): Reward {
  const { db, now, userId } = ctx;
  const earlier = db
    .select()
    .from(rewards)
    .where(and(eq(rewards.createdBy, userId), eq(rewards.clientId, request.clientId)))
    .get();
  if (isRepeat(earlier, request)) return earlier;

  const row = {
    ...request,
    id: newId(),
    createdBy: userId,
    requestHash: requestHashOf(request),
    createdAt: now,
  };
  return db.insert(rewards).values(row).returning().get();
}
