import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { withHomeLock } from '../src/modules/sync/homeLock.js';
import { writeServerRecord } from '../src/modules/sync/repository.js';
import type { TestResident } from './support/apiClient.js';
import { buildChange, buildEvent, buildHome, buildRoom, TIMESTAMP } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
afterAll(server.close);

const LATER = '2026-03-01T10:00:00.001Z';
let resident: TestResident;
let homeId: string;

beforeEach(async () => {
  resident = await server.signIn();
  homeId = resident.homeId;
});

function editChange(change: { type: string; record: object }, fields: object) {
  return { type: change.type, record: { ...change.record, ...fields } };
}

function buildEvents(count: number) {
  return Array.from({ length: count }, () => buildEvent(homeId));
}

async function pullRecords(reader = resident) {
  return (await reader.pull()).changes.map(({ record }: { record: object }) => record);
}

describe('push and pull', () => {
  it('delivers a record to a second device, with omitted fields as null', async () => {
    const room = buildRoom(homeId, { name: 'Küche 🍳 "1" \\ \'' });
    expect(await resident.push(room)).toEqual([{ id: room.record.id, status: 'applied' }]);
    const defaults = {
      deletedAt: null,
      isDerived: false,
      heightM: null,
      meshFile: null,
      floorPolygon: null,
      innerWalls: null,
    };
    expect((await (await server.signIn(resident.email)).pull()).changes).toEqual([editChange(room, defaults)]);
  });

  it('delivers only what changed after the cursor', async () => {
    await resident.push(buildHome(homeId));
    const { cursor } = await resident.pull();
    const room = buildRoom(homeId);
    await resident.push(room);
    expect((await resident.pull(cursor)).changes).toMatchObject([room]);
  });

  it('delivers a deletion as a tombstone', async () => {
    const room = buildRoom(homeId);
    await resident.push(room);
    const { cursor } = await resident.pull();
    await resident.push(editChange(room, { updatedAt: LATER, deletedAt: LATER }));
    expect((await resident.pull(cursor)).changes).toMatchObject([{ record: { deletedAt: LATER } }]);
  });

  it('acknowledges a repeated push without storing it again', async () => {
    const room = buildRoom(homeId);
    await resident.push(room);
    const { cursor } = await resident.pull();
    expect(await resident.push(room)).toMatchObject([{ status: 'applied' }]);
    expect(await resident.pull(cursor)).toMatchObject({ changes: [], cursor, hasMore: false });
  });

  it('pages by 1,000 records', async () => {
    for (const count of [500, 500, 1]) await resident.push(...buildEvents(count));
    const first = await resident.pull();
    const second = await resident.pull(first.cursor);
    expect([first.changes.length, first.hasMore, second.changes.length, second.hasMore]).toEqual([
      1000,
      true,
      1,
      false,
    ]);
  });

  it('ends a page of large records at about 5 MB', async () => {
    const buildNote = () => buildChange('fixture', homeId, { kind: 'other', note: 'x'.repeat(10_000) });
    for (const length of [300, 300]) await resident.push(...Array.from({ length }, buildNote));
    const first = await resident.pull();
    expect(first.hasMore).toBe(true);
    expect(first.changes.length + (await resident.pull(first.cursor)).changes.length).toBe(600);
  });

  it('misses no record while eight devices write', async () => {
    let isWriting = true;
    const writers = Array.from({ length: 8 }, async () => {
      for (let index = 0; index < 20; index++) await resident.push(...buildEvents(5));
    });
    const writing = Promise.all(writers).finally(() => (isWriting = false));
    const pulledIds = new Set();
    let cursor: string | undefined;
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      const page = await resident.pull(cursor);
      for (const { record } of page.changes) pulledIds.add(record.id);
      cursor = page.cursor;
    }
    await writing;
    expect(pulledIds.size).toBe(800);
  });

  it('delivers a server-made write with an updatedAt after the stored one', async () => {
    await resident.push(buildEvent(homeId, { updatedAt: '2999-01-01T00:00:00.000Z' }));
    const { changes, cursor } = await resident.pull();
    await withHomeLock(server.database, homeId, (transaction) =>
      writeServerRecord(transaction, 'event', changes[0].record),
    );
    expect((await resident.pull(cursor)).changes).toMatchObject([
      { record: { updatedAt: '2999-01-01T00:00:00.001Z' } },
    ]);
  });
});

describe('conflicts', () => {
  it('answers an older version with the winning record', async () => {
    const room = buildRoom(homeId);
    await resident.push(editChange(room, { name: 'Newer', updatedAt: LATER }));
    expect(await resident.push(room)).toMatchObject([{ status: 'stale', record: { name: 'Newer' } }]);
  });

  it.each([
    ['the later write', { updatedAt: LATER }, {}],
    ['the later instant, whatever its offset', { updatedAt: TIMESTAMP }, { updatedAt: '2026-03-01T10:30:00+01:00' }],
    ["a resident's write over a later derived one", { isDerived: false }, { isDerived: true, updatedAt: LATER }],
    ['a deletion at the same instant', { deletedAt: TIMESTAMP }, {}],
    ['the same content at the same instant', { name: 'B' }, { name: 'A' }],
  ])('keeps %s in either order of arrival', async (_name, winner, loser) => {
    const [first, second] = [buildRoom(homeId), buildRoom(homeId)];
    await resident.push(editChange(first, winner), editChange(second, loser));
    await resident.push(editChange(first, loser), editChange(second, winner));
    expect(await pullRecords()).toMatchObject([winner, winner]);
  });

  it('keeps the later of two versions in one push', async () => {
    const room = buildRoom(homeId);
    await resident.push(room, editChange(room, { name: 'Newer', updatedAt: LATER }), room);
    expect(await pullRecords()).toMatchObject([{ name: 'Newer' }]);
  });

  it('keeps the latest of 20 concurrent versions', async () => {
    const room = buildRoom(homeId);
    const timestamps = Array.from({ length: 20 }, (_, index) => new Date(Date.parse(TIMESTAMP) - index).toISOString());
    await Promise.all(timestamps.map((updatedAt) => resident.push(editChange(room, { updatedAt }))));
    expect(await pullRecords()).toMatchObject([{ updatedAt: TIMESTAMP }]);
  });
});

describe('rejections', () => {
  const opening = { id: randomUUID(), kind: 'door', widthM: 1, heightM: 2, x: 1, y: 0, wallIndex: 0, sillHeightM: 0 };

  it.each([
    ['widthM', 0.4],
    ['name', 'x'.repeat(201)],
    ['name', 'a\0b'],
    ['name', '\ud800'],
    ['id', 'not-a-uuid'],
    ['updatedAt', '2026-02-30T00:00:00Z'],
    ['openings', Array(51).fill(opening)],
  ])('rejects an invalid %s alone and names it (%#)', async (field, value) => {
    expect(await resident.push(buildRoom(homeId, { [field]: value }), buildRoom(homeId))).toMatchObject([
      { status: 'rejected', code: 'invalid_record', message: expect.stringContaining(field) },
      { status: 'applied' },
    ]);
  });

  it.each(['garage', 'constructor'])('rejects the unknown type %s', async (type) => {
    expect(await resident.push(buildChange(type, homeId, {}))).toMatchObject([{ code: 'invalid_record' }]);
  });

  it('rejects a second home record', async () => {
    expect(await resident.push(buildHome(homeId, { id: randomUUID() }))).toMatchObject([{ code: 'invalid_record' }]);
  });

  it('rejects a record that would replace one of another type', async () => {
    const room = buildRoom(homeId);
    const results = await resident.push(room, buildEvent(homeId, { id: room.record.id, updatedAt: LATER }));
    expect(results[1].code).toBe('type_mismatch');
  });

  it('refuses a push of 501 records and names the limit', async () => {
    const { body } = await resident.api
      .post('/sync/push')
      .send({ changes: buildEvents(501) })
      .expect(400);
    expect(body.message).toContain('500');
  });
});

describe('the room limit', () => {
  let rooms: ReturnType<typeof buildRoom>[];

  beforeEach(async () => {
    rooms = Array.from({ length: 200 }, () => buildRoom(homeId));
    await resident.push(...rooms);
  });

  it('rejects room 201', async () => {
    expect(await resident.push(buildRoom(homeId))).toMatchObject([{ status: 'rejected', code: 'room_limit' }]);
  });

  it('still accepts edits', async () => {
    expect(await resident.push(editChange(rooms[0]!, { updatedAt: LATER }))).toMatchObject([{ status: 'applied' }]);
  });

  it('does not count deleted rooms', async () => {
    await resident.push(editChange(rooms[0]!, { updatedAt: LATER, deletedAt: LATER }));
    expect(await resident.push(buildRoom(homeId))).toMatchObject([{ status: 'applied' }]);
  });
});

describe("a push's cursor range", () => {
  const NULL_FIELDS = { roomId: null, deletedAt: null, isDerived: false };
  const buildCompleteChange = () =>
    buildChange('fixture', homeId, { ...NULL_FIELDS, kind: 'other', note: 'Tap', position: null, photoUrl: null });

  async function getCursorRange(...changes: object[]) {
    return (await resident.api.post('/sync/push').send({ changes }).expect(200)).body.cursorRange;
  }

  it('spans the cursors before and after the push', async () => {
    const before = (await resident.pull()).cursor;
    const cursorRange = await getCursorRange(buildCompleteChange(), buildCompleteChange());
    expect(cursorRange).toEqual({ before, after: (await resident.pull()).cursor });
  });

  it('is absent when a default was added to a record', async () => {
    expect(await getCursorRange(buildCompleteChange(), buildRoom(homeId))).toBeUndefined();
  });

  it('is absent when nothing was stored', async () => {
    const change = buildCompleteChange();
    await resident.push(change);
    expect(await getCursorRange(change)).toBeUndefined();
  });
});

describe('another account', () => {
  let room: ReturnType<typeof buildRoom>;
  let other: TestResident;

  beforeEach(async () => {
    room = buildRoom(homeId);
    await resident.push(room);
    other = await server.signIn();
  });

  it("reads nothing, even with the owner's cursor", async () => {
    const { epoch } = await resident.pull();
    expect((await other.pull(`${epoch}.0`)).changes).toEqual([]);
  });

  it("cannot write into the owner's home, and learns nothing from trying", async () => {
    expect(await other.push(editChange(room, { name: 'Taken', updatedAt: LATER }))).toEqual([
      { id: room.record.id, status: 'rejected', code: 'wrong_home', message: expect.any(String) },
    ]);
    expect(await pullRecords()).toMatchObject([{ name: 'Kitchen' }]);
  });

  it("does not overwrite the owner's record by using the same id", async () => {
    await other.push(editChange(room, { homeId: other.homeId, name: 'Taken', updatedAt: LATER }));
    expect(await pullRecords()).toMatchObject([{ name: 'Kitchen' }]);
  });
});
