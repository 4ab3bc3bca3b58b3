import { isRunning, termsOn } from '@fitness/domain/rules/completion';
import type { Today, TodayItem } from '@fitness/domain/schemas/progress';
import { and, eq, sql } from 'drizzle-orm';

import { describeProgress, progressColumns } from './history.ts';
import { tallyColumns } from './totals.ts';
import { param } from '../../db/prepared.ts';
import { quickSelect } from '../../db/quickSelect.ts';
import { challenges } from '../../models/challenges.ts';
import { communities, memberships } from '../../models/communities.ts';
import { picks } from '../../models/picks.ts';
import { dailyProgress, dailyTotals, logs } from '../../models/progress.ts';
import { localMember } from '../accounts/users.ts';
import { challengeColumns, describeChallenge } from '../challenges/describe.ts';
import { statusAt } from '../communities/standing.ts';
import type { MemberContext } from '../context.ts';
import { foodsOn } from '../food/entries.ts';

const LATEST_LOGS = 30;

const addedChallenges = quickSelect(
  {
    challenge: challengeColumns,
    membership: { status: memberships.status, expiresAt: memberships.expiresAt },
    position: picks.position,
    weekdays: picks.weekdays,
    reminder: picks.reminder,
  },
  (select) =>
    select
      .from(picks)
      .innerJoin(challenges, eq(challenges.id, picks.challengeId))
      .innerJoin(communities, eq(communities.id, challenges.communityId))
      .innerJoin(
        memberships,
        and(eq(memberships.userId, picks.userId), eq(memberships.communityId, challenges.communityId)),
      )
      .where(and(eq(picks.userId, param('userId')), eq(picks.added, true))),
);

const progressOfDay = quickSelect({ challengeId: dailyProgress.challengeId, ...progressColumns }, (select) =>
  select
    .from(dailyProgress)
    .where(and(eq(dailyProgress.userId, param('userId')), eq(dailyProgress.date, param('date')))),
);

const totalsOfDay = quickSelect({ track: dailyTotals.track, ...tallyColumns }, (select) =>
  select
    .from(dailyTotals)
    .where(and(eq(dailyTotals.userId, param('userId')), eq(dailyTotals.date, param('date')))),
);

const logsOfDay = quickSelect(
  {
    clientId: logs.clientId,
    track: logs.track,
    source: logs.source,
    value: logs.value,
    occurredAt: logs.occurredAt,
    undone: logs.undone,
  },
  (select) =>
    select
      .from(logs)
      .where(and(eq(logs.userId, param('userId')), eq(logs.date, param('date'))))

      // With a bound limit, SQLite would plan the statement again at each run.
      .orderBy(sql.raw(`rowid desc limit ${LATEST_LOGS}`)),
);

export function readToday(ctx: MemberContext): Today {
  const { db, now, settings } = ctx;
  const { userId, zone, today: date } = localMember(ctx);
  const key = { userId, date };
  const progress = progressOfDay(db).all(key);
  const tallies = Object.fromEntries(
    totalsOfDay(db)
      .all(key)
      .map((total) => [total.track, total]),
  );

  const items = addedChallenges(db)
    .all(key)
    .sort((a, b) => a.position - b.position)
    .map(({ challenge, membership, position, weekdays, reminder }): TodayItem => ({
      challengeId: challenge.id,
      challenge: describeChallenge(challenge),
      lapsed: statusAt(membership, now) === 'lapsed',
      position,
      weekdays,
      reminder,
      ...describeProgress(
        progress.find(({ challengeId }) => challengeId === challenge.id),
        termsOn(challenge, date).goal,
      ),
    }));
  const isActive = (item: TodayItem): boolean => !item.lapsed && isRunning(item.challenge, date);

  return {
    date,
    timezone: zone,
    challenges: items.filter(isActive),
    inactive: items.filter((item) => !isActive(item)),
    tallies,
    foods: tallies.nutrition ? foodsOn(ctx, key) : [],
    logs: logsOfDay(db).all(key),
    paidChallengeIds: progress
      .filter(({ completedAt }) => completedAt !== null)
      .map(({ challengeId }) => challengeId),
    coinsEarned: progress.reduce((sum, { coinsGranted }) => sum + coinsGranted, 0),
    coinCap: settings.DAILY_COIN_CAP,
  };
}
