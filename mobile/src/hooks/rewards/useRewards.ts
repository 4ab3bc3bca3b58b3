import { MINUTE_MS } from '@fitness/domain/rules/days';
import type { Answer, Route } from '@fitness/domain/schemas/api';
import type { LedgerReason, LedgerRow } from '@fitness/domain/schemas/coins';
import type { Redemption, Reward, Standing } from '@fitness/domain/schemas/rewards';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAction, useAnswer, usePages, useWholeList, type Action, type Pages } from '../useApi';

export const SHOWING_REQUESTS: Route[] = [
  'GET /me',
  'GET /me/standing',
  'GET /rewards',
  'GET /redemptions',
  'GET /me/ledger',
  'GET /me/ledger/months',
];

export const useCatalog = (): UseQueryResult<Reward[]> => useWholeList('GET /rewards');
export const useStanding = (): UseQueryResult<Standing> => useAnswer('GET /me/standing');
export const useLedger = (reason: LedgerReason | undefined): Pages<LedgerRow> =>
  usePages('GET /me/ledger', { query: { reason } });
export const useCoinMonths = (): UseQueryResult<Answer<'GET /me/ledger/months'>> =>
  useAnswer('GET /me/ledger/months');
export const useReveal = (): Action<'POST /redemptions/:id/reveal'> =>
  useAction('POST /redemptions/:id/reveal', []);
export const useCancel = (): Action<'POST /redemptions/:id/cancel'> =>
  useAction('POST /redemptions/:id/cancel', SHOWING_REQUESTS);
export const useMarkUsed = (): Action<'PUT /redemptions/:id/used'> =>
  useAction('PUT /redemptions/:id/used', ['GET /redemptions']);
export const useReportProblem = (): Action<'POST /redemptions/:id/report'> =>
  useAction('POST /redemptions/:id/report', ['GET /redemptions']);

/** Showing the wallet clears the badge for the changes that it shows. */
export function useWallet(): Pages<Redemption> {
  const requests = usePages('GET /redemptions');
  const { mutate } = useAction('POST /redemptions/seen', ['GET /me/standing']);
  const isFocused = useIsFocused();
  const through = requests.data
    ?.flatMap(({ unseen, updatedAt }) => (unseen && updatedAt ? [updatedAt] : []))
    .sort()
    .at(-1);
  useEffect(() => {
    if (through && isFocused) mutate({ body: { through } });
  }, [through, isFocused, mutate]);
  return requests;
}

/** How many requests have changed. There is no push service, so it asks each minute. */
export function useWalletBadge(): number {
  const { data, refetch } = useStanding();
  useEffect(() => {
    const timer = setInterval(() => void refetch(), MINUTE_MS);
    return () => clearInterval(timer);
  }, [refetch]);
  return data?.unseenRequests ?? 0;
}

export function useHasUnusedCodes(): boolean {
  return (
    useWholeList('GET /redemptions').data?.some(({ codesSent, usedAt }) => codesSent > 0 && !usedAt) ?? false
  );
}
