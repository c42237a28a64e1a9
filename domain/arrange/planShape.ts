import { getFootprintPolygon, type Footprint } from '@/domain/furniture/placement';
import {
  convertToFloorPoint,
  convertToRoomPoint,
  doBoundsOverlap,
  getBounds,
  getBoundsCenter,
  getDistanceToBoundary,
  getPlacedPolygon,
  getRoomPolygon,
  getRoomWalls,
  offsetPoint,
  WALL_THICKNESS_M,
  type Bounds,
  type Point,
  type Polygon,
  type RoomShape,
  type Segment,
} from '@/domain/geometry';
import type { Opening } from '@/types/records';

import { findTwinOpening, type RoomWithOpenings } from './openingEdits';

export interface PlanOpening extends Segment {
  /** A door that another room draws is a passage here. */
  kind: Opening['kind'];
}

/** What a 2D plan draws, in metres. */
export interface PlanShape {
  outline: Polygon | null;
  walls: readonly Segment[];
  openings: readonly PlanOpening[];
  furniture: readonly Polygon[];
}

/** Maps metres to points on the screen: `point × scale + offset`. */
export interface Viewport {
  scale: number;
  offset: Point;
}

type ShapeWithOpenings = RoomShape & { openings: readonly Omit<Opening, 'id'>[] };

export function getOpeningSegment(room: RoomShape, opening: Omit<Opening, 'id'>): Segment {
  const direction = getRoomWalls(room)[opening.wallIndex]?.direction ?? { x: 1, y: 0 };
  return {
    start: offsetPoint(opening, direction, -opening.widthM / 2),
    end: offsetPoint(opening, direction, opening.widthM / 2),
  };
}

function mapSegment<Value extends Segment>(segment: Value, mapPoint: (point: Point) => Point): Value {
  return { ...segment, start: mapPoint(segment.start), end: mapPoint(segment.end) };
}

export function mapPlanShape(shape: PlanShape, mapPoint: (point: Point) => Point): PlanShape {
  return {
    outline: shape.outline?.map(mapPoint) ?? null,
    walls: shape.walls.map((wall) => mapSegment(wall, mapPoint)),
    openings: shape.openings.map((opening) => mapSegment(opening, mapPoint)),
    furniture: shape.furniture.map((footprint) => footprint.map(mapPoint)),
  };
}

/** In room coordinates. */
export function createRoomPlanShape(room: ShapeWithOpenings, furniture: readonly Footprint[]): PlanShape {
  return {
    outline: getRoomPolygon(room),
    walls: getRoomWalls(room),
    openings: room.openings.map((opening) => ({ ...getOpeningSegment(room, opening), kind: opening.kind })),
    furniture: furniture.map(getFootprintPolygon),
  };
}

/** Also cuts the neighbours' openings into shared walls. Of two records of one door, the lower room id draws it. */
export function createFloorPlanShape(
  room: RoomWithOpenings,
  neighbors: readonly RoomWithOpenings[],
  furniture: readonly Footprint[],
): PlanShape {
  const bounds = getBounds(getPlacedPolygon(room));
  const nearRooms = neighbors.filter((other) => doBoundsOverlap(bounds, getBounds(getPlacedPolygon(other)), 1));
  const ownOpenings = room.openings.map((opening): PlanOpening => {
    const isDrawnElsewhere =
      opening.kind === 'door' && nearRooms.some((other) => other.id < room.id && findTwinOpening(room, opening, other));
    return { ...getOpeningSegment(room, opening), kind: isDrawnElsewhere ? 'passage' : opening.kind };
  });
  const facingOpenings = nearRooms.flatMap((neighbor) => {
    const convertPoint = (point: Point): Point => convertToRoomPoint(room, convertToFloorPoint(neighbor, point));
    return neighbor.openings
      .filter((opening) => getDistanceToBoundary(convertPoint(opening), getRoomPolygon(room)) < WALL_THICKNESS_M / 2)
      .map((opening): PlanOpening => ({
        ...mapSegment(getOpeningSegment(neighbor, opening), convertPoint),
        kind: opening.kind === 'door' ? 'passage' : opening.kind,
      }));
  });
  return { ...createRoomPlanShape(room, furniture), openings: [...facingOpenings, ...ownOpenings] };
}

/** Centres `bounds` in an area of the given size in points, as large as `padding` and `maxScale` allow. */
export function fitViewport(
  bounds: Bounds,
  size: { width: number; height: number },
  padding: Point,
  maxScale: number,
): Viewport {
  const scale = Math.min(
    maxScale,
    Math.max(1, size.width - 2 * padding.x) / (bounds.maxX - bounds.minX),
    Math.max(1, size.height - 2 * padding.y) / (bounds.maxY - bounds.minY),
  );
  const center = getBoundsCenter(bounds);
  return { scale, offset: { x: size.width / 2 - center.x * scale, y: size.height / 2 - center.y * scale } };
}

export function convertToScreenPoint({ scale, offset }: Viewport, point: Point): Point {
  return offsetPoint(offset, point, scale);
}

export function convertToPlanPoint({ scale, offset }: Viewport, point: Point): Point {
  return { x: (point.x - offset.x) / scale, y: (point.y - offset.y) / scale };
}
