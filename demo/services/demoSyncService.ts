import type { SyncService, SyncStatus } from '@/services/sync';

const DEMO_STATUS: SyncStatus = {
  isSyncing: false,
  failure: null,
  hasCompletedFirstPull: true,
  pulledCount: 0,
  pendingCount: 0,
  lastSyncedAt: null,
  rejectedRecords: [],
};

/** The demo has no server, so it is always up to date. */
export function createDemoSyncService(): SyncService {
  return {
    start: () => undefined,
    stop: () => Promise.resolve(),
    syncNow: () => Promise.resolve(),
    requestSync: () => undefined,
    getStatus: () => DEMO_STATUS,
    subscribe: () => () => undefined,
    retryRecord: () => Promise.resolve(),
    discardRecord: () => Promise.resolve(),
  };
}
