import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { afterAll, afterEach, expect, it } from 'vitest';

import { createApiClient } from './support/apiClient.js';
import { buildChange, buildRoom, createPng } from './support/factories.js';
import { MEMORY_CAPPED_ARGUMENTS, startServerProcess } from './support/serverProcess.js';
import { startTestServer } from './support/testServer.js';

const MEGABYTE = 1024 * 1024;

const oversizedImage = await createPng(10_000, 10_000);
const server = await startTestServer();
const instance = await startServerProcess(
  { DATABASE_URL: server.databaseUrl, SMTP_URL: server.smtp.url, ...server.storage.environment },
  MEMORY_CAPPED_ARGUMENTS,
);
const { token, homeId } = await server.signIn();
const api = createApiClient(instance.url, token);

afterEach(() => api.get('/health').expect(200));
afterAll(async () => {
  await instance.stop('SIGKILL');
  await server.close();
});

/** Sends `content` and never ends the body, so only a server that does not wait for the rest can answer. */
async function sendUnfinishedBody(path: string, headers: object, content: Buffer) {
  const post = request(`${instance.url}${path}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });
  post.write(content);
  const [response] = await once(post, 'response');
  const body = await json(response);
  post.destroy();
  return { status: response.statusCode, body };
}

const MULTIPART_HEADERS = { 'Content-Type': 'multipart/form-data; boundary=b' };
const PART_START = Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
const JSON_HEADERS = { 'Content-Type': 'application/json' };

it.each(['/files', '/ocr'])('refuses a declared 10 GB file at %s before it arrives', async (path) => {
  const response = await sendUnfinishedBody(path, { ...MULTIPART_HEADERS, 'Content-Length': 1e10 }, PART_START);
  expect(response).toEqual({
    status: 413,
    body: { code: 'file_too_large', message: expect.stringContaining('25 MB') },
  });
});

it('refuses a file of undeclared length as soon as it passes 25 MB', async () => {
  const content = Buffer.concat([PART_START, Buffer.alloc(26 * MEGABYTE)]);
  expect((await sendUnfinishedBody('/files', MULTIPART_HEADERS, content)).status).toBe(413);
});

it.each(['/files', '/ocr'])('refuses a small file of 100 megapixels at %s', async (path) => {
  const { body } = await api.post(path).field('locale', 'en').attach('file', oversizedImage, 'a.png');
  expect(body).toEqual({ code: 'image_too_large', message: expect.stringContaining('50 megapixels') });
});

it('refuses a declared 10 GB push before it arrives', async () => {
  const response = await sendUnfinishedBody(
    '/sync/push',
    { ...JSON_HEADERS, 'Content-Length': 1e10 },
    Buffer.from('{'),
  );
  expect(response).toEqual({
    status: 413,
    body: { code: 'payload_too_large', message: expect.stringContaining('5242880') },
  });
});

it('refuses a push that decompresses to 300 MB', async () => {
  const content = gzipSync(Buffer.alloc(300 * MEGABYTE, ' '));
  const push = api.post('/sync/push').set(JSON_HEADERS).set('Content-Encoding', 'gzip');
  expect((await push.serialize((body) => body).send(content)).status).toBe(413);
});

it('refuses a push of a million records', async () => {
  const { body } = await api
    .post('/sync/push')
    .send({ changes: Array(1_000_000).fill({}) })
    .expect(400);
  expect(body.message).toContain('500');
});

it('refuses a push that is nested a million levels deep', async () => {
  const nestedArray = `${'['.repeat(1_000_000)}${']'.repeat(1_000_000)}`;
  const content = `{"changes":[{"type":"room","record":{"id":"a","name":${nestedArray}}}]}`;
  expect((await api.post('/sync/push').type('json').send(content)).body.results).toMatchObject([
    { status: 'rejected' },
  ]);
});

it.each([
  ['a million openings', buildRoom(homeId, { openings: Array(1_000_000).fill({}) }), '50'],
  ['a 4 MB name', buildRoom(homeId, { name: 'x'.repeat(4 * MEGABYTE) }), '200'],
  ['a note of 10,001 characters', buildChange('fixture', homeId, { kind: 'other', note: 'x'.repeat(10_001) }), '10000'],
])('rejects a record with %s and names the limit', async (_name, change, limit) => {
  const { body } = await api.post('/sync/push').send({ changes: [change] });
  expect(body.results).toMatchObject([{ status: 'rejected', message: expect.stringContaining(limit) }]);
});

it('rejects 500 records with 2,000 errors each', async () => {
  const room = buildRoom(homeId, { floorPolygon: Array(500).fill({}), innerWalls: Array(500).fill({}) });
  const { body } = await api.post('/sync/push').send({ changes: Array(500).fill(room) });
  expect(body.results.filter(({ code }: { code: string }) => code === 'invalid_record')).toHaveLength(500);
});

it('refuses a chat question of 900,000 characters', async () => {
  const { body } = await api
    .post('/chat')
    .send({ question: 'x'.repeat(900_000) })
    .expect(400);
  expect(body.message).toMatch(/^question: .*500/);
});
