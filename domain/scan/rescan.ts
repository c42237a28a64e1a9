import { resolveOverlap } from '@/domain/arrange/roomMoves';
import {
  getDistance,
  getOverlapArea,
  getPlacedPolygon,
  getRoomArea,
  getRoomPolygon,
  normalizeDegrees,
  roundPoint,
  WALL_THICKNESS_M,
  type PlacedRoom,
  type Point,
} from '@/domain/geometry';
import type { Room } from '@/types/records';

import type { ScannedOpening, ScannedRoom } from './capture';

const MAX_OPENING_DISTANCE_M = 2;
/** In m² of outline mismatch for each metre between an opening and its former position. */
const OPENING_DISTANCE_COST = 0.25;

/** Turns the room's own coordinates a quarter turn clockwise. The corners shift by one, so a rectangle keeps its order. */
function turnCoordinates(room: ScannedRoom): ScannedRoom {
  const turnPoint = ({ x, y }: Point): Point => roundPoint({ x: room.lengthM - y, y: x });
  const corners = room.floorPolygon.map(turnPoint);
  const turnOpening = (opening: ScannedOpening): ScannedOpening => ({
    ...opening,
    ...turnPoint(opening),
    wallIndex: opening.wallIndex < corners.length ? (opening.wallIndex + 1) % corners.length : opening.wallIndex,
  });
  return {
    ...room,
    widthM: room.lengthM,
    lengthM: room.widthM,
    floorPolygon: [...corners.slice(-1), ...corners.slice(0, -1)],
    innerWalls: room.innerWalls.map(({ start, end }) => ({ start: turnPoint(start), end: turnPoint(end) })),
    openings: room.openings.map(turnOpening),
    passages: room.passages.map(turnOpening),
    objects: room.objects.map((object) => ({
      ...object,
      ...turnPoint(object),
      rotationDeg: normalizeDegrees(object.rotationDeg + 90),
    })),
  };
}

function getMismatch(scanned: ScannedRoom, room: Room): number {
  const uncoveredAreaM2 = getRoomArea(room) - getOverlapArea(scanned.floorPolygon, getRoomPolygon(room));
  const openingDistancesM = room.openings.map((former) =>
    Math.min(
      MAX_OPENING_DISTANCE_M,
      ...[...scanned.openings, ...scanned.passages]
        .filter(({ kind }) => kind === former.kind)
        .map((opening) => getDistance(opening, former)),
    ),
  );
  return openingDistancesM.reduce((sum, distanceM) => sum + distanceM * OPENING_DISTANCE_COST, uncoveredAreaM2);
}

/** A scan has no compass direction, so it takes the quarter turn that best matches the room that it replaces. */
export function alignWithRoom(scanned: ScannedRoom, room: Room): ScannedRoom {
  let best = scanned;
  let turned = scanned;
  for (let turnCount = 1; turnCount < 4; turnCount += 1) {
    turned = turnCoordinates(turned);
    if (getMismatch(turned, room) < getMismatch(best, room)) best = turned;
  }
  return best;
}

/** Measured rooms may overlap by about a wall's thickness; more than that is a conflict. */
export function isInConflict(room: PlacedRoom, neighbors: readonly PlacedRoom[]): boolean {
  const toleranceM2 = WALL_THICKNESS_M * Math.max(room.widthM, room.lengthM);
  return neighbors.some((neighbor) => getOverlapArea(getPlacedPolygon(room), getPlacedPolygon(neighbor)) > toleranceM2);
}

/** The rescanned room stays where it was unless it has grown into a neighbour. */
export function placeRescannedRoom<Rescanned extends PlacedRoom>(
  room: Rescanned,
  neighbors: readonly PlacedRoom[],
): Rescanned {
  return isInConflict(room, neighbors) ? resolveOverlap(room, neighbors) : room;
}
