import { MAX_FILE_SIZE_BYTES } from '@/domain/media/fileChecks';
import { StorageFullError } from '@/domain/storageErrors';
import { FileTooLargeError } from '@/services/files';
import { waitUntil } from '@/test/support/waitUntil';

import { addDocument, createPdfBytes } from './support/documents';
import { createStatusError, interceptOnce, loseResponse } from './support/networkFaults';
import { setUpTestEnvironment, syncInOrder } from './support/testEnvironment';
import { queryPostgres } from './support/testServer';

const TRUNCATED_JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46]);

const { getServer, addDevice, addDevicePair } = setUpTestEnvironment();

function recordPaths(device) {
  const paths = [];
  device.interceptRequests((request, send) => {
    paths.push(request.url);
    return send();
  });
  return paths;
}

test('11. Airplane mode: add a document, reconnect. The document syncs and appears on a second device', async () => {
  const { phone, tablet } = await addDevicePair();
  const bytes = createPdfBytes();
  phone.setConnected(false);
  const document = await addDocument(phone, bytes);
  await phone.restart();
  phone.sync.start();

  phone.setConnected(true);
  await waitUntil(async () => (await phone.database.listPendingRecordIds()).length === 0);
  await tablet.sync.syncNow();
  expect(await tablet.repositories.document.list()).toEqual([document]);
  expect(await tablet.files.readBytes(document.fileUrl)).toEqual(bytes);
});

test('a file uploads before the record that refers to it', async () => {
  const phone = await addDevice();
  await addDocument(phone);
  const paths = recordPaths(phone);
  await phone.sync.syncNow();
  expect(paths).toEqual(['/sync/pull', '/files', '/sync/push']);
});

test('the file of a record that was deleted before its upload never leaves the device', async () => {
  const phone = await addDevice();
  await phone.repositories.document.remove((await addDocument(phone)).id);
  const paths = recordPaths(phone);
  await phone.sync.syncNow();
  expect(paths).toEqual(['/sync/push', '/sync/pull']);
});

test('an upload reports its progress', async () => {
  const phone = await addDevice();
  const { fileUrl } = await addDocument(phone, createPdfBytes(500_000));
  const transfers = [phone.files.getTransfer(fileUrl)];
  phone.files.subscribe(fileUrl, () => transfers.push(phone.files.getTransfer(fileUrl)));
  await phone.sync.syncNow();
  const states = await Promise.all(transfers);
  expect([states[0], states.at(-1)]).toEqual([{ state: 'queued' }, { state: 'stored' }]);
  expect(states).toContainEqual({ state: 'uploading', progress: 1 });
});

test("another device's file is cached in the background for offline use", async () => {
  const { phone, tablet } = await addDevicePair();
  const bytes = createPdfBytes();
  const { fileUrl } = await addDocument(phone, bytes);
  await phone.sync.syncNow();
  tablet.sync.start();
  await waitUntil(() => tablet.database.fileIndex.get(fileUrl));
  tablet.setConnected(false);
  expect(await tablet.files.readBytes(fileUrl)).toEqual(bytes);
});

test.each([
  ['corrupt_file', TRUNCATED_JPEG],
  ['unsupported_file_type', new TextEncoder().encode('<html></html>')],
])('a file that fails with %s holds back only its own record', async (code, bytes) => {
  const { phone, tablet } = await addDevicePair();
  const failedDocument = await addDocument(phone, bytes);
  const validDocument = await addDocument(phone);
  await syncInOrder(phone, tablet);
  expect(phone.sync.getStatus().rejectedRecords).toEqual([{ type: 'document', record: failedDocument, code }]);
  expect(await phone.files.getTransfer(failedDocument.fileUrl)).toEqual({ state: 'failed', code });
  expect(await tablet.repositories.document.list()).toEqual([validDocument]);
});

test('an upload that fails with 5xx holds back only its own record, until the next run', async () => {
  const phone = await addDevice();
  const delayedDocument = await addDocument(phone);
  await addDocument(phone);
  phone.interceptRequests(interceptOnce('/files', (request) => Promise.reject(createStatusError(request, 503))));
  await phone.sync.syncNow();
  expect(await phone.database.listPendingRecordIds()).toEqual([delayedDocument.id]);
  await phone.sync.syncNow();
  expect(phone.sync.getStatus()).toMatchObject({ pendingCount: 0, failure: null });
});

test('an upload that is repeated after a lost response is stored once', async () => {
  const phone = await addDevice();
  await addDocument(phone);
  phone.interceptRequests(interceptOnce('/files', loseResponse));
  await syncInOrder(phone, phone);
  const statement = 'select id from files where home_id = $1';
  expect(await queryPostgres(getServer().databaseUrl, statement, [phone.database.homeId])).toHaveLength(1);
});

test('a refused upload succeeds when the resident retries it', async () => {
  const phone = await addDevice();
  const { id } = await addDocument(phone);
  phone.interceptRequests(
    interceptOnce('/files', (request) => Promise.reject(createStatusError(request, 413, 'storage_full'))),
  );
  await syncInOrder(phone, phone);
  expect(phone.sync.getStatus().rejectedRecords).toMatchObject([{ code: 'storage_full' }]);
  await phone.sync.retryRecord(id);
  await phone.sync.syncNow();
  expect(phone.sync.getStatus().pendingCount).toBe(0);
});

test('a file that the server lacks is uploaded again', async () => {
  const { phone, tablet } = await addDevicePair();
  const bytes = createPdfBytes();
  const { id, fileUrl } = await addDocument(phone, bytes);
  await phone.sync.syncNow();
  await queryPostgres(getServer().databaseUrl, 'delete from files where home_id = $1', [phone.database.homeId]);
  await phone.repositories.document.update(id, { title: 'Renamed' });
  await phone.sync.syncNow();
  expect(phone.sync.getStatus().pendingCount).toBe(0);
  expect(await tablet.files.readBytes(fileUrl)).toEqual(bytes);
});

test('a file that has disappeared from the device before its upload is reported', async () => {
  const phone = await addDevice();
  await addDocument(phone);
  phone.adapters.fileStorage.contents.clear();
  await phone.sync.syncNow();
  expect(phone.sync.getStatus().rejectedRecords).toMatchObject([{ code: 'file_lost' }]);
});

test('a file at the size limit syncs', async () => {
  const phone = await addDevice();
  await addDocument(phone, createPdfBytes(MAX_FILE_SIZE_BYTES));
  await phone.sync.syncNow();
  expect(phone.sync.getStatus().pendingCount).toBe(0);
});

test('a file above the size limit is refused at once and leaves nothing', async () => {
  const phone = await addDevice();
  await expect(addDocument(phone, createPdfBytes(MAX_FILE_SIZE_BYTES + 1))).rejects.toBeInstanceOf(FileTooLargeError);
  expect(phone.adapters.fileStorage.contents.size).toBe(0);
});

test('a full disk refuses a file and saves no record', async () => {
  const phone = await addDevice();
  phone.adapters.fileStorage.isFull = true;
  await expect(addDocument(phone)).rejects.toBeInstanceOf(StorageFullError);
  expect(await phone.repositories.document.count()).toBe(0);
});
