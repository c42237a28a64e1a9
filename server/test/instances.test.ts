import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, it } from 'vitest';

import { files } from '../src/modules/files/tables.js';
import { rateLimits } from '../src/modules/rateLimits/tables.js';
import { createApiClient, type TestResident } from './support/apiClient.js';
import { buildChatSummary, buildRoom, createPng } from './support/factories.js';
import { startFakeModelServer } from './support/fakeModelServer.js';
import { MEMORY_CAPPED_ARGUMENTS, startServerProcess } from './support/serverProcess.js';
import { startTestServer } from './support/testServer.js';

const png = await createPng();
const server = await startTestServer();
const modelServer = await startFakeModelServer();
const environment = {
  ...server.storage.environment,
  DATABASE_URL: server.databaseUrl,
  SMTP_URL: server.smtp.url,
  LLM_BASE_URL: modelServer.baseUrl,
  LLM_MODEL: 'test-model',
  LLM_API_KEY: 'test-key',
};
const instances = await Promise.all([0, 1].map(() => startServerProcess(environment, MEMORY_CAPPED_ARGUMENTS)));

let resident: TestResident;
let requestCount = 0;

beforeEach(async () => {
  resident = await server.signIn();
  await server.database.delete(rateLimits);
});
afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  modelServer.close();
  await server.close();
});

/** Each call addresses the other process. */
function getNextApi() {
  return createApiClient(instances[requestCount++ % instances.length]!.url, resident.token);
}

/** Sends the requests at once, and counts their answers by error code, or by status when there is none. */
async function countAnswers(count: number, send: () => PromiseLike<{ status: number; body: { code?: string } }>) {
  const counts: Record<string, number> = {};
  for (const { status, body } of await Promise.all(Array.from({ length: count }, send))) {
    const key = body.code ?? status;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

it('serves a file that the other process stored', async () => {
  const { body } = await getNextApi().post('/files').attach('file', png, 'a.png').expect(201);
  expect((await getNextApi().get(body.fileUrl)).body).toEqual(png);
});

it('refuses a session that the other process ended', async () => {
  await getNextApi().get('/sync/pull').expect(200);
  await getNextApi().post('/auth/sign-out').expect(204);
  expect((await getNextApi().get('/sync/pull')).status).toBe(401);
});

it('locks a sign-in after five wrong codes in all', async () => {
  const { email } = resident;
  await getNextApi().post('/auth/code').send({ email }).expect(204);
  const code = server.smtp.getLatestCode(email) === '000000' ? '111111' : '000000';
  const counts = await countAnswers(12, () => getNextApi().post('/auth/verify').send({ email, code }));
  expect(counts.sign_in_locked).toBe(7);
});

it('sends five codes to an address in all', async () => {
  const counts = await countAnswers(6, () => getNextApi().post('/auth/code').send({ email: resident.email }));
  expect(counts).toEqual({ 204: 5, too_many_codes: 1 });
});

it('sends 100 codes for an IP address in all', async () => {
  const counts = await countAnswers(101, () =>
    getNextApi()
      .post('/auth/code')
      .send({ email: `${randomUUID()}@example.com` }),
  );
  expect(counts).toEqual({ 204: 100, too_many_codes: 1 });
});

it('answers 30 chat questions in all', async () => {
  const body = { question: 'Why is it damp?', summary: buildChatSummary() };
  expect(await countAnswers(31, () => getNextApi().post('/chat').send(body))).toEqual({
    200: 30,
    chat_rate_limited: 1,
  });
});

it('accepts 120 recognition requests in all', async () => {
  const counts = await countAnswers(121, () =>
    getNextApi().post('/ocr').field('locale', 'en').attach('file', Buffer.from('text'), 'a.txt'),
  );
  expect(counts).toEqual({ unsupported_file_type: 120, rate_limited: 1 });
});

it('stores 200 rooms in all', async () => {
  const pushRooms = () =>
    getNextApi()
      .post('/sync/push')
      .send({ changes: Array.from({ length: 101 }, () => buildRoom(resident.homeId)) });
  const results = (await Promise.all([pushRooms(), pushRooms()])).flatMap(({ body }) => body.results);
  expect(results.filter(({ code }) => code === 'room_limit')).toHaveLength(2);
});

it('stores 5 GB of files in all', async () => {
  const byteCount = 1024 ** 3 - Math.ceil(png.length / 5);
  const usage = { homeId: resident.homeId, storageKey: 'unused', mimeType: 'image/png', byteCount };
  await server.database.insert(files).values(Array.from({ length: 5 }, () => ({ ...usage, id: randomUUID() })));
  const counts = await countAnswers(2, () => getNextApi().post('/files').attach('file', png, 'a.png'));
  expect(counts).toEqual({ 201: 1, storage_full: 1 });
});
