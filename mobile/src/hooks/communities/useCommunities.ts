import type { Route } from '@fitness/domain/schemas/api';
import type { Community } from '@fitness/domain/schemas/communities';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAction, useAnswer, usePages, useWholeList, type Action, type Pages } from '../useApi';

export const SHOWING_MEMBERSHIP: Route[] = [
  'GET /communities',
  'GET /communities/:id',
  'GET /me/communities',
  'GET /challenges',
  'GET /today',
];

export const useJoined = (): UseQueryResult<Community[]> => useWholeList('GET /me/communities');

export const useCommunities = (q: string): Pages<Community> => usePages('GET /communities', { query: { q } });
export const useCommunity = (id: string): UseQueryResult<Community> =>
  useAnswer('GET /communities/:id', { params: { id } });

export const useJoin = (): Action<'PUT /communities/:id/membership'> =>
  useAction('PUT /communities/:id/membership', SHOWING_MEMBERSHIP);
export const useLeave = (): Action<'DELETE /communities/:id/membership'> =>
  useAction('DELETE /communities/:id/membership', SHOWING_MEMBERSHIP);
