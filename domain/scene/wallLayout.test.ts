import { buildDoor, buildSceneRoom } from '@/test/support/sceneFactories';

import { createWallParts } from './models/walls';
import { layOutWalls } from './wallLayout';

const left = buildSceneRoom({ id: 'left' });
const right = buildSceneRoom({ id: 'right', x: 4 });
const rightWithDoor = { ...right, openings: [buildDoor(3, 0, 1)] };

test('a shared wall is drawn once', () => {
  expect(
    layOutWalls([left, right])
      .map((run) => run.behind)
      .sort(),
  ).toEqual(['floor', ...Array(6).fill('outdoors')]);
});

test('a door that both rooms record is drawn once', () => {
  const runs = layOutWalls([{ ...left, openings: [buildDoor(1, 4, 1.05)] }, rightWithDoor]);
  expect(runs.flatMap((run) => run.openings)).toHaveLength(1);
});

test('a room drawn alone shows the door that its neighbour records', () => {
  const run = layOutWalls([left], [left, rightWithDoor]).find(({ wall }) => wall.index === 1);
  expect(run).toMatchObject({ behind: 'hiddenRoom', openings: [{ kind: 'door', startM: expect.closeTo(0.6) }] });
});

test('a shared wall fills the gap between two scanned rooms', () => {
  const run = layOutWalls([left, { ...right, x: 4.2 }]).find(({ behind }) => behind === 'floor');
  expect(run.y).toEqual([expect.closeTo(-0.2), expect.closeTo(0)]);
});

test('an outer wall that would hide another room stays cut', () => {
  const runs = layOutWalls([left, { ...right, x: 5 }]).filter(({ room }) => room === left);
  expect(runs.map((run) => run.canStand)).toEqual([true, false, true, true]);
});

test('a passage is a gap in a standing wall and in a cut one', () => {
  const [run] = layOutWalls([{ ...left, openings: [{ ...buildDoor(0, 2, 0), kind: 'passage' }] }]);
  const isInPassage = ({ x, height }) => x[0] < 2 && x[1] > 2 && height[0] < 0.5 && height[1] > 0.5;
  expect([false, true].flatMap((isCut) => createWallParts(run, isCut)).filter(isInPassage)).toEqual([]);
});

test('a door pierces both faces of a thick inner wall', () => {
  const innerWalls = [1.5, 1.62].map((y) => ({ start: { x: 0, y }, end: { x: 4, y } }));
  const runs = layOutWalls([{ ...left, innerWalls, openings: [buildDoor(4, 2, 1.5)] }]);
  expect(runs.map((run) => run.openings.length)).toEqual([0, 0, 0, 0, 1, 1]);
});

test('an oblique wall that would hide its own room stays cut', () => {
  const floorPolygon = [
    [0, 0],
    [3.6, 0],
    [3.6, 5.2],
    [5.4, 6.4],
    [4.1, 8.3],
    [0, 8.3],
  ].map(([x, y]) => ({ x, y }));
  expect(layOutWalls([{ ...left, floorPolygon }])[2].canStand).toBe(false);
});
