import polygonClipping from 'polygon-clipping';

import {
  getBounds,
  getCrossProduct,
  getDirectionDegrees,
  getDistanceToSegment,
  getPolygonArea,
  getPolygonEdges,
  rotatePoint,
  subtractPoints,
  type Placement,
  type Point,
  type Polygon,
  type Segment,
} from '@/domain/geometry';

/** RoomPlan's floor can be a degree out of line with its walls. */
export const OUTLINE_TOLERANCE_M = 0.2;
const STRAIGHTNESS_TOLERANCE_M = 0.005;
/** The share of the floor area that one connected piece must have to be the outline. */
const MAIN_FLOOR_SHARE = 0.9;
const MILLIMETRES_PER_METRE = 1000;

export interface BoundingRectangle extends Placement {
  widthM: number;
  lengthM: number;
}

/** Positive on one side of the line through the segment, negative on the other. */
function getSide({ start, end }: Segment, point: Point): number {
  return getCrossProduct(subtractPoints(end, start), subtractPoints(point, start));
}

/** Segments that only touch do not cross. */
export function doSegmentsCross(first: Segment, second: Segment): boolean {
  return (
    getSide(first, second.start) * getSide(first, second.end) < 0 &&
    getSide(second, first.start) * getSide(second, first.end) < 0
  );
}

export function hasCrossingEdges(polygon: Polygon): boolean {
  const edges = getPolygonEdges(polygon);
  return edges.some((edge, index) => edges.slice(index + 1).some((other) => doSegmentsCross(edge, other)));
}

/** Removes repeated corners, and those where RoomPlan has split a straight wall. */
export function removeStraightCorners(polygon: Polygon): Point[] {
  const corners: Point[] = [];
  let removedCorners: Point[] = [];
  polygon.forEach((corner, index) => {
    const start = corners.at(-1) ?? polygon.at(-1) ?? corner;
    const end = polygon[index + 1] ?? corners[0] ?? corner;
    // Testing the corners removed since `start` too keeps a finely divided curve from flattening.
    removedCorners.push(corner);
    if (removedCorners.some((other) => getDistanceToSegment(other, { start, end }) >= STRAIGHTNESS_TOLERANCE_M)) {
      corners.push(corner);
      removedCorners = [];
    }
  });
  return corners;
}

/** The pieces of the union, largest first, without holes. Integer coordinates keep polygon-clipping stable. */
function unitePolygons(polygons: Polygon[]): Point[][] {
  const rings = polygons.map((polygon) => [
    polygon.map(({ x, y }): [number, number] => [
      Math.round(x * MILLIMETRES_PER_METRE),
      Math.round(y * MILLIMETRES_PER_METRE),
    ]),
  ]);
  return polygonClipping
    .union(rings)
    .map(([ring = []]) =>
      ring.slice(1).map(([x, y]) => ({ x: x / MILLIMETRES_PER_METRE, y: y / MILLIMETRES_PER_METRE })),
    )
    .sort((first, second) => getPolygonArea(second) - getPolygonArea(first));
}

/** One simple polygon for the floors of a capture, or null when they do not form one. */
export function mergeFloorPolygons(floors: Polygon[]): Polygon | null {
  const polygons = floors.map(removeStraightCorners).filter((polygon) => polygon.length >= 3);
  const pieces = polygons.length > 1 || polygons.some(hasCrossingEdges) ? unitePolygons(polygons) : polygons;
  const totalAreaM2 = pieces.reduce((sum, piece) => sum + getPolygonArea(piece), 0);
  const [largest] = pieces;
  return largest && getPolygonArea(largest) > totalAreaM2 * MAIN_FLOOR_SHARE ? removeStraightCorners(largest) : null;
}

function getHalfHull(sortedPoints: Point[]): Point[] {
  const hull: Point[] = [];
  const isConvexTurn = (point: Point): boolean => {
    const [start, end] = hull.slice(-2);
    return !start || !end || getSide({ start, end }, point) > 0;
  };
  for (const point of sortedPoints) {
    while (!isConvexTurn(point)) hull.pop();
    hull.push(point);
  }
  return hull.slice(0, -1);
}

/** Andrew's monotone chain. */
export function getConvexHull(points: readonly Point[]): Point[] {
  const sortedPoints = [...points].sort((first, second) => first.x - second.x || first.y - second.y);
  return [...getHalfHull(sortedPoints), ...getHalfHull([...sortedPoints].reverse())];
}

/** The rectangle around the points whose x axis has the given rotation. */
function getAlignedRectangle(points: readonly Point[], rotationDeg: number): BoundingRectangle {
  const { minX, minY, maxX, maxY } = getBounds(points.map((point) => rotatePoint(point, -rotationDeg)));
  return { ...rotatePoint({ x: minX, y: minY }, rotationDeg), rotationDeg, widthM: maxX - minX, lengthM: maxY - minY };
}

/** The rectangle of least area, with widthM <= lengthM. One of its sides always lies along the convex hull. */
export function getMinimumRectangle(points: readonly Point[]): BoundingRectangle {
  const hull = getConvexHull(points);
  const smallest = getPolygonEdges(hull)
    .map(({ start, end }) => getAlignedRectangle(hull, getDirectionDegrees(subtractPoints(end, start)) % 90))
    .reduce(
      (best, next) => (next.widthM * next.lengthM < best.widthM * best.lengthM ? next : best),
      getAlignedRectangle(points, 0),
    );
  return smallest.widthM <= smallest.lengthM ? smallest : getAlignedRectangle(points, smallest.rotationDeg + 90);
}
