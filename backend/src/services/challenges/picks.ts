import { LATE_PAY_DAYS } from '@fitness/domain/rules/completion';
import { MAX_ADDED_CHALLENGES, supersedes, type PickChange } from '@fitness/domain/rules/counting';
import {
  DAY_MS,
  dayOf,
  daysBetween,
  daysEnding,
  earliest,
  latest,
  shiftInstant,
  type Instant,
} from '@fitness/domain/rules/days';
import { trackOf } from '@fitness/domain/rules/kinds';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Grant } from '@fitness/domain/schemas/progress';
import { and, count, eq, gte, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';

import { readChallenge } from './describe.ts';
import { Problem } from '../../core/errors.ts';
import { challenges } from '../../models/challenges.ts';
import { pickChanges, picks, type PickRow } from '../../models/picks.ts';
import { dailyProgress } from '../../models/progress.ts';
import { localMember, type LocalMember } from '../accounts/users.ts';
import { findMembership, requireMembership } from '../communities/standing.ts';
import type { Context, MemberContext } from '../context.ts';
import { settleTrack } from '../progress/settle.ts';

export function findPick({ db, userId }: MemberContext, challengeId: string): PickRow | undefined {
  return db
    .select()
    .from(picks)
    .where(and(eq(picks.userId, userId), eq(picks.challengeId, challengeId)))
    .get();
}

/** A change without a time of its own comes after all others, even within one millisecond. */
function timeOfChange(
  { now }: Context,
  occurredAt: Instant | undefined,
  joinedAt: Instant,
  current?: PickChange,
): Instant {
  if (!occurredAt) return current ? latest(now, shiftInstant(current.at, 1)) : now;
  return earliest(now, latest(occurredAt, latest(joinedAt, shiftInstant(now, -LATE_PAY_DAYS * DAY_MS))));
}

function requireFreeSlot({ db }: Context, { userId, today }: LocalMember, challengeId: string): void {
  const stillAdded = and(
    eq(picks.added, true),
    or(isNull(challenges.endDate), gte(challenges.endDate, today)),
  );
  const taken = db
    .select({ total: count() })
    .from(picks)
    .innerJoin(challenges, eq(challenges.id, picks.challengeId))
    .leftJoin(
      dailyProgress,
      and(
        eq(dailyProgress.userId, userId),
        eq(dailyProgress.date, today),
        eq(dailyProgress.challengeId, picks.challengeId),
      ),
    )
    .where(
      and(
        eq(picks.userId, userId),
        ne(picks.challengeId, challengeId),
        or(stillAdded, isNotNull(dailyProgress.completedAt)),
      ),
    )
    .get();
  if (taken && taken.total >= MAX_ADDED_CHALLENGES) {
    throw new Problem(
      409,
      'too_many_added',
      `You can have ${MAX_ADDED_CHALLENGES} challenges, counting removed ones that paid today.`,
    );
  }
}

function applyChange(
  ctx: MemberContext,
  member: LocalMember,
  challenge: Challenge,
  change: PickChange,
  current?: PickChange,
): Grant[] {
  const key = { userId: member.userId, challengeId: challenge.id };
  ctx.db
    .insert(pickChanges)
    .values({ ...key, ...change })
    .onConflictDoUpdate({
      target: [pickChanges.userId, pickChanges.challengeId, pickChanges.at],
      set: { added: sql`${pickChanges.added} and excluded.added` },
    })
    .run();

  if (!current || supersedes(change, current)) {
    ctx.db
      .insert(picks)
      .values({
        ...key,
        ...change,
        track: trackOf(challenge),
        position: sql`(select ifnull(max(position), 0) + 1 from picks where user_id = ${member.userId})`,
      })
      .onConflictDoUpdate({ target: [picks.userId, picks.challengeId], set: change })
      .run();
    const joined = Number(change.added) - Number(current?.added ?? false);
    ctx.db
      .update(challenges)
      .set({ participantCount: sql`${challenges.participantCount} + ${joined}` })
      .where(eq(challenges.id, challenge.id))
      .run();
  }

  const days = daysEnding(member.today, daysBetween(change.on, member.today) + 1);
  return days.flatMap((day) => settleTrack(ctx, member, trackOf(challenge), day));
}

export function addPick(ctx: MemberContext, challengeId: string, occurredAt?: Instant): Grant[] {
  const challenge = readChallenge(ctx, challengeId);
  const { joinedAt } = requireMembership(ctx, challenge.communityId);
  const member = localMember(ctx);
  const current = findPick(ctx, challengeId);
  const at = timeOfChange(ctx, occurredAt, joinedAt, current);
  const change = { at, on: dayOf(at, member.zone), added: true };

  if (challenge.endDate !== null && challenge.endDate < change.on)
    throw new Problem(409, 'challenge_ended', 'This challenge has ended.');
  if (!current || (!current.added && supersedes(change, current))) requireFreeSlot(ctx, member, challengeId);
  return applyChange(ctx, member, challenge, change, current);
}

export function removePick(ctx: MemberContext, challengeId: string, occurredAt?: Instant): void {
  const challenge = readChallenge(ctx, challengeId);
  const membership = findMembership(ctx, challenge.communityId);
  if (!membership) return;
  const member = localMember(ctx);
  const current = findPick(ctx, challengeId);
  const at = timeOfChange(ctx, occurredAt, membership.joinedAt, current);
  applyChange(ctx, member, challenge, { at, on: dayOf(at, member.zone), added: false }, current);
}

export function picksIn({ db, userId }: MemberContext, communityId: string): { id: string; track: string }[] {
  return db
    .select({ id: challenges.id, track: picks.track })
    .from(picks)
    .innerJoin(challenges, eq(challenges.id, picks.challengeId))
    .where(and(eq(picks.userId, userId), eq(picks.added, true), eq(challenges.communityId, communityId)))
    .all();
}
