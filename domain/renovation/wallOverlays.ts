import { materials } from '@/config/sceneTheme';
import { subtractSpans } from '@/domain/geometry';
import { convertToRange, createWindow } from '@/domain/scene/models/walls';
import {
  createBox,
  createCushion,
  createRange,
  divideRange,
  getRangeEnds,
  getRangeSize,
  insetRange,
  sliceRange,
  type Part,
  type Range,
} from '@/domain/scene/parts';
import { CUT_HEIGHT_M } from '@/domain/scene/types';
import type { WallRun } from '@/domain/scene/wallLayout';

import { isOuterRun } from './plan';

const INSULATION_DEPTH_M = 0.11;
const TILING_HEIGHT_M = 1.25;
const MINIMUM_PANEL_M = 0.06;
/** Keeps an overlay clear of sills and door linings. */
const OPENING_MARGIN_M = 0.05;

/** The rectangles of the wall's inner face below `topM` that no opening covers. */
function getSolidPanels(run: WallRun, topM: number): { x: Range; height: Range }[] {
  const panels: { x: Range; height: Range }[] = [
    ...subtractSpans(run, run.openings).map((span) => ({ x: convertToRange(span), height: [0, topM] as const })),
    ...run.openings.flatMap((opening) => [
      { x: convertToRange(opening), height: [0, Math.min(topM, opening.bottomM - OPENING_MARGIN_M)] as const },
      { x: convertToRange(opening), height: [opening.topM + OPENING_MARGIN_M, topM] as const },
    ]),
  ];
  return panels.filter(({ x, height }) => getRangeSize(x) > MINIMUM_PANEL_M && getRangeSize(height) > MINIMUM_PANEL_M);
}

/** Batts between timber studs on the inner face of an outer wall. */
export function createInsulationParts(run: WallRun, isCut: boolean): Part[] {
  if (!isOuterRun(run)) return [];
  const y: Range = [run.y[1], run.y[1] + INSULATION_DEPTH_M];
  return getSolidPanels(run, isCut ? CUT_HEIGHT_M + 0.02 : run.heightM).flatMap(({ x, height }) =>
    divideRange(x, 0.6).flatMap((bay, bayIndex) => [
      ...getRangeEnds(bay, 0.025).map((stud) => createBox(materials.wood, stud, y, height)),
      ...divideRange(height, 0.85, 0.012).map((batt, battIndex) => {
        const color = (bayIndex + battIndex) % 2 === 0 ? materials.insulation : materials.insulationShade;
        return createCushion(color, insetRange(bay, 0.025), insetRange(y, 0.004), batt, 0.03);
      }),
    ]),
  );
}

/** Timber windows that enclose the old frames. */
export function createNewWindowParts(run: WallRun, isCut: boolean): Part[] {
  return run.openings
    .filter((opening) => opening.kind === 'window' && opening.bottomM < run.heightM)
    .flatMap((opening) => {
      const x = insetRange(convertToRange(opening), -0.06);
      const y = insetRange(run.y, -0.03);
      if (isCut) {
        const rimHeight: Range = [Math.min(opening.bottomM, CUT_HEIGHT_M - 0.12), CUT_HEIGHT_M + 0.03];
        return [
          createBox(materials.lightWood, x, y, rimHeight),
          createBox(materials.glassEdge, insetRange(x, 0.08), insetRange(y, 0.06), [
            CUT_HEIGHT_M,
            CUT_HEIGHT_M + 0.045,
          ]),
        ];
      }
      const height: Range = [opening.bottomM, Math.min(opening.topM + 0.06, run.heightM - 0.02)];
      const frameY: Range = [run.y[1] - 0.01, run.y[1] + 0.05];
      return [
        ...createWindow(x, frameY, height, materials.lightWood, 0.08),
        createBox(
          materials.lightWood,
          insetRange(x, 0.04),
          insetRange(frameY, 0.005),
          createRange(sliceRange(height, 0, 0.66)[1], 0.05),
        ),
        createBox(
          materials.wood,
          insetRange(x, -0.04),
          [run.y[1], run.y[1] + 0.16],
          [height[0] - 0.05, height[0] + 0.02],
          materials.lightWood,
        ),
      ];
    });
}

export function createWallTileParts(run: WallRun, isCut: boolean): Part[] {
  const topM = isCut ? CUT_HEIGHT_M - 0.01 : Math.min(TILING_HEIGHT_M, run.heightM);
  const tileWidthM = Math.max(0.2, (run.endM - run.startM) / 30);
  return getSolidPanels(run, topM).flatMap(({ x, height }) => [
    createBox(materials.paleSage, x, [run.y[1], run.y[1] + 0.026], height),
    ...divideRange(x, tileWidthM, 0.014).flatMap((column, columnIndex) =>
      divideRange(height, 0.42, 0.014).map((row, rowIndex) =>
        createBox(
          (columnIndex * 2 + rowIndex) % 3 === 0 ? materials.softGreen : materials.green,
          column,
          [run.y[1] + 0.026, run.y[1] + 0.036],
          row,
        ),
      ),
    ),
  ]);
}
