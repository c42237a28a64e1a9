import { FURNITURE_CATALOG } from '@/domain/furniture/catalog';
import { doFootprintsOverlap, isItemInsideRoom } from '@/domain/furniture/placement';
import { buildFields } from '@/test/support/recordFactories';
import { buildDoor } from '@/test/support/sceneFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { addItem, editItem, removeItem, undoChange } from './furnitureEdits';

async function createRoom(overrides = {}) {
  const database = await createTestDatabase();
  const room = await database.repositories.room.create(
    buildFields('room', { name: 'Den', widthM: 4, lengthM: 3.5, openings: [], ...overrides }),
  );
  const add = (kind) => addItem(database, room.id, kind, FURNITURE_CATALOG[kind]);
  return { database, room, add, listItems: () => database.repositories.furnitureItem.list() };
}

test('new items do not overlap while there is space', async () => {
  const { add, listItems } = await createRoom({ widthM: 5, lengthM: 4.5 });
  for (const kind of ['bed', 'sofa', 'table', 'wardrobe']) await add(kind);
  const items = await listItems();
  expect(items.filter((item) => items.some((other) => other !== item && doFootprintsOverlap(item, other)))).toEqual([]);
});

test('a new item leaves a door clear', async () => {
  const { add } = await createRoom({ openings: [buildDoor(0, 2, 0)] });
  const doorway = { x: 2, y: 0.4, widthM: 0.8, depthM: 0.8, rotationDeg: 0 };
  expect(doFootprintsOverlap((await add('wardrobe')).item, doorway)).toBe(false);
});

test('an item that cannot fit is refused with both sizes', async () => {
  const { add } = await createRoom({ widthM: 1.5, lengthM: 1.8 });
  await expect(add('bed')).rejects.toThrow('Bed (1.6 × 2.0 m) does not fit in Den (1.5 × 1.8 m).');
});

test('a turn without space is refused', async () => {
  const { database, add } = await createRoom({ lengthM: 1.5 });
  const { item } = await add('sofa');
  await expect(editItem(database, item.id, { type: 'rotate', degrees: 90 })).rejects.toThrow('no space to turn');
});

test('concurrent edits add up', async () => {
  const { database, add, listItems } = await createRoom();
  const { item } = await add('sofa');
  await Promise.all(
    [1, 2, 3].map(() => editItem(database, item.id, { type: 'stretch', side: 'widthM', differenceM: 0.1 })),
  );
  expect(await listItems()).toMatchObject([{ widthM: 2.5 }]);
});

test('a move into a wall is not a change', async () => {
  const { database, add } = await createRoom();
  const { item } = await add('sofa');
  expect(await editItem(database, item.id, { type: 'move', offset: { x: 0, y: -0.1 } })).toBeNull();
});

test('undoing an addition removes the item', async () => {
  const { database, add, listItems } = await createRoom();
  await undoChange(database, await add('sofa'));
  expect(await listItems()).toEqual([]);
});

test('undoing a removal restores the item inside a room that has shrunk', async () => {
  const { database, room, add, listItems } = await createRoom();
  const change = await removeItem(database, (await add('sofa')).item.id);
  const smallerRoom = await database.repositories.room.update(room.id, { widthM: 2.5 });
  await undoChange(database, change);
  expect((await listItems()).map((item) => isItemInsideRoom(item, smallerRoom))).toEqual([true]);
});
