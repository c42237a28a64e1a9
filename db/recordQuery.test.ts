import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

async function createDocuments(fieldsList) {
  const { repositories } = await createTestDatabase();
  await repositories.document.createMany(fieldsList.map((fields) => ({ fields: buildFields('document', fields) })));
  return async (query) => (await repositories.document.list(query)).map((document) => document.title);
}

test.each([
  ['etagere', 'Étagère'],
  ['STRASSE', 'Hauptstraße 4'],
  ['  oven   manual ', 'Manual for the oven'],
  ['100%', '100% wool'],
  ["o'neill", 'O’Neill plumbing'],
  ['🔧', 'Tools 🔧'],
])('search %j finds %j', async (search, title) => {
  const listTitles = await createDocuments([{ title }, { title: '1000 screws' }]);
  expect(await listTitles({ search })).toEqual([title]);
});

test('filters by a value, a list of values and null', async () => {
  const listTitles = await createDocuments([
    { title: 'A', kind: 'manual', amount: 5.99 },
    { title: 'B', kind: 'contract', amount: null },
  ]);
  expect(await listTitles({ where: { amount: 5.99 } })).toEqual(['A']);
  expect(await listTitles({ where: { kind: ['contract', 'other'] } })).toEqual(['B']);
  expect(await listTitles({ where: { amount: null } })).toEqual(['B']);
});

test('filters by a boolean', async () => {
  const { repositories } = await createTestDatabase();
  await repositories.inboxMessage.create(buildFields('inboxMessage', { read: true }));
  expect(await repositories.inboxMessage.count({ where: { read: true } })).toBe(1);
  expect(await repositories.inboxMessage.count({ where: { read: false } })).toBe(0);
});

describe('with documents of three days', () => {
  const DOCUMENTS = [
    { title: 'second', createdAt: '2027-01-01T23:00:00-01:00' },
    { title: 'third', createdAt: '2027-01-03T00:00:00.000Z' },
    { title: 'first', createdAt: '2027-01-01T23:30:00.000Z' },
  ];

  test('orders and pages by instant', async () => {
    const listTitles = await createDocuments(DOCUMENTS);
    expect(await listTitles({ order: 'desc', limit: 2, offset: 1 })).toEqual(['second', 'first']);
  });

  test('a range includes its start and excludes its end', async () => {
    const listTitles = await createDocuments(DOCUMENTS);
    expect(await listTitles({ from: '2027-01-02T00:00:00.000Z', before: '2027-01-03T00:00:00.000Z' })).toEqual([
      'second',
    ]);
  });
});

test('"Whole home" includes records whose room was deleted', async () => {
  const { repositories } = await createTestDatabase();
  const liveRoom = await repositories.room.create(buildFields('room'));
  const deletedRoom = await repositories.room.create(buildFields('room'));
  for (const [name, roomId] of [
    ['A', null],
    ['B', deletedRoom.id],
    ['C', liveRoom.id],
  ]) {
    await repositories.appliance.create(buildFields('appliance', { name, roomId }));
  }
  await repositories.room.remove(deletedRoom.id);

  expect(await repositories.appliance.list({ roomId: null })).toMatchObject([{ name: 'A' }, { name: 'B' }]);
  expect(await repositories.appliance.list({ roomId: liveRoom.id })).toMatchObject([{ name: 'C' }]);
});

test('filters by the indexed field of a type', async () => {
  const listTitles = await createDocuments([{ title: 'A', applianceId: 'oven' }, { title: 'B' }]);
  expect(await listTitles({ where: { applianceId: 'oven' } })).toEqual(['A']);
  expect(await listTitles({ where: { applianceId: null } })).toEqual(['B']);
});
