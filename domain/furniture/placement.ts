import { getSkewDegrees } from '@/domain/arrange/snapping';
import {
  addPoints,
  convertToFloorPoint,
  getClosestPointOnSegment,
  getDistance,
  getDotProduct,
  getMidpoint,
  getPolygonEdges,
  getRoomPolygon,
  getRoomWalls,
  getSegmentIntersection,
  isPointInPolygon,
  normalizeDegrees,
  rotatePoint,
  subtractPoints,
  WALL_THICKNESS_M,
  type Placement,
  type Point,
  type Polygon,
  type RoomShape,
  type Segment,
  type Wall,
} from '@/domain/geometry';

import { MINIMUM_ITEM_SIZE_M } from './catalog';

/** A rectangle whose `x` and `y` are its centre in room coordinates. */
export interface Footprint extends Placement {
  widthM: number;
  depthM: number;
}

/** Returns the allowed centre that is nearest to `target`. */
export type PositionConstraint = (target: Point) => Point;

const TOLERANCE_M = 1e-6;
const SHRINK_FACTOR = 0.95;

export function getFootprintPolygon(footprint: Footprint): Polygon {
  const [x, y] = [footprint.widthM / 2, footprint.depthM / 2];
  const corners = [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ];
  return corners.map((corner) => convertToFloorPoint(footprint, corner));
}

/** Half the extent of `footprint` along the unit vector `axis`. */
function getHalfExtent(footprint: Footprint, axis: Point): number {
  const localAxis = rotatePoint(axis, -footprint.rotationDeg);
  return (Math.abs(localAxis.x) * footprint.widthM + Math.abs(localAxis.y) * footprint.depthM) / 2;
}

function getFootprintAxes({ rotationDeg }: Footprint): Point[] {
  return [rotatePoint({ x: 1, y: 0 }, rotationDeg), rotatePoint({ x: 0, y: 1 }, rotationDeg)];
}

/** A separating-axis test; touching is not overlapping. */
export function doFootprintsOverlap(first: Footprint, second: Footprint): boolean {
  const offset = subtractPoints(first, second);
  return [...getFootprintAxes(first), ...getFootprintAxes(second)].every(
    (axis) =>
      Math.abs(getDotProduct(offset, axis)) < getHalfExtent(first, axis) + getHalfExtent(second, axis) - TOLERANCE_M,
  );
}

/** Returns a test of whether `footprint`, moved to a centre, is inside `room` and crosses none of its walls. */
function createCenterTest(footprint: Footprint, room: RoomShape): (center: Point) => boolean {
  const polygon = getRoomPolygon(room);
  const intervalsByWall = getRoomWalls(room).map((wall) =>
    [wall.normal, ...getFootprintAxes(footprint)].map((axis) => {
      const middle = getDotProduct(getMidpoint(wall.start, wall.end), axis);
      const wallHalfExtent = (Math.abs(getDotProduct(wall.direction, axis)) * wall.lengthM) / 2;
      const radius = wallHalfExtent + getHalfExtent(footprint, axis) - TOLERANCE_M;
      return { axis, minimum: middle - radius, maximum: middle + radius };
    }),
  );
  return (center) => {
    const isSeparatedFromWalls = intervalsByWall.every((intervals) =>
      intervals.some(({ axis, minimum, maximum }) => {
        const offset = center.x * axis.x + center.y * axis.y;
        return offset <= minimum || offset >= maximum;
      }),
    );
    return isSeparatedFromWalls && isPointInPolygon(center, polygon);
  };
}

export function isItemInsideRoom(item: Footprint, room: RoomShape): boolean {
  return createCenterTest(item, room)(item);
}

/** The paths of the centre while `footprint` slides along `wall` or around one of its ends. */
function getContactPaths(footprint: Footprint, wall: Wall): Segment[] {
  const corners = getFootprintPolygon({ ...footprint, x: 0, y: 0 });
  return [
    ...corners.map((corner) => ({ start: addPoints(wall.start, corner), end: addPoints(wall.end, corner) })),
    ...getPolygonEdges(corners.map((corner) => addPoints(wall.start, corner))),
    ...(wall.isInner ? getPolygonEdges(corners.map((corner) => addPoints(wall.end, corner))) : []),
  ];
}

/**
 * The allowed centres form a region bounded by contact paths. Its nearest point to a target is therefore the target,
 * a projection onto one path, or an intersection of two paths.
 */
function createExactConstraint(footprint: Footprint, room: RoomShape): PositionConstraint | null {
  const isAllowed = createCenterTest(footprint, room);
  const paths = getRoomWalls(room).flatMap((wall) => getContactPaths(footprint, wall));
  const regionCorners: Point[] = [];
  paths.forEach((path, index) => {
    for (const otherPath of paths.slice(index + 1)) {
      const intersection = getSegmentIntersection(path, otherPath);
      if (intersection && isAllowed(intersection)) regionCorners.push(intersection);
    }
  });
  const [firstCorner] = regionCorners;
  if (!firstCorner) return null;

  return (target) => {
    if (isAllowed(target)) return { x: target.x, y: target.y };
    let nearest = firstCorner;
    for (const candidate of [...regionCorners, ...paths.map((path) => getClosestPointOnSegment(target, path))]) {
      if (getDistance(candidate, target) < getDistance(nearest, target) && isAllowed(candidate)) nearest = candidate;
    }
    return nearest;
  };
}

/**
 * Null when an item of this size and rotation fits nowhere in `room`. Walls are drawn centred on the room's edges,
 * so the item keeps half a wall's thickness from them wherever the room is large enough.
 */
export function createPositionConstraint(item: Footprint, room: RoomShape): PositionConstraint | null {
  const { x, y, rotationDeg, widthM, depthM } = item;
  const footprint = { x, y, rotationDeg, widthM, depthM };
  const paddedFootprint = { ...footprint, widthM: widthM + WALL_THICKNESS_M, depthM: depthM + WALL_THICKNESS_M };
  return createExactConstraint(paddedFootprint, room) ?? createExactConstraint(footprint, room);
}

/** Moves `item` the shortest distance that puts it inside `room`; null when it cannot fit at this size and rotation. */
export function fitItemInRoom<Item extends Footprint>(item: Item, room: RoomShape): Item | null {
  const constrainPosition = createPositionConstraint(item, room);
  return constrainPosition && { ...item, ...constrainPosition(item) };
}

/**
 * For a room that was resized or rescanned: moves `item`, else squares it with the walls, else shrinks it until it is inside.
 * Null only when `room` has no space for an item of MINIMUM_ITEM_SIZE_M.
 */
export function keepItemInRoom<Item extends Footprint>(item: Item, room: RoomShape): Item | null {
  if (isItemInsideRoom(item, room)) return item;
  const wallDeg = Math.round(getSkewDegrees(getRoomWalls(room)));
  const squareDeg = wallDeg + Math.round((item.rotationDeg - wallDeg) / 90) * 90;
  for (const rotationDeg of new Set([item.rotationDeg, squareDeg, squareDeg + 90].map(normalizeDegrees))) {
    const fittedItem = fitItemInRoom({ ...item, rotationDeg }, room);
    if (fittedItem) return fittedItem;
  }
  if (Math.max(item.widthM, item.depthM) <= MINIMUM_ITEM_SIZE_M) return null;
  const longerSide = item.widthM >= item.depthM ? 'widthM' : 'depthM';
  const shrunkM = Math.max(MINIMUM_ITEM_SIZE_M, Math.floor(item[longerSide] * SHRINK_FACTOR * 100) / 100);
  return keepItemInRoom({ ...item, [longerSide]: shrunkM }, room);
}
