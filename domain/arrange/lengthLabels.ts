import {
  getBounds,
  getBoundsCenter,
  getDistance,
  getDotProduct,
  getMidpoint,
  getSegmentDirection,
  isPointInPolygon,
  offsetPoint,
  subtractPoints,
  type Point,
  type Segment,
} from '@/domain/geometry';

import { convertToScreenPoint, type PlanShape, type Viewport } from './planShape';

/** In points. */
export const LENGTH_LABEL_SIZE = { width: 48, height: 16 };
const WALL_CLEARANCE = 5;
const MIN_LABELLED_LENGTH = 24;
const SIDE_PROBE_M = 0.1;

export interface LengthLabel extends Point {
  lengthM: number;
}

/** Null for an inner wall. Without an outline, outwards is away from `center`. */
function getOutwardNormal(wall: Segment, outline: PlanShape['outline'], center: Point): Point | null {
  const { x, y } = getSegmentDirection(wall);
  const midpoint = getMidpoint(wall.start, wall.end);
  const isOutward = (normal: Point): boolean =>
    outline
      ? !isPointInPolygon(offsetPoint(midpoint, normal, SIDE_PROBE_M), outline)
      : getDotProduct(subtractPoints(midpoint, center), normal) >= 0;
  return (
    [
      { x: y, y: -x },
      { x: -y, y: x },
    ].find(isOutward) ?? null
  );
}

/** The centres of the wall lengths on the screen, outside the room. Of two that would overlap, the longer wall's stays. */
export function layOutLengthLabels({ walls, outline }: PlanShape, viewport: Viewport): LengthLabel[] {
  const { width, height } = LENGTH_LABEL_SIZE;
  const center = getBoundsCenter(getBounds(walls.flatMap(({ start, end }) => [start, end])));
  const candidates = walls.flatMap((wall) => {
    const normal = getOutwardNormal(wall, outline, center);
    const lengthM = getDistance(wall.start, wall.end);
    if (!normal || lengthM * viewport.scale < MIN_LABELLED_LENGTH) return [];
    const distance = WALL_CLEARANCE + (Math.abs(normal.x) * width + Math.abs(normal.y) * height) / 2;
    return [
      { ...offsetPoint(convertToScreenPoint(viewport, getMidpoint(wall.start, wall.end)), normal, distance), lengthM },
    ];
  });

  const labels: LengthLabel[] = [];
  for (const candidate of candidates.sort((first, second) => second.lengthM - first.lengthM)) {
    const isClear = labels.every(
      ({ x, y }) => Math.abs(x - candidate.x) >= width || Math.abs(y - candidate.y) >= height,
    );
    if (isClear) labels.push(candidate);
  }
  return labels;
}
