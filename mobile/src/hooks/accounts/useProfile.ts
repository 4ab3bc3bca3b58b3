import type { User } from '@fitness/domain/schemas/accounts';
import type { ServiceInfo } from '@fitness/domain/schemas/service';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAction, useAnswer, type Action } from '../useApi';

export const useProfile = (): UseQueryResult<User> => useAnswer('GET /me');
export const useSaveProfile = (): Action<'PATCH /me'> =>
  useAction('PATCH /me', ['GET /me', 'GET /me/standing', 'GET /today']);
export const useServiceInfo = (): UseQueryResult<ServiceInfo> => useAnswer('GET /service');
