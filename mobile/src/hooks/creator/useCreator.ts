import type { Route } from '@fitness/domain/schemas/api';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Community, CommunityFigures } from '@fitness/domain/schemas/communities';
import type { UseQueryResult } from '@tanstack/react-query';

import { SHOWING_MEMBERSHIP } from '../communities/useCommunities';
import { useAction, useAnswer, usePages, type Action, type Pages } from '../useApi';

const SHOWING_OWN: Route[] = [...SHOWING_MEMBERSHIP, 'GET /me/own-communities', 'GET /challenges/:id'];

export const useOwnCommunities = (): Pages<Community> => usePages('GET /me/own-communities');
export const useCommunityFigures = (id: string): UseQueryResult<CommunityFigures> =>
  useAnswer('GET /communities/:id/figures', { params: { id } });
export const useOwnChallenges = (communityId: string): Pages<Challenge> =>
  usePages('GET /challenges', { query: { communityId, sort: 'newest' } });

export function useCreatorChange<
  R extends Extract<Route, `${string} /${'communities' | 'challenges'}${string}`>,
>(route: R): Action<R> {
  return useAction(route, SHOWING_OWN);
}
