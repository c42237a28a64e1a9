import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

import type { FileStoreSettings } from '../config.js';
import type { FileStore } from './fileStore.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_PUT_ATTEMPTS = 3;
const RETRY_DELAY_MS = 200;
const SOCKET_TIMEOUT_MS = 60_000;
/** A download holds its socket for as long as the phone takes to read it. */
const MAX_SOCKETS = 500;

export function createS3Client(settings: FileStoreSettings): S3Client {
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return new S3Client({
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
    // Many S3-compatible stores reject the SDK's default trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      httpAgent: { maxSockets: MAX_SOCKETS },
      httpsAgent: { maxSockets: MAX_SOCKETS },
    },
  });
}

function ignoreMissingObject(error: unknown): undefined {
  if (!(error instanceof NoSuchKey || error instanceof NotFound)) throw error;
  return undefined;
}

export function createS3FileStore(client: S3Client, bucket: string): FileStore {
  return {
    async putFile(key, sourcePath) {
      const { size } = await stat(sourcePath);
      // The SDK retries every other request, but it cannot rewind a stream.
      for (let attempt = 1; ; attempt++) {
        const content = createReadStream(sourcePath);
        try {
          await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: content, ContentLength: size }));
          return;
        } catch (error) {
          if (attempt === MAX_PUT_ATTEMPTS) throw error;
        } finally {
          content.destroy();
        }
        await sleep(attempt * RETRY_DELAY_MS);
      }
    },
    async openFile(key) {
      const object = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key })).catch(ignoreMissingObject);
      return object?.Body instanceof Readable ? object.Body : undefined;
    },
    async hasFile(key) {
      const object = await client.send(new HeadObjectCommand({ Bucket: bucket, Key: key })).catch(ignoreMissingObject);
      return object !== undefined;
    },
    async removeFiles(prefix) {
      for await (const page of paginateListObjectsV2({ client, pageSize: 100 }, { Bucket: bucket, Prefix: prefix })) {
        const keys = (page.Contents ?? []).map((object) => object.Key);
        await Promise.all(keys.map((key) => client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }))));
      }
    },
  };
}
