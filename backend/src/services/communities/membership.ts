import type { Instant } from '@fitness/domain/rules/days';
import { and, eq, sql } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { communities, memberships } from '../../models/communities.ts';
import { removeCommunityPicks } from '../challenges/picks.ts';
import type { Context, MemberContext } from '../context.ts';
import { loadCommunity } from './ownership.ts';
import { findMembership, statusAt } from './standing.ts';

/** `memberCount` follows the stored status `active`. */
function countMember({ db }: Context, communityId: string, change: 1 | -1): void {
  db.update(communities)
    .set({ memberCount: sql`${communities.memberCount} + ${change}` })
    .where(eq(communities.id, communityId))
    .run();
}

export function admit(ctx: MemberContext, communityId: string, expiresAt: Instant | null): void {
  const earlier = findMembership(ctx, communityId);
  const terms = { status: 'active', paid: expiresAt !== null, joinedAt: ctx.now, expiresAt } as const;
  ctx.db
    .insert(memberships)
    .values({ userId: ctx.userId, communityId, ...terms })
    .onConflictDoUpdate({ target: [memberships.userId, memberships.communityId], set: terms })
    .run();
  if (earlier?.status !== 'active') countMember(ctx, communityId, 1);
}

export function joinCommunity(ctx: MemberContext, communityId: string): void {
  const community = loadCommunity(ctx, communityId);
  const membership = findMembership(ctx, communityId);
  if (membership && statusAt(membership, ctx.now) === 'active') return;
  if (community.priceTier !== 'free' && community.creatorId !== ctx.userId) {
    throw new Problem(402, 'payment_required', 'This community needs a paid membership.');
  }
  admit(ctx, communityId, null);
}

export function leaveCommunity(ctx: MemberContext, communityId: string): void {
  const membership = findMembership(ctx, communityId);
  if (!membership || membership.status === 'left') return;
  removeCommunityPicks(ctx, communityId);
  ctx.db
    .update(memberships)
    .set({ status: 'left' })
    .where(and(eq(memberships.userId, ctx.userId), eq(memberships.communityId, communityId)))
    .run();
  if (membership.status === 'active') countMember(ctx, communityId, -1);
}
