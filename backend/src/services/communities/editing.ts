import type { Body } from '@fitness/domain/schemas/api';
import { and, eq } from 'drizzle-orm';

import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { communities } from '../../models/communities.ts';
import type { MemberContext } from '../context.ts';
import { admit } from './membership.ts';

/** Returns the community's id. Its creator is its first member. */
export function createCommunity(ctx: MemberContext, request: Body<'POST /communities'>): string {
  const { db, now, userId } = ctx;
  const earlier = db
    .select()
    .from(communities)
    .where(and(eq(communities.creatorId, userId), eq(communities.clientId, request.clientId)))
    .get();
  if (isRepeat(earlier, request)) return earlier.id;

  const id = newId();
  db.insert(communities)
    .values({ ...request, id, creatorId: userId, requestHash: requestHashOf(request), createdAt: now })
    .run();
  admit(ctx, id, null);
  return id;
}
