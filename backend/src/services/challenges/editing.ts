import type { EarlierTerms } from '@fitness/domain/rules/completion';
import { MAX_RUNNING_PER_COMMUNITY } from '@fitness/domain/rules/counting';
import { phaseOf } from '@fitness/domain/rules/dayPlan';
import { dayOf, earliest, latest, shiftDay, type Day } from '@fitness/domain/rules/days';
import type { Body } from '@fitness/domain/schemas/api';
import { challengeInput, type Challenge } from '@fitness/domain/schemas/challenges';
import { and, count, eq, gte, isNull, or, sql } from 'drizzle-orm';

import { clash, invalid, Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { challenges } from '../../models/challenges.ts';
import { takerZones } from '../../models/picks.ts';
import { localMember } from '../accounts/users.ts';
import { loadOwnCommunity } from '../communities/ownership.ts';
import type { Context, MemberContext } from '../context.ts';
import { readChallenge } from './describe.ts';
import { reindexChallenges } from './search.ts';

function requireRoom({ db }: Context, communityId: string, today: Day): void {
  const open = db
    .select({ total: count() })
    .from(challenges)
    .where(
      and(
        eq(challenges.communityId, communityId),
        or(isNull(challenges.endDate), gte(challenges.endDate, today)),
      ),
    )
    .get();
  if (open && open.total >= MAX_RUNNING_PER_COMMUNITY) {
    throw new Problem(
      409,
      'too_many_challenges',
      `A community can run ${MAX_RUNNING_PER_COMMUNITY} challenges at once. End one first.`,
    );
  }
}

/** Returns the challenge's id. */
export function createChallenge(
  ctx: MemberContext,
  communityId: string,
  request: Body<'POST /communities/:id/challenges'>,
): string {
  loadOwnCommunity(ctx, communityId);
  const earlier = ctx.db
    .select()
    .from(challenges)
    .where(and(eq(challenges.communityId, communityId), eq(challenges.clientId, request.clientId)))
    .get();
  if (isRepeat(earlier, request)) return earlier.id;
  requireRoom(ctx, communityId, localMember(ctx).today);

  const id = newId();
  ctx.db
    .insert(challenges)
    .values({
      ...request,
      id,
      communityId,
      requestHash: requestHashOf(request),
      createdAt: ctx.now,
      seq: sql`(select ifnull(max(seq), 0) + 1 from challenges)`,
    })
    .run();
  reindexChallenges(ctx, eq(challenges.id, id));
  return id;
}

/** The latest date among those who ever added it, so that nobody's day changes under them. Undefined if nobody did. */
function latestDayAmongTakers(ctx: MemberContext, id: string): Day | undefined {
  const zones = ctx.db.select().from(takerZones).where(eq(takerZones.challengeId, id)).all();
  return zones.length === 0
    ? undefined
    : zones.map(({ zone }) => dayOf(ctx.now, zone)).reduce(latest, localMember(ctx).today);
}

function requireFairEdit(before: Challenge, after: Challenge, today: Day): void {
  const refuse = (field: keyof Challenge, message: string): void => {
    if (after[field] !== before[field]) throw clash('already_added', { field, message });
  };
  refuse('kind', 'People have added this challenge, so its kind is fixed.');
  refuse('unit', 'People have added this challenge, so its unit is fixed.');
  if (before.startDate <= today || after.startDate < today)
    refuse('startDate', 'People have added this challenge, so its past days are fixed.');
  if ([before.endDate, after.endDate].some((day) => day !== null && day < today))
    refuse('endDate', 'People have added this challenge, so its past days are fixed.');
}

/** The terms that hold through `until`, after those of earlier edits. A second edit on one day keeps the first's. */
function keepTerms(
  { goal, xpReward, coinReward, earlierTerms, startDate }: Challenge,
  after: Challenge,
  until: Day,
): EarlierTerms[] {
  const unchanged = goal === after.goal && xpReward === after.xpReward && coinReward === after.coinReward;
  const isKept = earlierTerms.some((terms) => terms.until >= until);
  return unchanged || isKept || until < startDate
    ? earlierTerms
    : [...earlierTerms, { goal, xpReward, coinReward, until }];
}

export function editChallenge(
  ctx: MemberContext,
  id: string,
  change: Body<'PATCH /challenges/:id'>,
): Challenge {
  const before = readChallenge(ctx, id);
  loadOwnCommunity(ctx, before.communityId);
  const after = {
    ...before,
    ...change,
    endDate: change.endDate === undefined ? before.endDate : change.endDate,
  };
  const issues = challengeInput.safeParse(after).error?.issues;
  if (issues) throw invalid(...issues.map(({ path, message }) => ({ field: path.join('.'), message })));

  const { today } = localMember(ctx);
  const takersDay = latestDayAmongTakers(ctx, id);
  if (takersDay) requireFairEdit(before, after, today);
  if (phaseOf(before, today).name === 'ended' && phaseOf(after, today).name !== 'ended')
    requireRoom(ctx, before.communityId, today);

  const earlierTerms = takersDay ? keepTerms(before, after, takersDay) : [];
  ctx.db
    .update(challenges)
    .set({ ...change, earlierTerms })
    .where(eq(challenges.id, id))
    .run();
  reindexChallenges(ctx, eq(challenges.id, id));
  return readChallenge(ctx, id);
}

/** One that nobody has added goes at once. */
export function endChallenge(ctx: MemberContext, id: string): Challenge {
  const challenge = readChallenge(ctx, id);
  loadOwnCommunity(ctx, challenge.communityId);
  const last = latestDayAmongTakers(ctx, id) ?? shiftDay(localMember(ctx).today, -1);
  ctx.db
    .update(challenges)
    .set({ endDate: earliest(last, challenge.endDate ?? last) })
    .where(eq(challenges.id, id))
    .run();
  return readChallenge(ctx, id);
}
