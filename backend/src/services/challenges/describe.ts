import { KIND_RULES } from '@fitness/domain/rules/kinds';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import { eq } from 'drizzle-orm';

import { found } from '../../core/errors.ts';
import { param, prepared } from '../../db/prepared.ts';
import { challenges } from '../../models/challenges.ts';
import { communities } from '../../models/communities.ts';
import type { Context } from '../context.ts';

/** Select these from `challenges` joined to `communities`, then pass the row to `describeChallenge`. */
export const challengeColumns = {
  id: challenges.id,
  communityId: challenges.communityId,
  communityName: communities.name,
  title: challenges.title,
  kind: challenges.kind,
  goal: challenges.goal,
  unit: challenges.unit,
  xpReward: challenges.xpReward,
  coinReward: challenges.coinReward,
  earlierTerms: challenges.earlierTerms,
  startDate: challenges.startDate,
  endDate: challenges.endDate,
  participantCount: challenges.participantCount,
  coinsStopped: communities.coinsStopped,
  priceTier: communities.priceTier,
};

export type SelectedChallenge = Omit<Challenge, 'source'>;

export function describeChallenge(row: SelectedChallenge): Challenge {
  // V8 is several times slower when a new key follows the spread.
  return { source: KIND_RULES[row.kind].source, ...row };
}

const challengeById = prepared((db) =>
  db
    .select(challengeColumns)
    .from(challenges)
    .innerJoin(communities, eq(communities.id, challenges.communityId))
    .where(eq(challenges.id, param('challengeId')))
    .prepare(),
);

export function readChallenge({ db }: Context, challengeId: string): Challenge {
  return describeChallenge(found(challengeById(db).get({ challengeId }), 'challenge'));
}
