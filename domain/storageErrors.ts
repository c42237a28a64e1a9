/** The device has no space left. The write that failed left nothing behind. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';

  constructor(cause: unknown) {
    super('The device has no free storage.', { cause });
  }
}

/** The wording of SQLite, POSIX, Foundation and the Storage API. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i;

/** Returns a `StorageFullError` when `error` reports a full disk, and `error` itself otherwise. */
export function toStorageError(error: unknown): unknown {
  return STORAGE_FULL_PATTERN.test(String(error)) ? new StorageFullError(error) : error;
}
