import {
  addPoints,
  getDistance,
  getSegmentDirection,
  rotatePoint,
  subtractPoints,
  type Point,
  type Segment,
} from './points';
import { getPolygonArea, getPolygonEdges, getSignedArea, type Polygon } from './polygons';

/** A room in its own coordinates: the origin is the top-left corner, x runs along widthM and y along lengthM. */
export interface RoomShape {
  widthM: number;
  lengthM: number;
  floorPolygon?: Polygon | null;
  innerWalls?: readonly Segment[] | null;
}

/** The position of a local origin, and the clockwise rotation about it. */
export interface Placement extends Point {
  rotationDeg: number;
}

export type PlacedRoom = RoomShape & Placement;

export const WALL_THICKNESS_M = 0.14;

export interface Wall extends Segment {
  /** The `wallIndex` of the openings in this wall. */
  index: number;
  lengthM: number;
  /** The unit vector from `start` to `end`. */
  direction: Point;
  /** The unit normal that points out of the room; either side for an inner wall. */
  normal: Point;
  isInner: boolean;
}

export function getRoomPolygon({ widthM, lengthM, floorPolygon }: RoomShape): Polygon {
  if (floorPolygon && floorPolygon.length >= 3) return floorPolygon;
  return [
    { x: 0, y: 0 },
    { x: widthM, y: 0 },
    { x: widthM, y: lengthM },
    { x: 0, y: lengthM },
  ];
}

/** In m², not rounded. */
export function getRoomArea(room: RoomShape): number {
  return getPolygonArea(getRoomPolygon(room));
}

/** The room's edges, then its inner walls, in room coordinates. */
export function getRoomWalls(room: RoomShape): Wall[] {
  const polygon = getRoomPolygon(room);
  const winding = getSignedArea(polygon) < 0 ? -1 : 1;
  return [...getPolygonEdges(polygon), ...(room.innerWalls ?? [])].map(({ start, end }, index) => {
    const direction = getSegmentDirection({ start, end });
    const normal = { x: direction.y * winding, y: -direction.x * winding };
    const isInner = index >= polygon.length;
    return { index, start, end, lengthM: getDistance(start, end), direction, normal, isInner };
  });
}

export function convertToFloorPoint(room: Placement, roomPoint: Point): Point {
  return addPoints(room, rotatePoint(roomPoint, room.rotationDeg));
}

export function convertToRoomPoint(room: Placement, floorPoint: Point): Point {
  return rotatePoint(subtractPoints(floorPoint, room), -room.rotationDeg);
}

/** The room's corners in floor coordinates. */
export function getPlacedPolygon(room: PlacedRoom): Polygon {
  return getRoomPolygon(room).map((corner) => convertToFloorPoint(room, corner));
}

/** The room's walls in floor coordinates. */
export function getPlacedWalls(room: PlacedRoom): Wall[] {
  return getRoomWalls(room).map((wall) => ({
    ...wall,
    start: convertToFloorPoint(room, wall.start),
    end: convertToFloorPoint(room, wall.end),
    direction: rotatePoint(wall.direction, room.rotationDeg),
    normal: rotatePoint(wall.normal, room.rotationDeg),
  }));
}
