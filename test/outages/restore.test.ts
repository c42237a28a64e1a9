import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addDocument, createPdfBytes } from '../integration/support/documents';
import { setUpTestEnvironment, syncInOrder } from '../integration/support/testEnvironment';
import { buildFields } from '../support/recordFactories';
import { createPostgresCluster, runPostgresTool } from './postgresCluster';

let cluster;
let backupDirectory;

beforeAll(async () => {
  cluster = await createPostgresCluster();
});
const { getServer, addDevice, addDevicePair } = setUpTestEnvironment(() => ({ postgresUrl: cluster.url }));
afterAll(() => cluster?.remove());

beforeEach(async () => {
  backupDirectory = await mkdtemp(join(tmpdir(), 'lintel-backup-'));
});
afterEach(() => rm(backupDirectory, { recursive: true }));

/** The documented steps: the database first, then the files. */
async function backUpServer({ includesFiles = true } = {}) {
  const { databaseUrl, fileDirectory } = getServer();
  await runPostgresTool('pg_dump', ['--format=custom', '--file=lintel.dump', databaseUrl], { cwd: backupDirectory });
  if (includesFiles) await cp(fileDirectory, join(backupDirectory, 'files'), { recursive: true });
  else await mkdir(join(backupDirectory, 'files'));
}

async function restoreServer() {
  const server = getServer();
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  await server.killProcess();
  await runPostgresTool('dropdb', ['--force', `--maintenance-db=${cluster.url}`, databaseName]);
  await runPostgresTool('createdb', [`--maintenance-db=${cluster.url}`, databaseName]);
  await runPostgresTool('pg_restore', ['--no-owner', `--dbname=${server.databaseUrl}`, 'lintel.dump'], {
    cwd: backupDirectory,
  });
  await rm(server.fileDirectory, { recursive: true });
  await cp(join(backupDirectory, 'files'), server.fileDirectory, { recursive: true });
  await server.runCommand('migrate');
  await server.runCommand('afterRestore');
  await server.startProcess();
}

test('a device restores the additions, edits, deletions and files that the backup lacks', async () => {
  const phone = await addDevice();
  const rooms = phone.repositories.room;
  const [editedRoom, deletedRoom] = await rooms.createMany([
    { fields: buildFields('room') },
    { fields: buildFields('room') },
  ]);
  const fileContents = [createPdfBytes(), createPdfBytes()];
  const earlierDocument = await addDocument(phone, fileContents[0]);
  await phone.sync.syncNow();
  await backUpServer();
  await rooms.create(buildFields('room', { name: 'Added' }));
  await rooms.update(editedRoom.id, { name: 'Edited' });
  await rooms.remove(deletedRoom.id);
  const laterDocument = await addDocument(phone, fileContents[1]);
  await phone.sync.syncNow();

  await restoreServer();
  await phone.sync.syncNow();

  const { repositories, files } = await addDevice(phone.session);
  expect(await repositories.room.list()).toMatchObject([{ name: 'Added' }, { name: 'Edited' }]);
  expect(await Promise.all([earlierDocument, laterDocument].map(({ fileUrl }) => files.readBytes(fileUrl)))).toEqual(
    fileContents,
  );
});

test('a device that missed a deletion does not bring the record back', async () => {
  const { phone, tablet } = await addDevicePair();
  await backUpServer();
  const { id } = await phone.repositories.room.create(buildFields('room'));
  await syncInOrder(phone, tablet);
  await phone.repositories.room.remove(id);
  await phone.sync.syncNow();

  await restoreServer();
  await syncInOrder(tablet, phone, tablet);
  expect([await phone.repositories.room.count(), await tablet.repositories.room.count()]).toEqual([0, 0]);
});

test('a file that the backup lacks returns from a device with an older version of its record', async () => {
  const { phone, tablet } = await addDevicePair();
  const bytes = createPdfBytes();
  const { id, fileUrl } = await addDocument(phone, bytes);
  await syncInOrder(phone, tablet);
  await tablet.repositories.document.update(id, { title: 'Renamed' });
  await tablet.sync.syncNow();
  await backUpServer({ includesFiles: false });

  await restoreServer();
  await syncInOrder(tablet, phone, tablet);
  expect(tablet.sync.getStatus().pendingCount).toBe(0);
  expect(await tablet.files.readBytes(fileUrl)).toEqual(bytes);
});
