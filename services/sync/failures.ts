import { StorageFullError } from '@/domain/storageErrors';
import { ApiError, isSessionError } from '@/services/apiClient';

import type { SyncFailure } from './syncService';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export function toSyncFailure(error: unknown): SyncFailure {
  if (error instanceof StorageFullError) return 'storageFull';
  if (!(error instanceof ApiError)) return 'device';
  if (isSessionError(error)) return 'unauthorized';
  return error.kind === 'offline' ? 'offline' : 'server';
}

/** Exponential backoff. `jitter`, from 0 to 1, keeps devices from returning together after an outage. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + jitter)) / 2;
}
