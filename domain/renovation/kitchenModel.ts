import { materials } from '@/config/sceneTheme';
import { WALL_FACE_M } from '@/domain/furniture/freeSpace';
import type { Footprint } from '@/domain/furniture/placement';
import { getSpanCenter, intersectSpans, subtractSpans, type Span } from '@/domain/geometry';
import {
  createBaseUnits,
  createFridge,
  createHobAndOven,
  createSink,
  WORKTOP_HEIGHT_M,
} from '@/domain/scene/models/kitchen';
import { createCabinet } from '@/domain/scene/models/storage';
import { convertToRange } from '@/domain/scene/models/walls';
import {
  createBox,
  createCylinder,
  createLegs,
  createRange,
  divideRange,
  getRangeCenter,
  getRangeSize,
  insetRange,
  type Part,
  type Range,
} from '@/domain/scene/parts';
import type { WallRun } from '@/domain/scene/wallLayout';

import { ISLAND_DEPTH_M, UNIT_DEPTH_M, type KitchenPlan } from './kitchenPlan';

const STYLE = {
  bodyColor: materials.deepGreen,
  doorColor: materials.green,
  handleColor: materials.mustard,
  worktopColor: materials.lightWood,
};
const UNIT_Y: Range = [WALL_FACE_M, WALL_FACE_M + UNIT_DEPTH_M];
const WALL_UNIT_HEIGHT: Range = [1.45, 2.15];
const FRIDGE_WIDTH_M = 0.62;
const MINIMUM_RUN_WITH_FRIDGE_M = 2.4;

/** The end of the run that takes the fridge without covering a window, if any. */
function findFridgeSpan({ run }: KitchenPlan, windows: readonly Span[]): Span | null {
  if (run.endM - run.startM < MINIMUM_RUN_WITH_FRIDGE_M) return null;
  const ends = [
    { startM: run.endM - FRIDGE_WIDTH_M, endM: run.endM },
    { startM: run.startM, endM: run.startM + FRIDGE_WIDTH_M },
  ];
  return ends.find((end) => !windows.some((window) => intersectSpans(end, window))) ?? null;
}

/** In the frame of the kitchen's wall. The sink goes under a window where there is one. */
export function createRunParts(plan: KitchenPlan, windows: readonly Span[]): Part[] {
  const fridge = findFridgeSpan(plan, windows);
  const [worktop = plan.run] = subtractSpans(plan.run, fridge ? [fridge] : []);
  const units = divideRange(convertToRange(worktop), 0.6);
  const window = windows.find((span) => intersectSpans(span, worktop));
  const sinkTargetM = window ? getSpanCenter(window) : worktop.startM + 0.8;
  const [sinkUnit, ...otherUnits] = [...units].sort(
    (first, second) => Math.abs(getRangeCenter(first) - sinkTargetM) - Math.abs(getRangeCenter(second) - sinkTargetM),
  );
  const hobUnit = otherUnits.filter((unit) => units.length < 5 || units.slice(1, -1).includes(unit)).at(-1);
  return [
    ...createBaseUnits(convertToRange(worktop), UNIT_Y, STYLE),
    ...(sinkUnit ? createSink(insetRange(sinkUnit, 0.02), UNIT_Y) : []),
    ...(hobUnit ? createHobAndOven(hobUnit, [UNIT_Y[0], UNIT_Y[1] + 0.02]) : []),
    ...(fridge ? createFridge(convertToRange(fridge), UNIT_Y) : []),
  ];
}

/** Wall units and a splashback, which disappear with their wall when it is cut. */
export function createWallUnitParts(plan: KitchenPlan, windows: readonly Span[], run: WallRun): Part[] {
  const span = run.wall.index === plan.wall.index ? intersectSpans(run, plan.run) : null;
  if (!span || run.heightM < WALL_UNIT_HEIGHT[1]) return [];
  const fridge = findFridgeSpan(plan, windows);
  const blockedSpans = windows.map(({ startM, endM }) => ({ startM: startM - 0.08, endM: endM + 0.08 }));
  return subtractSpans(span, fridge ? [...blockedSpans, fridge] : blockedSpans)
    .map(convertToRange)
    .filter((x) => getRangeSize(x) >= 0.35)
    .flatMap((x) => [
      createBox(materials.paleSage, x, [WALL_FACE_M, WALL_FACE_M + 0.02], [WORKTOP_HEIGHT_M, WALL_UNIT_HEIGHT[0]]),
      ...createCabinet(x, [WALL_FACE_M, WALL_FACE_M + 0.36], WALL_UNIT_HEIGHT, STYLE),
    ]);
}

/** Centred on the origin, with the stools at its front. */
export function createIslandParts({ widthM, depthM }: Footprint): Part[] {
  const x = createRange(0, widthM);
  const y: Range = [-depthM / 2, -depthM / 2 + ISLAND_DEPTH_M];
  const stoolY = createRange(depthM / 2 - 0.2, 0.34);
  return [
    createBox(materials.green, insetRange(x, 0.03), [y[0] + 0.03, y[1] - 0.2], [0, WORKTOP_HEIGHT_M - 0.05]),
    createBox(materials.lightWood, x, y, [WORKTOP_HEIGHT_M - 0.05, WORKTOP_HEIGHT_M]),
    createCylinder(
      materials.porcelain,
      createRange(-widthM / 5, 0.2),
      createRange(getRangeCenter(y), 0.2),
      [WORKTOP_HEIGHT_M, WORKTOP_HEIGHT_M + 0.08],
      1.5,
    ),
    ...divideRange(x, 0.6).flatMap((seat) => {
      const stoolX = createRange(getRangeCenter(seat), 0.34);
      return [
        ...createLegs(materials.charcoal, insetRange(stoolX, 0.06), insetRange(stoolY, 0.06), 0.6, 0.03),
        createCylinder(materials.mustard, stoolX, stoolY, [0.6, 0.67]),
      ];
    }),
  ];
}
