import type { Answer, Route, Sent, SentArguments } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import type { RequestParts } from '@fitness/domain/schemas/request';
import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { refresh, WHOLE_LIST } from '../services/account';
import { useAccount } from './accounts/useAccount';
import { sendAs } from '../services/http/client';

export type Pages<Item> = UseInfiniteQueryResult<Item[]>;
export type Action<R extends Route> = UseMutationResult<Answer<R>, Error, Sent<R>>;
type ItemOf<R extends Route> = Answer<R> extends Page<infer Item> ? Item : never;

export function useAnswer<R extends Route>(route: R, ...[sent]: SentArguments<R>): UseQueryResult<Answer<R>> {
  const { userId } = useAccount();
  const parts = (sent ?? {}) as RequestParts;
  return useQuery({ queryKey: [route, parts], queryFn: () => sendAs<Answer<R>>(userId, route, parts) });
}

const flatten = <Item>({ pages }: { pages: Page<Item>[] }): Item[] => pages.flatMap(({ items }) => items);

export function usePages<R extends Route>(route: R, ...[sent]: SentArguments<R>): Pages<ItemOf<R>> {
  const { userId } = useAccount();
  const parts = (sent ?? {}) as RequestParts;
  return useInfiniteQuery({
    queryKey: [route, parts],
    queryFn: ({ pageParam }) =>
      sendAs<Page<ItemOf<R>>>(userId, route, {
        ...parts,
        query: { ...parts.query, cursor: pageParam || undefined },
      }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flatten,
    placeholderData: keepPreviousData,
  });
}

/** Every page of a short list, for searching on the device. */
export function useWholeList<R extends Route>(
  route: R,
  ...[sent]: SentArguments<R>
): UseQueryResult<ItemOf<R>[]> {
  const { userId } = useAccount();
  const parts = (sent ?? {}) as RequestParts;
  async function itemsFrom(cursor?: string): Promise<ItemOf<R>[]> {
    const { items, nextCursor } = await sendAs<Page<ItemOf<R>>>(userId, route, {
      ...parts,
      query: { ...parts.query, cursor },
    });
    return nextCursor ? [...items, ...(await itemsFrom(nextCursor))] : items;
  }
  return useQuery({ queryKey: [route, parts, WHOLE_LIST], queryFn: () => itemsFrom() });
}

/** A write that needs the server now. `outdates` is read again after a failure too, since its reply may be all that was lost. */
export function useAction<R extends Route>(route: R, outdates: Route[]): Action<R> {
  const { userId, queries } = useAccount();
  return useMutation({
    mutationFn: (sent: Sent<R>) => sendAs<Answer<R>>(userId, route, sent as RequestParts),
    onSettled: () => void refresh(queries, outdates),
  });
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
