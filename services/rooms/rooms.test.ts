import { randomUUID } from 'node:crypto';

import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { deleteRoom } from './deleteRoom';
import { addManualRoom, editRoom } from './saveRoom';

const ROOM_INPUT = { name: 'Kitchen', floor: 0, widthM: 6, lengthM: 5, heightM: null, windowCount: 1, doorCount: 1 };
const WHOLE_HOME = { roomId: null };

async function createRoomWith(type, overrides = {}) {
  const database = await createTestDatabase();
  const room = await addManualRoom(database, ROOM_INPUT);
  const repository = database.repositories[type];
  const record = await repository.create(buildFields(type, { roomId: room.id, ...overrides }));
  return { database, room, repository, record };
}

describe('deleting a room', () => {
  test.each(['document', 'appliance'])('moves its %s to "Whole home" on request', async (type) => {
    const { database, room, repository, record } = await createRoomWith(type);
    await deleteRoom(database, room.id, 'move');
    expect(await repository.list(WHOLE_HOME)).toMatchObject([{ id: record.id }]);
  });

  test.each(['document', 'appliance', 'roomPhoto'])('deletes its %s on request', async (type) => {
    const { database, room, repository } = await createRoomWith(type);
    await deleteRoom(database, room.id, 'delete');
    expect(await repository.list()).toEqual([]);
  });

  test.each(['reminder', 'fixture'])('always moves its %s to "Whole home"', async (type) => {
    const { database, room, repository, record } = await createRoomWith(type);
    await deleteRoom(database, room.id, 'delete');
    expect(await repository.list(WHOLE_HOME)).toMatchObject([{ id: record.id }]);
  });

  test.each(['furnitureItem', 'renovationIdea'])('always deletes its %s', async (type) => {
    const { database, room, repository } = await createRoomWith(type);
    await deleteRoom(database, room.id, 'move');
    expect(await repository.list()).toEqual([]);
  });

  test('deletes the timeline events of its ideas, and no others', async () => {
    const { database, room, record } = await createRoomWith('renovationIdea');
    const { event } = database.repositories;
    await event.create(buildFields('event', { type: 'renovation', roomId: room.id, refId: record.id }));
    await event.create(buildFields('event', { type: 'scan', roomId: room.id, refId: room.id }));
    await deleteRoom(database, room.id, 'move');
    expect(await event.list()).toMatchObject([{ type: 'scan' }]);
  });

  test('creates one document for a photo that is moved twice, as by two devices', async () => {
    const { database, room, repository, record } = await createRoomWith('roomPhoto');
    await deleteRoom(database, room.id, 'move');
    await database.repositories.room.restore(room.id);
    await repository.restore(record.id);
    await deleteRoom(database, room.id, 'move');
    expect(await database.repositories.document.count()).toBe(1);
  });

  test("shortens a moved photo's title without splitting a surrogate pair", async () => {
    const { database, room } = await createRoomWith('roomPhoto');
    await database.repositories.room.update(room.id, { name: `a${'🛁'.repeat(99)}` });
    await deleteRoom(database, room.id, 'move');
    expect(await database.repositories.document.list()).toMatchObject([{ title: `Photo of a${'🛁'.repeat(94)}…` }]);
  });

  test('keeps a moved photo as a document', async () => {
    const fileUrl = `/files/${randomUUID()}`;
    const { database, room } = await createRoomWith('roomPhoto', { fileUrl });
    await deleteRoom(database, room.id, 'move');
    expect(await database.repositories.document.list(WHOLE_HOME)).toMatchObject([
      { fileUrl, title: 'Photo of Kitchen' },
    ]);
  });
});

describe('shrinking a room', () => {
  test('moves its furniture inside', async () => {
    const item = { widthM: 1, depthM: 1, x: 5, y: 2, rotationDeg: 0 };
    const { database, room, repository, record } = await createRoomWith('furnitureItem', item);
    await editRoom(database, room.id, { widthM: 3 });
    expect((await repository.get(record.id)).x).toBeLessThanOrEqual(2.5);
  });

  test('moves a pinned fixture inside', async () => {
    const { database, room, repository, record } = await createRoomWith('fixture', { position: { x: 5, y: 2 } });
    await editRoom(database, room.id, { widthM: 3 });
    expect((await repository.get(record.id)).position).toEqual({ x: 2.8, y: 2 });
  });
});

test('an edit keeps a concurrent change of another field', async () => {
  const { database, room } = await createRoomWith('fixture');
  await database.repositories.room.update(room.id, { name: 'Scullery' });
  expect(await editRoom(database, room.id, { heightM: 2.4 })).toMatchObject({ name: 'Scullery', heightM: 2.4 });
});

test('the 201st room is refused with the limit', async () => {
  const database = await createTestDatabase();
  await database.repositories.room.createMany(
    Array.from({ length: 200 }, () => ({ fields: buildFields('room', { floor: 1 }) })),
  );
  await expect(addManualRoom(database, ROOM_INPUT)).rejects.toThrow('at most 200 rooms');
});
