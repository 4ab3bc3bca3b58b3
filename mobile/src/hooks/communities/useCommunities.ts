import type { Route } from '@fitness/domain/schemas/api';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Community } from '@fitness/domain/schemas/communities';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAction, useAnswer, usePages, type Action, type Pages } from '../useApi';

const SHOWING_MEMBERSHIP: Route[] = ['GET /communities', 'GET /communities/:id', 'GET /today'];

export const useCommunities = (q: string): Pages<Community> => usePages('GET /communities', { query: { q } });
export const useCommunity = (id: string): UseQueryResult<Community> =>
  useAnswer('GET /communities/:id', { params: { id } });
export const useCommunityChallenges = (communityId: string): Pages<Challenge> =>
  usePages('GET /challenges', { query: { communityId } });
export const useJoin = (): Action<'PUT /communities/:id/membership'> =>
  useAction('PUT /communities/:id/membership', SHOWING_MEMBERSHIP);
export const useLeave = (): Action<'DELETE /communities/:id/membership'> =>
  useAction('DELETE /communities/:id/membership', SHOWING_MEMBERSHIP);
