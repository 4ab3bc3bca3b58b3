import type { Route } from '@fitness/domain/schemas/api';
import type { CodeBatch } from '@fitness/domain/schemas/giftCodes';
import type { ListedAccount, ProgrammeFigures, TrailEntry } from '@fitness/domain/schemas/programme';
import type { QueuedRequest, QueueView } from '@fitness/domain/schemas/queue';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { files } from '../../services/device/files';
import { sendAs } from '../../services/http/client';
import { useAccount } from '../accounts/useAccount';
import { useAction, useAnswer, usePages, type Action, type Pages } from '../useApi';

const QUEUE: Route[] = ['GET /admin/redemptions', 'GET /admin/figures', 'GET /admin/trail'];
const CATALOG: Route[] = [
  ...QUEUE,
  'GET /rewards',
  'GET /admin/rewards',
  'GET /admin/rewards/:id',
  'GET /admin/rewards/:id/batches',
];
const CONTROLS: Route[] = [
  ...QUEUE,
  'GET /admin/members',
  'GET /admin/bug-reports',
  'GET /me/standing',
  'GET /communities/:id',
  'GET /communities',
  'GET /challenges',
  'GET /today',
];

type RouteUnder<Path extends string> = Extract<Route, `${string} ${Path}${string}`>;

export const useQueue = (view: QueueView, q: string): Pages<QueuedRequest> =>
  usePages('GET /admin/redemptions', { query: { view, q } });
export const useFigures = (): UseQueryResult<ProgrammeFigures> => useAnswer('GET /admin/figures');
export const useTrail = (): Pages<TrailEntry> => usePages('GET /admin/trail');
export const useListedAccounts = (q: string): Pages<ListedAccount> =>
  usePages('GET /admin/members', { query: { q } });
export const useAllRewards = (): Pages<Reward> => usePages('GET /admin/rewards');
export const useOneReward = (id: string): UseQueryResult<Reward> =>
  useAnswer('GET /admin/rewards/:id', { params: { id } });
export const useBatches = (id: string): Pages<CodeBatch> =>
  usePages('GET /admin/rewards/:id/batches', { params: { id } });

export function useDecision<R extends RouteUnder<'/admin/redemptions/'>>(route: R): Action<R> {
  return useAction(route, QUEUE);
}

export function useCatalogChange<R extends RouteUnder<'/admin/rewards' | '/admin/batches'>>(
  route: R,
): Action<R> {
  return useAction(route, CATALOG);
}

export function useControl<R extends RouteUnder<'/admin/'>>(route: R): Action<R> {
  return useAction(route, CONTROLS);
}

export function useExport(): UseMutationResult<void, Error, void> {
  const { userId } = useAccount();
  return useMutation({
    async mutationFn() {
      const csv = await sendAs<string>(userId, 'GET /admin/redemptions/export', {});
      // Reading it as text drops the byte order mark that Excel needs.
      await files.offer(
        'redemptions.csv',
        new TextEncoder().encode(csv.replace(/^\ufeff?/, '\ufeff')),
        'text/csv',
      );
    },
  });
}
