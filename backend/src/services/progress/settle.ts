import { isRunning, meetsGoal, stillPays, termsOn } from '@fitness/domain/rules/completion';
import { cutoffByChanges, cutoffByLapses, tighterCutoff, WHOLE_DAY } from '@fitness/domain/rules/counting';
import type { Day } from '@fitness/domain/rules/days';
import { takesManualLogs } from '@fitness/domain/rules/kinds';
import { EMPTY_TALLY, valueOf, type Tally } from '@fitness/domain/rules/tally';
import type { Grant } from '@fitness/domain/schemas/progress';
import { and, eq, gte, or } from 'drizzle-orm';

import { param, rowWriter } from '../../db/prepared.ts';
import { challenges } from '../../models/challenges.ts';
import { communities, memberships } from '../../models/communities.ts';
import { picks } from '../../models/picks.ts';
import { dailyProgress } from '../../models/progress.ts';
import type { LocalMember } from '../accounts/users.ts';
import { challengeColumns } from '../challenges/describe.ts';
import { changesFrom } from '../challenges/pickHistory.ts';
import { lapsesOf } from '../communities/standing.ts';
import type { Context } from '../context.ts';
import { progressColumns } from './history.ts';
import { payCompletion } from './pay.ts';
import { readTally, recountTally } from './totals.ts';
import { quickSelect } from '../../db/quickSelect.ts';

const writeProgress = rowWriter(dailyProgress, [
  dailyProgress.userId,
  dailyProgress.date,
  dailyProgress.challengeId,
]);

/** The picks of a track that may have been added at some time of the day, or have a value left from when they seemed to be. */
const candidates = quickSelect(
  {
    challenge: challengeColumns,
    creatorId: communities.creatorId,
    pick: { at: picks.at, on: picks.on, added: picks.added },
    membership: { expiresAt: memberships.expiresAt, pastLapses: memberships.pastLapses },
    ...progressColumns,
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
      .leftJoin(
        dailyProgress,
        and(
          eq(dailyProgress.userId, picks.userId),
          eq(dailyProgress.date, param('date')),
          eq(dailyProgress.challengeId, picks.challengeId),
        ),
      )
      .where(
        and(
          eq(picks.userId, param('userId')),
          eq(picks.track, param('track')),
          or(eq(picks.added, true), gte(picks.on, param('date')), gte(dailyProgress.value, 0)),
        ),
      ),
);

/**
 * Brings every challenge of a track into line with one day's records, and pays those that have just been met.
 * Running it again changes nothing, so whatever alters records, picks or memberships ends by calling it.
 */
export function settleTrack(
  ctx: Context,
  member: LocalMember,
  track: string,
  date: Day,
  knownTally?: Tally,
): Grant[] {
  const { userId, zone, today } = member;
  const key = { userId, track, date };
  const wholeDay = knownTally ?? readTally(ctx, key);
  const grants: Grant[] = [];

  for (const { challenge, creatorId, pick, membership, ...progress } of candidates(ctx.db).all(key)) {
    if (!isRunning(challenge, date)) continue;
    const challengeId = challenge.id;
    const lastChangeDecides = pick.on < date || (pick.added && pick.on === date);
    const cutoff = tighterCutoff(
      cutoffByChanges(lastChangeDecides ? [pick] : changesFrom(ctx, { userId, challengeId }, date), date),
      cutoffByLapses(lapsesOf(membership, ctx.now), date, zone),
    );
    const tally =
      cutoff === null ? EMPTY_TALLY : cutoff === WHOLE_DAY ? wholeDay : recountTally(ctx, key, cutoff);
    const value = valueOf(tally, challenge);
    const { goal } = termsOn(challenge, date);
    const row = {
      userId,
      date,
      challengeId,
      value,
      completedAt: progress.completedAt,
      xpGranted: progress.xpGranted ?? 0,
      coinsGranted: progress.coinsGranted ?? 0,
    };

    if (row.completedAt === null && meetsGoal(value, goal)) {
      row.completedAt = ctx.now;
      if (stillPays(date, today)) {
        const typedIn = takesManualLogs(challenge.kind) && !meetsGoal(tally.health, goal);
        const grant = payCompletion(ctx, member, {
          challenge,
          date,
          typedIn,
          ownCommunity: creatorId === userId,
        });
        grants.push(grant);
        Object.assign(row, grant);
      }
    } else if (value === (progress.value ?? 0)) {
      continue;
    }
    writeProgress(ctx.db, row);
  }
  return grants;
}
