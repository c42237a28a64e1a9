import {
  createWallFootprint,
  getOpeningZones,
  getWallsByVisibility,
  isFootprintFree,
  WALL_FACE_M,
} from '@/domain/furniture/freeSpace';
import { doFootprintsOverlap, isItemInsideRoom, type Footprint } from '@/domain/furniture/placement';
import { createCenteredSpan, getSpanCenter, getSpanLength, type Span, type Wall } from '@/domain/geometry';
import { WORKTOP_HEIGHT_M } from '@/domain/scene/models/kitchen';
import { divideRange } from '@/domain/scene/parts';
import type { SceneRoom } from '@/domain/scene/types';

export const UNIT_DEPTH_M = 0.6;
export const ISLAND_DEPTH_M = 0.8;
const STOOL_DEPTH_M = 0.4;
const MINIMUM_RUN_M = 1.2;
const MAXIMUM_RUN_M = 6;
const STANDING_SPACE_M = 0.5;
const AISLE_M = 0.9;
const CELL_WIDTH_M = 0.05;
/** Keeps a unit out of the thickness of a wall beside it, with slack for a corner that is not quite square. */
const SIDE_MARGIN_M = WALL_FACE_M - 0.02;
const ISLAND_LENGTHS_M = [2, 1.6, 1.2];

export interface KitchenPlan {
  /** In room coordinates. */
  wall: Wall;
  run: Span;
  /** Includes the stools. */
  island: Footprint | null;
}

function findLongestRun(wall: Wall, room: SceneRoom, zones: readonly Footprint[]): Span {
  let longest = { startM: 0, endM: 0 };
  let runStartM: number | null = null;
  for (const [startM, endM] of divideRange([WALL_FACE_M, wall.lengthM - WALL_FACE_M], CELL_WIDTH_M)) {
    const unit = createWallFootprint(wall, { startM, endM }, UNIT_DEPTH_M);
    const paddedSpan = { startM: startM - SIDE_MARGIN_M, endM: endM + SIDE_MARGIN_M };
    const isFree =
      !zones.some((zone) => doFootprintsOverlap(unit, zone)) &&
      isItemInsideRoom(createWallFootprint(wall, paddedSpan, UNIT_DEPTH_M + STANDING_SPACE_M), room);
    runStartM = isFree ? (runStartM ?? startM) : null;
    if (runStartM !== null && endM - runStartM > getSpanLength(longest)) longest = { startM: runStartM, endM };
  }
  return { startM: longest.startM, endM: Math.min(longest.endM, longest.startM + MAXIMUM_RUN_M) };
}

function findIsland(wall: Wall, run: Span, room: SceneRoom, zones: readonly Footprint[]): Footprint | null {
  const spans = ISLAND_LENGTHS_M.flatMap((lengthM) =>
    [0, -0.4, 0.4].map((shiftM) => createCenteredSpan(getSpanCenter(run) + shiftM, lengthM)),
  );
  const islands = spans.map((span) =>
    createWallFootprint(wall, span, ISLAND_DEPTH_M + STOOL_DEPTH_M, WALL_FACE_M + UNIT_DEPTH_M + AISLE_M),
  );
  const hasWalkway = (island: Footprint): boolean =>
    isItemInsideRoom({ ...island, widthM: island.widthM + 2 * AISLE_M, depthM: island.depthM + AISLE_M }, room);
  return islands.find((island) => isFootprintFree(island, room, zones) && hasWalkway(island)) ?? null;
}

/** Units along the longest stretch of wall that is clear of doors and low windows. Null when none is long enough. */
export function planKitchen(room: SceneRoom, neighborRooms: readonly SceneRoom[]): KitchenPlan | null {
  const zones = getOpeningZones(room, neighborRooms, WORKTOP_HEIGHT_M);
  let best: Omit<KitchenPlan, 'island'> | null = null;
  for (const wall of getWallsByVisibility(room)) {
    const run = findLongestRun(wall, room, zones);
    if (getSpanLength(run) >= (best ? getSpanLength(best.run) + CELL_WIDTH_M : MINIMUM_RUN_M)) best = { wall, run };
  }
  return best && { ...best, island: findIsland(best.wall, best.run, room, zones) };
}
