import fc from 'fast-check';

import { doBoundsOverlap, getPlacedPolygon } from '@/domain/geometry';
import { buildFurnishedFloor, buildSceneRoom } from '@/test/support/sceneFactories';

import { createProjection, DEFAULT_ANGLES, unprojectPoint } from './camera';
import { orbitCamera, panCamera, zoomCamera } from './cameraMoves';
import { fitCamera, getBoundingSphere } from './framing';
import { layOutLabels } from './labelLayout';
import { pickItem, pickRoom } from './picking';

const viewport = { width: 393, height: 852 };
const insets = { top: 150, bottom: 340 };
const room = buildSceneRoom();
const pose = fitCamera({ rooms: [room], viewport, insets, margin: 10 }, DEFAULT_ANGLES);

function createRayThrough(point) {
  const screenPoint = createProjection(pose, viewport)(point);
  return (height) => unprojectPoint(screenPoint, height, pose, viewport);
}

test.each([
  ['a tiny room', [buildSceneRoom({ widthM: 0.5, lengthM: 0.5 })]],
  ['a long rotated room', [buildSceneRoom({ widthM: 50, lengthM: 1, rotationDeg: 30 })]],
  ['200 rooms', buildFurnishedFloor(200).rooms],
])('the camera frames %s in the uncovered part of the view', (_, rooms) => {
  const projectPoint = createProjection(fitCamera({ rooms, viewport, insets, margin: 10 }, DEFAULT_ANGLES), viewport);
  const corners = rooms.flatMap(getPlacedPolygon).map((corner) => projectPoint({ ...corner, height: 0 }));
  expect(corners.filter(({ x, y }) => x < 0 || x > 393 || y < 150 || y > 512)).toEqual([]);
});

test('an orbit stays above the floor', () => {
  expect(orbitCamera(pose, { x: 0, y: -5000 }).polarDeg).toBe(70);
});

test('a zoom stops at the maximum distance', () => {
  expect(zoomCamera(pose, 0.001, 100).distanceM).toBe(100);
});

test('the floor follows a pan', () => {
  const point = createProjection(
    panCamera(pose, { x: 30, y: 0 }, viewport, getBoundingSphere([room])),
    viewport,
  )(pose.target);
  expect(point.x).toBeCloseTo(viewport.width / 2 + 30);
});

test('a tap on a far wall picks its room', () => {
  expect(pickRoom(createRayThrough({ x: 2, y: 0, height: 1.8 }), [room])).toBe(room);
});

test('a tap beside the home picks no room', () => {
  expect(pickRoom(createRayThrough({ x: 6, y: 5, height: 0 }), [room])).toBeNull();
});

test('a tap on a table picks it and not the rug under it', () => {
  const rug = { id: 'rug', kind: 'rug', x: 2, y: 1.5, widthM: 3, depthM: 2, rotationDeg: 0 };
  const table = { ...rug, id: 'table', kind: 'table', widthM: 1, depthM: 1 };
  expect(pickItem(createRayThrough({ x: 2, y: 1.5, height: 0.75 }), room, [rug, table])).toBe(table);
});

test('labels never overlap', () => {
  const boxArbitrary = fc.record({
    anchor: fc.record({ x: fc.integer({ min: -20, max: 340 }), y: fc.integer({ min: 0, max: 300 }) }),
    width: fc.integer({ min: 40, max: 170 }),
    height: fc.integer({ min: 24, max: 36 }),
  });
  const property = fc.property(fc.array(boxArbitrary, { minLength: 5, maxLength: 50 }), (boxes) => {
    const positions = layOutLabels(
      boxes.map((box, index) => ({ ...box, id: String(index) })),
      { minX: 0, minY: 0, maxX: 320, maxY: 300 },
    );
    const bounds = Object.entries(positions).map(([id, { x, y }]) => ({
      minX: x,
      minY: y,
      maxX: x + boxes[id].width,
      maxY: y + boxes[id].height,
    }));
    return bounds.every((first, index) => bounds.slice(index + 1).every((second) => !doBoundsOverlap(first, second)));
  });
  fc.assert(property, { seed: 2 });
});

test('two labels with one anchor are both shown', () => {
  const box = { anchor: { x: 100, y: 100 }, width: 60, height: 24 };
  const positions = layOutLabels(
    [
      { ...box, id: 'first' },
      { ...box, id: 'second' },
    ],
    { minX: 0, minY: 0, maxX: 320, maxY: 300 },
  );
  expect(Object.keys(positions)).toEqual(['first', 'second']);
});
