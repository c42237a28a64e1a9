import type { RejectedRecord } from '@/db/outbox';

export type { RejectedRecord };

export type SyncFailure = 'offline' | 'server' | 'unauthorized' | 'storageFull' | 'device';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last run did not finish. Sync retries by itself, except after `unauthorized`. */
  failure: SyncFailure | null;
  /** Until this is true, the absence of a record means nothing. It stays true across restarts. */
  hasCompletedFirstPull: boolean;
  /** The number of records that the current or last run has received. */
  pulledCount: number;
  /** The number of records that the server has not acknowledged, rejected ones included. */
  pendingCount: number;
  lastSyncedAt: string | null;
  rejectedRecords: RejectedRecord[];
}

export interface SyncService {
  /** Syncs now, and then after writes, on reconnection and on return to the foreground. */
  start(): void;
  /** Aborts the current run. Once this resolves, sync no longer uses the database. */
  stop(): Promise<void>;
  /**
   * Resolves after a run that began after this call, and rejects when its push or pull failed.
   * A record that was rejected, or whose file did not upload, is still pending then.
   */
  syncNow(): Promise<void>;
  /** Starts a run without waiting for it. A failure appears in the status. */
  requestSync(): void;
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  subscribe(listener: () => void): () => void;
  retryRecord(recordId: string): Promise<void>;
  /** Drops the pending change. The record returns to the server's version, or is removed when there is none. */
  discardRecord(recordId: string): Promise<void>;
}
