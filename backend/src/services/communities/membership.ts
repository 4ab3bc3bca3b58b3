import type { Instant } from '@fitness/domain/rules/days';
import type { MembershipStatus } from '@fitness/domain/schemas/communities';
import { and, eq, lte, sql } from 'drizzle-orm';

import { loadCommunity } from './ownership.ts';
import { findMembership, lapsesOf, statusAt } from './standing.ts';
import { found, Problem } from '../../core/errors.ts';
import { communities, memberships, type CommunityRow, type MembershipRow } from '../../models/communities.ts';
import { localMember } from '../accounts/users.ts';
import { stopRenewing } from '../billing/subscriptions.ts';
import { picksIn, removePick } from '../challenges/picks.ts';
import type { Context, MemberContext } from '../context.ts';
import { settleTrack } from '../progress/settle.ts';

/** `memberCount` follows the stored status `active`. */
function setStatus(
  ctx: Context,
  { userId, communityId, status: was }: MembershipRow,
  status: MembershipStatus,
): void {
  ctx.db
    .update(memberships)
    .set({ status })
    .where(and(eq(memberships.userId, userId), eq(memberships.communityId, communityId)))
    .run();
  const change = Number(status === 'active') - Number(was === 'active');
  ctx.db
    .update(communities)
    .set({ memberCount: sql`${communities.memberCount} + ${change}` })
    .where(eq(communities.id, communityId))
    .run();
}

/** Joins or renews. After a lapse the member's challenges are back as they were, and today's records count. */
export function admit(ctx: MemberContext, communityId: string, expiresAt: Instant | null): void {
  const earlier = findMembership(ctx, communityId);
  const terms = {
    paid: expiresAt !== null,
    expiresAt,
    joinedAt: earlier && earlier.status !== 'left' ? earlier.joinedAt : ctx.now,
    pastLapses: earlier
      ? lapsesOf(earlier, ctx.now).map(({ from, to }) => ({ from, to: to ?? ctx.now }))
      : [],
  };
  const stored = ctx.db
    .insert(memberships)
    .values({ userId: ctx.userId, communityId, status: 'left', ...terms })
    .onConflictDoUpdate({ target: [memberships.userId, memberships.communityId], set: terms })
    .returning()
    .get();
  setStatus(ctx, stored, 'active');

  const member = localMember(ctx);
  for (const { track } of earlier ? picksIn(ctx, communityId) : [])
    settleTrack(ctx, member, track, member.today);
}

/** A hidden community takes nobody new. */
export function loadJoinable(ctx: MemberContext, communityId: string): CommunityRow {
  const community = loadCommunity(ctx, communityId);
  return found(community.hidden && community.creatorId !== ctx.userId ? undefined : community, 'community');
}

export function joinCommunity(ctx: MemberContext, communityId: string): void {
  const membership = findMembership(ctx, communityId);
  if (membership && statusAt(membership, ctx.now) === 'active') return;
  const { priceTier, creatorId } = loadJoinable(ctx, communityId);
  if (priceTier === 'free' || creatorId === ctx.userId) return admit(ctx, communityId, null);
  // Someone who left keeps the rest of the month that they paid for.
  if (membership?.expiresAt && membership.expiresAt > ctx.now)
    return admit(ctx, communityId, membership.expiresAt);
  throw new Problem(402, 'payment_required', 'This community needs a paid membership.');
}

export function leaveCommunity(ctx: MemberContext, communityId: string): void {
  const membership = findMembership(ctx, communityId);
  if (!membership || membership.status === 'left') return;
  for (const { id } of picksIn(ctx, communityId)) removePick(ctx, id);
  stopRenewing(ctx, `community:${communityId}`);
  setStatus(ctx, membership, 'left');
}

/** Brings the member counts into line. The lapse itself took effect at its instant. */
export function recordLapses(ctx: Context): void {
  const expired = ctx.db
    .select()
    .from(memberships)
    .where(and(sql`status = 'active'`, lte(memberships.expiresAt, ctx.now)))
    .all();
  for (const membership of expired) setStatus(ctx, membership, 'lapsed');
}
