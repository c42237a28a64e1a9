import { once } from 'node:events';
import { request } from 'node:http';

import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createApiClient, signInResident } from './support/apiClient.js';
import { buildDocument, buildRoom, createPng } from './support/factories.js';
import { startServerProcess } from './support/serverProcess.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
afterAll(server.close);

const environment = { DATABASE_URL: server.databaseUrl, SMTP_URL: server.smtp.url, ...server.storage.environment };

async function startInstance(overrides = {}) {
  const instance = await startServerProcess({ ...environment, ...overrides });
  onTestFinished(async () => void (await instance.stop('SIGKILL')));
  return instance;
}

it('refuses to start without its required settings and names each', async () => {
  await expect(startServerProcess({ MAIL_FROM: ' ' })).rejects.toThrow(
    'status 1: DATABASE_URL: is not set\nSMTP_URL: is not set\nMAIL_FROM: is not set\nFILE_STORE_DIRECTORY or S3_BUCKET: is not set',
  );
});

it('answers the health check with 503 while the database is unavailable', async () => {
  const instance = await startInstance({ DATABASE_URL: `${server.databaseUrl}_absent` });
  expect((await createApiClient(instance.url).get('/health')).status).toBe(503);
});

it('finishes a push in progress on SIGTERM and then exits', async () => {
  const [instance, resident] = await Promise.all([startInstance(), server.signIn()]);
  const headers = {
    Authorization: `Bearer ${resident.token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const push = request(`${instance.url}/sync/push`, { method: 'POST', headers });
  await once(push, 'continue');

  const shutdownLog = instance.waitForLog('Shutting down');
  const exitCode = instance.stop('SIGTERM');
  await shutdownLog;
  const [response] = await once(push.end(JSON.stringify({ changes: [buildRoom(resident.homeId)] })), 'response');
  response.resume();

  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
  expect((await resident.pull()).changes).toHaveLength(1);
});

it('serves the session, record and file that a killed process acknowledged', async () => {
  const [instance, png] = await Promise.all([startInstance(), createPng()]);
  const resident = await signInResident(instance.url, server.smtp);
  await resident.push(buildDocument(resident.homeId, await resident.upload(png)));
  await instance.stop('SIGKILL');

  const api = server.createClient(resident.token);
  const [{ record }] = (await api.get('/sync/pull')).body.changes;
  expect((await api.get(record.fileUrl)).body).toEqual(png);
});

it('limits codes by the forwarded address behind a trusted proxy', async () => {
  const instance = await startInstance({ TRUST_PROXY: '1', SIGN_IN_CODES_PER_IP_HOUR: '1' });
  const statuses = [];
  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
    const codeRequest = createApiClient(instance.url).post('/auth/code').set('X-Forwarded-For', address);
    statuses.push((await codeRequest.send({ email: 'proxied@example.com' })).status);
  }
  expect(statuses).toEqual([204, 204, 429]);
});
