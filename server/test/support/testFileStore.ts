import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inject } from 'vitest';

import { createFileStore } from '../../src/adapters/createFileStore.js';
import { fileStoreSettingsSchema, readSettings } from '../../src/config.js';

async function createTestDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-test-files-'));
  return {
    environment: { FILE_STORE_DIRECTORY: directory },
    async listKeys() {
      const entries = await readdir(directory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => `${path.basename(entry.parentPath)}/${entry.name}`);
    },
    close: () => rm(directory, { recursive: true, force: true }),
  };
}

async function createTestBucket(s3Environment: Record<string, string>) {
  const { CreateBucketCommand, ListObjectsV2Command } = await import('@aws-sdk/client-s3');
  const { createS3Client } = await import('../../src/adapters/s3FileStore.js');
  const bucket = `test-${randomUUID()}`;
  const client = createS3Client(readSettings(fileStoreSettingsSchema, s3Environment));
  await client.send(new CreateBucketCommand({ Bucket: bucket }));
  return {
    environment: { ...s3Environment, S3_BUCKET: bucket },
    async listKeys() {
      const page = await client.send(new ListObjectsV2Command({ Bucket: bucket }));
      return (page.Contents ?? []).map((object) => String(object.Key));
    },
    close: async () => client.destroy(),
  };
}

/** An empty store: a bucket under `test:s3` and `test:scale`, otherwise a directory. */
export async function createTestStorage() {
  const s3Environment = inject('s3Environment');
  const storage = s3Environment ? await createTestBucket(s3Environment) : await createTestDirectory();
  return { ...storage, connect: () => createFileStore(readSettings(fileStoreSettingsSchema, storage.environment)) };
}
