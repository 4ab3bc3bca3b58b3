import { eq } from 'drizzle-orm';

import { forbidden, found } from '../../core/errors.ts';
import { communities, type CommunityRow } from '../../models/communities.ts';
import type { Context, MemberContext } from '../context.ts';

export function loadCommunity({ db }: Context, communityId: string): CommunityRow {
  return found(db.select().from(communities).where(eq(communities.id, communityId)).get(), 'community');
}

export function loadOwnCommunity(ctx: MemberContext, communityId: string): CommunityRow {
  const community = loadCommunity(ctx, communityId);
  if (community.creatorId !== ctx.userId) throw forbidden("Only the community's creator can do that.");
  return community;
}
