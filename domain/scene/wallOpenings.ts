import {
  convertToFloorPoint,
  createCenteredSpan,
  getDistanceToSegment,
  getDotProduct,
  getOffsetAlongSegment,
  getRoomWalls,
  intersectSpans,
  SHARED_WALL_GAP_M,
  type Span,
  type Wall,
  type WallAdjacency,
} from '@/domain/geometry';
import type { Opening } from '@/types/records';

import type { SceneRoom } from './types';

export interface WallOpening extends Span {
  kind: Opening['kind'];
  bottomM: number;
  topM: number;
}

/** The cosine of 30°. */
const PARALLEL_DOT_PRODUCT = 0.866;

/** Besides its own wall, an opening pierces the next edges of a curve and the second face of a thick inner wall. */
function doesPierceWall(opening: Opening, walls: readonly Wall[], wallIndex: number): boolean {
  if (opening.wallIndex === wallIndex) return true;
  const [ownWall, wall] = [walls[opening.wallIndex], walls[wallIndex]];
  if (!ownWall || !wall || Math.abs(getDotProduct(ownWall.direction, wall.direction)) < PARALLEL_DOT_PRODUCT)
    return false;
  const overhangM = opening.widthM > ownWall.lengthM ? opening.widthM / 2 : 0;
  return getDistanceToSegment(opening, wall) <= Math.max(overhangM, SHARED_WALL_GAP_M);
}

/** The openings that `room` has in its wall `wallIndex`, measured along `wall`, which is in floor coordinates. */
export function projectOpenings(room: SceneRoom, wallIndex: number, wall: Wall): WallOpening[] {
  const walls = getRoomWalls(room);
  return room.openings
    .filter((opening) => doesPierceWall(opening, walls, wallIndex))
    .map((opening) => {
      const centerM = getOffsetAlongSegment(convertToFloorPoint(room, opening), wall);
      const bottomM = opening.kind === 'door' ? 0 : opening.sillHeightM;
      return {
        ...createCenteredSpan(centerM, opening.widthM),
        kind: opening.kind,
        bottomM,
        topM: bottomM + opening.heightM,
      };
    });
}

export function clipOpenings(openings: readonly WallOpening[], span: Span): WallOpening[] {
  return openings.flatMap((opening) => {
    const clippedSpan = intersectSpans(opening, span);
    return clippedSpan ? [{ ...opening, ...clippedSpan }] : [];
  });
}

/**
 * The openings in one wall of `room`, with those of the neighbours behind it, in ascending order.
 * Overlapping openings become one, so a door that both rooms record appears once.
 */
export function getWallOpenings(room: SceneRoom, { wall, sharedSpans }: WallAdjacency<SceneRoom>): WallOpening[] {
  const openings = [
    ...clipOpenings(projectOpenings(room, wall.index, wall), { startM: 0, endM: wall.lengthM }),
    ...sharedSpans.flatMap((span) => clipOpenings(projectOpenings(span.neighbor, span.neighborWall.index, wall), span)),
  ].sort((first, second) => first.startM - second.startM);

  const mergedOpenings: WallOpening[] = [];
  for (const opening of openings) {
    const previous = mergedOpenings.at(-1);
    if (previous && intersectSpans(previous, opening)) {
      previous.endM = Math.max(previous.endM, opening.endM);
      previous.bottomM = Math.min(previous.bottomM, opening.bottomM);
      previous.topM = Math.max(previous.topM, opening.topM);
      if (opening.kind === 'door' || previous.kind === 'passage') previous.kind = opening.kind;
    } else {
      mergedOpenings.push(opening);
    }
  }
  return mergedOpenings;
}
