import {
  addPoints,
  convertToFloorPoint,
  doBoundsOverlap,
  getBounds,
  getCrossProduct,
  getDirectionDegrees,
  getDistance,
  getDotProduct,
  getPlacedPolygon,
  getPlacedWalls,
  getSegmentDirection,
  normalizeDegrees,
  offsetPoint,
  rotatePoint,
  subtractPoints,
  type PlacedRoom,
  type Placement,
  type Point,
  type Segment,
  type Wall,
} from '@/domain/geometry';

const PARALLEL_DOT_PRODUCT = 0.9999;
/** Two corrections are combined only when their walls are at least 30 degrees apart. */
const MIN_COMBINED_CROSS_PRODUCT = 0.5;
const ORIGIN = { x: 0, y: 0 };

/** The move along `normal` that puts one wall of a room in line with a wall of another. */
export interface Alignment {
  normal: Point;
  distanceM: number;
}

export function getRoomCenter(room: PlacedRoom): Point {
  return convertToFloorPoint(room, { x: room.widthM / 2, y: room.lengthM / 2 });
}

export function translateRoom<Room extends Placement>(room: Room, offset: Point): Room {
  return { ...room, ...addPoints(room, offset) };
}

/** Rotates about the room's centre. */
export function rotateRoom<Room extends PlacedRoom>(room: Room, angleDeg: number): Room {
  const center = getRoomCenter(room);
  const origin = addPoints(center, rotatePoint(subtractPoints(room, center), angleDeg));
  return { ...room, ...origin, rotationDeg: normalizeDegrees(room.rotationDeg + angleDeg) };
}

/** The equivalent angle in [-45, 45), for directions that are alike after a quarter turn. */
function reduceToQuarterTurn(angleDeg: number): number {
  return (normalizeDegrees(angleDeg + 45) % 90) - 45;
}

/** How far the longest wall is from the nearest axis, in [-45, 45). */
export function getSkewDegrees(walls: readonly Segment[]): number {
  const [longest] = [...walls].sort(
    (first, second) => getDistance(second.start, second.end) - getDistance(first.start, first.end),
  );
  return longest ? reduceToQuarterTurn(getDirectionDegrees(getSegmentDirection(longest))) : 0;
}

/** Squares the room with the axes or with one of `references` when it is within `toleranceDeg` of that. */
export function snapRotation<Room extends PlacedRoom>(
  room: Room,
  references: readonly PlacedRoom[],
  toleranceDeg: number,
): Room {
  const skewDeg = getSkewDegrees(getPlacedWalls(room));
  const [correctionDeg] = [0, ...references.map((reference) => getSkewDegrees(getPlacedWalls(reference)))]
    .map((referenceDeg) => reduceToQuarterTurn(referenceDeg - skewDeg))
    .filter((angleDeg) => Math.abs(angleDeg) <= toleranceDeg)
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  return correctionDeg ? rotateRoom(room, correctionDeg) : room;
}

function listOuterWalls(room: PlacedRoom): Wall[] {
  return getPlacedWalls(room).filter((wall) => !wall.isInner);
}

/** The alignments of at most `maxDistanceM` with rooms that are at most that far away, shortest first. */
export function listAlignments(room: PlacedRoom, references: readonly PlacedRoom[], maxDistanceM: number): Alignment[] {
  const bounds = getBounds(getPlacedPolygon(room));
  const referenceWalls = references
    .filter((reference) => doBoundsOverlap(bounds, getBounds(getPlacedPolygon(reference)), maxDistanceM))
    .flatMap(listOuterWalls);
  return listOuterWalls(room)
    .flatMap(({ start, normal }) =>
      referenceWalls
        .filter((wall) => Math.abs(getDotProduct(normal, wall.normal)) > PARALLEL_DOT_PRODUCT)
        .map((wall) => ({ normal, distanceM: getDotProduct(subtractPoints(wall.start, start), normal) })),
    )
    .filter(({ distanceM }) => Math.abs(distanceM) <= maxDistanceM)
    .sort((first, second) => Math.abs(first.distanceM) - Math.abs(second.distanceM));
}

export function getAlignmentOffset({ normal, distanceM }: Alignment): Point {
  return offsetPoint(ORIGIN, normal, distanceM);
}

/** The one offset that satisfies both alignments, or null when their walls are nearly parallel. */
export function combineAlignments(first: Alignment, second: Alignment): Point | null {
  const determinant = getCrossProduct(first.normal, second.normal);
  if (Math.abs(determinant) < MIN_COMBINED_CROSS_PRODUCT) return null;
  return {
    x: (first.distanceM * second.normal.y - second.distanceM * first.normal.y) / determinant,
    y: (second.distanceM * first.normal.x - first.distanceM * second.normal.x) / determinant,
  };
}

/** Pulls the room's walls into line with nearby walls of `references`, in up to two directions. */
export function snapPosition<Room extends PlacedRoom>(
  room: Room,
  references: readonly PlacedRoom[],
  toleranceM: number,
): Room {
  const [nearest, ...others] = listAlignments(room, references, toleranceM);
  if (!nearest) return room;
  const combinedOffset = others.map((other) => combineAlignments(nearest, other)).find((offset) => offset !== null);
  return translateRoom(room, combinedOffset ?? getAlignmentOffset(nearest));
}
