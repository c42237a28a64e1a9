import fc from 'fast-check';

import { getPlacement, isOverlapping, moveRoomPast, nudgeRoom, resolveOverlap, snapRoom, turnRoom } from './roomMoves';
import { getRoomCenter } from './snapping';

const RIGHT = { x: 1, y: 0 };
const LEFT = { x: -1, y: 0 };
const createRoom = (x, y, details = {}) => ({ x, y, widthM: 4, lengthM: 3, rotationDeg: 0, ...details });
const kitchen = createRoom(0, 0);
const lShapedRoom = createRoom(0, 0, {
  widthM: 8,
  lengthM: 8,
  floorPolygon: [
    [0, 0],
    [8, 0],
    [8, 2],
    [2, 2],
    [2, 8],
    [0, 8],
  ].map(([x, y]) => ({ x, y })),
});
const besideKitchen = { neighbors: [kitchen], guides: [] };

test('a room near a neighbour snaps against it and into line with it', () => {
  expect(getPlacement(snapRoom(createRoom(4.2, 0.1), besideKitchen, 0.3))).toEqual({ x: 4, y: 0, rotationDeg: 0 });
});

test('a room far from its neighbours stays where it is', () => {
  expect(snapRoom(createRoom(6, 0.1), besideKitchen, 0.3)).toMatchObject({ x: 6, y: 0.1 });
});

test('a room snaps to the floor below', () => {
  expect(getPlacement(snapRoom(createRoom(0.2, -0.1), { neighbors: [], guides: [kitchen] }, 0.3))).toMatchObject({
    x: 0,
    y: 0,
  });
});

test('a slightly turned room takes the angle of its neighbour', () => {
  const surroundings = { neighbors: [createRoom(0, 0, { rotationDeg: 30 })], guides: [] };
  expect(snapRoom(createRoom(9, 9, { rotationDeg: 122 }), surroundings, 0.3).rotationDeg).toBeCloseTo(120);
});

test('a room dropped on a neighbour moves out by the shortest way', () => {
  expect(getPlacement(resolveOverlap(createRoom(3, 0.5), [kitchen]))).toMatchObject({ x: 4, y: 0.5 });
});

test('a room settles in the inner corner of an L-shaped neighbour', () => {
  expect(getPlacement(resolveOverlap(createRoom(1.5, 1.6), [lShapedRoom]))).toMatchObject({ x: 2, y: 2 });
});

test('a free room turns about its centre', () => {
  const center = getRoomCenter(turnRoom(kitchen, 90, { neighbors: [], guides: [] }));
  expect(center).toEqual({ x: expect.closeTo(2), y: expect.closeTo(1.5) });
});

test('a nudge stops at the wall of a neighbour', () => {
  expect(nudgeRoom(createRoom(4.1, 0), LEFT, besideKitchen).x).toBeCloseTo(4);
});

test('a nudge into a neighbour is refused', () => {
  expect(nudgeRoom(createRoom(4, 0), LEFT, besideKitchen)).toBeNull();
});

test('a blocked room can move past its neighbour', () => {
  expect(moveRoomPast(createRoom(-4, 0), RIGHT, [kitchen]).x).toBeCloseTo(4);
});

test('no drop or turn leaves a room overlapping another', () => {
  const neighbors = [lShapedRoom, createRoom(2, 2), createRoom(9, 1, { rotationDeg: 30 })];
  const centimetres = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
  const rooms = fc.record({
    x: centimetres(-400, 1200),
    y: centimetres(-400, 1000),
    widthM: centimetres(50, 900),
    lengthM: centimetres(50, 900),
    rotationDeg: fc.constantFrom(0, 17, 30, 90, 181),
  });
  fc.assert(
    fc.property(rooms, fc.constantFrom(0, 15, 90), (room, angleDeg) => {
      const turned = turnRoom(room, angleDeg, { neighbors, guides: [] });
      return !isOverlapping({ ...turned, ...getPlacement(turned) }, neighbors);
    }),
    { seed: 1, numRuns: 200 },
  );
});
