import fc from 'fast-check';

import { createWallFootprint, getOpeningZones, isFootprintFree } from '@/domain/furniture/freeSpace';
import { doFootprintsOverlap, isItemInsideRoom } from '@/domain/furniture/placement';
import { convertToFloorPoint, getSpanLength, rotatePoint } from '@/domain/geometry';
import { buildDoor, buildSceneRoom, buildWindow } from '@/test/support/sceneFactories';

import { estimateCost, getIdeaTotals } from './costs';
import { planRenovation } from './plan';
import { getPreviewAzimuth } from './preview';

const room = buildSceneRoom({ openings: [buildWindow(0, 2, 0), buildDoor(2, 1, 3)] });
const rightNeighbor = buildSceneRoom({ id: 'right', x: 4 });

function getFootprints(plan) {
  if (plan?.kind === 'bathroom') return plan.fittings;
  return plan
    ? [createWallFootprint(plan.kitchen.wall, plan.kitchen.run, 0.6), plan.kitchen.island].filter(Boolean)
    : [];
}

test('insulation covers the outer walls less their openings', () => {
  expect(planRenovation('insulation', room, [rightNeighbor]).areaM2).toBeCloseTo(11 * 2.5 - 1.44 - 1.6);
});

test('insulation covers a curved wall', () => {
  const floorPolygon = Array.from({ length: 60 }, (_, index) => rotatePoint({ x: 2, y: 0 }, index * 6));
  expect(planRenovation('insulation', buildSceneRoom({ floorPolygon }), []).areaM2).toBeCloseTo(4 * Math.PI * 2.5, 1);
});

test('a room between four others has nothing to insulate', () => {
  const neighbors = [
    [4, 0],
    [-4, 0],
    [0, 3],
    [0, -3],
  ].map(([x, y]) => buildSceneRoom({ id: `${x}:${y}`, x, y }));
  expect(planRenovation('insulation', room, neighbors)).toBeNull();
});

test('a room without windows has none to replace', () => {
  expect(planRenovation('windows', buildSceneRoom(), [])).toBeNull();
});

test.each(['kitchen', 'bathroom'])('a %s does not fit in a cupboard', (kind) => {
  expect(planRenovation(kind, buildSceneRoom({ widthM: 0.7, lengthM: 0.7 }), [])).toBeNull();
});

test('a kitchen takes the longest wall without a door', () => {
  const doorInTopWall = buildSceneRoom({ openings: [buildDoor(0, 2, 0)] });
  expect(planRenovation('kitchen', doorInTopWall, []).kitchen.wall.index).toBe(2);
});

test("a kitchen avoids a neighbour's door", () => {
  const neighbor = buildSceneRoom({ id: 'top', y: -3, openings: [buildDoor(2, 2, 3)] });
  expect(planRenovation('kitchen', buildSceneRoom(), [neighbor]).kitchen.wall.index).toBe(2);
});

test.each(['kitchen', 'bathroom'])(
  'the fittings of a %s are inside the room and clear of doors and each other',
  (kind) => {
    const sizeArbitrary = fc.integer({ min: 18, max: 70 }).map((value) => value / 10);
    const property = fc.property(
      sizeArbitrary,
      sizeArbitrary,
      fc.boolean(),
      fc.integer({ min: 5, max: 13 }),
      (widthM, lengthM, isLShaped, doorOffset) => {
        const corners = [
          [0, 0],
          [1, 0],
          [1, 0.6],
          [0.6, 0.6],
          [0.6, 1],
          [0, 1],
        ].map(([x, y]) => ({ x: x * widthM, y: y * lengthM }));
        const room = buildSceneRoom({
          widthM,
          lengthM,
          floorPolygon: isLShaped ? corners : null,
          openings: [buildDoor(0, doorOffset / 10, 0)],
        });
        const footprints = getFootprints(planRenovation(kind, room, []));
        const doorZones = getOpeningZones(room, [], 0.5);
        return footprints.every(
          (footprint, index) =>
            isItemInsideRoom(footprint, room) &&
            ![...doorZones, ...footprints.slice(index + 1)].some((other) => doFootprintsOverlap(footprint, other)),
        );
      },
    );
    fc.assert(property, { seed: 5, numRuns: 60 });
  },
);

test('a kitchen run ends at the face of an inner wall', () => {
  const innerWalls = [{ start: { x: 2.07, y: 0 }, end: { x: 2.07, y: 1.4 } }];
  const room = buildSceneRoom({ widthM: 4.14, lengthM: 1.4, innerWalls });
  expect(getSpanLength(planRenovation('kitchen', room, []).kitchen.run)).toBeCloseTo(1.93, 1);
});

test('a kitchen avoids a passage', () => {
  const passageInTopWall = buildSceneRoom({ openings: [{ ...buildDoor(0, 2, 0), kind: 'passage' }] });
  expect(planRenovation('kitchen', passageInTopWall, []).kitchen.wall.index).toBe(2);
});

test('there is floor to stand on before every toilet, basin and shower', () => {
  const sizeArbitrary = fc.integer({ min: 10, max: 30 }).map((value) => value / 10);
  const property = fc.property(sizeArbitrary, sizeArbitrary, (widthM, lengthM) => {
    const room = buildSceneRoom({ widthM, lengthM, openings: [buildDoor(0, 0.5, 0)] });
    const fittings = planRenovation('bathroom', room, [])?.fittings ?? [];
    return fittings
      .filter(({ kind }) => kind !== 'bath')
      .map((fitting) => ({
        ...fitting,
        ...convertToFloorPoint(fitting, { x: 0, y: fitting.depthM / 2 + 0.25 }),
        depthM: 0.5,
      }))
      .every((zone) => isFootprintFree(zone, room, fittings));
  });
  fc.assert(property, { seed: 5, numRuns: 150 });
});

test('a bathroom of 2.2 × 2.4 m gets a bath, a basin and a toilet', () => {
  const bathroom = buildSceneRoom({ widthM: 2.2, lengthM: 2.4, openings: [buildDoor(2, 1.7, 2.4)] });
  expect(planRenovation('bathroom', bathroom, []).fittings.map(({ kind }) => kind)).toEqual([
    'bath',
    'basin',
    'toilet',
  ]);
});

test('the camera turns to face windows in a near wall', () => {
  const windowInRightWall = buildSceneRoom({ openings: [buildWindow(1, 4, 1.5)] });
  expect(getPreviewAzimuth(planRenovation('windows', windowInRightWall, []), windowInRightWall)).toBe(-49);
});

test.each([
  [
    { kind: 'insulation', areaM2: 20 },
    { amount: 1900, low: 800, high: 3000 },
  ],
  [
    { kind: 'kitchen', areaM2: 12 },
    { amount: 17_600, limit: null },
  ],
  [
    { kind: 'kitchen', areaM2: 3 },
    { amount: 6000, limit: 'low' },
  ],
  [
    { kind: 'bathroom', areaM2: 30 },
    { amount: 15_000, limit: 'high' },
  ],
  [
    { kind: 'windows', areaM2: 3.5, windowAreasM2: [0.5, 3] },
    { amount: 1350, quantity: 3 },
  ],
])('the rough cost of %j is %j', (plan, expectedEstimate) => {
  expect(estimateCost(plan)).toMatchObject(expectedEstimate);
});

test('ideas in different currencies have separate totals', () => {
  const ideas = [
    { estCost: 0.1, currency: 'GBP' },
    { estCost: 5, currency: 'EUR' },
    { estCost: 0.2, currency: 'GBP' },
  ];
  expect(getIdeaTotals(ideas)).toEqual([
    { currency: 'EUR', amount: 5 },
    { currency: 'GBP', amount: 0.3 },
  ]);
});
