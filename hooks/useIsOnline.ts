import { useSyncExternalStore } from 'react';

import { useAdapters } from './useAdapters';
import { useHomeSession } from './useHomeSession';

/** Whether the session's services are reachable. The demo's are local, so they always are. */
export function useIsOnline(): boolean {
  const { connectivity } = useAdapters();
  const { user } = useHomeSession();
  const isConnected = useSyncExternalStore(connectivity.subscribe, connectivity.isConnected);
  return isConnected || user === null;
}
