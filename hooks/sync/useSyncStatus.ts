import { useSyncExternalStore } from 'react';

import { useHomeSession } from '@/hooks/useHomeSession';
import type { SyncStatus } from '@/services/sync';

export function useSyncStatus(): SyncStatus {
  const { sync } = useHomeSession().services;
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}
