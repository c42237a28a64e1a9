import {
  getDotProduct,
  getInteriorPoint,
  getPointAlongSegment,
  getRoomPolygon,
  getRoomWalls,
  getSpanCenter,
  getSpanLength,
  getWallAdjacency,
  offsetPoint,
  rotatePoint,
  WALL_THICKNESS_M,
  type Span,
  type Wall,
} from '@/domain/geometry';
import { DEFAULT_ANGLES, getViewerDirection } from '@/domain/scene/camera';
import { getRotationAgainstWall } from '@/domain/scene/fixturePlacement';
import type { SceneRoom } from '@/domain/scene/types';
import { getWallOpenings } from '@/domain/scene/wallOpenings';

import {
  createPositionConstraint,
  doFootprintsOverlap,
  fitItemInRoom,
  isItemInsideRoom,
  type Footprint,
} from './placement';

export type ItemSize = Pick<Footprint, 'widthM' | 'depthM'>;

export const WALL_FACE_M = WALL_THICKNESS_M / 2;
const DOOR_CLEARANCE_M = 0.8;
const WINDOW_CLEARANCE_M = 0.3;
const SEARCH_STEP_M = 0.1;
const MAXIMUM_STEP_COUNT = 40;
const SEARCH_RADII_M = [0, 0.4, 0.8, 1.2, 1.8, 2.5];

/** The rectangle in front of `span` of `wall`, from `startDepthM` off the wall's centre line. */
export function createWallFootprint(wall: Wall, span: Span, depthM: number, startDepthM = WALL_FACE_M): Footprint {
  const center = offsetPoint(getPointAlongSegment(wall, getSpanCenter(span)), wall.normal, -startDepthM - depthM / 2);
  return { ...center, widthM: getSpanLength(span), depthM, rotationDeg: getRotationAgainstWall(wall) };
}

/** The floor that an object of `heightM` leaves clear: before each opening that it would cover. */
export function getOpeningZones(room: SceneRoom, neighborRooms: readonly SceneRoom[], heightM: number): Footprint[] {
  const adjacencies = getWallAdjacency(
    room,
    neighborRooms.filter(({ id }) => id !== room.id),
  );
  return getRoomWalls(room).flatMap((wall) => {
    const adjacency = adjacencies[wall.index];
    return (adjacency ? getWallOpenings(room, adjacency) : [])
      .filter((opening) => opening.bottomM < heightM - 0.11)
      .map((opening) => {
        const clearanceM = opening.kind === 'window' ? WINDOW_CLEARANCE_M : DOOR_CLEARANCE_M;
        return wall.isInner
          ? createWallFootprint(wall, opening, 2 * clearanceM, -clearanceM)
          : createWallFootprint(wall, opening, clearanceM, 0);
      });
  });
}

export function isFootprintFree(footprint: Footprint, room: SceneRoom, obstacles: readonly Footprint[]): boolean {
  return !obstacles.some((obstacle) => doFootprintsOverlap(footprint, obstacle)) && isItemInsideRoom(footprint, room);
}

/** The room's edges in room coordinates, starting with those that the default camera sees from the front. */
export function getWallsByVisibility(room: SceneRoom): Wall[] {
  const viewerDirection = rotatePoint(getViewerDirection(DEFAULT_ANGLES), -room.rotationDeg);
  return getRoomWalls(room)
    .filter((wall) => !wall.isInner)
    .sort(
      (first, second) => getDotProduct(first.normal, viewerDirection) - getDotProduct(second.normal, viewerDirection),
    );
}

/** A free position with the object's back to a wall, as near to the middle of the wall, or to a corner, as possible. */
export function findWallPosition(
  size: ItemSize,
  room: SceneRoom,
  obstacles: readonly Footprint[],
  alignment: 'middle' | 'corner',
  isUsable: (footprint: Footprint) => boolean = () => true,
): Footprint | null {
  for (const wall of getWallsByVisibility(room)) {
    const slackM = wall.lengthM - 2 * WALL_FACE_M - size.widthM;
    if (slackM < -2 * WALL_FACE_M) continue;
    const stepCount = 2 * Math.min(MAXIMUM_STEP_COUNT, Math.max(1, Math.ceil(slackM / SEARCH_STEP_M / 2)));
    const fractions = Array.from({ length: stepCount + 1 }, (_, step) => step / stepCount);
    fractions.sort(
      (first, second) => (Math.abs(first - 0.5) - Math.abs(second - 0.5)) * (alignment === 'middle' ? 1 : -1),
    );
    for (const fraction of fractions) {
      const startM = WALL_FACE_M + slackM * (slackM < 0 ? 0.5 : fraction);
      const footprint = {
        ...createWallFootprint(wall, { startM, endM: startM + size.widthM }, size.depthM),
        widthM: size.widthM,
      };
      if (isFootprintFree(footprint, room, obstacles) && isUsable(footprint)) return footprint;
    }
  }
  return null;
}

/** A position near the middle of the room, free of `obstacles` if there is one. Null when the object cannot fit. */
export function findOpenPosition(size: ItemSize, room: SceneRoom, obstacles: readonly Footprint[]): Footprint | null {
  const center = getInteriorPoint(getRoomPolygon(room));
  const rotationsDeg = new Set([0, 90, ...getRoomWalls(room).map(getRotationAgainstWall)]);
  const fittingFootprint = [...rotationsDeg]
    .map((rotationDeg) => ({ ...center, widthM: size.widthM, depthM: size.depthM, rotationDeg }))
    .find((footprint) => fitItemInRoom(footprint, room));
  const constrainPosition = fittingFootprint && createPositionConstraint(fittingFootprint, room);
  if (!fittingFootprint || !constrainPosition) return null;

  const candidates = SEARCH_RADII_M.flatMap((radiusM) =>
    [0, 180, 90, 270, 45, 225, 135, 315].map((degrees) => ({
      ...fittingFootprint,
      ...constrainPosition(offsetPoint(center, rotatePoint({ x: 1, y: 0 }, degrees), radiusM)),
    })),
  );
  return candidates.find((candidate) => isFootprintFree(candidate, room, obstacles)) ?? candidates[0] ?? null;
}
