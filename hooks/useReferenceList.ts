import { useQuery } from '@tanstack/react-query';

import { useHomeSession } from './useHomeSession';
import { useIsOnline } from './useIsOnline';

const STALE_TIME_MS = 60_000;

export interface ReferenceList<Item> {
  /** The server's list, or else the cached one. Undefined while neither is known. */
  items: Item[] | undefined;
  /** True when there is no cached list and the server's cannot be fetched. */
  isUnavailable: boolean;
  refetch: () => Promise<unknown>;
}

/** A list that the server owns, cached in `keyValues` under `cacheKey` for offline use. */
export function useReferenceList<Item>(cacheKey: string, fetchItems: () => Promise<Item[]>): ReferenceList<Item> {
  const { database } = useHomeSession();
  const isOnline = useIsOnline();
  const cached = useQuery({
    queryKey: [cacheKey, database.name, 'cached'],
    queryFn: () => database.keyValues.get<Item[]>(cacheKey),
    staleTime: Infinity,
    gcTime: 0,
  });
  const fetched = useQuery({
    queryKey: [cacheKey, database.name, 'fetched'],
    async queryFn() {
      const items = await fetchItems();
      await database.keyValues.set(cacheKey, items);
      return items;
    },
    enabled: isOnline,
    staleTime: STALE_TIME_MS,
    gcTime: 0,
  });

  const items = fetched.data ?? cached.data ?? undefined;
  const hasFetchFailed = !fetched.isFetching && (fetched.isError || !isOnline);
  return { items, isUnavailable: !items && !cached.isPending && hasFetchFailed, refetch: fetched.refetch };
}
