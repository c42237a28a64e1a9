import {
  convertToRoomPoint,
  getDistanceToBoundary,
  getMidpoint,
  getPolygonEdges,
  getRoomPolygon,
  getRoomWalls,
  getSegmentLength,
  getSignedArea,
  getTotalLength,
  normalizeDegrees,
  roundPoint,
  roundToMillimetres,
  type Placement,
  type Point,
  type Polygon,
  type Segment,
} from '@/domain/geometry';
import { getRoundedArea, MAX_DIMENSION_M, MAX_OPENING_COUNT, MIN_DIMENSION_M } from '@/domain/rooms/measurements';

import { ScanError, type RoomCapture, type ScannedRoom } from './capture';
import { listInnerParts } from './innerWalls';
import { getConvexHull, getMinimumRectangle, OUTLINE_TOLERANCE_M, type BoundingRectangle } from './outline';
import { attachOpening, removeDuplicateOpenings } from './scannedOpenings';
import { traceOutline } from './traceOutline';

const MAX_WALL_COUNT = 500;
const MIN_WALL_COUNT = 3;
/** Open-plan rooms lack whole walls, so a complete scan can cover little more than half of its outline. */
const MIN_WALL_COVERAGE = 0.4;
/** Shorter walls are measuring artefacts. */
const MIN_WALL_LENGTH_M = 0.15;
const RECTANGLE_TOLERANCE_M = 0.003;

function isFullWall(wall: Segment): boolean {
  return getSegmentLength(wall) >= MIN_WALL_LENGTH_M;
}

function convertSegment<Value extends Segment>(placement: Placement, segment: Value): Value {
  const [start, end] = [convertToRoomPoint(placement, segment.start), convertToRoomPoint(placement, segment.end)];
  return { ...segment, start, end };
}

function assertCount(name: string, count: number, maxCount: number): void {
  if (count > maxCount)
    throw new ScanError('tooComplex', `The capture has ${count} ${name}; the limit is ${maxCount}.`);
}

function assertComplete(capture: RoomCapture, outline: Polygon): void {
  const walls = capture.walls.filter(isFullWall);
  const { widthM, lengthM } = getMinimumRectangle(outline);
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

/**
 * Checks the snapshot of a running scan, whose outline is not final.
 * @throws {ScanError} when the resident has more to scan, or the room is too large.
 */
export function assertReadyToFinish(capture: RoomCapture): void {
  assertComplete(capture, capture.outline ?? getConvexHull(capture.walls.flatMap(({ start, end }) => [start, end])));
}

function getOutline({ outline, walls }: RoomCapture): Polygon {
  if (outline) return outline;
  const traced = traceOutline(walls);
  if (!traced) throw new ScanError('incomplete', 'The capture has no floor, and its walls do not enclose one.');
  // Only the floor gives the shape of a curve: an export without floors also lacks `curve.center`.
  const hasCurvedEdge = walls.some(
    ({ start, end, isCurved }) =>
      isCurved && getDistanceToBoundary(getMidpoint(start, end), traced) < OUTLINE_TOLERANCE_M,
  );
  if (hasCurvedEdge) throw new ScanError('incomplete', 'The capture has a curved outer wall and no floor.');
  return traced;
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

/** @throws {ScanError} when the capture is incomplete or exceeds a limit. */
export function buildScannedRoom(capture: RoomCapture): ScannedRoom {
  assertCount('walls', Math.max(capture.walls.length, capture.outline?.length ?? 0), MAX_WALL_COUNT);
  const outline = getOutline(capture);
  assertComplete(capture, outline);
  const capturedOpenings = removeDuplicateOpenings([...capture.openings, ...capture.passages]);
  assertCount('openings', capturedOpenings.length, MAX_OPENING_COUNT);

  const rectangle = getMinimumRectangle(outline);
  const floorPolygon = createFloorPolygon(outline, rectangle);
  const innerWalls = capture.walls
    .filter((wall) => !wall.isCurved)
    .flatMap((wall) => listInnerParts(convertSegment(rectangle, wall), floorPolygon))
    .filter(isFullWall)
    .map(({ start, end }) => ({ start: roundPoint(start), end: roundPoint(end) }));
  assertCount('walls', Math.max(innerWalls.length, floorPolygon.length), MAX_WALL_COUNT);
  const shape = {
    widthM: roundToMillimetres(rectangle.widthM),
    lengthM: roundToMillimetres(rectangle.lengthM),
    floorPolygon,
    innerWalls,
  };
  const roomWalls = getRoomWalls(shape);
  const openings = capturedOpenings.map((opening) => attachOpening(convertSegment(rectangle, opening), roomWalls));
  const heightM = capture.heightM ?? 0;

  return {
    ...rectangle,
    ...shape,
    heightM: heightM >= MIN_DIMENSION_M && heightM <= MAX_DIMENSION_M ? roundToMillimetres(heightM) : null,
    areaM2: getRoundedArea(shape),
    openings: openings.filter(({ kind }) => kind !== 'passage'),
    passages: openings.filter(({ kind }) => kind === 'passage'),
    objects: capture.objects.map((object) => ({
      ...object,
      ...convertToRoomPoint(rectangle, object),
      rotationDeg: normalizeDegrees(object.rotationDeg - rectangle.rotationDeg),
    })),
    sectionLabels: capture.sectionLabels,
  };
}
