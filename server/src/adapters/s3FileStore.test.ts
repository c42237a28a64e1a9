import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { expect, it, onTestFinished } from 'vitest';

import { createS3Client, createS3FileStore } from './s3FileStore.js';

const SOURCE_PATH = fileURLToPath(import.meta.url);

/** An endpoint that answers its first `failureCount` requests with 500. */
async function startFailingStore(failureCount: number) {
  const bodies: string[] = [];
  const server = createServer(async (request, response) => {
    bodies.push(await text(request));
    response.writeHead(bodies.length <= failureCount ? 500 : 200).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const client = createS3Client({
    S3_ENDPOINT: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test',
  });
  return { bodies, fileStore: createS3FileStore(client, 'bucket') };
}

it('sends the whole file again after a transient failure', async () => {
  const { bodies, fileStore } = await startFailingStore(1);
  await fileStore.putFile('home/file', SOURCE_PATH);
  expect(bodies).toEqual(Array(2).fill(await readFile(SOURCE_PATH, 'utf8')));
});

it('rejects after three failed attempts', async () => {
  const { bodies, fileStore } = await startFailingStore(Infinity);
  await expect(fileStore.putFile('home/file', SOURCE_PATH)).rejects.toThrow();
  expect(bodies).toHaveLength(3);
});
