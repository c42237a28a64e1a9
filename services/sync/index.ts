export { createSyncService } from './createSyncService';
export type { RejectedRecord, SyncFailure, SyncService, SyncStatus } from './syncService';
