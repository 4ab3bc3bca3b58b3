import type { User } from '@fitness/domain/schemas/accounts';
import type { Body } from '@fitness/domain/schemas/api';
import type { ServiceInfo } from '@fitness/domain/schemas/service';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { t } from '../../i18n';
import { useAction, useAnswer, type Action } from '../useApi';
import { useAccount } from './useAccount';

export const useProfile = (): UseQueryResult<User> => useAnswer('GET /me');
export const useSaveProfile = (): Action<'PATCH /me'> =>
  useAction('PATCH /me', ['GET /me', 'GET /me/standing', 'GET /today']);
export const useServiceInfo = (): UseQueryResult<ServiceInfo> => useAnswer('GET /service');

export const useAvatarUpload = (): Action<'PUT /me/avatar'> => useAction('PUT /me/avatar', ['GET /me']);

/** Waiting writes go first, so that they count for the days on which they were made. */
export function useEditProfile(): UseMutationResult<unknown, Error, Body<'PATCH /me'>> {
  const { outbox } = useAccount();
  const zone = useProfile().data?.timezone;
  const { mutateAsync } = useSaveProfile();
  return useMutation({
    async mutationFn(body) {
      if (body.timezone !== zone) await outbox.flush();
      if (body.timezone !== zone && outbox.state.getState().writes.length > 0)
        throw new Error(t('settings.zoneWaiting'));
      return mutateAsync({ body });
    },
  });
}
