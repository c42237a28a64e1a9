import { ConfigError, type FileStoreSettings } from '../config.js';
import { createDiskFileStore } from './diskFileStore.js';
import type { FileStore } from './fileStore.js';

export async function createFileStore(settings: FileStoreSettings): Promise<FileStore> {
  const { FILE_STORE_DIRECTORY: directory, S3_BUCKET: bucket } = settings;
  if (directory && bucket) throw new ConfigError('FILE_STORE_DIRECTORY and S3_BUCKET: set only one');
  if (directory) return createDiskFileStore(directory);
  if (!bucket) throw new ConfigError('FILE_STORE_DIRECTORY or S3_BUCKET: is not set');
  if (!settings.S3_ACCESS_KEY_ID !== !settings.S3_SECRET_ACCESS_KEY) {
    throw new ConfigError('S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY: set both or neither');
  }
  // The AWS SDK is large, so a deployment that stores files on disk does not load it.
  const { createS3Client, createS3FileStore } = await import('./s3FileStore.js');
  return createS3FileStore(createS3Client(settings), bucket);
}
