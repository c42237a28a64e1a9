import { setTimeout as sleep } from 'node:timers/promises';

import { addDocument, createPdfBytes } from '../integration/support/documents';
import { setUpTestEnvironment } from '../integration/support/testEnvironment';
import { queryPostgres } from '../integration/support/testServer';
import { buildFields } from '../support/recordFactories';
import { waitUntil } from '../support/waitUntil';
import { createPostgresCluster } from './postgresCluster';

const EVENT_COUNT = 2_000;
const DOCUMENT_COUNT = 4;
const FILE_SIZE_BYTES = 4_000_000;
/** From the start of a request, so that the crash meets different stages of its handling. */
const CRASH_DELAYS_MS = [5, 30, 80];

let cluster;
beforeAll(async () => {
  cluster = await createPostgresCluster();
});
const { getServer, addDevice } = setUpTestEnvironment(() => ({ postgresUrl: cluster.url }));
afterAll(() => cluster?.remove());

const COMPONENTS = {
  'the server': { crash: () => getServer().killProcess(), start: () => getServer().startProcess() },
  PostgreSQL: { crash: () => cluster.crash(), start: () => cluster.start() },
};

const CASES = Object.keys(COMPONENTS).flatMap((component) =>
  ['/sync/push', '/files'].flatMap((path) => CRASH_DELAYS_MS.map((delayMs) => [component, delayMs, path])),
);

/** Resolves after `crash` has run during the second request for `path`. Later requests wait for the crash. */
function crashDuringRequest(device, path, crash) {
  return new Promise((resolve) => {
    let requestCount = 0;
    device.interceptRequests(async (request, send) => {
      if (request.url !== path || ++requestCount !== 2) return send();
      const response = send();
      resolve((await Promise.all([crash(), Promise.allSettled([response])]))[0]);
      return response;
    });
  });
}

async function listAcknowledgedIds({ database }, records) {
  const pendingIds = new Set(await database.listPendingRecordIds());
  return records.map(({ id }) => id).filter((id) => !pendingIds.has(id));
}

test.each(CASES)('nothing is lost when %s crashes %i ms into %s', async (component, delayMs, path) => {
  const { crash, start } = COMPONENTS[component];
  const phone = await addDevice();
  const fileContents = Array.from({ length: DOCUMENT_COUNT }, () => createPdfBytes(FILE_SIZE_BYTES));
  const documents = await Promise.all(fileContents.map((bytes) => addDocument(phone, bytes)));
  const events = await phone.repositories.event.createMany(
    Array.from({ length: EVENT_COUNT }, () => ({ fields: buildFields('event') })),
  );

  const crashed = crashDuringRequest(phone, path, () => sleep(delayMs).then(crash));
  phone.sync.start();
  await crashed;
  await waitUntil(() => phone.sync.getStatus().failure);
  const acknowledgedIds = await listAcknowledgedIds(phone, [...documents, ...events]);
  await start();

  // The device never sends an acknowledged record again, so each of these rows survived the crash.
  const statement = 'select id from records where id = any($1)';
  expect(await queryPostgres(getServer().databaseUrl, statement, [acknowledgedIds])).toHaveLength(
    acknowledgedIds.length,
  );

  await waitUntil(() => phone.sync.getStatus().pendingCount === 0);
  const tablet = await addDevice(phone.session);
  expect(await tablet.repositories.event.count()).toBe(EVENT_COUNT);
  expect(await tablet.repositories.document.count()).toBe(DOCUMENT_COUNT);
  for (const [index, { fileUrl }] of documents.entries()) {
    expect(Buffer.compare(await tablet.files.readBytes(fileUrl), fileContents[index])).toBe(0);
  }
});
