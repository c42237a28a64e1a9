import { randomUUID } from 'node:crypto';

import { ApiError } from '@/services/apiClient';
import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';
import { createTestFileStorage } from '@/test/support/testFileStorage';

import { createFileService } from './createFileService';

const DAY_MS = 24 * 60 * 60 * 1000;
const FILE = { source: { bytes: new Uint8Array([1, 2, 3]) }, fileName: 'receipt.pdf', mimeType: 'application/pdf' };

let timeMs;
let api;
let documents;
let fileStorage;
let files;

beforeEach(async () => {
  timeMs = Date.parse('2027-01-10T12:00:00.000Z');
  const database = await createTestDatabase({ getDeviceTimeMs: () => timeMs });
  documents = database.repositories.document;
  api = { get: jest.fn(async () => ({ data: FILE.source.bytes.buffer, headers: {} })) };
  fileStorage = createTestFileStorage();
  files = createFileService({ api, database, adapters: { fileStorage, createId: randomUUID } });
});

async function countFilesAfterCleanUp(elapsedDays) {
  timeMs += elapsedDays * DAY_MS;
  await files.removeUnusedFiles();
  return fileStorage.contents.size;
}

test('a file without a record is kept for 30 days', async () => {
  await files.storeFile(FILE);
  expect(await countFilesAfterCleanUp(29)).toBe(1);
  expect(await countFilesAfterCleanUp(2)).toBe(0);
});

test('the file of a record is kept until 30 days after its deletion', async () => {
  const { id } = await documents.create(buildFields('document', { fileUrl: await files.storeFile(FILE) }));
  expect(await countFilesAfterCleanUp(365)).toBe(1);
  await documents.remove(id);
  expect(await countFilesAfterCleanUp(29)).toBe(1);
  expect(await countFilesAfterCleanUp(2)).toBe(0);
});

test('concurrent requests for one file share its download', async () => {
  const fileUrl = `/files/${randomUUID()}`;
  await Promise.all([files.getLocalUri(fileUrl), files.readBytes(fileUrl)]);
  expect(api.get).toHaveBeenCalledTimes(1);
});

test('a file that the server cannot deliver does not stop the caching of the others', async () => {
  await documents.createMany([{ fields: buildFields('document') }, { fields: buildFields('document') }]);
  api.get.mockRejectedValueOnce(new ApiError('response', { status: 500 }));
  await files.cacheMissingFiles(new AbortController().signal);
  expect(fileStorage.contents.size).toBe(1);
});

test('a download that ends after eraseAll stores nothing', async () => {
  const download = files.getLocalUri(`/files/${randomUUID()}`);
  await files.eraseAll();
  await expect(download).rejects.toThrow('erased');
  expect(fileStorage.contents.size).toBe(0);
});

test.each(['/files/../home.db', 'https://example.com/files/1', 'file:///photo.jpg'])(
  '%s is not a fileUrl',
  async (fileUrl) => {
    await expect(files.getLocalUri(fileUrl)).rejects.toThrow('does not have the form');
    expect(api.get).not.toHaveBeenCalled();
  },
);
