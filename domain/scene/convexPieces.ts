import {
  getCrossProduct,
  getPolygonEdges,
  offsetPoint,
  subtractPoints,
  type Point,
  type Polygon,
  type Segment,
} from '@/domain/geometry';

function getCrossingAt({ start, end }: Segment, y: number): Point {
  return { x: start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y), y };
}

/** Splits a simple polygon into clockwise trapezoids, which can be drawn and clipped without triangulation. */
export function splitIntoTrapezoids(polygon: Polygon): Polygon[] {
  const edges = getPolygonEdges(polygon);
  const levels = [...new Set(polygon.map(({ y }) => y))].sort((first, second) => first - second);
  return levels.flatMap((top, levelIndex) => {
    const bottom = levels[levelIndex + 1];
    if (bottom === undefined || bottom - top < 1e-6) return [];
    const middle = (top + bottom) / 2;
    const sides = edges
      .filter(({ start, end }) => start.y > middle !== end.y > middle)
      .sort((first, second) => getCrossingAt(first, middle).x - getCrossingAt(second, middle).x);
    return sides.flatMap((left, index) => {
      const right = sides[index + 1];
      if (index % 2 === 1 || !right) return [];
      return [
        [
          getCrossingAt(left, top),
          getCrossingAt(right, top),
          getCrossingAt(right, bottom),
          getCrossingAt(left, bottom),
        ],
      ];
    });
  });
}

function clipToHalfPlane(polygon: Polygon, boundary: Segment): Polygon {
  const direction = subtractPoints(boundary.end, boundary.start);
  const getSide = (point: Point): number => getCrossProduct(direction, subtractPoints(point, boundary.start));
  if (polygon.every((point) => getSide(point) >= 0)) return polygon;
  const clipped: Point[] = [];
  for (const { start, end } of getPolygonEdges(polygon)) {
    const [startSide, endSide] = [getSide(start), getSide(end)];
    if (startSide >= 0) clipped.push(start);
    if (startSide * endSide < 0)
      clipped.push(offsetPoint(start, subtractPoints(end, start), startSide / (startSide - endSide)));
  }
  return clipped;
}

/** The parts of the convex `polygon` that lie inside `trapezoids`. */
export function clipToTrapezoids(polygon: Polygon, trapezoids: readonly Polygon[]): Polygon[] {
  return trapezoids
    .map((trapezoid) => getPolygonEdges(trapezoid).reduce(clipToHalfPlane, polygon))
    .filter((piece) => piece.length >= 3);
}
