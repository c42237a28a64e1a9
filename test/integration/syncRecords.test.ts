import { createDerivedId } from '@/domain/ids';
import { buildFields } from '@/test/support/recordFactories';

import { interceptOnce, loseResponse, runBeforeResponse } from './support/networkFaults';
import { setUpTestEnvironment, syncInOrder } from './support/testEnvironment';

const DAY_MS = 24 * 60 * 60 * 1000;

const { addDevice, addDevicePair } = setUpTestEnvironment();

async function shareRoom() {
  const { phone, tablet } = await addDevicePair();
  const { id } = await phone.repositories.room.create(buildFields('room'));
  await syncInOrder(phone, tablet);
  return { phone, tablet, id };
}

/** Two edits are later than one edit of the same version, even within one millisecond. */
async function renameLater(device, id, name) {
  await device.repositories.room.update(id, { name: 'Intermediate' });
  await device.repositories.room.update(id, { name });
}

const getRoomName = async (device, id) => (await device.repositories.room.get(id))?.name;

test('a room added offline appears on a second device after reconnecting', async () => {
  const { phone, tablet } = await addDevicePair();
  phone.setConnected(false);
  const room = await phone.repositories.room.create(buildFields('room'));
  await expect(phone.sync.syncNow()).rejects.toMatchObject({ kind: 'offline' });

  phone.setConnected(true);
  await syncInOrder(phone, tablet);
  expect(await tablet.repositories.room.list()).toEqual([room]);
});

test('a deletion reaches the second device', async () => {
  const { phone, tablet, id } = await shareRoom();
  await phone.repositories.room.remove(id);
  await syncInOrder(phone, tablet);
  expect(await tablet.repositories.room.list()).toEqual([]);
});

test('the later edit wins although it is pushed first', async () => {
  const { phone, tablet, id } = await shareRoom();
  await phone.repositories.room.update(id, { name: 'Earlier' });
  await renameLater(tablet, id, 'Later');
  await syncInOrder(tablet, phone);
  expect(await getRoomName(phone, id)).toBe('Later');
  expect(phone.sync.getStatus().pendingCount).toBe(0);
});

test('a device whose clock is a day ahead writes the time of the server', async () => {
  const phone = await addDevice(undefined, { clockSkewMs: DAY_MS });
  await phone.restart();
  const room = await phone.repositories.room.create(buildFields('room'));
  expect(Math.abs(Date.parse(room.updatedAt) - Date.now())).toBeLessThan(DAY_MS / 24);
});

test('an acknowledgement leaves an edit that was made during the push pending', async () => {
  const { phone, tablet, id } = await shareRoom();
  await phone.repositories.room.update(id, { name: 'Sent' });
  const edit = () => phone.repositories.room.update(id, { name: 'Edited meanwhile' });
  phone.interceptRequests(interceptOnce('/sync/push', runBeforeResponse(edit)));
  await syncInOrder(phone, tablet);
  expect(await getRoomName(tablet, id)).toBe('Edited meanwhile');
});

test('a pull does not overwrite a newer edit that was made during it', async () => {
  const { phone, tablet, id } = await shareRoom();
  await tablet.repositories.room.update(id, { name: 'Pulled' });
  await tablet.sync.syncNow();
  phone.interceptRequests(
    interceptOnce(
      '/sync/pull',
      runBeforeResponse(() => renameLater(phone, id, 'Newer')),
    ),
  );
  await syncInOrder(phone, tablet);
  expect([await getRoomName(phone, id), await getRoomName(tablet, id)]).toEqual(['Newer', 'Newer']);
});

test('a push that is repeated after a lost response does not undo a later deletion', async () => {
  const { phone, tablet, id } = await shareRoom();
  await phone.repositories.room.update(id, { name: 'Renamed' });
  phone.interceptRequests(interceptOnce('/sync/push', loseResponse));
  await expect(phone.sync.syncNow()).rejects.toMatchObject({ kind: 'offline' });
  await tablet.sync.syncNow();
  await tablet.repositories.room.remove(id);
  await syncInOrder(tablet, phone);
  expect(await phone.repositories.room.list()).toEqual([]);
});

test("a later derived write does not replace another device's edit", async () => {
  const { phone, tablet } = await addDevicePair();
  const id = createDerivedId(phone.database.homeId, 'reminder');
  await phone.repositories.reminder.upsert(id, buildFields('reminder', { title: 'Edited' }));
  await tablet.repositories.reminder.create(buildFields('reminder'), { id, isDerived: true });
  await syncInOrder(tablet, phone, tablet);
  expect(await tablet.repositories.reminder.list()).toMatchObject([{ title: 'Edited' }]);
});

test('an interrupted pull resumes at its page after a restart', async () => {
  const { phone, tablet } = await addDevicePair();
  await phone.repositories.event.createMany(Array.from({ length: 1_200 }, () => ({ fields: buildFields('event') })));
  await phone.sync.syncNow();
  let pullCount = 0;
  tablet.interceptRequests((request, send) => (++pullCount === 2 ? loseResponse(request, send) : send()));
  await expect(tablet.sync.syncNow()).rejects.toMatchObject({ kind: 'offline' });

  await tablet.restart();
  await tablet.sync.syncNow();
  expect(tablet.sync.getStatus().pulledCount).toBe(200);
  expect(await tablet.repositories.event.count()).toBe(1_200);
});

test('records that exceed the size limit of one push are split', async () => {
  const { phone, tablet } = await addDevicePair();
  const fields = buildFields('fixture', { note: '語'.repeat(10_000) });
  await phone.repositories.fixture.createMany(Array.from({ length: 200 }, () => ({ fields })));
  await syncInOrder(phone, tablet);
  expect(await tablet.repositories.fixture.count()).toBe(200);
});

describe('a rejected record', () => {
  test('stays on the device, is listed with its reason and blocks nothing', async () => {
    const { phone, tablet } = await addDevicePair();
    const invalidRoom = await phone.repositories.room.create(buildFields('room', { widthM: 80 }));
    const validRoom = await phone.repositories.room.create(buildFields('room'));
    await syncInOrder(phone, tablet);
    expect(phone.sync.getStatus().rejectedRecords).toEqual([
      { type: 'room', record: invalidRoom, code: 'invalid_record' },
    ]);
    expect(await phone.repositories.room.count()).toBe(2);
    expect(await tablet.repositories.room.list()).toEqual([validRoom]);
  });

  test('that is larger than a whole push fails alone', async () => {
    const phone = await addDevice();
    await phone.repositories.fixture.create(buildFields('fixture', { note: 'x'.repeat(6_000_000) }));
    await phone.repositories.fixture.create(buildFields('fixture'));
    await phone.sync.syncNow();
    expect(phone.sync.getStatus()).toMatchObject({ pendingCount: 1, rejectedRecords: [{ code: 'payload_too_large' }] });
  });

  test('syncs once the resident has corrected it', async () => {
    const { phone, tablet, id } = await shareRoom();
    await phone.repositories.room.update(id, { widthM: 80 });
    await phone.sync.syncNow();
    await phone.repositories.room.update(id, { widthM: 8 });
    await syncInOrder(phone, tablet);
    expect((await tablet.repositories.room.get(id)).widthM).toBe(8);
  });

  test('returns to the latest version of the server when it is discarded', async () => {
    const { phone, tablet, id } = await shareRoom();
    await tablet.repositories.room.update(id, { name: 'From the tablet' });
    await renameLater(phone, id, 'x'.repeat(300));
    await syncInOrder(tablet, phone);
    await phone.sync.discardRecord(id);
    expect(await getRoomName(phone, id)).toBe('From the tablet');
    expect(phone.sync.getStatus()).toMatchObject({ pendingCount: 0, rejectedRecords: [] });
  });

  test('is removed when it is discarded and the server never had it', async () => {
    const phone = await addDevice();
    const { id } = await phone.repositories.room.create(buildFields('room', { widthM: 80 }));
    await phone.sync.syncNow();
    await phone.sync.discardRecord(id);
    expect(await phone.repositories.room.get(id, { includeDeleted: true })).toBeNull();
  });

  test('that exceeded the room limit syncs by itself after another room is deleted', async () => {
    const phone = await addDevice();
    const [firstRoom] = await phone.repositories.room.createMany(
      Array.from({ length: 201 }, () => ({ fields: buildFields('room') })),
    );
    await phone.sync.syncNow();
    expect(phone.sync.getStatus().rejectedRecords).toMatchObject([{ code: 'room_limit' }]);
    await phone.repositories.room.remove(firstRoom.id);
    await syncInOrder(phone, phone);
    expect(phone.sync.getStatus().pendingCount).toBe(0);
  });
});
