import { getSkewDegrees, translateRoom } from '@/domain/arrange/snapping';
import {
  convertToFloorPoint,
  getBounds,
  getPlacedPolygon,
  getRoomWalls,
  normalizeDegrees,
  rotatePoint,
  subtractPoints,
  type PlacedRoom,
  type Placement,
} from '@/domain/geometry';
import { findFreePosition } from '@/domain/rooms/placement';
import type { Room } from '@/types/records';

import { isInConflict } from './rescan';

/** The rooms saved from one AR session, which keep their measured positions relative to each other. */
export interface Walk {
  /** The session's origin in floor coordinates. */
  origin: Placement;
  roomIds: string[];
}

export interface WalkPlacement {
  placement: Placement;
  /** The session's origin in floor coordinates after this room. */
  origin: Placement;
  /** False for a room that could not keep its measured position. */
  isInWalk: boolean;
  /** Earlier rooms of the walk that had to move, with their new positions. */
  movedRooms: Room[];
}

function placeFreely(room: PlacedRoom, floorRooms: readonly Room[]): Placement {
  const rotationDeg = normalizeDegrees(-getSkewDegrees(getRoomWalls(room)));
  return { ...findFreePosition({ ...room, rotationDeg }, floorRooms), rotationDeg };
}

/** Finds the position on its floor of a room whose x, y and rotationDeg are in the AR session's coordinates. */
export function placeInWalk(
  room: PlacedRoom & { floor: number },
  walk: Walk | null,
  homeRooms: readonly Room[],
): WalkPlacement {
  const floorRooms = homeRooms.filter((other) => other.floor === room.floor);
  if (!walk) {
    const placement = placeFreely(room, floorRooms);
    const rotationDeg = placement.rotationDeg - room.rotationDeg;
    const origin = { ...subtractPoints(placement, rotatePoint(room, rotationDeg)), rotationDeg };
    return { placement, origin, isInWalk: true, movedRooms: [] };
  }

  const { origin, roomIds } = walk;
  const placement = {
    ...convertToFloorPoint(origin, room),
    rotationDeg: normalizeDegrees(origin.rotationDeg + room.rotationDeg),
  };
  const measured = { ...room, ...placement };
  if (!isInConflict(measured, floorRooms)) return { placement, origin, isInWalk: true, movedRooms: [] };

  // The same space was scanned twice, or tracking drifted.
  const walkRooms = homeRooms.filter(({ id }) => roomIds.includes(id));
  if (
    isInConflict(
      measured,
      floorRooms.filter((other) => walkRooms.includes(other)),
    )
  ) {
    return { placement: placeFreely(room, floorRooms), origin, isInWalk: false, movedRooms: [] };
  }

  // The walk has run into rooms that were there before it, so all of it moves to their right.
  const otherRooms = homeRooms.filter((other) => !walkRooms.includes(other));
  const walkBounds = getBounds([measured, ...walkRooms].flatMap(getPlacedPolygon));
  const offset = { x: getBounds(otherRooms.flatMap(getPlacedPolygon)).maxX - walkBounds.minX, y: 0 };
  return {
    placement: translateRoom(placement, offset),
    origin: translateRoom(origin, offset),
    isInWalk: true,
    movedRooms: walkRooms.map((other) => translateRoom(other, offset)),
  };
}
