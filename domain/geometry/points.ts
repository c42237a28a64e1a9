/** Plan coordinates in metres: x points right and y points down. */
export interface Point {
  x: number;
  y: number;
}

export interface Segment {
  start: Point;
  end: Point;
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

/** Returns `point + direction × distance`. */
export function offsetPoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getSegmentLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

export function getTotalLength(segments: readonly Segment[]): number {
  return segments.reduce((sum, segment) => sum + getSegmentLength(segment), 0);
}

export function roundToMillimetres(lengthM: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(lengthM * 1000) / 1000 + 0;
}

export function roundPoint({ x, y }: Point): Point {
  return { x: roundToMillimetres(x), y: roundToMillimetres(y) };
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The angle of `direction`, clockwise from the x axis in plan view, in [0, 360). */
export function getDirectionDegrees(direction: Point): number {
  return normalizeDegrees((Math.atan2(direction.y, direction.x) * 180) / Math.PI);
}

/** Rotates about the origin, clockwise in plan view. */
export function rotatePoint(point: Point, degrees: number): Point {
  const cosine = Math.cos(convertToRadians(degrees));
  const sine = Math.sin(convertToRadians(degrees));
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** The unit vector from `start` to `end`; the x axis for a segment of zero length. */
export function getSegmentDirection({ start, end }: Segment): Point {
  const length = getDistance(start, end);
  return length === 0 ? { x: 1, y: 0 } : { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

/** The distance of the projection of `point` from `segment.start`, not clamped to the segment. */
export function getOffsetAlongSegment(point: Point, segment: Segment): number {
  return getDotProduct(subtractPoints(point, segment.start), getSegmentDirection(segment));
}

export function getPointAlongSegment(segment: Segment, offsetM: number): Point {
  return offsetPoint(segment.start, getSegmentDirection(segment), offsetM);
}

export function getClosestPointOnSegment(point: Point, segment: Segment): Point {
  const length = getDistance(segment.start, segment.end);
  return getPointAlongSegment(segment, clampNumber(getOffsetAlongSegment(point, segment), 0, length));
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getDistance(point, getClosestPointOnSegment(point, segment));
}

function isUnitFraction(value: number): boolean {
  return value >= -1e-9 && value <= 1 + 1e-9;
}

/** Null for segments that are parallel or do not meet; end points count as meeting. */
export function getSegmentIntersection(first: Segment, second: Segment): Point | null {
  const firstVector = subtractPoints(first.end, first.start);
  const secondVector = subtractPoints(second.end, second.start);
  const denominator = getCrossProduct(firstVector, secondVector);
  if (denominator > -1e-12 && denominator < 1e-12) return null;
  const startOffset = subtractPoints(second.start, first.start);
  const firstFraction = getCrossProduct(startOffset, secondVector) / denominator;
  const secondFraction = getCrossProduct(startOffset, firstVector) / denominator;
  const doSegmentsMeet = isUnitFraction(firstFraction) && isUnitFraction(secondFraction);
  return doSegmentsMeet ? offsetPoint(first.start, firstVector, firstFraction) : null;
}
