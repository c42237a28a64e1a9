import { getDirectionDegrees, type Point, type Segment } from '@/domain/geometry';

import { buildScannedRoom } from './buildScannedRoom';
import type { CapturedObject, CapturedOpening, RoomCapture, ScannedRoom } from './capture';
import { mergeFloorPolygons } from './outline';
import { validateRoomPlan, type RoomPlanObject, type RoomPlanSurface } from './roomPlanSchema';

export { ScanError } from './capture';

type Entity = RoomPlanSurface | RoomPlanObject;

/** The plan is the world's (x, z). */
function projectPoint(transform: readonly number[], [x, y, z]: readonly [number, number, number]): Point {
  const multiplyRow = (row: number): number =>
    [x, y, z, 1].reduce((sum, value, column) => sum + value * (transform[column * 4 + row] ?? 0), 0);
  return { x: multiplyRow(0), y: multiplyRow(2) };
}

function getSegment({ transform, dimensions: [widthM] }: Entity): Segment {
  return { start: projectPoint(transform, [-widthM / 2, 0, 0]), end: projectPoint(transform, [widthM / 2, 0, 0]) };
}

function getBottomElevation({ transform, dimensions }: Entity): number {
  return (transform[13] ?? 0) - dimensions[1] / 2;
}

function getMedian(values: number[]): number | null {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? null;
}

function readOpening(
  surface: RoomPlanSurface,
  kind: CapturedOpening['kind'],
  floorElevationM: number,
): CapturedOpening {
  return {
    ...getSegment(surface),
    kind,
    heightM: surface.dimensions[1],
    sillHeightM: Math.max(0, getBottomElevation(surface) - floorElevationM),
  };
}

function readObject(object: RoomPlanObject, floorElevationM: number): CapturedObject {
  const [widthM, heightM, depthM] = object.dimensions;
  return {
    ...projectPoint(object.transform, [0, 0, 0]),
    rotationDeg: getDirectionDegrees({ x: object.transform[0] ?? 1, y: object.transform[2] ?? 0 }),
    category: object.category,
    attributes: Object.values(object.attributes).filter((value) => typeof value === 'string'),
    widthM,
    depthM,
    heightM,
    elevationM: getBottomElevation(object) - floorElevationM,
  };
}

/** Reads a CapturedRoom, which may be a snapshot of an unfinished scan. */
export function readRoomPlanCapture(json: unknown): RoomCapture {
  const room = validateRoomPlan(json);
  // The walls give the floor level on every iOS version; `floors` exists from iOS 17.
  const floorElevationM = getMedian(room.walls.map(getBottomElevation)) ?? 0;

  return {
    // A floor's `dimensions` are not the room's size, so only its corners are used.
    outline: mergeFloorPolygons(
      room.floors.map((floor) => floor.polygonCorners.map((corner) => projectPoint(floor.transform, corner))),
    ),
    heightM: getMedian(room.walls.map((wall) => wall.dimensions[1])),
    walls: room.walls.map((wall) => ({ ...getSegment(wall), isCurved: Boolean(wall.curve) })),
    openings: [
      ...room.windows.map((surface) => readOpening(surface, 'window', floorElevationM)),
      ...room.doors.map((surface) => readOpening(surface, 'door', floorElevationM)),
    ],
    passages: room.openings.map((surface) => readOpening(surface, 'passage', floorElevationM)),
    objects: room.objects.map((object) => readObject(object, floorElevationM)),
    sectionLabels: room.sections.map(({ label }) => label),
  };
}

/**
 * Converts RoomPlan's CapturedRoom, as JSON text or a parsed value, to a room.
 * @throws {ScanError} when the input is not one complete room within the app's limits.
 */
export function parseRoomPlan(json: unknown): ScannedRoom {
  return buildScannedRoom(readRoomPlanCapture(json));
}
