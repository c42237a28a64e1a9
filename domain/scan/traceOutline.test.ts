import { createSegment, createSyntheticRoom } from '@/demo/scan/syntheticRoom';
import { getPointAlongSegment, getPolygonArea, getSegmentLength, rotatePoint } from '@/domain/geometry';

import { traceOutline } from './traceOutline';

/** A 6 × 5 m room with a 2 × 3 m recess in one side. */
const { walls } = createSyntheticRoom([
  [0, 0],
  [2, 0],
  [2, 3],
  [4, 3],
  [4, 0],
  [6, 0],
  [6, 5],
  [0, 5],
]);
const AREA_M2 = 24;

function getTracedArea(segments) {
  const rotated = segments.map(({ start, end }) => ({ start: rotatePoint(start, 37), end: rotatePoint(end, 37) }));
  return getPolygonArea(traceOutline(rotated));
}

const extendWall = (wall, lengthM) => ({
  start: getPointAlongSegment(wall, -lengthM),
  end: getPointAlongSegment(wall, getSegmentLength(wall) + lengthM),
});

test.each([
  ['run in both directions', walls.map((wall, index) => (index % 2 ? { start: wall.end, end: wall.start } : wall))],
  ['stop short of the corners', walls.map((wall) => extendWall(wall, -0.3))],
  ['overshoot the corners', walls.map((wall) => extendWall(wall, 0.1))],
  ['include a duplicate', [...walls, walls[2]]],
  ['include inner walls', [...walls, createSegment(2, 3, 2, 5), createSegment(4, 3, 5, 3)]],
  ['include a piece of the next room', [...walls, createSegment(0, 5, -0.8, 5)]],
])('walls that %s give the area of the room', (_name, segments) => {
  expect(getTracedArea(segments)).toBeCloseTo(AREA_M2);
});

test.each(walls.map((_, index) => index))('the missing wall %i is bridged', (missingIndex) => {
  expect(getTracedArea(walls.filter((_, index) => index !== missingIndex))).toBeCloseTo(AREA_M2);
});

test('a missing corner gives no outline', () => {
  expect(traceOutline(walls.slice(2))).toBeNull();
});

test('a closed cupboard is not the outline of an open room', () => {
  const cupboardWalls = [createSegment(5, 5, 5, 4), createSegment(5, 4, 6, 4)];
  expect(traceOutline([...walls.slice(2), ...cupboardWalls])).toBeNull();
});
