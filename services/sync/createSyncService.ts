import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { AppStateAdapter } from '@/adapters/appState';
import type { Connectivity } from '@/adapters/connectivity';
import type { HomeDatabase } from '@/db/homeDatabase';
import type { SyncedFileService } from '@/services/files';

import { createCoalescedTask } from './coalescedTask';
import { getRetryDelayMs, toSyncFailure } from './failures';
import { runSync } from './syncRun';
import type { SyncService, SyncStatus } from './syncService';

const WRITE_DEBOUNCE_MS = 400;

export interface SyncServiceDependencies {
  api: AxiosInstance;
  database: HomeDatabase;
  files: SyncedFileService;
  adapters: { connectivity: Connectivity; appState: AppStateAdapter };
}

export function createSyncService({ api, database, files, adapters }: SyncServiceDependencies): SyncService {
  const { syncStore, fileIndex, getDeviceTimeMs } = database;
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    failure: null,
    pulledCount: 0,
    pendingCount: 0,
    rejectedRecords: [],
    ...getPullStatus(),
  }));
  let abortController = new AbortController();
  let unsubscribers: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasRemovedUnusedFiles = false;

  function getPullStatus(): Pick<SyncStatus, 'hasCompletedFirstPull' | 'lastSyncedAt'> {
    const { lastSyncedAt } = syncStore.getState();
    return { lastSyncedAt, hasCompletedFirstPull: lastSyncedAt !== null };
  }

  function isStarted(): boolean {
    return unsubscribers.length > 0;
  }

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  /** An existing timer stays, so that writes neither postpone a run nor shorten a backoff. */
  function scheduleSync(delayMs: number): void {
    if (isStarted()) timer ??= setTimeout(requestSync, delayMs);
  }

  function reportFailure(error: unknown): void {
    if (abortController.signal.aborted) return;
    const failure = toSyncFailure(error);
    status.setState({ failure });
    failureCount += 1;
    clearTimer();
    if (failure !== 'unauthorized') scheduleSync(getRetryDelayMs(failureCount, Math.random()));
  }

  const summaryTask = createCoalescedTask(async () => status.setState(await syncStore.getSummary()));

  const fileCacheTask = createCoalescedTask(async () => {
    if (!hasRemovedUnusedFiles) await files.removeUnusedFiles();
    hasRemovedUnusedFiles = true;
    await files.cacheMissingFiles(abortController.signal);
  });

  /** Records are in sync when caching fails, so only a full disk is reported. The next run caches again. */
  function reportCacheFailure(error: unknown): void {
    if (toSyncFailure(error) === 'storageFull') status.setState({ failure: 'storageFull' });
  }

  const syncTask = createCoalescedTask(async () => {
    const { signal } = abortController;
    if (signal.aborted) throw new Error('Sync has been stopped.');
    clearTimer();
    status.setState({ isSyncing: true, pulledCount: 0 });
    const onPageApplied = (recordCount: number): void =>
      status.setState(({ pulledCount }) => ({ pulledCount: pulledCount + recordCount, ...getPullStatus() }));

    try {
      const result = await runSync({ api, syncStore, fileIndex, files, signal, getDeviceTimeMs, onPageApplied });
      await summaryTask.run();
      if (result.uploadError) {
        reportFailure(result.uploadError);
      } else {
        failureCount = 0;
        status.setState({ failure: null });
      }
      if (isStarted()) fileCacheTask.run().catch(reportCacheFailure);
    } catch (error) {
      reportFailure(error);
      throw error;
    } finally {
      status.setState({ isSyncing: false });
    }
  });

  function requestSync(): void {
    clearTimer();
    // The run reports its own failure.
    if (adapters.connectivity.isConnected()) void Promise.allSettled([syncTask.run()]);
    else status.setState({ failure: 'offline' });
  }

  function refreshSummary(): void {
    summaryTask.run().catch(reportFailure);
  }

  return {
    start() {
      if (isStarted()) return;
      if (abortController.signal.aborted) abortController = new AbortController();
      unsubscribers = [
        database.subscribe(({ isLocal }) => {
          refreshSummary();
          if (isLocal) scheduleSync(WRITE_DEBOUNCE_MS);
        }),
        adapters.connectivity.subscribe(() => {
          failureCount = 0;
          requestSync();
        }),
        adapters.appState.subscribe((isForeground) => {
          // The system may suspend the app before a debounced run starts.
          if (isForeground || status.getState().pendingCount > 0) requestSync();
        }),
      ];
      refreshSummary();
      requestSync();
    },

    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
      clearTimer();
      abortController.abort();
      for (const task of [syncTask, fileCacheTask, summaryTask]) await task.waitUntilIdle();
    },

    syncNow: syncTask.run,
    requestSync,
    getStatus: status.getState,
    subscribe: status.subscribe,

    async retryRecord(recordId) {
      await syncStore.clearRejection(recordId);
      requestSync();
    },

    async discardRecord(recordId) {
      await syncStore.discardEntry(recordId);
      await summaryTask.run();
    },
  };
}
