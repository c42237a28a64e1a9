import {
  doBoundsOverlap,
  getBounds,
  getDistanceToSegment,
  getDotProduct,
  getPlacedPolygon,
  getPointAlongSegment,
  getSpanCenter,
  getWallAdjacency,
  isPointInPolygon,
  offsetPoint,
  rotatePoint,
  subtractSpans,
  WALL_THICKNESS_M,
  type Point,
  type Polygon,
  type SharedSpan,
  type Span,
  type Wall,
  type WallAdjacency,
} from '@/domain/geometry';

import type { Range } from './parts';
import { getRoomHeight, type SceneRoom } from './types';
import { clipOpenings, getWallOpenings, type WallOpening } from './wallOpenings';

/** A straight piece of wall that is drawn once. Offsets are in the frame of `createWallFrame(wall)`. */
export interface WallRun extends Span {
  room: SceneRoom;
  wall: Wall;
  /** What lies behind the wall: the open air, a room that is not drawn, or a floor that is drawn. */
  behind: 'outdoors' | 'hiddenRoom' | 'floor';
  /** False where the wall at full height would hide another room. */
  canStand: boolean;
  /** The span with the extensions that close the corners. */
  x: Range;
  y: Range;
  heightM: number;
  openings: WallOpening[];
  /** The next wall's normal, where the run ends at a convex corner of the drawn outline. */
  nextNormal: Point | null;
}

const HALF_THICKNESS_M = WALL_THICKNESS_M / 2;
/** Points behind the middle of a wall, relative to its normal, at which it would hide a floor from the camera. */
const OCCLUSION_PROBES = [
  { distanceM: 0.6, degrees: 0 },
  { distanceM: 1.6, degrees: 0 },
  { distanceM: 2, degrees: -50 },
  { distanceM: 2, degrees: 50 },
  { distanceM: 2, degrees: -70 },
  { distanceM: 2, degrees: 70 },
];
const NEIGHBORHOOD_M = 2;
const CORNER_TOLERANCE_M = 0.01;

function getGap(wall: Wall, span: SharedSpan<SceneRoom>): number {
  const { start, normal } = span.neighborWall;
  const center = getPointAlongSegment(wall, getSpanCenter(span));
  const isBehind = getDotProduct(normal, { x: center.x - start.x, y: center.y - start.y }) > 0;
  return isBehind ? getDistanceToSegment(center, span.neighborWall) : 0;
}

/** How far `wall` extends past its corner with `adjacent`, to close the mitre and half the gap to a neighbour. */
function getCornerExtension(wall: Wall, adjacent: WallAdjacency<SceneRoom> | undefined): number {
  if (!adjacent) return 0;
  const turn = Math.acos(Math.min(1, Math.max(0, getDotProduct(wall.direction, adjacent.wall.direction))));
  const gaps = adjacent.sharedSpans.map((span) => getGap(adjacent.wall, span));
  return Math.max(HALF_THICKNESS_M * Math.tan(turn / 2), ...gaps.map((gap) => gap / 2));
}

function doesHideFloor(wall: Wall, span: Span, polygons: readonly Polygon[]): boolean {
  const center = getPointAlongSegment(wall, getSpanCenter(span));
  return OCCLUSION_PROBES.map(({ distanceM, degrees }) =>
    offsetPoint(center, rotatePoint(wall.normal, degrees), distanceM),
  ).some((probe) => polygons.some((polygon) => isPointInPolygon(probe, polygon)));
}

function layOutRoomWalls(room: SceneRoom, nearbyRooms: SceneRoom[], drawOrder: Map<string, number>): WallRun[] {
  const adjacencies = getWallAdjacency(room, nearbyRooms);
  const edges = adjacencies.filter(({ wall }) => !wall.isInner);
  const isDrawn = ({ id }: SceneRoom): boolean => drawOrder.has(id);
  const drawnPolygons = [room, ...nearbyRooms.filter(isDrawn)].map(getPlacedPolygon);

  return adjacencies.flatMap((adjacency) => {
    const { wall, sharedSpans, outerSpans } = adjacency;
    const openings = getWallOpenings(room, adjacency);
    const previous = wall.isInner ? undefined : edges.at(wall.index - 1);
    const next = wall.isInner ? undefined : edges[(wall.index + 1) % edges.length];
    const isNextOnOutline = next?.sharedSpans.every(
      (span) => !isDrawn(span.neighbor) || span.startM > CORNER_TOLERANCE_M,
    );
    const isCornerConvex = next !== undefined && getDotProduct(next.wall.normal, wall.direction) > 0;

    const createRun = ({ startM, endM }: Span, behind: WallRun['behind'], gapM = 0): WallRun => {
      const isAtStart = startM < CORNER_TOLERANCE_M;
      const isAtEnd = endM > wall.lengthM - CORNER_TOLERANCE_M;
      const halfThicknessM = Math.max(HALF_THICKNESS_M, gapM / 2);
      return {
        room,
        wall,
        behind,
        startM,
        endM,
        canStand: behind !== 'floor' && !doesHideFloor(wall, { startM, endM }, drawnPolygons),
        x: [
          startM - (isAtStart ? getCornerExtension(wall, previous) : 0),
          endM + (isAtEnd ? getCornerExtension(wall, next) : 0),
        ],
        y: [-gapM / 2 - halfThicknessM, -gapM / 2 + halfThicknessM],
        heightM: getRoomHeight(room),
        openings: clipOpenings(openings, { startM, endM }),
        nextNormal: isAtEnd && isCornerConvex && isNextOnOutline ? next.wall.normal : null,
      };
    };

    if (wall.isInner) return [createRun({ startM: 0, endM: wall.lengthM }, 'floor')];
    const drawnSpans = sharedSpans.filter(({ neighbor }) => isDrawn(neighbor));
    const ownedSpans = drawnSpans.filter(
      ({ neighbor }) => (drawOrder.get(neighbor.id) ?? 0) > (drawOrder.get(room.id) ?? 0),
    );
    return [
      ...outerSpans.map((span) => createRun(span, 'outdoors')),
      ...subtractSpans({ startM: 0, endM: wall.lengthM }, [...outerSpans, ...drawnSpans]).map((span) =>
        createRun(span, 'hiddenRoom'),
      ),
      ...ownedSpans.map((span) => createRun(span, 'floor', getGap(wall, span))),
    ];
  });
}

/** The walls of `rooms`. `hiddenRooms` are not drawn, but contribute their doors in shared walls. */
export function layOutWalls(rooms: readonly SceneRoom[], hiddenRooms: readonly SceneRoom[] = []): WallRun[] {
  const drawOrder = new Map(rooms.map(({ id }, index) => [id, index]));
  const entries = [...rooms, ...hiddenRooms.filter(({ id }) => !drawOrder.has(id))].map((room) => ({
    room,
    bounds: getBounds(getPlacedPolygon(room)),
  }));
  return entries.slice(0, rooms.length).flatMap(({ room, bounds }) => {
    const nearbyEntries = entries.filter(
      (other) => other.room !== room && doBoundsOverlap(bounds, other.bounds, NEIGHBORHOOD_M),
    );
    return layOutRoomWalls(
      room,
      nearbyEntries.map((entry) => entry.room),
      drawOrder,
    );
  });
}
