import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { RECORD_TYPES } from '@/db/recordRegistry';
import { createDemoFileService } from '@/demo/services/demoFileService';
import { StorageFullError } from '@/domain/storageErrors';
import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';
import { createTestFileStorage } from '@/test/support/testFileStorage';

import { createArchive } from './createArchive';

const outputDirectory = mkdtempSync(join(tmpdir(), 'lintel-export-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

async function createHome() {
  const database = await createTestDatabase();
  const files = createDemoFileService({
    database,
    adapters: { fileStorage: createTestFileStorage(), createId: randomUUID },
  });
  const zipPath = join(outputDirectory, `${randomUUID()}.zip`);
  const stream = {
    writeChunk: jest.fn((bytes: Uint8Array) => appendFileSync(zipPath, bytes)),
    close: jest.fn(),
    share: jest.fn(),
    discard: () => rmSync(zipPath, { force: true }),
  };
  const sync = { syncNow: jest.fn(() => Promise.resolve()) };
  const dependencies = { user: null, database, files, sync, temporaryFiles: { createOutgoingStream: () => stream } };
  const runUnzip = (option: string, ...paths: string[]) =>
    execFileSync('unzip', [option, zipPath, ...paths], { maxBuffer: 1e7 });

  const storeFile = (bytes = randomBytes(100), mimeType = 'application/pdf') =>
    files.storeFile({ source: { bytes }, fileName: 'file', mimeType });

  return {
    ...database.repositories,
    files,
    stream,
    sync,
    zipPath,
    storeFile,
    runUnzip,
    addDocument: async (title: string, fileUrl?: string) =>
      database.repositories.document.create(
        buildFields('document', { title, fileUrl: fileUrl ?? (await storeFile()) }),
      ),
    exportArchive: (signal = new AbortController().signal, onProgress = jest.fn()) =>
      createArchive(dependencies, { today: '2027-01-10', signal, onProgress }),
    listPaths: () => runUnzip('-Z1').toString().trim().split('\n'),
    readDocumentRows: () =>
      parse<Record<string, string>>(runUnzip('-p', 'documents.csv').toString(), { header: true }).data,
  };
}

it('has every file under a readable name', async () => {
  const home = await createHome();
  const storePhoto = () => home.storeFile(randomBytes(100), 'image/jpeg');
  const { id: roomId } = await home.room.create(buildFields('room'));
  await home.roomPhoto.create({ roomId, fileUrl: await storePhoto() });
  await home.fixture.create(buildFields('fixture', { photoUrl: await storePhoto() }));
  await home.fixRequest.create(
    buildFields('fixRequest', { description: 'Tap drips', photoUrls: [await storePhoto()] }),
  );
  await home.document.create(buildFields('document', { roomId, date: '2026-09-12', fileUrl: await home.storeFile() }));
  await home.exportArchive();
  expect(home.listPaths()).toEqual([
    'Room photos/Kitchen.jpg',
    'Fixtures/Water main.jpg',
    'Documents/Kitchen/2026-09-12 Receipt.pdf',
    'Fix requests/Tap drips.jpg',
    'records.json',
    'documents.csv',
    'appliances.csv',
  ]);
});

it.each([0, 512 * 1024, 3_000_001])('reproduces a file of %d bytes', async (sizeBytes) => {
  const home = await createHome();
  const bytes = randomBytes(sizeBytes);
  await home.addDocument('Manual', await home.storeFile(bytes));
  await home.exportArchive();
  expect(home.runUnzip('-p', 'Documents/Whole home/Manual.pdf').equals(bytes)).toBe(true);
});

it('has the records of every type', async () => {
  const home = await createHome();
  for (const type of RECORD_TYPES) await home[type].create(buildFields(type));
  await home.exportArchive();
  const { records } = JSON.parse(home.runUnzip('-p', 'records.json').toString());
  for (const type of RECORD_TYPES) expect(records[type]).toEqual(await home[type].list());
});

it('gives titles that differ only in letter case their own paths', async () => {
  const home = await createHome();
  for (const title of ['Receipt', 'RECEIPT', 'Receipt (2)']) await home.addDocument(title);
  await home.exportArchive();
  expect(new Set(home.listPaths().map((path) => path.toLowerCase())).size).toBe(6);
});

it('marks entries as readable Unix files, whose names unzip does not convert', async () => {
  const home = await createHome();
  await home.exportArchive();
  expect(home.runUnzip('-Z', 'records.json').toString()).toMatch(/^-rw-r--r-- .* unx /);
});

it('keeps a title with path separators inside its directory', async () => {
  const home = await createHome();
  await home.addDocument('../../Gas 1/2');
  await home.exportArchive();
  expect(home.listPaths()).toContain('Documents/Whole home/Gas 1 2.pdf');
});

it.each(['=1+1', '+44 20', '-20%', '@home', ' =1+1', '=1+\n1'])('keeps the title %j as text', async (title) => {
  const home = await createHome();
  await home.addDocument(title);
  await home.exportArchive();
  expect(home.readDocumentRows()).toMatchObject([{ Title: `'${title}` }]);
});

it('keeps quotes, commas and accents in a title', async () => {
  const home = await createHome();
  await home.addDocument('Café "Süd", 55"');
  await home.exportArchive();
  expect(home.readDocumentRows()).toMatchObject([{ Title: 'Café "Süd", 55"' }]);
});

it('names a file that it cannot read, in the result and in the archive', async () => {
  const home = await createHome();
  await home.addDocument('Deeds', `/files/${randomUUID()}`);
  expect((await home.exportArchive()).missingFileNames).toEqual(['Documents / Whole home / Deeds']);
  expect(home.runUnzip('-p', 'Missing files.txt').toString()).toContain('Documents / Whole home / Deeds');
});

it('reports a failed sync and still exports', async () => {
  const home = await createHome();
  home.sync.syncNow.mockRejectedValue(new Error('Offline'));
  expect(await home.exportArchive()).toMatchObject({ isUpToDate: false });
  expect(home.listPaths()).toContain('records.json');
});

it('writes each file before it reads the next', async () => {
  const home = await createHome();
  for (const title of ['First', 'Second']) await home.addDocument(title);
  const readBytes = jest.spyOn(home.files, 'readBytes');
  await home.exportArchive();
  expect(home.stream.writeChunk.mock.invocationCallOrder[1]).toBeLessThan(readBytes.mock.invocationCallOrder[1]);
});

it('leaves no partial file when it is cancelled', async () => {
  const home = await createHome();
  for (const title of ['First', 'Second']) await home.addDocument(title);
  const controller = new AbortController();
  const onProgress = jest.fn(({ processedFileCount }) => processedFileCount === 1 && controller.abort());
  await expect(home.exportArchive(controller.signal, onProgress)).rejects.toThrow('cancelled');
  expect(existsSync(home.zipPath)).toBe(false);
});

it('reports a full disk', async () => {
  const home = await createHome();
  home.stream.writeChunk.mockImplementation(() => {
    throw new Error('ENOSPC (No space left on device)');
  });
  await expect(home.exportArchive()).rejects.toThrow(StorageFullError);
});
