import { buildFields } from '@/test/support/recordFactories';
import { waitUntil } from '@/test/support/waitUntil';

import { createStatusError, interceptOnce, loseResponse, runBeforeResponse } from './support/networkFaults';
import { createTestDevice } from './support/testDevice';
import { setUpTestEnvironment, syncInOrder } from './support/testEnvironment';

const { getServer, addDevice, addDevicePair } = setUpTestEnvironment();

const waitUntilAcknowledged = (device) =>
  waitUntil(async () => (await device.database.listPendingRecordIds()).length === 0);

async function startSync(device) {
  device.sync.start();
  await device.sync.syncNow();
}

test('a write syncs by itself', async () => {
  const { phone, tablet } = await addDevicePair();
  await startSync(phone);
  await phone.repositories.room.create(buildFields('room'));
  await waitUntilAcknowledged(phone);
  await tablet.sync.syncNow();
  expect(await tablet.repositories.room.count()).toBe(1);
});

test('returning to the foreground pulls', async () => {
  const { phone, tablet } = await addDevicePair();
  await startSync(tablet);
  const room = await phone.repositories.room.create(buildFields('room'));
  await phone.sync.syncNow();
  tablet.adapters.appState.emit(true);
  expect(await waitUntil(() => tablet.repositories.room.get(room.id))).toEqual(room);
});

test('a run that failed with 5xx is repeated by itself', async () => {
  const phone = await addDevice();
  await phone.repositories.room.create(buildFields('room'));
  phone.interceptRequests(interceptOnce('/sync/push', (request) => Promise.reject(createStatusError(request, 503))));
  const failures = new Set();
  phone.sync.subscribe(() => failures.add(phone.sync.getStatus().failure));
  phone.sync.start();
  await waitUntilAcknowledged(phone);
  expect(failures).toContain('server');
});

test("a gateway's HTML page is not taken as an acknowledgement", async () => {
  const phone = await addDevice();
  const { id } = await phone.repositories.room.create(buildFields('room'));
  phone.interceptRequests(async (request) => ({ status: 200, data: '<html></html>', headers: {}, config: request }));
  await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'invalid_response' });
  expect(await phone.database.listPendingRecordIds()).toEqual([id]);
});

test('the first pull counts as complete only after its last page', async () => {
  const phone = await addDevice();
  await phone.repositories.event.createMany(Array.from({ length: 1_001 }, () => ({ fields: buildFields('event') })));
  await phone.sync.syncNow();
  const tablet = await createTestDevice(getServer(), phone.session);
  tablet.interceptRequests((request, send) => (request.params.since ? loseResponse(request, send) : send()));
  await expect(tablet.sync.syncNow()).rejects.toMatchObject({ kind: 'offline' });
  expect(tablet.sync.getStatus()).toMatchObject({ hasCompletedFirstPull: false, pulledCount: 1_000 });
});

test('a completed first pull is known after a restart without a network', async () => {
  const phone = await addDevice();
  phone.setConnected(false);
  await phone.restart();
  expect(phone.sync.getStatus().hasCompletedFirstPull).toBe(true);
});

test('a 401 keeps the outbox for the next sign-in', async () => {
  const { phone, tablet } = await addDevicePair();
  await phone.api.post('/auth/sign-out');
  await phone.repositories.room.create(buildFields('room'));
  await expect(phone.sync.syncNow()).rejects.toMatchObject({ status: 401 });
  expect(phone.sessionEvents).toEqual(['unauthorized']);

  await phone.restart(await getServer().signIn(phone.session.user.email));
  await syncInOrder(phone, tablet);
  expect(await tablet.repositories.room.count()).toBe(1);
});

test('the second device learns that the account was deleted', async () => {
  const { phone, tablet } = await addDevicePair();
  await phone.api.delete('/account');
  await expect(tablet.sync.syncNow()).rejects.toMatchObject({ status: 410 });
  expect(tablet.sessionEvents).toEqual(['accountDeleted']);
});

test("a gateway's 410 does not count as a deleted account", async () => {
  const phone = await addDevice();
  phone.interceptRequests((request) => Promise.reject(createStatusError(request, 410)));
  await expect(phone.sync.syncNow()).rejects.toMatchObject({ status: 410 });
  expect(phone.sessionEvents).toEqual([]);
});

test('a response that arrives after stop is discarded', async () => {
  const { phone, tablet } = await addDevicePair();
  await phone.repositories.room.create(buildFields('room'));
  await phone.sync.syncNow();
  tablet.interceptRequests(runBeforeResponse(async () => void tablet.sync.stop()));
  await expect(tablet.sync.syncNow()).rejects.toMatchObject({ name: 'CanceledError' });
  expect(await tablet.repositories.room.count()).toBe(0);
});
