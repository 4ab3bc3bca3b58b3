import { shiftInstant, type Instant } from '@fitness/domain/rules/days';
import { REDEMPTION_WINDOW_MS } from '@fitness/domain/rules/eligibility';
import type { Route } from '@fitness/domain/schemas/api';
import type { QueuedRequest } from '@fitness/domain/schemas/rewardAdmin';
import type { Redemption, Reward } from '@fitness/domain/schemas/rewards';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { isRefusal } from '../../services/failure';
import { useAccount } from '../accounts/useAccount';
import { useAction, usePages, type Action, type Pages } from '../useApi';

const SHOWING_REQUESTS: Route[] = ['GET /me', 'GET /rewards', 'GET /redemptions', 'GET /admin/redemptions'];

export const useCatalog = (): Pages<Reward> => usePages('GET /rewards');
export const useRedemptions = (): Pages<Redemption> => usePages('GET /redemptions');
export const useReveal = (): Action<'POST /redemptions/:id/reveal'> =>
  useAction('POST /redemptions/:id/reveal', []);
export const useAdminQueue = (): Pages<QueuedRequest> => usePages('GET /admin/redemptions');
export const useFulfil = (): Action<'POST /admin/redemptions/:id/fulfil'> =>
  useAction('POST /admin/redemptions/:id/fulfil', SHOWING_REQUESTS);
export const useReject = (): Action<'POST /admin/redemptions/:id/reject'> =>
  useAction('POST /admin/redemptions/:id/reject', SHOWING_REQUESTS);

/** The requests that count towards the weekly limit, oldest first. */
export function useRecentRequests(): Instant[] {
  const since = shiftInstant(new Date().toISOString(), -REDEMPTION_WINDOW_MS);
  const { data = [] } = useRedemptions();
  return data
    .filter(({ status, createdAt }) => status !== 'rejected' && createdAt > since)
    .map(({ createdAt }) => createdAt)
    .reverse();
}

/** The request's id is kept until the server has answered, so a second tap after a lost reply or a restart can't charge twice. */
export function useRedeem(): UseMutationResult<void, Error, Reward> {
  const { userId } = useAccount();
  const { data: history = [] } = useRedemptions();
  // A request that had ended before this confirmation opened is not the one being retried.
  const [ended] = useState(() =>
    history.filter(({ status }) => status !== 'pending').map(({ clientId }) => clientId),
  );
  const { mutateAsync } = useAction('POST /redemptions', SHOWING_REQUESTS);
  return useMutation({
    async mutationFn({ id: rewardId, coinCost }) {
      const key = `redeeming:${userId}:${rewardId}`;
      const unanswered = await AsyncStorage.getItem(key);
      const clientId = unanswered && !ended.includes(unanswered) ? unanswered : randomUUID();
      await AsyncStorage.setItem(key, clientId);
      try {
        await mutateAsync({ body: { clientId, rewardId, coinCost } });
      } catch (error) {
        if (isRefusal(error)) await AsyncStorage.removeItem(key);
        throw error;
      }
      await AsyncStorage.removeItem(key);
    },
  });
}
