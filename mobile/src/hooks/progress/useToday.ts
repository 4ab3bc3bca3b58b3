import { MINUTE_MS } from '@fitness/domain/rules/days';
import { projectToday } from '@fitness/domain/rules/projection';
import type { Answer } from '@fitness/domain/schemas/api';
import type { Today } from '@fitness/domain/schemas/progress';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAnswer } from '../useApi';
import { useNow } from '../useNow';
import { useWaitingWrites } from './useOutbox';

/** The server's Today with the waiting writes laid over it. It turns over at midnight, offline too. */
export function useToday(): { query: UseQueryResult<Today>; today: Today | undefined } {
  const query = useAnswer('GET /today');
  const { writes } = useWaitingWrites();
  const minute = new Date(useNow(MINUTE_MS)).toISOString();
  return {
    query,
    today:
      query.data &&
      projectToday(
        query.data,
        writes.flatMap(({ change }) => change ?? []),
        minute,
      ),
  };
}

export function useHistory(
  challengeId: string,
): UseQueryResult<Answer<'GET /me/challenges/:challengeId/history'>> {
  return useAnswer('GET /me/challenges/:challengeId/history', { params: { challengeId } });
}
