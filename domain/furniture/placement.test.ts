import fc from 'fast-check';

import { getOverlapArea, getRoomPolygon } from '@/domain/geometry';

import { createPositionConstraint, fitItemInRoom, getFootprintPolygon, keepItemInRoom } from './placement';

const SEED = 5;
const room = { widthM: 4, lengthM: 3 };
const sofa = { x: 2, y: 1.5, widthM: 2.2, depthM: 0.9, rotationDeg: 0 };

function createRoom(widthM, lengthM, corners) {
  return { widthM, lengthM, floorPolygon: corners.map(([x, y]) => ({ x: x * widthM, y: y * lengthM })) };
}

const createLShape = (x, y) => [
  [0, 0],
  [1, 0],
  [1, y],
  [x, y],
  [x, 1],
  [0, 1],
];
const createUShape = (x, y) => [
  [0, 0],
  [x / 2, 0],
  [x / 2, y],
  [0.7, y],
  [0.7, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
const createSlantedShape = (x, y) => [
  [0, 1],
  [1, 1],
  [1, y],
  [x, 0],
  [0, 0],
];
const createRectangle = () => [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

const generateMetres = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const roomArbitrary = fc
  .tuple(
    generateMetres(1, 9),
    generateMetres(1, 9),
    generateMetres(0.3, 0.8),
    generateMetres(0.3, 0.8),
    fc.constantFrom(createRectangle, createLShape, createUShape, createSlantedShape),
  )
  .map(([widthM, lengthM, x, y, createShape]) => createRoom(widthM, lengthM, createShape(x, y)));
const editArbitrary = fc.oneof(
  fc.record({ x: generateMetres(-5, 15), y: generateMetres(-5, 15) }),
  fc.record({ rotationDeg: fc.integer({ min: 0, max: 359 }) }),
  fc.record({ widthM: generateMetres(0.2, 4), depthM: generateMetres(0.2, 4) }),
);

/** Measured by polygon clipping, which shares no code with the placement rules. */
function getAreaOutsideRoom(item, room) {
  return item.widthM * item.depthM - getOverlapArea(getFootprintPolygon(item), getRoomPolygon(room));
}

test('no drag, rotation or resize leaves an item outside its room', () => {
  const property = fc.property(
    roomArbitrary,
    fc.array(editArbitrary, { minLength: 4, maxLength: 10 }),
    (room, edits) => {
      let item = keepItemInRoom(sofa, room);
      for (const edit of edits) {
        item = fitItemInRoom({ ...item, ...edit }, room) ?? item;
        expect(getAreaOutsideRoom(item, room)).toBeLessThan(0.001);
      }
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('no change of a room leaves an item outside it', () => {
  const property = fc.property(roomArbitrary, editArbitrary, (room, edit) => {
    expect(getAreaOutsideRoom(keepItemInRoom({ ...sofa, ...edit }, room), room)).toBeLessThan(0.001);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('an item inside the room stays where it is', () => {
  expect(fitItemInRoom(sofa, room)).toEqual(sofa);
});

test('an item dragged through a wall slides along its face', () => {
  expect(createPositionConstraint(sofa, room)({ x: 2.4, y: -3 })).toEqual({
    x: expect.closeTo(2.4),
    y: expect.closeTo(0.52),
  });
});

test('an item as wide as the room fits', () => {
  expect(fitItemInRoom({ ...sofa, widthM: 4, x: 0 }, room)).toMatchObject({ x: expect.closeTo(2) });
});

test('an item wider than the room is refused', () => {
  expect(fitItemInRoom({ ...sofa, widthM: 4.01 }, room)).toBeNull();
});

test('an item does not cross an inner wall', () => {
  const innerWalls = [{ start: { x: 2, y: 0 }, end: { x: 2, y: 1.5 } }];
  expect(fitItemInRoom(sofa, { ...room, innerWalls })).toMatchObject({ y: expect.closeTo(2.02) });
});

test('keepItemInRoom turns an item before it shrinks it', () => {
  expect(keepItemInRoom(sofa, { widthM: 1.5, lengthM: 3 })).toMatchObject({ widthM: 2.2, rotationDeg: 90 });
});

test('keepItemInRoom turns an item to an oblique wall before it shrinks it', () => {
  const floorPolygon = [
    { x: 0.8, y: 0 },
    { x: 2.8, y: 2 },
    { x: 2, y: 2.8 },
    { x: 0, y: 0.8 },
  ];
  expect(keepItemInRoom(sofa, { widthM: 2.8, lengthM: 2.8, floorPolygon })).toMatchObject({
    widthM: 2.2,
    rotationDeg: 45,
  });
});
