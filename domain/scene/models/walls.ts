import { materials } from '@/config/sceneTheme';
import { subtractSpans, type Span } from '@/domain/geometry';

import {
  createBall,
  createBox,
  createRange,
  divideRange,
  getRangeCenter,
  getRangeEnds,
  insetRange,
  sliceRange,
  type Part,
  type Range,
} from '../parts';
import { CUT_HEIGHT_M, SLAB_THICKNESS_M } from '../types';
import type { WallRun } from '../wallLayout';
import type { WallOpening } from '../wallOpenings';

const SLAB_MARGIN_M = 0.09;
export const PANE_WIDTH_M = 0.62;
const SKIRTING = { heightM: 0.11, depthM: 0.02 };
const FRAME_WIDTH_M = 0.05;
const THRESHOLD_HEIGHT_M = 0.025;
const MINIMUM_LINTEL_M = 0.08;

export function convertToRange({ startM, endM }: Span): Range {
  return [startM, endM];
}

/** The spans of `run` that meet the floor, which excludes its doorways. */
export function getBaseSpans(run: WallRun): Span[] {
  return subtractSpans(
    run,
    run.openings.filter(({ bottomM }) => bottomM < SKIRTING.heightM),
  );
}

/** Split at CUT_HEIGHT_M, where the shading towards the floor ends, so that adjoining pieces match. */
function createPlaster(x: Range, y: Range, [bottom, top]: Range, topColor?: string): Part[] {
  return [
    {
      ...createBox(materials.wall, x, y, [bottom, Math.min(top, CUT_HEIGHT_M)], topColor),
      hiddenFaces: { top: top > CUT_HEIGHT_M },
    },
    createBox(materials.wall, x, y, [Math.max(bottom, CUT_HEIGHT_M), top], topColor),
  ];
}

/** The plaster above or below an opening. It laps over the adjoining wall, which hides the joint. */
function createInfill(x: Range, y: Range, height: Range, topColor?: string): Part[] {
  return createPlaster(insetRange(x, -0.02), insetRange(y, -0.003), height, topColor).map((part) => ({
    ...part,
    hiddenFaces: { ...part.hiddenFaces, ends: true },
  }));
}

/** A frame with panes of glass, filling `x` and `height`. */
export function createWindow(
  x: Range,
  y: Range,
  height: Range,
  frameColor: string,
  frameWidthM = FRAME_WIDTH_M,
): Part[] {
  const paneHeight = insetRange(height, frameWidthM);
  const glassY = createRange(getRangeCenter(y), 0.02);
  const panes = divideRange(insetRange(x, frameWidthM / 2), PANE_WIDTH_M, frameWidthM);
  return [
    ...getRangeEnds(height, frameWidthM).map((rail) => createBox(frameColor, x, y, rail)),
    createBox(frameColor, [x[0], x[0] + frameWidthM], y, paneHeight),
    ...panes.flatMap((pane) => [
      createBox(frameColor, [pane[1], pane[1] + frameWidthM], y, paneHeight),
      createBox(materials.glass, pane, glassY, sliceRange(paneHeight, 0, 0.68)),
      createBox(materials.glassHighlight, pane, glassY, sliceRange(paneHeight, 0.68, 1)),
    ]),
  ];
}

function createDoor(run: WallRun, x: Range, topM: number, isCut: boolean): Part[] {
  const liningY = insetRange(run.y, -0.025);
  const parts = [
    createBox(materials.lightWood, x, liningY, [0, THRESHOLD_HEIGHT_M]),
    ...getRangeEnds(insetRange(x, -0.03), 0.07).map((jamb) =>
      createBox(materials.trim, jamb, liningY, [0, topM + 0.015]),
    ),
  ];
  if (!isCut) parts.push(createBox(materials.trim, insetRange(x, -0.03), liningY, [topM - 0.03, topM + 0.05]));
  if (run.behind !== 'outdoors') return parts;

  const leafY = createRange(getRangeCenter(run.y), 0.06);
  parts.push(createBox(materials.green, x, leafY, [0, topM - 0.01], materials.deepGreen));
  if (isCut) return parts;
  const panelX = insetRange(x, 0.18);
  return [
    ...parts,
    createBox(materials.softGreen, panelX, insetRange(leafY, -0.012), sliceRange([0, topM], 0.1, 0.42)),
    createBox(materials.glass, panelX, insetRange(leafY, -0.012), sliceRange([0, topM], 0.55, 0.9)),
    createBall(
      materials.mustard,
      createRange(x[1] - 0.13, 0.08),
      insetRange(leafY, -0.06),
      createRange(topM * 0.48, 0.08),
    ),
  ];
}

/** A threshold, or the wall under a hatch. */
function createPassageBase(run: WallRun, x: Range, sillM: number): Part[] {
  return sillM > 0
    ? createInfill(x, run.y, [0, sillM], materials.trim)
    : [createBox(materials.lightWood, x, run.y, [0, THRESHOLD_HEIGHT_M])];
}

function createFullOpening(run: WallRun, opening: WallOpening): Part[] {
  const x = convertToRange(opening);
  const topM = Math.min(opening.topM, run.heightM - MINIMUM_LINTEL_M);
  const bottomM = Math.min(opening.bottomM, topM / 1.2);
  const lintel = createInfill(x, run.y, [topM, run.heightM], materials.wallTop);
  if (opening.kind === 'door') return [...lintel, ...createDoor(run, x, topM, false)];
  if (opening.kind === 'passage') return [...lintel, ...createPassageBase(run, x, bottomM)];
  return [
    ...lintel,
    ...createInfill(x, run.y, [0, bottomM]),
    ...createWindow(x, insetRange(run.y, 0.035), [bottomM, topM], materials.frame),
    createBox(
      materials.trim,
      insetRange(x, -0.05),
      [run.y[0] - 0.02, run.y[1] + 0.07],
      [bottomM - 0.04, bottomM + 0.01],
    ),
  ];
}

function createCutOpening(run: WallRun, opening: WallOpening, cutHeightM: number): Part[] {
  const x = convertToRange(opening);
  if (opening.kind === 'door') return createDoor(run, x, cutHeightM, true);
  if (opening.kind === 'passage') return createPassageBase(run, x, Math.min(opening.bottomM, cutHeightM));
  const sillM = Math.min(opening.bottomM, cutHeightM - 0.06);
  return [
    ...createInfill(x, run.y, [0, sillM], materials.trim),
    createBox(materials.glass, x, insetRange(run.y, 0.025), [sillM, cutHeightM], materials.glassEdge),
  ];
}

/** The wall above the floor, at full height or cut at CUT_HEIGHT_M. */
export function createWallParts(run: WallRun, isCut: boolean): Part[] {
  const heightM = isCut ? Math.min(CUT_HEIGHT_M, run.heightM) : run.heightM;
  return [
    ...subtractSpans({ startM: run.x[0], endM: run.x[1] }, run.openings).flatMap((span) =>
      createPlaster(convertToRange(span), run.y, [0, heightM], materials.wallTop),
    ),
    ...run.openings.flatMap((opening) =>
      isCut ? createCutOpening(run, opening, heightM) : createFullOpening(run, opening),
    ),
  ];
}

/** The skirting boards and the edge of the slab, which do not depend on the cut. */
export function createWallBaseParts(run: WallRun): Part[] {
  const isOnOutline = run.behind !== 'floor';
  const skirtingY: Range = [isOnOutline ? run.y[1] : run.y[0] - SKIRTING.depthM, run.y[1] + SKIRTING.depthM];
  const marginM = isOnOutline ? SLAB_MARGIN_M : 0;
  const extendSlab = (extensionM: number): number => Math.min(marginM, extensionM * 1.3);
  const slabX: Range = [run.x[0] - extendSlab(run.startM - run.x[0]), run.x[1] + extendSlab(run.x[1] - run.endM)];
  return [
    ...getBaseSpans(run).map((span) =>
      createBox(materials.trim, convertToRange(span), skirtingY, [0, SKIRTING.heightM]),
    ),
    createBox(materials.slab, slabX, [run.y[0] - marginM, run.y[1]], [-SLAB_THICKNESS_M, -0.008]),
  ];
}
