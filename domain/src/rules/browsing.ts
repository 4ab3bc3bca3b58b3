import { phaseOf } from './dayPlan.ts';
import { KIND_NAMES, KIND_RULES, type Kind } from './kinds.ts';
import { byBestFit, type Chooser } from './ranking.ts';
import { matchesSearch, wordsOf } from './search.ts';
import type { Query } from '../schemas/api.ts';
import type { Challenge } from '../schemas/challenges.ts';

export const CHALLENGE_ORDERS = ['fit', 'popular', 'newest', 'ending'] as const;
export type ChallengeOrder = (typeof CHALLENGE_ORDERS)[number];

export type ChallengeFilter = Omit<Query<'GET /challenges'>, 'cursor'>;

export function trackingOf(kind: Kind): 'automatic' | 'manual' {
  return KIND_RULES[kind].source === 'manual' ? 'manual' : 'automatic';
}

const ALSO_CALLED: Partial<Record<Kind, string>> = {
  workout: 'exercise',
  run: 'jogging',
  ride: 'bike',
  meditation: 'meditate',
  nutrition: 'food',
};

/** What a search looks through. */
export function searchableText({
  title,
  kind,
  goal,
  unit,
  communityName,
}: Pick<Challenge, 'title' | 'kind' | 'goal' | 'unit' | 'communityName'>): string {
  return wordsOf(
    `${title} ${kind} ${KIND_NAMES[kind]} ${ALSO_CALLED[kind] ?? ''} ${goal} ${unit} ${communityName}`,
  ).join(' ');
}

const endOf = ({ endDate }: Challenge): number => Date.parse(endDate ?? '9999-12-31');

/** The server's search, over the joined communities' challenges that the phone holds for when it is offline. */
export function browseStored(
  stored: readonly Challenge[],
  filter: ChallengeFilter,
  chooser: Chooser,
  addedIds: readonly string[],
): Challenge[] {
  const matches = stored.filter(
    (challenge) =>
      phaseOf(challenge, chooser.today).name !== 'ended' &&
      matchesSearch(searchableText(challenge), filter.q ?? '') &&
      (!filter.kind || challenge.kind === filter.kind) &&
      (!filter.tracking || trackingOf(challenge.kind) === filter.tracking) &&
      (!filter.communityId || challenge.communityId === filter.communityId) &&
      (!filter.price || (challenge.priceTier === 'free') === (filter.price === 'free')) &&
      (!filter.upcoming || challenge.startDate > chooser.today) &&
      (!filter.notAdded || !addedIds.includes(challenge.id)),
  );
  if (filter.sort === 'fit') return byBestFit(matches, chooser);
  if (filter.sort === 'newest') return matches.sort((a, b) => (a.id < b.id ? 1 : -1));
  return matches.sort((a, b) =>
    filter.sort === 'ending' ? endOf(a) - endOf(b) : b.participantCount - a.participantCount,
  );
}
