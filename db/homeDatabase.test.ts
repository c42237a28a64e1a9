import { StorageFullError } from '@/domain/storageErrors';
import { buildFields, buildRecord } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';
import { createTestSqlite } from '@/test/support/testSqlite';

import { DatabaseClosedError } from './connection';
import { openDeviceSettings } from './deviceSettings';

const LARGE_FIXTURE = buildFields('fixture', { note: 'x'.repeat(200_000) });
const CLOCK_SAMPLE = { serverTimeMs: 0, requestTimeMs: 0, responseTimeMs: 0 };

let sqlite;
let database;

beforeEach(async () => {
  sqlite = createTestSqlite();
  database = await createTestDatabase({ sqlite });
});

async function executeSql(statement) {
  return (await sqlite.openDatabase(database.name)).execute(statement, []);
}

async function reopenDatabase() {
  await database.close();
  database = await createTestDatabase({ sqlite, homeId: database.homeId });
}

function createPage(changes) {
  return { changes, cursor: 'cursor', epoch: 'epoch', hasMore: false, serverTime: '2027-01-10T12:00:00.000Z' };
}

test('records and the outbox survive reopening', async () => {
  const room = await database.repositories.room.create(buildFields('room'));
  await reopenDatabase();
  expect(await database.repositories.room.list()).toEqual([room]);
  expect(await database.listPendingRecordIds()).toEqual([room.id]);
});

test('a failed transaction leaves no record, no outbox entry and no notification', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  const transaction = database.transaction(async ({ repositories }) => {
    await repositories.room.create(buildFields('room'));
    throw new Error('failure');
  });
  await expect(transaction).rejects.toThrow('failure');
  expect(await database.repositories.room.count()).toBe(0);
  expect(await database.listPendingRecordIds()).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});

test('a transaction notifies once, with the types that it wrote', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await database.transaction(async ({ repositories }) => {
    await repositories.room.create(buildFields('room'));
    await repositories.event.create(buildFields('event'));
  });
  expect(listener.mock.calls).toEqual([[{ types: new Set(['room', 'event']), isLocal: true }]]);
});

test('concurrent transactions do not interleave', async () => {
  const incrementCounter = () =>
    database.transaction(async ({ keyValues }) =>
      keyValues.set('counter', ((await keyValues.get('counter')) ?? 0) + 1),
    );
  await Promise.all(Array.from({ length: 20 }, incrementCounter));
  expect(await database.keyValues.get('counter')).toBe(20);
});

test('the stores of a transaction cannot write after it has ended', async () => {
  const { repositories } = await database.transaction(async (stores) => stores);
  await expect(repositories.room.create(buildFields('room'))).rejects.toThrow();
  expect(await database.repositories.room.count()).toBe(0);
});

test('a closed database refuses queries', async () => {
  await database.close();
  await expect(database.repositories.room.list()).rejects.toBeInstanceOf(DatabaseClosedError);
});

test('a database without an outbox has no pending records', async () => {
  const demoDatabase = await createTestDatabase({ hasOutbox: false });
  await demoDatabase.repositories.room.create(buildFields('room'));
  expect(await demoDatabase.listPendingRecordIds()).toEqual([]);
});

test('records that another release indexed are indexed again on opening', async () => {
  await database.repositories.appliance.create(buildFields('appliance', { name: 'Oven' }));
  await executeSql("update records set search_text = ''");
  await database.keyValues.set('records.indexSignature', 'another release');
  await reopenDatabase();
  expect(await database.repositories.appliance.count({ search: 'oven' })).toBe(1);
});

test('a pulled record of an unknown type is kept', async () => {
  const record = buildRecord('event');
  await database.syncStore.applyPullPage(createPage([{ type: 'meterReading', record }]), CLOCK_SAMPLE);
  expect(await executeSql('select id, type from records')).toEqual([[record.id, 'meterReading']]);
});

test('device settings survive reopening', async () => {
  const settings = await openDeviceSettings(sqlite);
  await settings.set('session', { user: null });
  await settings.close();
  expect(await (await openDeviceSettings(sqlite)).get('session')).toEqual({ user: null });
});

describe('on a full disk', () => {
  // SQLite raises the limit to the current size of the database.
  beforeEach(() => executeSql('pragma max_page_count = 1'));

  test('a write fails with StorageFullError and saves nothing', async () => {
    await expect(database.repositories.fixture.create(LARGE_FIXTURE)).rejects.toBeInstanceOf(StorageFullError);
    expect(await database.repositories.fixture.count()).toBe(0);
    expect(await database.listPendingRecordIds()).toEqual([]);
  });

  test('a transaction that ignores the error still saves nothing', async () => {
    const transaction = database.transaction(async ({ repositories }) => {
      await repositories.room.create(buildFields('room'));
      await Promise.allSettled([repositories.fixture.create(LARGE_FIXTURE)]);
      await Promise.allSettled([repositories.event.create(buildFields('event'))]);
    });
    await expect(transaction).rejects.toBeInstanceOf(StorageFullError);
    expect(await executeSql('select id from records')).toEqual([]);
  });

  test('a pull page does not advance the cursor', async () => {
    const page = createPage([{ type: 'fixture', record: buildRecord('fixture', LARGE_FIXTURE) }]);
    await expect(database.syncStore.applyPullPage(page, CLOCK_SAMPLE)).rejects.toBeInstanceOf(StorageFullError);
    expect(database.syncStore.getState().cursor).toBeNull();
  });

  test('writes succeed again once there is space', async () => {
    await Promise.allSettled([database.repositories.fixture.create(LARGE_FIXTURE)]);
    await executeSql('pragma max_page_count = 100000');
    await database.repositories.fixture.create(LARGE_FIXTURE);
    expect(await database.repositories.fixture.count()).toBe(1);
  });
});
