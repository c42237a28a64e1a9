import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import {
  convertToFloorPoint,
  doPolygonsOverlap,
  getDistance,
  getDistanceToSegment,
  getOffsetAlongSegment,
  getPlacedPolygon,
  getRoomWalls,
  getWallAdjacency,
} from '@/domain/geometry';

import { listFloors } from './floors';
import { applyRoomChanges, buildManualRoom } from './manualRooms';
import { countOpenings } from './measurements';
import { roomFormSchema } from './roomForm';

const DEFAULT_INPUT = { name: 'Room', floor: 0, widthM: 4, lengthM: 3.5, heightM: null, windowCount: 2, doorCount: 1 };
const FORM_VALUES = { ...DEFAULT_INPUT, widthM: '4', lengthM: '3,5', heightM: '' };

function buildRooms(inputs) {
  const rooms = [];
  for (const input of inputs) {
    rooms.push({ id: randomUUID(), ...buildManualRoom({ ...DEFAULT_INPUT, ...input }, rooms, randomUUID) });
  }
  return rooms;
}

function isOpeningInsideWall(room, opening) {
  const wall = getRoomWalls(room)[opening.wallIndex];
  const offsetM = getOffsetAlongSegment(opening, wall);
  const overhangM = Math.max(opening.widthM / 2 - offsetM, offsetM + opening.widthM / 2 - wall.lengthM);
  return getDistanceToSegment(opening, wall) < 1e-6 && overhangM < 1e-6;
}

function hasOverlap(rooms) {
  return rooms.some((room, index) =>
    rooms.slice(0, index).some((other) => doPolygonsOverlap(getPlacedPolygon(room), getPlacedPolygon(other))),
  );
}

const sideArbitrary = fc.integer({ min: 50, max: 1200 }).map((centimetres) => centimetres / 100);
const sizeArbitrary = fc.record({ widthM: sideArbitrary, lengthM: sideArbitrary });
const FIVE_SIZES = [
  [4.6, 4.4],
  [3.6, 3.2],
  [4, 3.5],
  [2.2, 2.6],
  [3, 3],
].map(([widthM, lengthM]) => ({ widthM, lengthM }));

describe('the room form', () => {
  test('reads a decimal comma and an empty height', () => {
    expect(roomFormSchema.parse(FORM_VALUES)).toEqual(DEFAULT_INPUT);
  });

  test.each(['0.49', '50.01', '350'])('rejects a width of %s m and names the range', (widthM) => {
    expect(roomFormSchema.safeParse({ ...FORM_VALUES, widthM }).error.issues).toMatchObject([
      { path: ['widthM'], message: expect.stringContaining('0.5 and 50') },
    ]);
  });

  test('rejects more than 50 openings', () => {
    const values = { ...FORM_VALUES, widthM: '20', lengthM: '20', windowCount: 50 };
    expect(roomFormSchema.safeParse(values).error.issues[0].message).toContain('50');
  });
});

describe('a new room', () => {
  test('has its area rounded to 0.1 m²', () => {
    expect(buildRooms([{ widthM: 4.6, lengthM: 4.4 }])[0].areaM2).toBe(20.2);
  });

  test('never overlaps another room', () => {
    fc.assert(
      fc.property(fc.array(sizeArbitrary, { maxLength: 12 }), (sizes) => {
        expect(hasOverlap(buildRooms(sizes))).toBe(false);
      }),
      { seed: 1 },
    );
  });

  test('shares a wall with an earlier room', () => {
    const [first, second] = buildRooms([{}, {}]);
    expect(getWallAdjacency(second, [first]).some(({ sharedSpans }) => sharedSpans.length > 0)).toBe(true);
  });

  test('uses the door of its neighbour', () => {
    const [first, second] = buildRooms([{}, {}]);
    const getDoorPoint = (room) =>
      convertToFloorPoint(
        room,
        room.openings.find(({ kind }) => kind === 'door'),
      );
    expect(getDistance(getDoorPoint(first), getDoorPoint(second))).toBeCloseTo(0);
  });

  test('leaves every window of a five-room floor on an outer wall', () => {
    const rooms = buildRooms(FIVE_SIZES);
    const innerWindows = rooms.flatMap((room) => {
      const adjacencies = getWallAdjacency(
        room,
        rooms.filter((other) => other !== room),
      );
      return room.openings.filter((opening) => {
        const offsetM = getOffsetAlongSegment(opening, getRoomWalls(room)[opening.wallIndex]);
        const isShared = adjacencies[opening.wallIndex].sharedSpans.some(
          (span) => span.startM < offsetM && offsetM < span.endM,
        );
        return opening.kind === 'window' && isShared;
      });
    });
    expect(innerWindows).toEqual([]);
  });
});

describe('editing a room', () => {
  test('keeps the openings inside their walls at any new size', () => {
    fc.assert(
      fc.property(sizeArbitrary, (size) => {
        const [room] = buildRooms([{ windowCount: 5, doorCount: 2 }]);
        const resized = applyRoomChanges(room, size, [room], randomUUID);
        expect(resized.openings.map((opening) => isOpeningInsideWall(resized, opening))).toEqual(Array(7).fill(true));
      }),
      { seed: 1 },
    );
  });

  test('moves an enlarged room off its neighbours', () => {
    const [first, ...others] = buildRooms(FIVE_SIZES);
    expect(hasOverlap([applyRoomChanges(first, { widthM: 9 }, [first, ...others], randomUUID), ...others])).toBe(false);
  });

  test('keeps the existing openings when a window is added', () => {
    const [room] = buildRooms([{}]);
    expect(applyRoomChanges(room, { windowCount: 3 }, [room], randomUUID).openings).toEqual([
      ...room.openings,
      expect.objectContaining({ kind: 'window' }),
    ]);
  });

  test('removes windows without removing doors', () => {
    const [room] = buildRooms([{}]);
    const edited = applyRoomChanges(room, { windowCount: 0 }, [room], randomUUID);
    expect([countOpenings(edited, 'window'), countOpenings(edited, 'door')]).toEqual([0, 1]);
  });
});

test('an occupied floor is listed although the home has fewer floors', () => {
  expect(listFloors({ floors: 1 }, [{ floor: 2 }])).toEqual([0, 1, 2]);
});
