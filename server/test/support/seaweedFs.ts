import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { CreateBucketCommand, PutObjectCommand } from '@aws-sdk/client-s3';
import type {} from 'vitest';
import type { TestProject } from 'vitest/node';

import { createS3Client } from '../../src/adapters/s3FileStore.js';
import { fileStoreSettingsSchema, readSettings } from '../../src/config.js';

declare module 'vitest' {
  interface ProvidedContext {
    /** The S3_* settings except the bucket. Provided only by the configurations that start SeaweedFS. */
    s3Environment?: Record<string, string>;
  }
}

const START_TIMEOUT_MS = 120_000;
const CREDENTIALS = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };
const PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

async function findFreePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function waitUntilWritable(environment: Record<string, string>, hasExited: () => boolean) {
  const client = createS3Client(readSettings(fileStoreSettingsSchema, environment));
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  for (let attempt = 0; ; attempt++) {
    try {
      await client.send(new CreateBucketCommand({ Bucket: `probe-${attempt}` }));
      await client.send(new PutObjectCommand({ Bucket: `probe-${attempt}`, Key: 'probe', Body: 'probe' }));
      return client.destroy();
    } catch (error) {
      if (hasExited() || Date.now() > deadlineMs) throw error;
      await sleep(500);
    }
  }
}

/** Starts `weed` from PATH on loopback. Returns the S3_* settings except the bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-test-s3-'));
  const identities = [{ name: 'test', credentials: [CREDENTIALS], actions: ['Admin', 'Read', 'List', 'Write'] }];
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities }));
  const ports = await findFreePorts(PORT_OPTIONS.length);
  const options = [
    ...PORT_OPTIONS.map((option, index) => `-${option}=${ports[index]}`),
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-s3.port.iceberg=0', '-master.peers=none'],
    ...['-s3', '-s3.config=s3.json', '-dir=.', '-volume.max=1000', '-master.volumeSizeLimitMB=256'],
  ];
  const weed = spawn('weed', ['server', ...options], { cwd: directory, stdio: ['ignore', 'ignore', 'pipe'] });
  const closed = new Promise((resolve) => weed.once('close', resolve));
  let recentLog = '';
  weed.stderr.on('data', (chunk) => (recentLog = `${recentLog}${chunk}`.slice(-2000)));

  async function stop() {
    weed.kill('SIGKILL');
    await closed;
    // SeaweedFS names its Unix sockets after their ports and removes them only in its slow, graceful shutdown.
    const socketNames = PORT_OPTIONS.map(
      (option, index) => `${option.replace('.port', '').replace('.', '-')}-${ports[index]}`,
    );
    await Promise.all(socketNames.map((name) => rm(`/tmp/seaweedfs-${name}.sock`, { force: true })));
    await rm(directory, { recursive: true, force: true });
  }

  const environment = {
    S3_ENDPOINT: `http://127.0.0.1:${ports[0]}`,
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKey,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretKey,
  };
  try {
    await once(weed, 'spawn');
    await waitUntilWritable(environment, () => weed.exitCode !== null);
  } catch (error) {
    await stop();
    throw new Error(`SeaweedFS did not start; its program "weed" must be on PATH.\n${recentLog}`, { cause: error });
  }
  return { environment, stop };
}

export default async function provideSeaweedFs(project: TestProject) {
  const { environment, stop } = await startSeaweedFs();
  project.provide('s3Environment', environment);
  return stop;
}
