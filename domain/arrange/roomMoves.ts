import {
  doPolygonsOverlap,
  getDistance,
  getDotProduct,
  getPlacedPolygon,
  offsetPoint,
  subtractPoints,
  type PlacedRoom,
  type Placement,
  type Point,
} from '@/domain/geometry';
import { roundToDecimals } from '@/domain/numbers';
import { findNearestFreePosition } from '@/domain/rooms/placement';

import {
  combineAlignments,
  getAlignmentOffset,
  listAlignments,
  rotateRoom,
  snapPosition,
  snapRotation,
  translateRoom,
} from './snapping';

const NUDGE_DISTANCE_M = 0.25;
/** Half of the smallest turn that a button makes, so that the buttons can square any room. */
const SNAP_ANGLE_DEG = 7.5;
/** Bounds the search for a free position, whose candidates are pairs of alignments. */
const MAX_ALIGNMENT_COUNT = 24;
const MIN_PROGRESS_M = 0.005;

export interface Surroundings {
  /** The other rooms of the floor, which a room may touch but not overlap. */
  neighbors: readonly PlacedRoom[];
  /** The rooms of the floor below, which only attract. */
  guides: readonly PlacedRoom[];
}

/** To a tenth of a millimetre and a thousandth of a degree, which removes floating-point residue. */
export function getPlacement({ x, y, rotationDeg }: Placement): Placement {
  return { x: roundToDecimals(x, 4), y: roundToDecimals(y, 4), rotationDeg: roundToDecimals(rotationDeg, 3) % 360 };
}

export function isOverlapping(room: PlacedRoom, neighbors: readonly PlacedRoom[]): boolean {
  const polygon = getPlacedPolygon(room);
  return neighbors.some((neighbor) => doPolygonsOverlap(polygon, getPlacedPolygon(neighbor)));
}

export function snapRoom<Room extends PlacedRoom>(
  room: Room,
  { neighbors, guides }: Surroundings,
  toleranceM: number,
): Room {
  const references = [...neighbors, ...guides];
  return snapPosition(snapRotation(room, references, SNAP_ANGLE_DEG), references, toleranceM);
}

function listContactOffsets(room: PlacedRoom, neighbors: readonly PlacedRoom[]): Point[] {
  const alignments = listAlignments(room, neighbors, Math.max(room.widthM, room.lengthM))
    .filter(
      (alignment, index, all) =>
        !all
          .slice(0, index)
          .some(
            (earlier) =>
              Math.abs(getDotProduct(earlier.normal, alignment.normal)) > 0.5 &&
              getDistance(getAlignmentOffset(earlier), getAlignmentOffset(alignment)) < MIN_PROGRESS_M,
          ),
    )
    .slice(0, MAX_ALIGNMENT_COUNT);
  return alignments.flatMap((alignment, index) => [
    getAlignmentOffset(alignment),
    ...alignments.slice(index + 1).flatMap((other) => combineAlignments(alignment, other) ?? []),
  ]);
}

/** The room itself if it overlaps no neighbour, otherwise the room at the nearest position where it touches one. */
export function resolveOverlap<Room extends PlacedRoom>(room: Room, neighbors: readonly PlacedRoom[]): Room {
  if (!isOverlapping(room, neighbors)) return room;
  // This position clears the neighbours' bounds, so it is free at any rotation.
  const fallback = { ...room, ...findNearestFreePosition(room, neighbors) };
  const contact = listContactOffsets(room, neighbors)
    .map((offset) => translateRoom(room, offset))
    .filter((candidate) => getDistance(candidate, room) < getDistance(fallback, room))
    .sort((first, second) => getDistance(first, room) - getDistance(second, room))
    .find((candidate) => !isOverlapping(candidate, neighbors));
  return contact ?? fallback;
}

export function turnRoom<Room extends PlacedRoom>(room: Room, angleDeg: number, surroundings: Surroundings): Room {
  return resolveOverlap(snapRoom(rotateRoom(room, angleDeg), surroundings, NUDGE_DISTANCE_M), surroundings.neighbors);
}

/** One step along the unit vector `direction`, or less to stop at a wall. Null when a neighbour blocks the way. */
export function nudgeRoom<Room extends PlacedRoom>(
  room: Room,
  direction: Point,
  { neighbors, guides }: Surroundings,
): Room | null {
  const stopDistancesM = listAlignments(room, [...neighbors, ...guides], NUDGE_DISTANCE_M)
    .map(({ normal, distanceM }) => distanceM / getDotProduct(normal, direction))
    .filter((distanceM) => distanceM > MIN_PROGRESS_M);
  const moved = { ...room, ...offsetPoint(room, direction, Math.min(NUDGE_DISTANCE_M, ...stopDistancesM)) };
  return isOverlapping(moved, neighbors) ? null : moved;
}

/** Moves along the unit vector `direction` to the first free position beyond the neighbours that block the way. */
export function moveRoomPast<Room extends PlacedRoom>(
  room: Room,
  direction: Point,
  neighbors: readonly PlacedRoom[],
): Room {
  let moved = room;
  do {
    moved = { ...moved, ...offsetPoint(moved, direction, NUDGE_DISTANCE_M) };
  } while (isOverlapping(moved, neighbors));
  const snapped = snapPosition(moved, neighbors, NUDGE_DISTANCE_M);
  const isAhead = getDotProduct(subtractPoints(snapped, room), direction) > MIN_PROGRESS_M;
  return isAhead && !isOverlapping(snapped, neighbors) ? snapped : moved;
}
