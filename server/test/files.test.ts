import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { reconcileAfterRestore } from '../src/afterRestore.js';
import { completeDueFileRemovals, expireUnreferencedFiles } from '../src/modules/files/removal.js';
import { files } from '../src/modules/files/tables.js';
import type { TestResident } from './support/apiClient.js';
import { buildDocument, createPdf, createPng } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
afterAll(server.close);

const png = await createPng();
let resident: TestResident;

beforeEach(async () => {
  resident = await server.signIn();
});

function uploadFile(content: Buffer, id = randomUUID(), filename = 'receipt.jpg') {
  return resident.api.post('/files').field('id', id).attach('file', content, filename);
}

async function listStoredKeys() {
  return (await server.storage.listKeys()).filter((key) => key.startsWith(resident.homeId));
}

async function getDownloadStatus(fileUrl: string) {
  return (await resident.api.get(fileUrl)).status;
}

describe('upload and download', () => {
  it('serves the same bytes to a second device under the id that the client chose', async () => {
    const id = randomUUID();
    expect((await uploadFile(createPdf(), id, 'Förmlich.pdf').expect(201)).body).toEqual({ fileUrl: `/files/${id}` });
    const secondDevice = await server.signIn(resident.email);
    expect((await secondDevice.api.get(`/files/${id}`).responseType('blob')).body).toEqual(createPdf());
  });

  it('takes the type from the content, not from the name', async () => {
    const { body } = await uploadFile(png, randomUUID(), 'page.html');
    expect((await resident.api.get(body.fileUrl)).type).toBe('image/png');
  });

  it('serves a file so that a browser does not execute it', async () => {
    expect((await resident.api.get(await resident.upload(createPdf()))).headers).toMatchObject({
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none';sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  it('serves a file to its owner only', async () => {
    const fileUrl = await resident.upload(png);
    expect((await (await server.signIn()).api.get(fileUrl)).status).toBe(404);
    expect((await server.api.get(fileUrl)).status).toBe(401);
  });

  it('keeps the first content of a repeated id', async () => {
    const id = randomUUID();
    await uploadFile(png, id).expect(201);
    await uploadFile(createPdf(), id).expect(201);
    expect((await resident.api.get(`/files/${id}`)).body).toEqual(png);
  });

  it('stores concurrent uploads of one id once', async () => {
    const id = randomUUID();
    await Promise.all(Array.from({ length: 5 }, () => uploadFile(png, id).expect(201)));
    expect(await listStoredKeys()).toHaveLength(1);
  });

  it('accepts exactly 25 MB', async () => {
    expect((await uploadFile(createPdf(25 * 1024 * 1024))).status).toBe(201);
  });

  it.each([
    ['one byte over 25 MB', 413, 'file_too_large', () => createPdf(25 * 1024 * 1024 + 1)],
    ['over 50 megapixels', 413, 'image_too_large', () => createPng(10_000, 5001)],
    ['with a truncated header', 422, 'corrupt_file', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
    ['that is empty', 415, 'unsupported_file_type', () => Buffer.alloc(0)],
    ['of HTML', 415, 'unsupported_file_type', () => Buffer.from('<html><script></script></html>')],
    ['of SVG', 415, 'unsupported_file_type', () => Buffer.from('<?xml version="1.0"?><svg></svg>')],
  ])('refuses a file %s with %i %s and stores nothing', async (_name, status, code, createContent) => {
    expect((await uploadFile(await createContent()).expect(status)).body.code).toBe(code);
    expect(await listStoredKeys()).toEqual([]);
  });

  it('refuses a request without the field "file"', async () => {
    expect((await resident.api.post('/files').field('id', randomUUID()).expect(400)).body.message).toMatch(/^file: /);
  });

  it('refuses a truncated multipart body', async () => {
    const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-';
    expect((await resident.api.post('/files').type('multipart/form-data; boundary=b').send(body)).status).toBe(400);
  });

  it('keeps concurrent uploads within 5 GB', async () => {
    const usage = { homeId: resident.homeId, storageKey: 'unused', mimeType: 'image/png', byteCount: 1024 ** 3 - 30 };
    await server.database.insert(files).values(Array.from({ length: 5 }, () => ({ ...usage, id: randomUUID() })));
    const responses = await Promise.all([uploadFile(createPdf(100)), uploadFile(createPdf(100))]);
    await server.database.delete(files).where(eq(files.storageKey, 'unused'));
    expect(responses.map(({ body }) => body.code ?? 'stored').sort()).toEqual(['storage_full', 'stored']);
    expect(await listStoredKeys()).toHaveLength(1);
  });
});

describe('a record that refers to a file', () => {
  it('is answered file_missing until the file is uploaded', async () => {
    const id = randomUUID();
    const document = buildDocument(resident.homeId, `/files/${id}`);
    expect(await resident.push(document)).toMatchObject([{ status: 'rejected', code: 'file_missing' }]);
    await uploadFile(png, id);
    expect(await resident.push(document)).toMatchObject([{ status: 'applied' }]);
  });

  it("cannot use another home's file", async () => {
    const fileUrl = await (await server.signIn()).upload(png);
    expect(await resident.push(buildDocument(resident.homeId, fileUrl))).toMatchObject([{ code: 'file_missing' }]);
  });

  it('can be deleted without the file', async () => {
    const tombstone = buildDocument(resident.homeId, `/files/${randomUUID()}`, { deletedAt: '2026-03-02T00:00:00Z' });
    expect(await resident.push(tombstone)).toMatchObject([{ status: 'applied' }]);
  });
});

describe('removal of unreferenced files', () => {
  async function runRemovalOnDay(dayCount: number) {
    await expireUnreferencedFiles(server.database, new Date(Date.now() + dayCount * 86_400_000));
    await completeDueFileRemovals(server.context);
  }

  it('removes a file that no record referred to for 30 days', async () => {
    await resident.upload(png);
    await runRemovalOnDay(29);
    expect(await listStoredKeys()).toHaveLength(1);
    await runRemovalOnDay(31);
    expect(await listStoredKeys()).toEqual([]);
  });

  it('keeps a file that a record refers to', async () => {
    const fileUrl = await resident.upload(png);
    await resident.push(buildDocument(resident.homeId, fileUrl));
    await runRemovalOnDay(100);
    await runRemovalOnDay(200);
    expect(await getDownloadStatus(fileUrl)).toBe(200);
  });

  it('counts the 30 days from the deletion of the record, not from the upload', async () => {
    const fileUrl = await resident.upload(png);
    const { record } = buildDocument(resident.homeId, fileUrl);
    await resident.push(
      { type: 'document', record },
      { type: 'document', record: { ...record, deletedAt: record.updatedAt } },
    );
    await runRemovalOnDay(100);
    await runRemovalOnDay(129);
    expect(await getDownloadStatus(fileUrl)).toBe(200);
    await runRemovalOnDay(131);
    expect(await getDownloadStatus(fileUrl)).toBe(404);
  });
});

describe('after-restore', () => {
  it('makes an earlier cursor pull everything under a new epoch', async () => {
    await resident.push(buildDocument(resident.homeId, await resident.upload(png)));
    const before = await resident.pull();
    await reconcileAfterRestore(server.context);
    const after = await resident.pull(before.cursor);
    expect(after.epoch).not.toBe(before.epoch);
    expect(after.changes).toEqual(before.changes);
  });

  it('asks again for a file that the restored store lacks', async () => {
    const id = randomUUID();
    const document = buildDocument(resident.homeId, (await uploadFile(png, id)).body.fileUrl);
    await resident.push(document);
    await server.context.fileStore.removeFiles(resident.homeId);
    await reconcileAfterRestore(server.context);
    expect(await resident.push(document)).toMatchObject([{ code: 'file_missing' }]);
    await uploadFile(png, id);
    expect(await getDownloadStatus(`/files/${id}`)).toBe(200);
  });
});
