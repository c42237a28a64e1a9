import {
  clampNumber,
  getDistance,
  getDistanceToSegment,
  getDotProduct,
  getMidpoint,
  getOffsetAlongSegment,
  getPointAlongSegment,
  getSegmentDirection,
  getSegmentLength,
  roundPoint,
  roundToMillimetres,
  type Segment,
  type Wall,
} from '@/domain/geometry';
import { MAX_DIMENSION_M } from '@/domain/rooms/measurements';

import type { CapturedOpening, ScannedOpening } from './capture';

const MIN_OPENING_SIZE_M = 0.1;
/** Two detections of one door, from both sides of its wall, have centres up to 0.17 m apart in real exports. */
const DUPLICATE_DISTANCE_M = 0.25;
const PARALLEL_DOT_PRODUCT = 0.9;
/** A passage with a lower sill reaches the floor; one with a higher sill is a hatch. */
const MIN_HATCH_SILL_M = 0.3;

function isSameOpening(first: CapturedOpening, second: CapturedOpening): boolean {
  const getCenterHeight = ({ sillHeightM, heightM }: CapturedOpening): number => sillHeightM + heightM / 2;
  return (
    getDistance(getMidpoint(first.start, first.end), getMidpoint(second.start, second.end)) < DUPLICATE_DISTANCE_M &&
    Math.abs(getCenterHeight(first) - getCenterHeight(second)) < DUPLICATE_DISTANCE_M &&
    Math.abs(getDotProduct(getSegmentDirection(first), getSegmentDirection(second))) > PARALLEL_DOT_PRODUCT
  );
}

/** Of several detections of one opening, keeps the widest. A window or door replaces a passage. */
export function removeDuplicateOpenings(openings: readonly CapturedOpening[]): CapturedOpening[] {
  return openings.filter((opening, index) =>
    openings.every((other, otherIndex) => {
      if (otherIndex === index || !isSameOpening(opening, other)) return true;
      if (opening.kind !== other.kind) return opening.kind !== 'passage';
      return (getSegmentLength(opening) - getSegmentLength(other) || otherIndex - index) > 0;
    }),
  );
}

function getSeparation({ start, end }: Segment, wall: Segment): number {
  return getDistanceToSegment(start, wall) + getDistanceToSegment(end, wall);
}

function getSillHeight({ kind, sillHeightM }: CapturedOpening): number {
  const isAtFloor = kind === 'door' || (kind === 'passage' && sillHeightM < MIN_HATCH_SILL_M);
  return isAtFloor ? 0 : Math.min(sillHeightM, MAX_DIMENSION_M);
}

/**
 * Uses the nearest wall: `parentIdentifier` names a RoomPlan wall, which need not be an edge of the outline.
 * The opening keeps its measured width, which on a curved wall exceeds the length of one edge.
 */
export function attachOpening(opening: CapturedOpening, walls: readonly Wall[]): ScannedOpening {
  const wall = walls.reduce((best, next) =>
    getSeparation(opening, next) < getSeparation(opening, best) ? next : best,
  );
  const widthM = clampNumber(getSegmentLength(opening), MIN_OPENING_SIZE_M, MAX_DIMENSION_M);
  const marginM = Math.min(widthM, wall.lengthM) / 2;
  const offsetM = getOffsetAlongSegment(getMidpoint(opening.start, opening.end), wall);
  return {
    ...roundPoint(getPointAlongSegment(wall, clampNumber(offsetM, marginM, wall.lengthM - marginM))),
    kind: opening.kind,
    widthM: roundToMillimetres(widthM),
    heightM: roundToMillimetres(clampNumber(opening.heightM, MIN_OPENING_SIZE_M, MAX_DIMENSION_M)),
    sillHeightM: roundToMillimetres(getSillHeight(opening)),
    wallIndex: wall.index,
  };
}
