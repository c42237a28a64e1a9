import {
  getClosestPointOnSegment,
  getCrossProduct,
  getDistance,
  getDistanceToSegment,
  getDotProduct,
  getSegmentDirection,
  offsetPoint,
  subtractPoints,
  type Point,
  type Segment,
} from '@/domain/geometry';

/** Points that are closer than this are one corner. */
export const JOINT_DISTANCE_M = 0.02;
const MAX_EXTENSION_M = 1;
/** A gap up to this length is bridged at any angle. */
const MAX_OBLIQUE_GAP_M = 0.3;
/** The sine of 2.5°. */
const ALIGNMENT_TOLERANCE = 0.044;

/** The end of a wall that touches no other wall. */
interface LooseEnd {
  point: Point;
  wall: Segment;
}

interface Link {
  ends: LooseEnd[];
  segments: Segment[];
  lengthM: number;
}

function listLooseEnds(walls: readonly Segment[]): LooseEnd[] {
  return walls
    .flatMap((wall) => [wall.start, wall.end].map((point) => ({ point, wall })))
    .filter(({ point, wall }) =>
      walls.every((other) => other === wall || getDistanceToSegment(point, other) >= JOINT_DISTANCE_M),
    );
}

/** Extends the loose end and `other` to the point where their lines meet. */
function findCornerLink(looseEnd: LooseEnd, other: Segment): Link | null {
  const { point, wall } = looseEnd;
  const [direction, otherDirection] = [getSegmentDirection(wall), getSegmentDirection(other)];
  const sine = getCrossProduct(direction, otherDirection);
  if (Math.abs(sine) < ALIGNMENT_TOLERANCE) return null;
  const corner = offsetPoint(
    point,
    direction,
    getCrossProduct(subtractPoints(other.start, point), otherDirection) / sine,
  );
  const isAtOppositeEnd = [wall.start, wall.end].some((end) => getDistance(end, corner) < getDistance(point, corner));
  const segments = [point, getClosestPointOnSegment(corner, other)].map((start) => ({ start, end: corner }));
  const extensionsM = segments.map(({ start, end }) => getDistance(start, end));
  if (isAtOppositeEnd || Math.max(...extensionsM) > MAX_EXTENSION_M) return null;
  return { ends: [looseEnd], segments, lengthM: Math.hypot(...extensionsM) };
}

function isParallelOrPerpendicular(first: Segment, second: Segment): boolean {
  const directions = [getSegmentDirection(first), getSegmentDirection(second)] as const;
  return [getCrossProduct(...directions), getDotProduct(...directions)].some(
    (value) => Math.abs(value) < ALIGNMENT_TOLERANCE,
  );
}

/** One missing wall. An oblique gap may hide a corner, whose position is unknown, so it stays open. */
function findBridgeLink(first: LooseEnd, second: LooseEnd): Link | null {
  const bridge = { start: first.point, end: second.point };
  const lengthM = getDistance(first.point, second.point);
  const isSquare = [first, second].every(({ wall }) => isParallelOrPerpendicular(wall, bridge));
  if (first.wall === second.wall || (!isSquare && lengthM > MAX_OBLIQUE_GAP_M)) return null;
  // The added length ranks a corner above the bridge that would cut it off.
  return { ends: [first, second], segments: [bridge], lengthM: lengthM + MAX_OBLIQUE_GAP_M };
}

/** The segments that close the gaps between `walls`: for each loose end, its shortest link. */
export function linkWalls(walls: readonly Segment[]): Segment[] {
  const looseEnds = listLooseEnds(walls);
  const links = looseEnds
    .flatMap((looseEnd, index) => [
      ...walls.flatMap((wall) => findCornerLink(looseEnd, wall) ?? []),
      ...looseEnds.slice(index + 1).flatMap((other) => findBridgeLink(looseEnd, other) ?? []),
    ])
    .sort((first, second) => first.lengthM - second.lengthM);

  const linkedEnds = new Set<LooseEnd>();
  const segments: Segment[] = [];
  for (const link of links) {
    if (link.ends.some((end) => linkedEnds.has(end))) continue;
    link.ends.forEach((end) => linkedEnds.add(end));
    segments.push(...link.segments);
  }
  return segments;
}
