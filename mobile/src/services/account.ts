import type { Route } from '@fitness/domain/schemas/api';
import type { RequestParts } from '@fitness/domain/schemas/request';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { t } from '../i18n';
import { localBilling, type Billing } from './billing';
import { signInStore } from '../stores/signInStore';
import { host } from './device/host';
import { isRefusal, RequestFailure } from './failure';
import { sendAs } from './http/client';
import { Outbox } from './outbox';
import { announce } from './toasts';

export const WHOLE_LIST = 'whole';

/** Only these answers, and whole lists, are written to the device. */
const KEPT_OFFLINE: Route[] = [
  'GET /today',
  'GET /me',
  'GET /service',

  'GET /redemptions',
  'GET /me/standing',
  'GET /me/habits',
];
// Raise it when a kept answer changes shape. The outbox is stored apart, and is not affected.
const CACHE_FORMAT = '2';
// Parts of one screen that mount together share one request.
const FRESH_MS = 1000;

/** The cache and the outbox of one account, or of nobody while signed out. */
export interface Account {
  userId: string | undefined;
  queries: QueryClient;
  persistence: PersistQueryClientProviderProps['persistOptions'];
  outbox: Outbox;
  billing: Billing;
}

/** Query keys start with their route. */
export function refresh(queries: QueryClient, routes: Route[], throwOnError = false): Promise<void> {
  return queries.invalidateQueries(
    { predicate: ({ queryKey }) => routes.includes(queryKey[0] as Route) },
    { throwOnError },
  );
}

/** Saves are throttled, and one that lands after signing out must not bring the erased cache back. */
function storageWhileSignedIn(
  userId: string | undefined,
): Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'> {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      if (signInStore.getState().tokens?.userId === userId) await AsyncStorage.setItem(key, value);
    },
  };
}

export function openAccount(userId: string | undefined): Account {
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: FRESH_MS,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // What moves coins fails at once when offline, and is never sent later unseen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const outbox = new Outbox({
    prefix: `outbox:${userId}:`,
    storage: AsyncStorage,
    exclusively: host.exclusively,
    onRefused: ({ label }, reason) => announce('error', t('outbox.refused', { label, reason })),
    // A write stays until Today shows it, so that it never vanishes from the screen. Sending it again is harmless.
    async deliver({ route, sent }) {
      await sendAs(userId, route, sent as RequestParts);
      void refresh(queries, [
        'GET /me',
        'GET /me/challenges/:challengeId/history',
        'GET /me/challenges/review',
      ]);
      await refresh(queries, ['GET /today'], true);
      if (!onlineManager.isOnline()) throw new RequestFailure(t('common.unreachable'));
    },
  });

  return {
    userId,
    queries,
    outbox,
    billing: localBilling(),
    persistence: {
      persister: createAsyncStoragePersister({
        storage: storageWhileSignedIn(userId),
        key: `cache:${userId}`,
        throttleTime: 100,
        // A stored answer is read again however new it is, and a failure belongs to its moment.
        serialize: (cache) =>
          JSON.stringify({
            ...cache,
            clientState: {
              mutations: [],
              queries: cache.clientState.queries.map((query) => ({
                ...query,
                state: { ...query.state, status: 'success', error: null, isInvalidated: true },
              })),
            },
          }),
      }),
      maxAge: Infinity,
      buster: CACHE_FORMAT,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) =>
          state.data !== undefined &&
          (KEPT_OFFLINE.includes(queryKey[0] as Route) || queryKey.at(-1) === WHOLE_LIST),
      },
    },
  };
}
