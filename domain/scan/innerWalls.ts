import {
  getDistanceToBoundary,
  getDistanceToSegment,
  getMidpoint,
  getOffsetAlongSegment,
  getPointAlongSegment,
  getPolygonEdges,
  getSegmentIntersection,
  getSegmentLength,
  isPointInPolygon,
  subtractSpans,
  type Polygon,
  type Segment,
  type Span,
} from '@/domain/geometry';

import { OUTLINE_TOLERANCE_M } from './outline';

function getSpanSegment(wall: Segment, { startM, endM }: Span): Segment {
  return { start: getPointAlongSegment(wall, startM), end: getPointAlongSegment(wall, endM) };
}

function isInside({ start, end }: Segment, outline: Polygon): boolean {
  const midpoint = getMidpoint(start, end);
  return (
    isPointInPolygon(midpoint, outline) &&
    [start, midpoint, end].some((point) => getDistanceToBoundary(point, outline) > OUTLINE_TOLERANCE_M)
  );
}

/** The parts of `wall` that stand on the floor. One wall can run along the outline and continue into the room. */
export function listInnerParts(wall: Segment, outline: Polygon): Segment[] {
  const wholeSpan = { startM: 0, endM: getSegmentLength(wall) };
  const splitOffsetsM = [
    ...outline.filter((corner) => getDistanceToSegment(corner, wall) < OUTLINE_TOLERANCE_M),
    ...getPolygonEdges(outline).flatMap((edge) => getSegmentIntersection(wall, edge) ?? []),
  ]
    .map((point) => getOffsetAlongSegment(point, wall))
    .filter((offsetM) => offsetM > OUTLINE_TOLERANCE_M && offsetM < wholeSpan.endM - OUTLINE_TOLERANCE_M)
    .sort((first, second) => first - second);
  const outerSpans = [0, ...splitOffsetsM]
    .map((startM, index) => ({ startM, endM: splitOffsetsM[index] ?? wholeSpan.endM }))
    .filter((span) => !isInside(getSpanSegment(wall, span), outline));
  return subtractSpans(wholeSpan, outerSpans).map((span) => getSpanSegment(wall, span));
}
