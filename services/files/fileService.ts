import type { FileSource } from '@/adapters/fileStorage';
import { MAX_FILE_SIZE_BYTES } from '@/domain/media/fileChecks';

export interface NewFile {
  source: FileSource;
  fileName: string;
  mimeType: string;
}

/** `stored` means that nothing is left to upload. `progress` runs from 0 to 1. */
export type FileTransfer =
  | { state: 'stored' }
  | { state: 'queued' }
  | { state: 'uploading'; progress: number }
  | { state: 'failed'; code: string };

export interface FileService {
  /**
   * Copies the file into durable storage and returns the `fileUrl` for its record. The upload starts once a saved
   * record refers to it. Rejects with `FileTooLargeError` or `StorageFullError`.
   */
  storeFile(file: NewFile): Promise<string>;
  /** Returns a displayable URI. A file from another device is downloaded first, which may reject with `ApiError`. */
  getLocalUri(fileUrl: string): Promise<string>;
  readBytes(fileUrl: string): Promise<Uint8Array>;
  getTransfer(fileUrl: string): Promise<FileTransfer>;
  /** Calls `listener` when the file's transfer changes or it arrives. Returns the function that unsubscribes. */
  subscribe(fileUrl: string, listener: () => void): () => void;
  /** Deletes every file of this database from the device. The service stores nothing afterwards. */
  eraseAll(): Promise<void>;
}

/** The operations that the sync engine adds for an account. */
export interface SyncedFileService extends FileService {
  /** Resolves when the server has stored or refused the file, and rejects when another attempt may succeed. */
  uploadFile(fileUrl: string, signal: AbortSignal): Promise<void>;
  /** Downloads the files of other devices for offline use. */
  cacheMissingFiles(signal: AbortSignal): Promise<void>;
  removeUnusedFiles(): Promise<void>;
}

export class FileTooLargeError extends Error {
  override readonly name = 'FileTooLargeError';

  constructor(sizeBytes: number) {
    super(`The file has ${sizeBytes} bytes; the limit is ${MAX_FILE_SIZE_BYTES}.`);
  }
}
