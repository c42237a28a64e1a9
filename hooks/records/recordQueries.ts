import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { HomeDatabase } from '@/db/homeDatabase';
import type { RecordType } from '@/types/records';

/** SQLite needs no network, and its results stay valid until a write invalidates them. */
export const LOCAL_QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity, retry: false } as const;

/** A query whose key starts with this one is refetched after every write or pull of `type`. */
export function getRecordsKey(database: HomeDatabase, type: RecordType): QueryKey {
  return ['records', database.name, type];
}

export function getPendingIdsKey(database: HomeDatabase): QueryKey {
  return ['records', database.name, 'pendingIds'];
}

export async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone would reuse a first fetch that began before the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Keeps the record queries of `database` current. The returned function stops that and drops their cached results. */
export function subscribeToRecordChanges(database: HomeDatabase, queryClient: QueryClient): () => void {
  const unsubscribe = database.subscribe(({ types }) => {
    void refetchQueries(queryClient, getPendingIdsKey(database));
    // Deleting or restoring a room changes what "Whole home" contains, for every type.
    if (types.has('room')) void refetchQueries(queryClient, ['records', database.name]);
    else types.forEach((type) => void refetchQueries(queryClient, getRecordsKey(database, type)));
  });

  return () => {
    unsubscribe();
    queryClient.removeQueries({ queryKey: ['records', database.name] });
  };
}
