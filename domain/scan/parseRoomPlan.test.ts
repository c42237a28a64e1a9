import fc from 'fast-check';

import { SAMPLE_KITCHEN, SAMPLE_LIVING_ROOM } from '@/demo/scan/sampleCaptures';
import {
  createDoor,
  createPassage,
  createSegment,
  createSyntheticRoom,
  createWindow,
  encodeRoomPlan,
} from '@/demo/scan/syntheticRoom';
import {
  convertToFloorPoint,
  getDistanceToSegment,
  getRoomWalls,
  getSegmentLength,
  getSignedArea,
  rotatePoint,
} from '@/domain/geometry';

import { assertReadyToFinish } from './buildScannedRoom';
import { parseRoomPlan } from './parseRoomPlan';

const rectangle = SAMPLE_LIVING_ROOM.capture;
const lShape = SAMPLE_KITCHEN.capture;
const IDENTITY = { x: 0, y: 0, rotationDeg: 0 };

const createWall = (...coordinates) => ({ ...createSegment(...coordinates), isCurved: false });
const parseCapture = (capture, placement?) => parseRoomPlan(encodeRoomPlan(capture, placement));
const createRectangle = (widthM, lengthM, details?) =>
  createSyntheticRoom(
    [
      [0, 0],
      [widthM, 0],
      [widthM, lengthM],
      [0, lengthM],
    ],
    details,
  );
const expectScanError = (parse, code) => expect(parse).toThrow(expect.objectContaining({ name: 'ScanError', code }));

test('a rectangular room has its measured size, height and area', () => {
  expect(parseCapture(rectangle)).toMatchObject({ widthM: 3.6, lengthM: 4.8, heightM: 2.5, areaM2: 17.3 });
});

test('an L-shaped room has the area of its outline', () => {
  expect(parseCapture(lShape)).toMatchObject({ widthM: 4, lengthM: 4.8, areaM2: 16 });
});

test('openings keep their kind, size and sill height', () => {
  expect(parseCapture(rectangle).openings).toMatchObject([
    { kind: 'window', widthM: 1.4, heightM: 1.2, sillHeightM: 0.9 },
    { kind: 'window', widthM: 1.1 },
    { kind: 'door', widthM: 0.85, heightM: 2.05, sillHeightM: 0 },
  ]);
});

test('size and opening positions do not depend on where the room lies in the AR session', () => {
  const coordinate = fc.double({ min: -20, max: 20, noNaN: true });
  const placements = fc.record({
    x: coordinate,
    y: coordinate,
    rotationDeg: fc.double({ min: 0, max: 360, noNaN: true }),
  });
  fc.assert(
    fc.property(placements, (placement) => {
      const room = parseCapture(lShape, placement);
      const expectedCenter = convertToFloorPoint(placement, { x: 4.95, y: 0 });
      expect(room).toMatchObject({ widthM: 4, lengthM: 4.8, areaM2: 16 });
      expect(convertToFloorPoint(room, room.openings[0])).toEqual({
        x: expect.closeTo(expectedCenter.x, 2),
        y: expect.closeTo(expectedCenter.y, 2),
      });
    }),
    { seed: 1 },
  );
});

test('an anticlockwise floor becomes a clockwise polygon', () => {
  const { floorPolygon } = parseCapture({ ...lShape, outline: [...lShape.outline].reverse() });
  expect(getSignedArea(floorPolygon)).toBeCloseTo(16);
});

test('a repeated corner adds no wall', () => {
  expect(parseCapture({ ...lShape, outline: [...lShape.outline, lShape.outline[0]] }).floorPolygon).toHaveLength(6);
});

test('an export without floors, as from iOS 16, takes its outline from walls in any order', () => {
  const walls = [3, 0, 5, 2, 4, 1].map((index) => lShape.walls[index]);
  expect(parseCapture({ ...lShape, outline: null, walls })).toMatchObject({ widthM: 4, lengthM: 4.8, areaM2: 16 });
});

test('an outline traced from walls bridges a missing wall', () => {
  expect(parseCapture({ ...rectangle, outline: null, walls: rectangle.walls.slice(1) }).areaM2).toBe(17.3);
});

test('two adjoining floors merge into one outline', () => {
  const json = JSON.parse(encodeRoomPlan(createRectangle(4, 6), IDENTITY));
  const halves = [0, 3].map((y) => JSON.parse(encodeRoomPlan(createRectangle(4, 3), { ...IDENTITY, y })).floors[0]);
  expect(parseRoomPlan({ ...json, floors: halves }).areaM2).toBe(24);
});

test('a door in an inner wall belongs to that wall', () => {
  const capture = createRectangle(4, 6, { openings: [createDoor(createSegment(1, 3, 1.8, 3))] });
  const room = parseCapture({ ...capture, walls: [...capture.walls, createWall(0, 3, 4, 3)] });
  expect(getRoomWalls(room)[room.openings[0].wallIndex].isInner).toBe(true);
});

test('a passage belongs to its wall and counts as no door', () => {
  const room = parseCapture(
    createRectangle(4, 6, { passages: [createPassage(createSegment(1, 0, 2.5, 0))] }),
    IDENTITY,
  );
  expect(room).toMatchObject({ openings: [], passages: [{ x: 1.75, y: 0, widthM: 1.5, wallIndex: 0 }] });
});

test('a door that is detected from both sides of its wall counts once, at the greater width', () => {
  const openings = [createDoor(createSegment(1.1, 0.12, 1.6, 0.12)), createDoor(createSegment(1.8, 0, 1, 0))];
  expect(parseCapture(createRectangle(4, 6, { openings })).openings).toMatchObject([{ widthM: 0.8 }]);
});

test('a window above another counts separately', () => {
  const window = createWindow(createSegment(1, 0, 2, 0));
  const openings = [window, { ...window, sillHeightM: 2.1, heightM: 0.3 }];
  expect(parseCapture(createRectangle(4, 6, { openings })).openings).toHaveLength(2);
});

test('a straight wall that the floor splits is one wall', () => {
  const outline = [lShape.outline[0], { x: 5, y: 0.002 }, ...lShape.outline.slice(1)];
  expect(parseCapture({ ...lShape, outline }).floorPolygon).toHaveLength(6);
});

test('a finely divided curve keeps its area', () => {
  const arc = Array.from({ length: 301 }, (_, index) => rotatePoint({ x: -4, y: 0 }, (180 * index) / 300));
  const capture = createSyntheticRoom([...arc.map(({ x, y }) => [x, y]), [4, 4], [-4, 4]]);
  expect(parseCapture(capture).areaM2).toBeCloseTo(32 + 8 * Math.PI, 1);
});

test('a window in a curved wall keeps its width', () => {
  const arc = Array.from({ length: 33 }, (_, index) => rotatePoint({ x: -2, y: 0 }, (180 * index) / 32));
  const corners = [...arc.map(({ x, y }) => [x, y]), [2, 4], [-2, 4]];
  const openings = [createWindow(createSegment(-0.6, -1.95, 0.6, -1.95))];
  expect(parseCapture(createSyntheticRoom(corners, { openings })).openings).toMatchObject([{ widthM: 1.2 }]);
});

test('a wall that continues from the outline into the room is an inner wall only there', () => {
  const walls = lShape.walls.map((wall, index) => (index === 1 ? createWall(6.12, 0, 6.12, 3) : wall));
  expect(parseCapture({ ...lShape, walls }).innerWalls.map(getSegmentLength)).toEqual([expect.closeTo(1)]);
});

test('a curved outer wall without a floor is incomplete', () => {
  const walls = rectangle.walls.map((wall, index) => ({ ...wall, isCurved: index === 0 }));
  expectScanError(() => parseCapture({ ...rectangle, outline: null, walls }), 'incomplete');
});

test('a running scan without a floor can finish although its walls do not close', () => {
  expect(() => assertReadyToFinish({ ...lShape, outline: null, walls: lShape.walls.slice(2) })).not.toThrow();
});

test('the chord of a curved wall is no inner wall', () => {
  const capture = createRectangle(4, 6);
  const walls = [...capture.walls, { ...createWall(0, 1, 4, 1), isCurved: true }];
  expect(parseCapture({ ...capture, walls }).innerWalls).toEqual([]);
});

test('a window that protrudes from the outline is moved into its wall', () => {
  const room = parseCapture(
    createRectangle(4, 6, { openings: [createWindow(createSegment(3.2, -0.1, 4.2, -0.1))] }),
    IDENTITY,
  );
  const [window] = room.openings;
  expect(getDistanceToSegment(window, getRoomWalls(room)[window.wallIndex])).toBeCloseTo(0);
  expect(window.x).toBeCloseTo(3.5);
});

test('a transform may be four columns', () => {
  const json = JSON.parse(encodeRoomPlan(rectangle), (key, value) =>
    key === 'transform' ? [0, 4, 8, 12].map((start) => value.slice(start, start + 4)) : value,
  );
  expect(parseRoomPlan(json).areaM2).toBe(17.3);
});

test('a row-major transform has an invalid format', () => {
  const json = JSON.parse(encodeRoomPlan(rectangle), (key, value) =>
    key === 'transform' ? value.map((_, index) => value[(index % 4) * 4 + Math.floor(index / 4)]) : value,
  );
  expectScanError(() => parseRoomPlan(json), 'invalidFormat');
});

test('a structure of one room gives that room', () => {
  expect(parseRoomPlan({ rooms: [JSON.parse(encodeRoomPlan(rectangle))] }).areaM2).toBe(17.3);
});

test('text may start with a byte order mark', () => {
  expect(parseRoomPlan(`\uFEFF${encodeRoomPlan(rectangle)}\r\n`).areaM2).toBe(17.3);
});

test.each([
  ['no walls', { ...rectangle, outline: null, walls: [] }],
  ['two walls', { ...rectangle, walls: rectangle.walls.slice(0, 2) }],
  [
    'walls along little of its outline',
    { ...rectangle, walls: [createWall(0, 0, 1, 0), createWall(0, 0, 0, 1), createWall(1, 0, 2, 0)] },
  ],
  ['a width under 0.5 m', createRectangle(0.4, 3)],
])('a capture with %s is incomplete', (_name, capture) => {
  expectScanError(() => parseCapture(capture), 'incomplete');
});

test('a room longer than 50 m is refused', () => {
  expectScanError(() => parseCapture(createRectangle(4, 51)), 'tooLarge');
});

test('a room with more than 50 openings is refused', () => {
  const openings = Array.from({ length: 51 }, (_, index) =>
    createWindow(createSegment(0, index / 2, 0, index / 2 + 0.4)),
  );
  expectScanError(() => parseCapture(createRectangle(4, 30, { openings })), 'tooComplex');
});

test('a structure of several rooms is refused', () => {
  const room = JSON.parse(encodeRoomPlan(rectangle));
  expectScanError(() => parseRoomPlan({ ...room, rooms: [room, room] }), 'multipleRooms');
});

test.each(['', '{"walls":', '{}', 'null', '{"walls":[{"dimensions":[1,2,0],"transform":[1]}]}'])(
  '%p has an invalid format',
  (json) => expectScanError(() => parseRoomPlan(json), 'invalidFormat'),
);
