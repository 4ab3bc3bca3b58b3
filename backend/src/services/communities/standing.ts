import type { Lapse } from '@fitness/domain/rules/counting';
import type { Instant } from '@fitness/domain/rules/days';
import type { MembershipStatus } from '@fitness/domain/schemas/communities';
import { and, eq } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { param, prepared } from '../../db/prepared.ts';
import { memberships, type MembershipRow } from '../../models/communities.ts';
import type { MemberContext } from '../context.ts';

const membershipOf = prepared((db) =>
  db
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, param('userId')), eq(memberships.communityId, param('communityId'))))
    .prepare(),
);

export function findMembership(
  { db, userId }: MemberContext,
  communityId: string,
): MembershipRow | undefined {
  return membershipOf(db).get({ userId, communityId });
}

/** A membership lapses at its expiry, whether or not anything has been written since. */
export function statusAt(
  { status, expiresAt }: Pick<MembershipRow, 'status' | 'expiresAt'>,
  now: Instant,
): MembershipStatus {
  return status === 'active' && expiresAt !== null && expiresAt <= now ? 'lapsed' : status;
}

export function lapsesOf(
  { pastLapses, expiresAt }: Pick<MembershipRow, 'pastLapses' | 'expiresAt'>,
  now: Instant,
): Lapse[] {
  return expiresAt !== null && expiresAt <= now ? [...pastLapses, { from: expiresAt, to: null }] : pastLapses;
}

export function requireMembership(ctx: MemberContext, communityId: string): MembershipRow {
  const membership = findMembership(ctx, communityId);
  if (!membership || membership.status === 'left')
    throw new Problem(403, 'not_a_member', 'Join this community first.');
  if (statusAt(membership, ctx.now) === 'lapsed')
    throw new Problem(402, 'membership_lapsed', 'Renew your membership first.');
  return membership;
}
