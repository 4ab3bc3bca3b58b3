import { browseStored, type ChallengeFilter } from '@fitness/domain/rules/browsing';
import { addedItems } from '@fitness/domain/rules/dayPlan';
import type { Answer } from '@fitness/domain/schemas/api';
import type { Challenge, Suggestion } from '@fitness/domain/schemas/challenges';
import type { Community } from '@fitness/domain/schemas/communities';
import type { Page } from '@fitness/domain/schemas/fields';
import type { Habits, Today } from '@fitness/domain/schemas/progress';
import type { UseQueryResult } from '@tanstack/react-query';

import { useProfile } from '../accounts/useProfile';
import { useJoined } from '../communities/useCommunities';
import { useToday } from '../progress/useToday';
import { useAction, useAnswer, useOnline, usePages, useWholeList, type Action, type Pages } from '../useApi';

/** What every challenge is judged against. Read it once for a screen, and pass it down. */
export interface Choosing {
  today: Today;
  habits: Habits | undefined;
  joined: Community[] | undefined;
}

export const membershipOf = (
  { communityId }: Challenge,
  joined: Choosing['joined'],
): Community['membership'] | undefined => joined?.find(({ id }) => id === communityId)?.membership;

export const useHabits = (): UseQueryResult<Habits> => useAnswer('GET /me/habits');

export const useStoredChallenges = (): UseQueryResult<Challenge[]> =>
  useWholeList('GET /challenges', { query: { joined: true } });
export const useReview = (): UseQueryResult<Answer<'GET /me/challenges/review'>> =>
  useAnswer('GET /me/challenges/review');
export const useSnoozeAdvice = (): Action<'PATCH /me/challenges/:challengeId'> =>
  useAction('PATCH /me/challenges/:challengeId', ['GET /me/challenges/review']);
export const useDismissal = <Method extends 'PUT' | 'DELETE'>(
  method: Method,
): Action<`${Method} /challenges/:id/dismissal`> =>
  useAction(`${method} /challenges/:id/dismissal` as const, ['GET /challenges/suggested']);
export const useChallenge = (id: string): UseQueryResult<Answer<'GET /challenges/:id'>> =>
  useAnswer('GET /challenges/:id', { params: { id } });
export const useSuggestions = (communityId?: string): UseQueryResult<Page<Suggestion>> =>
  useAnswer('GET /challenges/suggested', { query: { communityId } });

export function useChoosing(): { query: UseQueryResult<Today>; choosing: Choosing | undefined } {
  const { query, today } = useToday();
  const habits = useHabits().data;
  const joined = useJoined().data;
  return { query, choosing: today && { today, habits, joined } };
}

const NO_HABITS: Habits = { days: [], knownDays: 0, tallies: {} };

/** The server's matches, or the stored ones where it can't answer. */
export function useBrowsing(
  filter: ChallengeFilter,
  { today, habits = NO_HABITS, joined = [] }: Choosing,
): Omit<Pages<Challenge>, 'data'> & { data: Challenge[] | undefined; isStored: boolean } {
  const pages = usePages('GET /challenges', { query: filter });
  const stored = useStoredChallenges().data;
  const interests = useProfile().data?.interests ?? [];
  if ((useOnline() && !pages.isLoadingError) || !stored?.length) {
    // Counts change between pages, so one challenge can be on two of them.
    return {
      ...pages,
      isStored: false,
      data: pages.data && [...new Map(pages.data.map((item) => [item.id, item])).values()],
    };
  }
  const chooser = { today: today.date, interests, habits, communityIds: joined.map(({ id }) => id) };
  return {
    ...pages,
    error: null,
    isStored: true,
    data: browseStored(
      stored,
      filter,
      chooser,
      addedItems(today).map(({ challengeId }) => challengeId),
    ),
  };
}
