import {
  clampNumber,
  convertToRoomPoint,
  getDistance,
  getDistanceToBoundary,
  getDistanceToSegment,
  getMidpoint,
  getOffsetAlongSegment,
  getPointAlongSegment,
  getPolygonEdges,
  getRoomPolygon,
  getRoomWalls,
  getSignedArea,
  isPointInPolygon,
  normalizeDegrees,
  subtractSpans,
  type Placement,
  type Point,
  type Polygon,
  type Segment,
  type Wall,
} from '@/domain/geometry';
import { getRoundedArea, MAX_DIMENSION_M, MAX_OPENING_COUNT, MIN_DIMENSION_M } from '@/domain/rooms/measurements';

import { ScanError, type CapturedOpening, type RoomCapture, type ScannedOpening, type ScannedRoom } from './capture';
import { getMinimumRectangle, traceOutline, type BoundingRectangle } from './outline';

const MAX_WALL_COUNT = 500;
const MIN_WALL_COUNT = 3;
/** Open-plan rooms lack whole walls, so a complete scan can cover little more than half of its outline. */
const MIN_WALL_COVERAGE = 0.4;
/** Shorter walls are measuring artefacts. */
const MIN_WALL_LENGTH_M = 0.15;
const MIN_OPENING_SIZE_M = 0.1;
/** RoomPlan's floor can be a degree out of line with its walls. */
const OUTLINE_TOLERANCE_M = 0.2;
const RECTANGLE_TOLERANCE_M = 0.003;

function roundToMillimetres(lengthM: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(lengthM * 1000) / 1000 + 0;
}

export function roundPoint({ x, y }: Point): Point {
  return { x: roundToMillimetres(x), y: roundToMillimetres(y) };
}

function getLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

function getTotalLength(segments: readonly Segment[]): number {
  return segments.reduce((sum, segment) => sum + getLength(segment), 0);
}

function convertSegment<Value extends Segment>(placement: Placement, segment: Value): Value {
  const [start, end] = [convertToRoomPoint(placement, segment.start), convertToRoomPoint(placement, segment.end)];
  return { ...segment, start, end };
}

function assertWithinLimits({ walls, outline, openings }: RoomCapture): void {
  const wallCount = Math.max(walls.length, outline?.length ?? 0);
  if (wallCount > MAX_WALL_COUNT) {
    throw new ScanError('tooComplex', `The capture has ${wallCount} walls; the limit is ${MAX_WALL_COUNT}.`);
  }
  if (openings.length > MAX_OPENING_COUNT) {
    throw new ScanError(
      'tooComplex',
      `The capture has ${openings.length} openings; the limit is ${MAX_OPENING_COUNT}.`,
    );
  }
}

function assertComplete(walls: readonly Segment[], outline: Polygon, { widthM, lengthM }: BoundingRectangle): void {
  if (walls.length < MIN_WALL_COUNT) {
    throw new ScanError('incomplete', `The capture has ${walls.length} walls; a room needs ${MIN_WALL_COUNT}.`);
  }
  if (outline.length < 3 || widthM < MIN_DIMENSION_M) {
    throw new ScanError('incomplete', `widthM is ${widthM.toFixed(2)}; the minimum is ${MIN_DIMENSION_M}.`);
  }
  if (lengthM > MAX_DIMENSION_M) {
    throw new ScanError('tooLarge', `lengthM is ${lengthM.toFixed(2)}; the maximum is ${MAX_DIMENSION_M}.`);
  }
  const coverage = getTotalLength(walls) / getTotalLength(getPolygonEdges(outline));
  if (coverage < MIN_WALL_COVERAGE) {
    throw new ScanError(
      'incomplete',
      `The wall coverage is ${coverage.toFixed(2)}; the minimum is ${MIN_WALL_COVERAGE}.`,
    );
  }
}

/** Clockwise, in room coordinates. A rectangle gets the corners of a room that was added by hand. */
function createFloorPolygon(outline: Polygon, rectangle: BoundingRectangle): Point[] {
  const polygon = outline.map((corner) => convertToRoomPoint(rectangle, corner));
  const rectanglePolygon = getRoomPolygon(rectangle);
  const isRectangle =
    polygon.every((corner) => getDistanceToBoundary(corner, rectanglePolygon) < RECTANGLE_TOLERANCE_M) &&
    rectanglePolygon.every((corner) => getDistanceToBoundary(corner, polygon) < RECTANGLE_TOLERANCE_M);
  if (isRectangle) return rectanglePolygon.map(roundPoint);
  return (getSignedArea(polygon) > 0 ? polygon : polygon.reverse()).map(roundPoint);
}

function isInnerWall({ start, end }: Segment, floorPolygon: Polygon): boolean {
  const midpoint = getMidpoint(start, end);
  return (
    isPointInPolygon(midpoint, floorPolygon) &&
    [start, midpoint, end].some((point) => getDistanceToBoundary(point, floorPolygon) > OUTLINE_TOLERANCE_M)
  );
}

function getSeparation({ start, end }: Segment, wall: Segment): number {
  return getDistanceToSegment(start, wall) + getDistanceToSegment(end, wall);
}

function cutPassages(wall: Segment, passages: readonly Segment[]): Segment[] {
  const gaps = passages
    .filter((passage) => getSeparation(passage, wall) < OUTLINE_TOLERANCE_M)
    .map(({ start, end }) => [getOffsetAlongSegment(start, wall), getOffsetAlongSegment(end, wall)])
    .map((offsets) => ({ startM: Math.min(...offsets), endM: Math.max(...offsets) }));
  return subtractSpans({ startM: 0, endM: getLength(wall) }, gaps)
    .map(({ startM, endM }) => ({
      start: roundPoint(getPointAlongSegment(wall, startM)),
      end: roundPoint(getPointAlongSegment(wall, endM)),
    }))
    .filter((part) => getLength(part) >= MIN_WALL_LENGTH_M);
}

/** Uses the nearest wall: `parentIdentifier` names a RoomPlan wall, which need not be an edge of the outline. */
function attachOpening(opening: CapturedOpening, walls: readonly Wall[]): ScannedOpening {
  const wall = walls.reduce((best, next) =>
    getSeparation(opening, next) < getSeparation(opening, best) ? next : best,
  );
  const widthM = Math.min(Math.max(getLength(opening), MIN_OPENING_SIZE_M), wall.lengthM);
  const offsetM = getOffsetAlongSegment(getMidpoint(opening.start, opening.end), wall);
  return {
    ...roundPoint(getPointAlongSegment(wall, clampNumber(offsetM, widthM / 2, wall.lengthM - widthM / 2))),
    kind: opening.kind,
    widthM: roundToMillimetres(widthM),
    heightM: roundToMillimetres(clampNumber(opening.heightM, MIN_OPENING_SIZE_M, MAX_DIMENSION_M)),
    sillHeightM: opening.kind === 'door' ? 0 : roundToMillimetres(Math.min(opening.sillHeightM, MAX_DIMENSION_M)),
    wallIndex: wall.index,
  };
}

/** @throws {ScanError} when the capture is incomplete or exceeds a limit. */
export function buildScannedRoom(capture: RoomCapture): ScannedRoom {
  assertWithinLimits(capture);
  const walls = capture.walls.filter((wall) => getLength(wall) >= MIN_WALL_LENGTH_M);
  const outline = capture.outline ?? traceOutline(walls);
  const rectangle = getMinimumRectangle(outline);
  assertComplete(walls, outline, rectangle);

  const floorPolygon = createFloorPolygon(outline, rectangle);
  const passages = capture.passages.map((passage) => convertSegment(rectangle, passage));
  const innerWalls = walls
    .map((wall) => convertSegment(rectangle, wall))
    .filter((wall) => !wall.isCurved && isInnerWall(wall, floorPolygon))
    .flatMap((wall) => cutPassages(wall, passages));
  const shape = {
    widthM: roundToMillimetres(rectangle.widthM),
    lengthM: roundToMillimetres(rectangle.lengthM),
    floorPolygon,
    innerWalls,
  };
  const roomWalls = getRoomWalls(shape);
  const heightM = capture.heightM ?? 0;

  return {
    ...rectangle,
    ...shape,
    heightM: heightM >= MIN_DIMENSION_M && heightM <= MAX_DIMENSION_M ? roundToMillimetres(heightM) : null,
    areaM2: getRoundedArea(shape),
    openings: capture.openings.map((opening) => attachOpening(convertSegment(rectangle, opening), roomWalls)),
    objects: capture.objects.map((object) => ({
      ...object,
      ...convertToRoomPoint(rectangle, object),
      rotationDeg: normalizeDegrees(object.rotationDeg - rectangle.rotationDeg),
    })),
    sectionLabels: capture.sectionLabels,
  };
}
