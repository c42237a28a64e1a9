import type { FileStorage } from '@/adapters/fileStorage';
import type { HomeDatabase } from '@/db/homeDatabase';
import { MAX_FILE_SIZE_BYTES } from '@/domain/media/fileChecks';
import { createSerialQueue } from '@/domain/serialQueue';
import { toStorageError } from '@/domain/storageErrors';

import { FileTooLargeError, type NewFile } from './fileService';

const FILE_URL_PATTERN = /^\/files\/([0-9a-f-]{36})$/;

export interface LocalFilesDependencies {
  database: HomeDatabase;
  adapters: { fileStorage: FileStorage; createId(): string };
}

/** The files on this device by `fileUrl`, with their rows in the file index. */
export interface LocalFiles {
  storeNewFile(file: NewFile): Promise<string>;
  storeDownloadedFile(fileUrl: string, file: NewFile): Promise<void>;
  getUri(fileUrl: string): Promise<string | null>;
  readBytes(fileUrl: string): Promise<Uint8Array>;
  removeFile(fileUrl: string): Promise<void>;
  eraseAll(): Promise<void>;
}

/** The id becomes a file name, so nothing else may pass. */
export function getFileId(fileUrl: string): string {
  const id = FILE_URL_PATTERN.exec(fileUrl)?.[1];
  if (!id) throw new Error(`fileUrl "${fileUrl}" does not have the form /files/{id}.`);
  return id;
}

export function createLocalFiles({ database, adapters }: LocalFilesDependencies): LocalFiles {
  const directory = adapters.fileStorage.openDirectory(database.name);
  // Erasing waits for the write in progress, which would otherwise leave its file behind.
  const enqueueWrite = createSerialQueue();
  let isErased = false;

  function writeFile(fileUrl: string, { source, fileName, mimeType }: NewFile, isUploaded: boolean): Promise<void> {
    return enqueueWrite(async () => {
      if (isErased) throw new Error(`The files of database "${database.name}" have been erased.`);
      const id = getFileId(fileUrl);
      try {
        const sizeBytes = await directory.writeFile(id, source, mimeType);
        if (!isUploaded && sizeBytes > MAX_FILE_SIZE_BYTES) throw new FileTooLargeError(sizeBytes);
        const storedAt = new Date(database.getDeviceTimeMs()).toISOString();
        await database.fileIndex.put({
          fileUrl,
          fileName,
          mimeType,
          sizeBytes,
          storedAt,
          isUploaded,
          failureCode: null,
        });
      } catch (error) {
        await directory.deleteFile(id);
        throw toStorageError(error);
      }
    });
  }

  return {
    async storeNewFile(file) {
      const fileUrl = `/files/${adapters.createId()}`;
      await writeFile(fileUrl, file, false);
      return fileUrl;
    },
    storeDownloadedFile: (fileUrl, file) => writeFile(fileUrl, file, true),
    getUri: (fileUrl) => directory.getUri(getFileId(fileUrl)),
    readBytes: (fileUrl) => directory.readBytes(getFileId(fileUrl)),
    async removeFile(fileUrl) {
      await directory.deleteFile(getFileId(fileUrl));
      await database.fileIndex.remove(fileUrl);
    },
    eraseAll() {
      isErased = true;
      return enqueueWrite(() => directory.deleteAll());
    },
  };
}
