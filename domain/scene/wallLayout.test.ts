import { buildDoor, buildSceneRoom } from '@/test/support/sceneFactories';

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
