import polygonClipping from 'polygon-clipping';

import { getCrossProduct, getDistanceToSegment, type Point, type Segment } from './points';

/** The corners of a simple polygon in either winding order, without a repeated first corner. */
export type Polygon = readonly Point[];

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

const INTERIOR_GRID_SIZE = 12;

export function getBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** True when the bounds intersect or are less than `marginM` apart. */
export function doBoundsOverlap(first: Bounds, second: Bounds, marginM = 0): boolean {
  return (
    first.minX < second.maxX + marginM &&
    second.minX < first.maxX + marginM &&
    first.minY < second.maxY + marginM &&
    second.minY < first.maxY + marginM
  );
}

export function getPolygonEdges(polygon: Polygon): Segment[] {
  return polygon.map((start, index) => ({ start, end: polygon[(index + 1) % polygon.length] ?? start }));
}

/** Positive when the corners run clockwise in plan view. */
export function getSignedArea(polygon: Polygon): number {
  return getPolygonEdges(polygon).reduce((sum, { start, end }) => sum + getCrossProduct(start, end), 0) / 2;
}

export function getPolygonArea(polygon: Polygon): number {
  return Math.abs(getSignedArea(polygon));
}

/** The result for a point exactly on an edge is unspecified. */
export function isPointInPolygon(point: Point, polygon: Polygon): boolean {
  let isInside = false;
  for (const { start, end } of getPolygonEdges(polygon)) {
    const spansPoint = start.y > point.y !== end.y > point.y;
    if (spansPoint && point.x < start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y)) {
      isInside = !isInside;
    }
  }
  return isInside;
}

export function getDistanceToBoundary(point: Point, polygon: Polygon): number {
  return Math.min(...getPolygonEdges(polygon).map((edge) => getDistanceToSegment(point, edge)));
}

/** A point well inside the polygon: the centre of a rectangle, the widest part of an L shape. */
export function getInteriorPoint(polygon: Polygon): Point {
  const bounds = getBounds(polygon);
  const getClearance = (point: Point): number =>
    isPointInPolygon(point, polygon) ? getDistanceToBoundary(point, polygon) : -1;
  let best = getBoundsCenter(bounds);
  if (polygon.length <= 4 && isPointInPolygon(best, polygon)) return best;

  let bestClearance = getClearance(best);
  for (let column = 1; column < INTERIOR_GRID_SIZE; column += 1) {
    for (let row = 1; row < INTERIOR_GRID_SIZE; row += 1) {
      const point = {
        x: bounds.minX + ((bounds.maxX - bounds.minX) * column) / INTERIOR_GRID_SIZE,
        y: bounds.minY + ((bounds.maxY - bounds.minY) * row) / INTERIOR_GRID_SIZE,
      };
      const clearance = getClearance(point);
      if (clearance > bestClearance + 0.01) [best, bestClearance] = [point, clearance];
    }
  }
  return best;
}

/** Integer tenths of a millimetre: polygon-clipping can throw on nearly coincident floating-point edges. */
const CLIPPING_UNITS_PER_METRE = 10_000;

function convertToClippingPolygon(polygon: Polygon): [number, number][][] {
  return [
    polygon.map(({ x, y }) => [Math.round(x * CLIPPING_UNITS_PER_METRE), Math.round(y * CLIPPING_UNITS_PER_METRE)]),
  ];
}

/** The area in m² that both polygons cover. */
export function getOverlapArea(first: Polygon, second: Polygon): number {
  if (!doBoundsOverlap(getBounds(first), getBounds(second))) return 0;
  const rings = polygonClipping.intersection(convertToClippingPolygon(first), convertToClippingPolygon(second)).flat();
  const area = rings.reduce((sum, ring) => sum + getPolygonArea(ring.map(([x, y]) => ({ x, y }))), 0);
  return area / CLIPPING_UNITS_PER_METRE ** 2;
}

/** Polygons that only share an edge do not overlap. */
export function doPolygonsOverlap(first: Polygon, second: Polygon, toleranceM2 = 0.005): boolean {
  return getOverlapArea(first, second) > toleranceM2;
}
