import { useMutation } from '@tanstack/react-query';

import { useHomeSession } from '@/hooks/useHomeSession';

export interface SyncRefresh {
  isRefreshing: boolean;
  refresh(): void;
}

/** For pull-to-refresh. A failure appears in the sync status. */
export function useSyncRefresh(): SyncRefresh {
  const { sync } = useHomeSession().services;
  const { isPending, mutate } = useMutation({ mutationFn: () => sync.syncNow(), networkMode: 'always' });
  return { isRefreshing: isPending, refresh: () => mutate() };
}
