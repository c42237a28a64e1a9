import {
  getCrossProduct,
  getDistance,
  getOffsetAlongSegment,
  getPolygonEdges,
  subtractPoints,
  type Point,
  type Segment,
} from '@/domain/geometry';
import type { OpeningKind } from '@/domain/rooms/openings';

import type { Aim, Vector3 } from './aim';
import { EMPTY_CAPTURE, type CapturedOpening, type RoomCapture } from './capture';
import { doSegmentsCross, hasCrossingEdges } from './outline';

interface WallPoint {
  wallIndex: number;
  point: Point;
  heightM: number;
}

export type MarkingStep =
  | { name: 'corners' }
  | { name: 'ceiling' }
  | { name: 'openings' }
  | { name: 'openingStart'; kind: OpeningKind }
  | { name: 'openingEnd'; kind: OpeningKind; start: WallPoint };

/** What the resident has marked on Android, where ARCore recognises no walls, windows or doors. */
export interface RoomMarks {
  step: MarkingStep;
  corners: Point[];
  heightM: number | null;
  openings: CapturedOpening[];
}

export type MarkRefusal =
  | 'noSurface'
  | 'noFloor'
  | 'cornerTooClose'
  | 'wallsCross'
  | 'tooFewCorners'
  | 'noWall'
  | 'ceilingTooLow'
  | 'differentWall'
  | 'openingTooSmall';

export type MarkResult = { marks: RoomMarks } | { refusal: MarkRefusal };

export const EMPTY_MARKS: RoomMarks = { step: { name: 'corners' }, corners: [], heightM: null, openings: [] };

const MIN_CORNER_DISTANCE_M = 0.2;
const MIN_CEILING_HEIGHT_M = 1.5;
const MIN_OPENING_SIZE_M = 0.2;

function projectVector({ x, z }: Vector3): Point {
  return { x, y: z };
}

function getMarkedWalls({ step, corners }: RoomMarks): Segment[] {
  const edges = getPolygonEdges(corners);
  return step.name === 'corners' ? edges.slice(0, -1) : edges;
}

/** Intersects the ray with the marked walls, because depth passes through glass and open doorways. */
function findWallPoint(marks: RoomMarks, { origin, direction }: Aim, floorElevationM: number): WallPoint | undefined {
  const intersections = getMarkedWalls(marks).flatMap((wall, wallIndex) => {
    const along = subtractPoints(wall.end, wall.start);
    const distanceM =
      getCrossProduct(subtractPoints(wall.start, projectVector(origin)), along) /
      getCrossProduct(projectVector(direction), along);
    const point = { x: origin.x + direction.x * distanceM, y: origin.z + direction.z * distanceM };
    const offsetM = getOffsetAlongSegment(point, wall);
    const isOnWall = distanceM > 0 && offsetM >= 0 && offsetM <= getDistance(wall.start, wall.end);
    const heightM = origin.y + direction.y * distanceM - floorElevationM;
    return isOnWall ? [{ wallIndex, point, heightM, distanceM }] : [];
  });
  return intersections.sort((first, second) => first.distanceM - second.distanceM)[0];
}

export function closeOutline(marks: RoomMarks): MarkResult {
  if (marks.corners.length < 3) return { refusal: 'tooFewCorners' };
  if (hasCrossingEdges(marks.corners)) return { refusal: 'wallsCross' };
  return { marks: { ...marks, step: { name: 'ceiling' } } };
}

/** A corner can be marked at any height, so furniture in front of it does not matter. */
function markCorner(marks: RoomMarks, { hit }: Aim): MarkResult {
  if (!hit) return { refusal: 'noSurface' };
  const corner = projectVector(hit);
  const nearIndex = marks.corners.findIndex((other) => getDistance(corner, other) < MIN_CORNER_DISTANCE_M);
  if (nearIndex === 0 && marks.corners.length >= 3) return closeOutline(marks);
  if (nearIndex >= 0) return { refusal: 'cornerTooClose' };

  const newWall = { start: marks.corners.at(-1) ?? corner, end: corner };
  if (getMarkedWalls(marks).some((wall) => doSegmentsCross(wall, newWall))) return { refusal: 'wallsCross' };
  return { marks: { ...marks, corners: [...marks.corners, corner] } };
}

function completeOpening(marks: RoomMarks, kind: OpeningKind, start: WallPoint, end: WallPoint): MarkResult {
  if (start.wallIndex !== end.wallIndex) return { refusal: 'differentWall' };
  const sillHeightM = kind === 'door' ? 0 : Math.max(0, Math.min(start.heightM, end.heightM));
  const heightM = Math.max(start.heightM, end.heightM) - sillHeightM;
  if (Math.min(heightM, getDistance(start.point, end.point)) < MIN_OPENING_SIZE_M) {
    return { refusal: 'openingTooSmall' };
  }
  const opening = { kind, start: start.point, end: end.point, heightM, sillHeightM };
  return { marks: { ...marks, step: { name: 'openings' }, openings: [...marks.openings, opening] } };
}

/** Applies a press of the mark button to the current step. `aim` is null while tracking is paused. */
export function addMark(marks: RoomMarks, aim: Aim | null): MarkResult {
  const { step } = marks;
  if (!aim) return { refusal: 'noSurface' };
  if (step.name === 'corners') return markCorner(marks, aim);
  if (aim.floorElevationM === undefined) return { refusal: 'noFloor' };
  const wallPoint = findWallPoint(marks, aim, aim.floorElevationM);
  if (!wallPoint) return { refusal: 'noWall' };

  switch (step.name) {
    case 'ceiling':
      if (wallPoint.heightM < MIN_CEILING_HEIGHT_M) return { refusal: 'ceilingTooLow' };
      return { marks: { ...marks, step: { name: 'openings' }, heightM: wallPoint.heightM } };
    case 'openingStart':
      return { marks: { ...marks, step: { name: 'openingEnd', kind: step.kind, start: wallPoint } } };
    case 'openingEnd':
      return completeOpening(marks, step.kind, step.start, wallPoint);
    case 'openings':
      return { marks };
  }
}

export function convertMarksToCapture(marks: RoomMarks): RoomCapture {
  return {
    ...EMPTY_CAPTURE,
    outline: marks.step.name === 'corners' ? null : marks.corners,
    heightM: marks.heightM,
    walls: getMarkedWalls(marks).map((wall) => ({ ...wall, isCurved: false })),
    openings: marks.openings,
  };
}
