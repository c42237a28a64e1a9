import { SAMPLE_FURNITURE } from '@/demo/sampleContents';
import { SAMPLE_ROOMS } from '@/demo/sampleRooms';
import { FURNITURE_CATALOG, FURNITURE_KINDS } from '@/domain/furniture/catalog';
import { isItemInsideRoom } from '@/domain/furniture/placement';
import { getPolygonArea } from '@/domain/geometry';
import { buildSceneRoom, buildWindow } from '@/test/support/sceneFactories';

import { buildContents } from './contents';
import { splitIntoTrapezoids } from './convexPieces';
import { placeFixtures } from './fixturePlacement';
import { FLOOR_FINISHES, getFloorFinish } from './floorFinishes';
import { createFurnitureParts } from './models/furniture';
import { buildStructure } from './structure';

const item = { id: 'item', roomId: 'room', kind: 'sofa', widthM: 2, depthM: 1, x: 2, y: 1.5, rotationDeg: 0 };

test('the trapezoids of a concave polygon cover its area', () => {
  const polygon = [
    [0, 0],
    [2, 0],
    [2, 3],
    [4, 2],
    [4, 0.5],
    [6, 0],
    [6, 5],
    [0, 5],
  ].map(([x, y]) => ({ x, y }));
  const area = splitIntoTrapezoids(polygon).reduce((sum, piece) => sum + getPolygonArea(piece), 0);
  expect(area).toBeCloseTo(getPolygonArea(polygon));
});

test.each([
  [0.5, 0.5, 0.5],
  [50, 50, 50],
  [0.5, 50, 2.5],
])('a room of %d × %d × %d m has finite, bounded geometry', (widthM, lengthM, heightM) => {
  const { solids, decals, sectors } = buildStructure([
    buildSceneRoom({ widthM, lengthM, heightM, openings: [buildWindow(0, 0.25, 0)] }),
  ]);
  const coordinates = [solids, decals, ...sectors.map((sector) => sector.full)].flatMap((mesh) => [...mesh.positions]);
  expect(coordinates.every(Number.isFinite)).toBe(true);
  expect(coordinates.length / 3).toBeLessThan(10_000);
});

test.each(FURNITURE_KINDS)('the model of a %s stays within its footprint', (kind) => {
  const { widthM, depthM } = FURNITURE_CATALOG[kind];
  const overhangs = createFurnitureParts({ kind, widthM, depthM }).flatMap(({ x, y }) => [
    -x[0] - widthM / 2,
    x[1] - widthM / 2,
    -y[0] - depthM / 2,
    y[1] - depthM / 2,
  ]);
  expect(Math.max(...overhangs)).toBeLessThan(0.001);
});

test('an item of an unknown kind is drawn as a box', () => {
  expect(createFurnitureParts({ ...item, kind: 'constructor' })).toHaveLength(1);
});

test('an item whose stored position is outside its room is drawn inside', () => {
  const { positions } = buildContents([buildSceneRoom()], [{ ...item, x: 9 }], []).solids;
  expect(Math.max(...positions.filter((_, index) => index % 3 === 0))).toBeLessThanOrEqual(4);
});

test('fixtures without a position get separate positions', () => {
  const fixtures = ['boiler', 'meter'].map((kind) => ({ id: kind, kind, roomId: 'room', position: null }));
  const [first, second] = placeFixtures([buildSceneRoom()], fixtures);
  expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(0.5);
});

test.each([
  ['En-suite', 'tile'],
  ['KITCHEN', 'stone'],
  ['Guest bedroom', 'paleOak'],
  ['Snug', 'oak'],
])('a room named %s has a floor of %s', (name, finish) => {
  expect(getFloorFinish(name)).toBe(FLOOR_FINISHES[finish]);
});

test('every item of the sample home is inside its room', () => {
  const isOutside = (item) =>
    !isItemInsideRoom(
      item,
      SAMPLE_ROOMS.find(({ id }) => id === item.roomId),
    );
  expect(SAMPLE_FURNITURE.filter(isOutside)).toEqual([]);
});
