import {
  getDirectionDegrees,
  getDistance,
  getDistanceToBoundary,
  getDistanceToSegment,
  getMidpoint,
  getOffsetAlongSegment,
  getSegmentIntersection,
  getTotalLength,
  isPointInPolygon,
  normalizeDegrees,
  subtractPoints,
  type Point,
  type Polygon,
  type Segment,
} from '@/domain/geometry';

import { OUTLINE_TOLERANCE_M, removeStraightCorners } from './outline';
import { JOINT_DISTANCE_M, linkWalls } from './wallLinks';

/** A scan includes short pieces of the walls that it sees through a doorway. */
const MAX_OUTSIDE_LENGTH_M = 1.5;

/** Each corner with the corners that a wall connects it to. */
type WallGraph = Map<Point, Set<Point>>;

function createWallGraph(segments: readonly Segment[]): WallGraph {
  const points = [
    ...segments.flatMap((segment, index) =>
      segments.slice(index + 1).flatMap((other) => getSegmentIntersection(segment, other) ?? []),
    ),
    ...segments.flatMap(({ start, end }) => [start, end]),
  ];
  const corners: Point[] = [];
  for (const point of points) {
    if (corners.every((corner) => getDistance(corner, point) >= JOINT_DISTANCE_M)) corners.push(point);
  }

  const graph: WallGraph = new Map(corners.map((corner) => [corner, new Set()]));
  for (const segment of segments) {
    const path = corners
      .filter((corner) => getDistanceToSegment(corner, segment) < JOINT_DISTANCE_M)
      .sort((first, second) => getOffsetAlongSegment(first, segment) - getOffsetAlongSegment(second, segment));
    path.forEach((corner, index) => {
      const next = path[index + 1];
      if (!next) return;
      graph.get(corner)?.add(next);
      graph.get(next)?.add(corner);
    });
  }
  return graph;
}

/** Removes `corner` if fewer than two walls meet in it, and then any corner that this leaves in the same state. */
function removeDeadEnd(graph: WallGraph, corner: Point): void {
  const neighbors = graph.get(corner);
  if (!neighbors || neighbors.size > 1) return;
  graph.delete(corner);
  for (const neighbor of neighbors) {
    graph.get(neighbor)?.delete(corner);
    removeDeadEnd(graph, neighbor);
  }
}

/** The neighbour that comes first when turning clockwise from the direction of `previous`. */
function findNextCorner(graph: WallGraph, previous: Point, corner: Point): Point | undefined {
  const getBearing = (point: Point): number => getDirectionDegrees(subtractPoints(point, corner));
  const getTurn = (point: Point): number => normalizeDegrees(getBearing(point) - getBearing(previous));
  return [...(graph.get(corner) ?? [])]
    .filter((neighbor) => neighbor !== previous)
    .sort((first, second) => getTurn(first) - getTurn(second))[0];
}

/** The boundary of the graph's outer face, from its leftmost corner. Null unless that is a simple polygon. */
function traceOuterFace(graph: WallGraph): Point[] | null {
  const [start] = [...graph.keys()].sort((first, second) => first.x - second.x);
  if (!start) return null;
  const boundary: Point[] = [];
  let previous = { x: start.x - 1, y: start.y };
  let corner: Point | undefined = start;
  while (corner && !boundary.includes(corner)) {
    boundary.push(corner);
    [previous, corner] = [corner, findNextCorner(graph, previous, corner)];
  }
  return corner === start ? boundary : null;
}

/** For a capture without a floor: the outermost loop of its walls. Null when they do not determine one. */
export function traceOutline(walls: readonly Segment[]): Polygon | null {
  const graph = createWallGraph([...walls, ...linkWalls(walls)]);
  for (const corner of [...graph.keys()]) removeDeadEnd(graph, corner);
  const boundary = traceOuterFace(graph);
  if (!boundary) return null;

  const outsideWalls = walls.filter(({ start, end }) => {
    const midpoint = getMidpoint(start, end);
    return !isPointInPolygon(midpoint, boundary) && getDistanceToBoundary(midpoint, boundary) > OUTLINE_TOLERANCE_M;
  });
  return getTotalLength(outsideWalls) <= MAX_OUTSIDE_LENGTH_M ? removeStraightCorners(boundary) : null;
}
