import { SAMPLE_KITCHEN, SAMPLE_LIVING_ROOM } from '@/demo/scan/sampleCaptures';
import { createPassage, createSegment, encodeRoomPlan } from '@/demo/scan/syntheticRoom';
import { isOverlapping } from '@/domain/arrange/roomMoves';
import { isItemInsideRoom } from '@/domain/furniture/placement';
import { convertToFloorPoint, getDistance, getDistanceToSegment, getRoomWalls } from '@/domain/geometry';
import { countOpenings } from '@/domain/rooms/measurements';
import { listDetectedItems } from '@/domain/scan/detectedItems';
import { parseRoomPlan } from '@/domain/scan/parseRoomPlan';
import { alignWithRoom } from '@/domain/scan/rescan';
import { getMeasuredInput, omitKnownItems } from '@/domain/scan/review';
import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { saveRescan, saveScan } from './saveScan';

const livingRoom = parseRoomPlan(encodeRoomPlan(SAMPLE_LIVING_ROOM.capture));
const kitchen = parseRoomPlan(encodeRoomPlan(SAMPLE_KITCHEN.capture));
const roomWithPassage = parseRoomPlan(
  encodeRoomPlan({ ...SAMPLE_LIVING_ROOM.capture, passages: [createPassage(createSegment(1, 4.8, 2, 4.8))] }),
);
const SAMPLE_WALL_THICKNESS_M = 0.12;

function createReview(scanned, changes = {}, items = []) {
  return { scanned, items, input: { ...getMeasuredInput(scanned, { name: 'Lounge', floor: 0 }), ...changes } };
}

function getDoorGap(first, second) {
  const listDoors = (room) =>
    room.openings.filter(({ kind }) => kind === 'door').map((door) => convertToFloorPoint(room, door));
  return Math.min(...listDoors(first).flatMap((door) => listDoors(second).map((other) => getDistance(door, other))));
}

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

describe('saveScan', () => {
  test('a rectangular room is stored square to the floor and without a polygon', async () => {
    const { room } = await saveScan(database, createReview(livingRoom), null);
    expect(room).toMatchObject({
      source: 'scan',
      widthM: 3.6,
      lengthM: 4.8,
      areaM2: 17.3,
      rotationDeg: 0,
      floorPolygon: null,
    });
  });

  test('a passage is stored beside the windows and doors', async () => {
    const { room } = await saveScan(database, createReview(roomWithPassage), null);
    expect(room.openings.map(({ kind }) => kind)).toEqual(['window', 'window', 'door', 'passage']);
  });

  test('a door that the resident adds to the count takes a passage of its size', async () => {
    const { room } = await saveScan(database, createReview(roomWithPassage, { doorCount: 2 }), null);
    expect(room.openings.at(-1)).toMatchObject({ ...roomWithPassage.passages[0], kind: 'door' });
  });

  test('corrected sizes and counts replace the measured ones', async () => {
    const { room } = await saveScan(database, createReview(livingRoom, { widthM: 4, windowCount: 3 }), null);
    expect([room.areaM2, countOpenings(room, 'window')]).toEqual([19.2, 3]);
  });

  test('a scan appears in the timeline', async () => {
    const { room } = await saveScan(database, createReview(livingRoom), null);
    expect(await database.repositories.event.list()).toMatchObject([
      { type: 'scan', title: 'Scanned Lounge', roomId: room.id },
    ]);
  });

  test('chosen appliances join the Home File', async () => {
    await saveScan(database, createReview(kitchen, {}, listDetectedItems(kitchen)), null);
    expect((await database.repositories.appliance.list()).map(({ name }) => name).sort()).toEqual(['Fridge', 'Hob']);
  });

  test('chosen furniture stays inside a room that was corrected to be smaller', async () => {
    const { room } = await saveScan(database, createReview(kitchen, { widthM: 2.5 }, listDetectedItems(kitchen)), null);
    const furniture = await database.repositories.furnitureItem.list();
    expect(furniture.map((item) => isItemInsideRoom(item, room))).toEqual([true, true, true, true]);
  });

  test('rooms of one walk keep their measured positions', async () => {
    const first = await saveScan(database, createReview(livingRoom), null);
    const second = await saveScan(database, createReview(kitchen), first.walk);
    expect(getDoorGap(first.room, second.room)).toBeCloseTo(SAMPLE_WALL_THICKNESS_M);
  });

  test('a walk that runs into an earlier room moves clear of it as a whole', async () => {
    const first = await saveScan(database, createReview(livingRoom), null);
    const earlierRoom = await database.repositories.room.create(buildFields('room', { x: 4, y: 0 }));
    const second = await saveScan(database, createReview(kitchen), first.walk);
    const movedRoom = await database.repositories.room.get(first.room.id);
    expect(getDoorGap(movedRoom, second.room)).toBeCloseTo(SAMPLE_WALL_THICKNESS_M);
    expect(isOverlapping(earlierRoom, [movedRoom, second.room])).toBe(false);
  });

  test('a room scanned twice in one walk is placed beside itself', async () => {
    const first = await saveScan(database, createReview(livingRoom), null);
    const second = await saveScan(database, createReview(livingRoom), first.walk);
    expect(isOverlapping(second.room, [first.room])).toBe(false);
  });
});

describe('saveRescan', () => {
  const createFormerRoom = () =>
    database.repositories.room.create(buildFields('room', { x: 7, y: 2, widthM: 5, lengthM: 3.5 }));

  test('a rescan replaces size and openings and keeps the position', async () => {
    const former = await createFormerRoom();
    const { room } = await saveRescan(database, createReview(alignWithRoom(livingRoom, former)), former.id);
    expect(room).toMatchObject({ id: former.id, x: 7, y: 2, widthM: 4.8, lengthM: 3.6, openings: { length: 3 } });
  });

  test('the openings of a turned rescan lie in the walls that they name', async () => {
    const former = await createFormerRoom();
    const { room } = await saveRescan(database, createReview(alignWithRoom(livingRoom, former)), former.id);
    const walls = getRoomWalls(room);
    expect(room.openings.map((opening) => getDistanceToSegment(opening, walls[opening.wallIndex]))).toEqual(
      Array(3).fill(expect.closeTo(0)),
    );
  });

  test('a rescan from another direction keeps the orientation of the room', async () => {
    const { room } = await saveScan(database, createReview(kitchen), null);
    const turnedScan = parseRoomPlan(encodeRoomPlan(SAMPLE_KITCHEN.capture, { x: 0, y: 0, rotationDeg: 200 }));
    const { x, y } = room.openings[0];
    expect(alignWithRoom(turnedScan, room).openings[0]).toMatchObject({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  test('a rescan keeps linked records', async () => {
    const former = await createFormerRoom();
    const document = await database.repositories.document.create(buildFields('document', { roomId: former.id }));
    await saveRescan(database, createReview(livingRoom), former.id);
    expect(await database.repositories.document.list({ roomId: former.id })).toEqual([document]);
  });

  test('a rescan offers only what the room lacks', () => {
    expect(omitKnownItems(listDetectedItems(livingRoom), ['sofa'], ['television'])).toMatchObject([
      { furniture: { kind: 'coffeeTable' } },
    ]);
  });
});
