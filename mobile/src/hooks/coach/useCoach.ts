import type { Answer } from '@fitness/domain/schemas/api';
import type { CoachMessage } from '@fitness/domain/schemas/coach';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { refresh } from '../../services/account';
import { RequestFailure } from '../../services/failure';
import { send } from '../../services/http/client';
import { useAccount } from '../accounts/useAccount';
import { useAnswer, usePages, type Pages } from '../useApi';

export const useThread = (): Pages<CoachMessage> => usePages('GET /coach');
export const useQuota = (): UseQueryResult<Answer<'GET /coach/quota'>> => useAnswer('GET /coach/quota');

/** Another device can use up the day's messages without this one knowing. */
export const isOverQuota = (error: unknown): boolean =>
  error instanceof RequestFailure && error.problem?.code === 'quota_reached';

/** Stays pending until the thread shows the reply. Asking the same again after a failure repeats the same request. */
export function useAskCoach(): UseMutationResult<void, Error, string> {
  const { queries } = useAccount();
  const unanswered = useRef<{ message: string; clientId: string }>(undefined);
  return useMutation({
    async mutationFn(message) {
      if (unanswered.current?.message !== message) unanswered.current = { message, clientId: randomUUID() };
      await send('POST /coach', { body: unanswered.current });
      unanswered.current = undefined;
    },
    onSettled: () => refresh(queries, ['GET /coach', 'GET /coach/quota']),
  });
}
