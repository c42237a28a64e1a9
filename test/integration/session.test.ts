import { randomUUID } from 'node:crypto';

import { openSessionManager } from '@/services/session/sessionManager';
import { buildFields } from '@/test/support/recordFactories';
import { createTestFileStorage, testUploadBodies } from '@/test/support/testFileStorage';
import { createTestSqlite } from '@/test/support/testSqlite';
import { waitUntil } from '@/test/support/waitUntil';

import { setUpTestEnvironment } from './support/testEnvironment';
import { queryPostgres } from './support/testServer';

// The demo's sample scanner is a React Native view, which this Node project cannot load.
jest.mock('@/demo/services/demoScanService', () => ({}));

const { getServer, addDevice } = setUpTestEnvironment();
const managers = [];

afterEach(() => Promise.all(managers.splice(0).map((manager) => getSession(manager)?.services.sync.stop())));

function createAdapters() {
  let token = null;
  return {
    createId: randomUUID,
    sqlite: createTestSqlite(),
    fileStorage: createTestFileStorage(),
    uploadBodies: testUploadBodies,
    connectivity: { isConnected: () => true, subscribe: () => () => {} },
    appState: { subscribe: () => () => {} },
    notifications: { cancelAll: jest.fn() },
    temporaryFiles: { deleteAll: jest.fn() },
    tokenStore: {
      read: async () => token,
      write: async (value) => void (token = value),
      remove: async () => void (token = null),
    },
  };
}

function getSession(manager) {
  return manager.store.getState().homeSession;
}

async function launchApp(adapters) {
  const manager = await openSessionManager(adapters, getServer().baseUrl);
  managers.push(manager);
  return manager;
}

async function signIn(manager, email = `${randomUUID()}@example.com`) {
  await manager.requestCode(email);
  await manager.signIn(email, getServer().getSignInCode(email));
  return getSession(manager);
}

async function launchSignedIn() {
  const adapters = createAdapters();
  const manager = await launchApp(adapters);
  return { adapters, manager, session: await signIn(manager) };
}

async function addUnsyncedRoom(session) {
  await session.services.sync.stop();
  return session.database.repositories.room.create(buildFields('room'));
}

async function listTables(adapters, databaseName) {
  const connection = await adapters.sqlite.openDatabase(databaseName);
  return connection.execute('select name from sqlite_master', []);
}

test('the next launch reopens the account', async () => {
  const { adapters, session } = await launchSignedIn();
  await session.services.sync.stop();
  expect(getSession(await launchApp(adapters)).user).toEqual(session.user);
});

test('a token that survived a reinstall is deleted', async () => {
  const { adapters } = await launchSignedIn();
  await launchApp({ ...adapters, sqlite: createTestSqlite() });
  expect(await adapters.tokenStore.read()).toBeNull();
});

test('signing out erases a copy that is fully synced', async () => {
  const { adapters, manager, session } = await launchSignedIn();
  await manager.signOut();
  expect(await listTables(adapters, session.database.name)).toEqual([]);
});

test('signing out cancels the notifications', async () => {
  const { adapters, manager } = await launchSignedIn();
  await manager.signOut();
  expect(adapters.notifications.cancelAll).toHaveBeenCalled();
});

test('a change that was unsynced at sign-out reaches the server after the next sign-in', async () => {
  const { manager, session } = await launchSignedIn();
  const room = await addUnsyncedRoom(session);
  await manager.signOut();
  await (await signIn(manager, session.user.email)).services.sync.syncNow();

  const tablet = await addDevice(await getServer().signIn(session.user.email));
  expect(await tablet.repositories.room.list()).toMatchObject([{ id: room.id }]);
});

test('an unsynced change never reaches another account on the same phone', async () => {
  const { manager, session } = await launchSignedIn();
  await addUnsyncedRoom(session);
  await manager.signOut();
  const otherSession = await signIn(manager);
  await otherSession.services.sync.syncNow();
  expect(await otherSession.database.repositories.room.list()).toEqual([]);
});

test('a 401 ends the session and names the address to sign in with', async () => {
  const { manager, session } = await launchSignedIn();
  await queryPostgres(getServer().databaseUrl, 'delete from sessions');
  session.services.sync.requestSync();
  await waitUntil(() => getSession(manager) === null);
  expect(manager.store.getState().interruption).toEqual({ reason: 'expired', email: session.user.email });
});

test('the next launch finishes an erasure that was interrupted', async () => {
  const { adapters, manager, session } = await launchSignedIn();
  jest.spyOn(adapters.sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('The app was ended.'));
  await expect(manager.deleteData()).rejects.toThrow('The app was ended.');
  await launchApp(adapters);
  expect(await listTables(adapters, session.database.name)).toEqual([]);
});
