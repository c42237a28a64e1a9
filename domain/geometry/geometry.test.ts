import {
  convertToFloorPoint,
  convertToRoomPoint,
  doPolygonsOverlap,
  getInteriorPoint,
  getOverlapArea,
  getPlacedPolygon,
  getRoomArea,
  getRoomWalls,
  getWallAdjacency,
  isPointInPolygon,
  subtractSpans,
} from '.';

const room = { widthM: 4, lengthM: 3, x: 0, y: 0, rotationDeg: 0 };
const lShape = [
  [0, 0],
  [6, 0],
  [6, 2],
  [2, 2],
  [2, 6],
  [0, 6],
].map(([x, y]) => ({ x, y }));

test('a room with a polygon has the area of the polygon', () => {
  expect(getRoomArea({ widthM: 6, lengthM: 6, floorPolygon: lShape })).toBe(20);
});

test.each([[lShape], [[...lShape].reverse()]])(
  'wall normals point outwards in either winding order',
  (floorPolygon) => {
    for (const { start, end, normal } of getRoomWalls({ widthM: 6, lengthM: 6, floorPolygon })) {
      const point = { x: (start.x + end.x) / 2 + normal.x * 0.1, y: (start.y + end.y) / 2 + normal.y * 0.1 };
      expect(isPointInPolygon(point, floorPolygon)).toBe(false);
    }
  },
);

test('a rotation of 90 degrees maps the x axis of a room to the y axis of the floor', () => {
  const point = convertToFloorPoint({ x: 1, y: 1, rotationDeg: 90 }, { x: 2, y: 0 });
  expect(point).toEqual({ x: expect.closeTo(1), y: expect.closeTo(3) });
});

test('convertToRoomPoint inverts convertToFloorPoint', () => {
  const placement = { x: 3, y: -2, rotationDeg: 37 };
  const point = convertToRoomPoint(placement, convertToFloorPoint(placement, { x: 1, y: 2 }));
  expect(point).toEqual({ x: expect.closeTo(1), y: expect.closeTo(2) });
});

test('the interior point of an L shape is inside it', () => {
  expect(isPointInPolygon(getInteriorPoint(lShape), lShape)).toBe(true);
});

test('rooms that share an edge do not overlap', () => {
  expect(doPolygonsOverlap(getPlacedPolygon(room), getPlacedPolygon({ ...room, x: 7, rotationDeg: 90 }))).toBe(false);
});

test('the overlap area is the area that both polygons cover', () => {
  expect(getOverlapArea(getPlacedPolygon(room), lShape)).toBeCloseTo(10);
});

test('subtractSpans removes overlapping and protruding spans', () => {
  const removedSpans = [
    { startM: 2, endM: 4 },
    { startM: -1, endM: 1 },
    { startM: 3, endM: 3.5 },
    { startM: 9, endM: 10 },
  ];
  expect(subtractSpans({ startM: 0, endM: 5 }, removedSpans)).toEqual([
    { startM: 1, endM: 2 },
    { startM: 4, endM: 5 },
  ]);
});

test.each([0, 0.2])('a neighbour at a distance of %d m divides a wall into shared and outer spans', (gapM) => {
  const { sharedSpans, outerSpans } = getWallAdjacency(room, [{ ...room, x: 4 + gapM, y: 1 }])[1];
  expect(sharedSpans).toMatchObject([{ startM: 1, endM: 3 }]);
  expect(outerSpans).toEqual([{ startM: 0, endM: 1 }]);
});

test('a room one metre away shares no wall', () => {
  expect(getWallAdjacency(room, [{ ...room, x: 5 }]).flatMap(({ sharedSpans }) => sharedSpans)).toEqual([]);
});
