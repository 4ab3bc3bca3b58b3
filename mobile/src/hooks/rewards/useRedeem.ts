import type { Reward } from '@fitness/domain/schemas/rewards';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { t } from '../../i18n';
import { attemptKey, readAttempt, saveAttempt, settleAttempts } from '../../services/attempts';
import { isRefusal } from '../../services/failure';
import { useAccount } from '../accounts/useAccount';
import { useAction } from '../useApi';
import { SHOWING_REQUESTS } from './useRewards';

/** One confirmation has one id, stored before it is sent, so no second tap or restart can charge twice. */
export function useRedeem({
  id: rewardId,
  title,
  coinCost,
}: Reward): UseMutationResult<void, Error, string | undefined> {
  const key = attemptKey(useAccount().userId, rewardId);
  const ownId = useRef<string>(undefined);
  const { mutateAsync } = useAction('POST /redemptions', SHOWING_REQUESTS);
  return useMutation({
    async mutationFn(address) {
      const clientId = (ownId.current ??= (await readAttempt(key))?.clientId ?? randomUUID());
      await saveAttempt(key, { clientId, title });
      try {
        await mutateAsync({ body: { clientId, rewardId, coinCost, address } });
      } catch (error) {
        if (!isRefusal(error)) throw new Error(t('rewards.unanswered'));
        // That refusal means that the first try, with another price or address, went through.
        if (error.problem?.code !== 'client_id_reused') {
          await saveAttempt(key, null);
          throw error;
        }
      }
      await saveAttempt(key, null);
    },
  });
}

/** Finds out what became of unanswered redemptions, at start and whenever the connection or a screen returns. */
export function useSettledAttempts(): UseQueryResult<null> {
  const { userId } = useAccount();
  return useQuery({ queryKey: ['attempts'], queryFn: () => settleAttempts(userId).then(() => null) });
}
