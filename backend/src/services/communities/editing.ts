import type { Body } from '@fitness/domain/schemas/api';
import type { Community } from '@fitness/domain/schemas/communities';
import { and, eq } from 'drizzle-orm';

import { readCommunity } from './directory.ts';
import { admit } from './membership.ts';
import { loadOwnCommunity } from './ownership.ts';
import { newId } from '../../core/ids.ts';
import { cleanImage } from '../../core/images.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { challenges } from '../../models/challenges.ts';
import { communities } from '../../models/communities.ts';
import { reindexChallenges } from '../challenges/search.ts';
import type { MemberContext, Store } from '../context.ts';
import { PICTURE_SIDE, savePicture } from '../pictures/pictures.ts';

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

export function editCommunity(
  ctx: MemberContext,
  id: string,
  change: Body<'PATCH /communities/:id'> & { coverUrl?: string },
): Community {
  const { name } = loadOwnCommunity(ctx, id);
  ctx.db
    .update(communities)
    .set({ name, ...change })
    .where(eq(communities.id, id))
    .run();
  reindexChallenges(ctx, eq(challenges.communityId, id));
  return readCommunity(ctx, id);
}

export async function setCover(
  store: Store<MemberContext>,
  id: string,
  file: Uint8Array,
): Promise<Community> {
  const bytes = await cleanImage(file, PICTURE_SIDE);
  return store.write((ctx) => editCommunity(ctx, id, { coverUrl: savePicture(ctx, `cover:${id}`, bytes) }));
}
