import { buildFields } from '@/test/support/recordFactories';
import { waitUntil } from '@/test/support/waitUntil';

import { createNetworkError, interceptOnce, runBeforeResponse } from './support/networkFaults';
import { setUpTestEnvironment, syncInOrder } from './support/testEnvironment';

const { addDevice, addDevicePair } = setUpTestEnvironment();

function addEvents(device, length) {
  return device.repositories.event.createMany(Array.from({ length }, () => ({ fields: buildFields('event') })));
}

describe('the pull after a push', () => {
  test('does not download the pushed records', async () => {
    const phone = await addDevice();
    await addEvents(phone, 3);
    await phone.sync.syncNow();
    expect(phone.sync.getStatus()).toMatchObject({ pendingCount: 0, pulledCount: 0 });
  });

  test('returns what another device wrote before the push', async () => {
    const { phone, tablet } = await addDevicePair();
    await addEvents(tablet, 1);
    await addEvents(phone, 1);
    await syncInOrder(tablet, phone);
    expect(await phone.repositories.event.count()).toBe(2);
  });

  test('returns a record that the server completed with a default', async () => {
    const phone = await addDevice();
    const { id } = await phone.repositories.room.create(buildFields('room', { heightM: undefined }));
    await phone.sync.syncNow();
    expect((await phone.repositories.room.get(id)).heightM).toBeNull();
  });

  test('lets an edit that was made during the push be discarded to the pushed version', async () => {
    const phone = await addDevice();
    const { id } = await phone.repositories.room.create(buildFields('room', { widthM: 4 }));
    const editInvalidly = () => phone.repositories.room.update(id, { widthM: 80 });
    phone.interceptRequests(interceptOnce('/sync/push', runBeforeResponse(editInvalidly)));
    await phone.sync.syncNow();
    await phone.sync.discardRecord(id);
    expect(await phone.repositories.room.get(id)).toMatchObject({ widthM: 4 });
  });
});

describe('concurrent push requests', () => {
  test('lose nothing when the first fails and the second succeeds', async () => {
    const { phone, tablet } = await addDevicePair();
    await addEvents(phone, 600);
    phone.interceptRequests(interceptOnce('/sync/push', (request) => Promise.reject(createNetworkError(request))));
    await expect(phone.sync.syncNow()).rejects.toMatchObject({ kind: 'offline' });
    await syncInOrder(phone, tablet);
    expect(await tablet.repositories.event.count()).toBe(600);
  });

  test('keep a later edit when the answer to an earlier version arrives last', async () => {
    const { phone, tablet } = await addDevicePair();
    const { id } = await phone.repositories.room.create(buildFields('room'));
    await syncInOrder(phone, tablet);
    await phone.repositories.room.update(id, { name: 'Stale' });
    for (const name of ['Tablet 1', 'Tablet 2']) await tablet.repositories.room.update(id, { name });
    await tablet.sync.syncNow();

    let lastEdit;
    let answerCount = 0;
    const { listReadyEntries } = phone.database.syncStore;
    jest.spyOn(phone.database.syncStore, 'listReadyEntries').mockImplementation(async (query) => {
      if (query.afterSequence > 0 && !lastEdit) {
        await waitUntil(() => answerCount === 1);
        for (const name of ['1', '2', 'Latest']) lastEdit = await phone.repositories.room.update(id, { name });
      }
      return listReadyEntries(query);
    });
    let nameBeforePull;
    phone.interceptRequests(async (request, send) => {
      if (request.url === '/sync/pull') nameBeforePull = (await phone.repositories.room.get(id)).name;
      const response = await send();
      if (++answerCount === 1) await waitUntil(() => answerCount === 2);
      return response;
    });
    await phone.sync.syncNow();
    expect(nameBeforePull).toBe('Latest');
  });
});
