import { advanceStreak, NO_STREAK } from '@fitness/domain/rules/streak';
import { eq, sql } from 'drizzle-orm';

import { sqlCheck, type Check } from './check.ts';
import { param, prepared } from '../../db/prepared.ts';
import { users } from '../../models/accounts.ts';
import { activeDays } from '../../models/progress.ts';
import { eliteDaysOf } from '../billing/tiers.ts';

const daysOf = prepared((db) =>
  db
    .select({ date: activeDays.date })
    .from(activeDays)
    .where(eq(activeDays.userId, param('id')))
    .orderBy(activeDays.date)
    .prepare(),
);

const streakCheck: Check = {
  rule: 'a streak follows from the days that paid',
  offenders: (ctx) =>
    ctx.db
      .select({
        id: users.id,
        current: users.streakCurrent,
        best: users.streakBest,
        last: users.lastStreakDate,
      })
      .from(users)
      .all()
      .filter(({ id, current, best, last }) => {
        const recount = daysOf(ctx.db)
          .all({ id })
          .reduce((streak, { date }) => advanceStreak(streak, date, eliteDaysOf(ctx, id)), NO_STREAK);
        return (
          recount.streakCurrent !== current || recount.streakBest !== best || recount.lastStreakDate !== last
        );
      })
      .map(({ id }) => id),
};

export const progressChecks: Check[] = [
  streakCheck,
  sqlCheck(
    "a member's XP and earned coins are the sums of their grants",
    sql`select id as offender from users
        where (xp, coins_earned) != (select total(xp_granted), total(coins_granted) from daily_progress where user_id = users.id)`,
  ),
  sqlCheck(
    "a day's XP and coins are the sums of its grants",
    sql`select user_id || ' ' || date as offender from (
          select user_id, date, xp, coins from active_days
          union all select user_id, date, -xp_granted, -coins_granted from daily_progress
        ) group by user_id, date having sum(xp) != 0 or sum(coins) != 0`,
  ),
  sqlCheck(
    "a day's total is what its logs add up to",
    sql`select user_id || ' ' || date || ' ' || track as offender from (
          select user_id, date, track, health, logged, json_array_length(meals) as meals from daily_totals
          union all
          select user_id, date, track, -max(iif(source = 'health', value, 0)), -total(iif(source = 'health', 0, value)), -count(distinct meal)
          from logs where not undone group by user_id, date, track
        ) group by user_id, date, track having sum(health) != 0 or abs(sum(logged)) > 0.001 or sum(meals) != 0`,
  ),
  sqlCheck(
    "a leaderboard score is the XP from that community's challenges",
    sql`with earned as (
          select user_id, community_id, date, xp_granted as xp from daily_progress join challenges on challenges.id = challenge_id
        )
        select user_id || ' ' || community_id || ' ' || board as offender from (
          select user_id, community_id, board, -xp as xp from scores
          union all select user_id, community_id, 'all', xp from earned
          union all select user_id, community_id, substr(date, 1, 7), xp from earned
          union all select user_id, community_id, date(date, '-6 days', 'weekday 1'), xp from earned
        ) group by user_id, community_id, board having sum(xp) != 0`,
  ),
];
