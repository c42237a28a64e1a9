import {
  addPoints,
  convertToFloorPoint,
  doBoundsOverlap,
  doPolygonsOverlap,
  getBounds,
  getDistance,
  getPlacedPolygon,
  type Bounds,
  type PlacedRoom,
  type Point,
} from '@/domain/geometry';
import { roundToDecimals } from '@/domain/numbers';
import type { Opening } from '@/types/records';

type RoomOnFloor = PlacedRoom & { openings: readonly Opening[] };

/** In metres of the floor's half perimeter, which is the base cost of a position. */
const COVERED_WINDOW_COST = 6;
const COVERED_DOOR_COST = -1;
const CONTACT_TOLERANCE_M = 0.05;

function moveBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): Bounds {
  return { minX: minX + x, minY: minY + y, maxX: maxX + x, maxY: maxY + y };
}

/** The positions at which the bounds of `room` touch one side of another room's bounds, flush with a corner. */
function listFreePositions(room: PlacedRoom, otherRooms: readonly PlacedRoom[]): { position: Point; bounds: Bounds }[] {
  const originBounds = getBounds(getPlacedPolygon({ ...room, x: 0, y: 0 }));
  const width = originBounds.maxX - originBounds.minX;
  const length = originBounds.maxY - originBounds.minY;
  const otherBounds = otherRooms.map((other) => getBounds(getPlacedPolygon(other)));
  return otherBounds
    .flatMap(({ minX, minY, maxX, maxY }) => [
      ...[minY, maxY - length].flatMap((y) => [maxX, minX - width].map((x) => ({ x, y }))),
      ...[minX, maxX - width].flatMap((x) => [maxY, minY - length].map((y) => ({ x, y }))),
    ])
    .map((corner) => addPoints(corner, { x: -originBounds.minX, y: -originBounds.minY }))
    .map(({ x, y }) => ({ x: roundToDecimals(x, 3), y: roundToDecimals(y, 3) }))
    .map((position) => ({ position, bounds: moveBounds(originBounds, position) }))
    .filter(({ bounds }) => !otherBounds.some((other) => doBoundsOverlap(bounds, other, -0.001)));
}

function findCheapest<Candidate>(
  candidates: Candidate[],
  getCost: (candidate: Candidate) => number,
): Candidate | undefined {
  return candidates
    .map((candidate) => ({ candidate, cost: getCost(candidate) }))
    .sort((first, second) => first.cost - second.cost)[0]?.candidate;
}

/** A position beside the other rooms of the floor that keeps it compact, leaves their windows free and meets a door. */
export function findFreePosition(room: PlacedRoom, otherRooms: readonly RoomOnFloor[]): Point {
  const floorBounds = getBounds(otherRooms.flatMap((other) => getPlacedPolygon(other)));
  const openings = otherRooms.flatMap((other) =>
    other.openings.map((opening) => ({ kind: opening.kind, bounds: getBounds([convertToFloorPoint(other, opening)]) })),
  );
  const cheapest = findCheapest(listFreePositions(room, otherRooms), ({ bounds }) => {
    const width = Math.max(bounds.maxX, floorBounds.maxX) - Math.min(bounds.minX, floorBounds.minX);
    const length = Math.max(bounds.maxY, floorBounds.maxY) - Math.min(bounds.minY, floorBounds.minY);
    const openingCost = openings
      .filter((opening) => doBoundsOverlap(bounds, opening.bounds, CONTACT_TOLERANCE_M))
      .reduce((sum, { kind }) => sum + (kind === 'window' ? COVERED_WINDOW_COST : COVERED_DOOR_COST), 0);
    return width + length + Math.abs(width - length) / 2 + openingCost;
  });
  return cheapest?.position ?? { x: 0, y: 0 };
}

/** The room's own position if it overlaps no other room, otherwise the nearest free one. */
export function findNearestFreePosition(room: PlacedRoom, otherRooms: readonly PlacedRoom[]): Point {
  const ownPosition = { x: room.x, y: room.y };
  const polygon = getPlacedPolygon(room);
  if (!otherRooms.some((other) => doPolygonsOverlap(polygon, getPlacedPolygon(other)))) return ownPosition;
  const nearest = findCheapest(listFreePositions(room, otherRooms), ({ position }) =>
    getDistance(position, ownPosition),
  );
  return nearest?.position ?? ownPosition;
}
