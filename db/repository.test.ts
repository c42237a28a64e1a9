import { randomUUID } from 'node:crypto';

import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { RecordNotFoundError } from './repository';

const NOW = '2027-01-10T12:00:00.000Z';
const FIELDS = buildFields('reminder');
const id = randomUUID();

let database;
let reminders;

beforeEach(async () => {
  database = await createTestDatabase({ getDeviceTimeMs: () => Date.parse(NOW) });
  reminders = database.repositories.reminder;
});

test('a created record is stored and pending', async () => {
  await reminders.create(FIELDS, { id });
  const commonFields = { id, homeId: database.homeId, updatedAt: NOW, deletedAt: null, isDerived: false };
  expect(await reminders.get(id)).toEqual({ ...FIELDS, ...commonFields });
  expect(await database.listPendingRecordIds()).toEqual([id]);
});

test('text is stored exactly', async () => {
  const title = 'Förmlich "🗑" \\ \'; -- \u0000\n\ud83d';
  await reminders.create({ ...FIELDS, title }, { id });
  expect((await reminders.get(id)).title).toBe(title);
});

test('an edit is later than the previous version when the clock has not advanced', async () => {
  await reminders.create(FIELDS, { id });
  expect((await reminders.update(id, { title: 'Glass' })).updatedAt).toBe('2027-01-10T12:00:00.001Z');
});

test('an update keeps fields that this release does not know', async () => {
  await reminders.create({ ...FIELDS, colour: 'green' }, { id });
  await reminders.update(id, { title: 'Glass' });
  expect(await reminders.get(id)).toMatchObject({ title: 'Glass', colour: 'green' });
});

test('an update that changes nothing writes nothing', async () => {
  const created = await reminders.create(FIELDS);
  expect(await reminders.update(created.id, { title: FIELDS.title, roomId: undefined })).toEqual(created);
});

test('an update does not bring back a deleted record', async () => {
  await reminders.create(FIELDS, { id });
  await reminders.remove(id);
  await expect(reminders.update(id, { title: 'Glass' })).rejects.toBeInstanceOf(RecordNotFoundError);
});

test('a removed record is visible only as a tombstone', async () => {
  await reminders.create(FIELDS, { id });
  await reminders.remove(id);
  expect(await reminders.list()).toEqual([]);
  expect(await reminders.get(id)).toBeNull();
  expect((await reminders.get(id, { includeDeleted: true })).deletedAt).not.toBeNull();
});

test('restore undoes remove', async () => {
  await reminders.create(FIELDS, { id });
  await reminders.remove(id);
  await reminders.restore(id);
  expect(await reminders.get(id)).toMatchObject(FIELDS);
});

describe('a derived record', () => {
  beforeEach(() => reminders.create(FIELDS, { id, isDerived: true }));

  test('keeps the edit of a resident when it is derived again', async () => {
    await reminders.update(id, { title: 'Glass' });
    await reminders.create(FIELDS, { id, isDerived: true });
    expect(await reminders.get(id)).toMatchObject({ title: 'Glass', isDerived: false });
  });

  test('keeps the edit of a resident when its derivation is undone', async () => {
    await reminders.update(id, { title: 'Glass' });
    await reminders.remove(id, { isDerived: true });
    expect(await reminders.get(id)).toMatchObject({ title: 'Glass' });
  });

  test('stays deleted after a resident deleted it', async () => {
    await reminders.remove(id);
    await reminders.create(FIELDS, { id, isDerived: true });
    expect(await reminders.get(id)).toBeNull();
  });

  test('is created again after its derivation was undone', async () => {
    await reminders.remove(id, { isDerived: true });
    await reminders.create(FIELDS, { id, isDerived: true });
    expect(await reminders.get(id)).toMatchObject({ isDerived: true, deletedAt: null });
  });

  test('becomes the record of the resident through upsert', async () => {
    expect(await reminders.upsert(id, FIELDS)).toMatchObject({ isDerived: false });
  });
});

test('adopt replaces a pending edit', async () => {
  const created = await reminders.create(FIELDS, { id });
  await reminders.update(id, { title: 'Local' });
  await reminders.adopt({ ...created, title: 'Server' });
  expect((await reminders.get(id)).title).toBe('Server');
  expect(await database.listPendingRecordIds()).toEqual([]);
});

test('adopt keeps a later version from the server', async () => {
  const created = await reminders.create(FIELDS, { id });
  await reminders.adopt({ ...created, title: 'Later', updatedAt: '2027-01-10T12:00:05.000Z' });
  await reminders.adopt({ ...created, title: 'Earlier' });
  expect((await reminders.get(id)).title).toBe('Later');
});
