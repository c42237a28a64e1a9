import { moveOpening, replaceOpening, resizeOpening, stepOpening } from './openingEdits';

const window = { id: 'window', kind: 'window', x: 1, y: 0, wallIndex: 0, widthM: 1, heightM: 1.2, sillHeightM: 0.9 };
const door = { id: 'door', kind: 'door', x: 4, y: 1, wallIndex: 1, widthM: 0.8, heightM: 2, sillHeightM: 0 };
const room = { id: 'room', x: 0, y: 0, rotationDeg: 0, widthM: 4, lengthM: 3, heightM: 2.4, openings: [window, door] };
const neighbor = { ...room, id: 'neighbor', x: 4, openings: [{ ...door, id: 'twin', x: 0, wallIndex: 3 }] };

test('a dragged opening moves to the nearest wall', () => {
  expect(moveOpening(room, window, { x: 2, y: 2.6 })).toMatchObject({ x: 2, y: 3, wallIndex: 2 });
});

test('a dragged opening stops beside another', () => {
  expect(moveOpening(room, window, { x: 4, y: 1.3 })).toMatchObject({ x: 4, y: expect.closeTo(1.9) });
});

test('a step at the end of a wall continues around the corner', () => {
  expect(stepOpening(room, { ...window, x: 0.5 }, -1)).toMatchObject({ x: 0, y: 0.5, wallIndex: 3 });
});

test('an opening that widens at a corner stays inside its wall', () => {
  expect(resizeOpening(room, { ...window, x: 0.5 }, 'widthM', 1)).toMatchObject({ widthM: 1.1, x: 0.55 });
});

test('an opening is never wider than its wall', () => {
  expect(resizeOpening(room, { ...window, x: 2, widthM: 3.95 }, 'widthM', 1).widthM).toBe(4);
});

test('a window never rises above the ceiling', () => {
  expect(resizeOpening(room, { ...window, sillHeightM: 1.15 }, 'sillHeightM', 1).sillHeightM).toBeCloseTo(1.2);
});

test('a door between two rooms moves in both', () => {
  const [, neighborPatch] = replaceOpening(room, [neighbor], door, { ...door, y: 2 });
  expect(neighborPatch.openings).toMatchObject([{ id: 'twin', x: 0, y: 2 }]);
});

test('a door that moves to an outer wall leaves the neighbour', () => {
  const [, neighborPatch] = replaceOpening(room, [neighbor], door, { ...door, x: 2, y: 3, wallIndex: 2 });
  expect(neighborPatch.openings).toEqual([]);
});

test('a door between two rooms is removed from both', () => {
  expect(replaceOpening(room, [neighbor], door, null).map(({ openings }) => openings)).toEqual([[window], []]);
});
