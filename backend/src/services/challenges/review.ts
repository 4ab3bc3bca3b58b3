import { isRunning } from '@fitness/domain/rules/completion';
import { phaseOf } from '@fitness/domain/rules/dayPlan';
import { daysBetween, earliest, latest, shiftDay, type Day } from '@fitness/domain/rules/days';
import { nextStep, RUN_DAYS, runOf } from '@fitness/domain/rules/stepping';
import type { Answer } from '@fitness/domain/schemas/api';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Advice } from '@fitness/domain/schemas/picks';
import type { Habits, Today, TodayItem } from '@fitness/domain/schemas/progress';
import { sql, type SQL } from 'drizzle-orm';

import { describeChallenge } from './describe.ts';
import { findPick } from './picks.ts';
import { searchChallenges } from './search.ts';
import { withoutDismissed } from './suggesting.ts';
import { found } from '../../core/errors.ts';
import { localMember } from '../accounts/users.ts';
import { findMembership, statusAt } from '../communities/standing.ts';
import type { MemberContext } from '../context.ts';
import { readHabits } from '../progress/habits.ts';
import { readToday } from '../progress/today.ts';

const SAMPLED_PEOPLE = 200;
const FEWEST_PEOPLE = 3;
const STEP_CANDIDATES = 200;

function daysMet(userId: SQL, challengeId: string, from: SQL, to: Day): SQL {
  return sql`(select count(*) from daily_progress
    where user_id = ${userId} and date between ${from} and ${to} and challenge_id = ${challengeId} and completed_at is not null)`;
}

/** From a sample, so that it costs the same however many take part. With one or two it would tell on them. */
export function finishRateOf(ctx: MemberContext, { id, startDate, endDate }: Challenge): number | null {
  const yesterday = shiftDay(localMember(ctx).today, -1);
  const last = earliest(yesterday, endDate ?? yesterday);
  const first = latest(startDate, shiftDay(last, 1 - RUN_DAYS));
  const { people, met, days } = ctx.db.get<{ people: number; met: number; days: number }>(sql`
    select count(*) as people, total(${daysMet(sql`taking_part.user_id`, id, sql`since`, last)}) as met,
      total(julianday(${last}) - julianday(since) + 1) as days
    from (select user_id, max("on", ${first}) as since from picks
      where challenge_id = ${id} and added and max("on", ${first}) <= ${last} limit ${SAMPLED_PEOPLE}) as taking_part`);
  return people < FEWEST_PEOPLE ? null : met / days;
}

function resultOf(
  { db, userId }: MemberContext,
  { id: challengeId, startDate }: Challenge,
  endDate: Day,
): { reached: number; days: number } {
  const { since } = db.get<{ since: Day }>(sql`
    select max(min("on"), ${startDate}) as since from pick_changes where user_id = ${userId} and challenge_id = ${challengeId} and added`);
  const { reached } = db.get<{ reached: number }>(
    sql`select ${daysMet(sql`${userId}`, challengeId, sql`${since}`, endDate)} as reached`,
  );
  return { reached, days: Math.max(0, daysBetween(since, endDate) + 1) };
}

function adviceFor(
  ctx: MemberContext,
  { challenge, weekdays }: TodayItem,
  { date: today, challenges }: Today,
  habits: Habits,
): Advice[] {
  const { on, adviceFrom } = found(findPick(ctx, challenge.id), 'challenge');
  if (today < adviceFrom || daysBetween(latest(on, challenge.startDate), today) < RUN_DAYS) return [];
  const run = runOf(challenge, weekdays, habits);
  if (!run) return [];

  const filter = { kind: challenge.kind, notAdded: true };
  const candidates = searchChallenges(ctx, { today, filter, scope: 'own', limit: STEP_CANDIDATES }).filter(
    (other) => {
      const membership = findMembership(ctx, other.communityId);
      return isRunning(other, today) && membership && statusAt(membership, ctx.now) === 'active';
    },
  );
  // Where the next step is one that the member already has, there is nothing to offer.
  const added = challenges.map((item) => item.challenge);
  const next = nextStep(challenge, run.direction, [...added, ...withoutDismissed(ctx, candidates)]);
  return next && !added.some(({ id }) => id === next.id)
    ? [{ ...run, challengeId: challenge.id, next: describeChallenge(next) }]
    : [];
}

export function reviewPicks(ctx: MemberContext): Answer<'GET /me/challenges/review'> {
  const day = readToday(ctx);
  const { date: today, challenges, inactive } = day;
  const habits = readHabits(ctx, { userId: ctx.userId, today });
  const advice = challenges.flatMap((item) => adviceFor(ctx, item, day, habits));
  return {
    advice: advice.filter((step) => step === advice.find(({ next }) => next.id === step.next.id)),
    results: inactive.flatMap(({ challenge, challengeId }) => {
      const phase = phaseOf(challenge, today);
      return phase.name === 'ended' ? [{ challengeId, ...resultOf(ctx, challenge, phase.date) }] : [];
    }),
  };
}
