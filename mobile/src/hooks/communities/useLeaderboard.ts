import type { Period } from '@fitness/domain/rules/leaderboard';
import type { Answer } from '@fitness/domain/schemas/api';
import type { BoardRow } from '@fitness/domain/schemas/leaderboard';

import { useAccount } from '../accounts/useAccount';
import { usePages, type Pages } from '../useApi';

export function useLeaderboard(
  communityId: string,
  period: Period,
): { rows: Pages<BoardRow>; me: BoardRow | null | undefined } {
  const rows = usePages('GET /leaderboard', { query: { communityId, period } });
  // The pages are flattened for the list; the member's own row comes with each of them.
  const stored = useAccount().queries.getQueryData<{ pages: Answer<'GET /leaderboard'>[] }>([
    'GET /leaderboard',
    { query: { communityId, period } },
  ]);
  return { rows, me: stored?.pages[0]?.me };
}
