import { getDotProduct, getOffsetAlongSegment, getPointAlongSegment, getDistanceToSegment } from './points';
import { doBoundsOverlap, getBounds } from './polygons';
import { getPlacedPolygon, getPlacedWalls, type PlacedRoom, type Wall } from './rooms';
import { getSpanCenter, getSpanLength, intersectSpans, subtractSpans, type Span } from './spans';

/** Scanned neighbours are one real wall thickness apart; rooms placed by hand touch. */
export const SHARED_WALL_GAP_M = 0.3;
const MINIMUM_SHARED_LENGTH_M = 0.05;
const OPPOSITE_NORMAL_DOT_PRODUCT = -0.995;

export interface SharedSpan<Room> extends Span {
  neighbor: Room;
  /** In floor coordinates. */
  neighborWall: Wall;
}

export interface WallAdjacency<Room> {
  /** In floor coordinates. */
  wall: Wall;
  sharedSpans: SharedSpan<Room>[];
  /** The parts that face outdoors; none for an inner wall. */
  outerSpans: Span[];
}

function findSharedSpan(wall: Wall, neighborWall: Wall): Span | null {
  if (neighborWall.isInner || getDotProduct(wall.normal, neighborWall.normal) > OPPOSITE_NORMAL_DOT_PRODUCT)
    return null;
  const offsets = [neighborWall.start, neighborWall.end].map((point) => getOffsetAlongSegment(point, wall));
  const span = intersectSpans(
    { startM: 0, endM: wall.lengthM },
    { startM: Math.min(...offsets), endM: Math.max(...offsets) },
  );
  if (!span || getSpanLength(span) < MINIMUM_SHARED_LENGTH_M) return null;
  const gapM = getDistanceToSegment(getPointAlongSegment(wall, getSpanCenter(span)), neighborWall);
  return gapM <= SHARED_WALL_GAP_M ? span : null;
}

/** One entry for each wall of `room`, by wall index. `otherRooms` are on the same floor and exclude `room`. */
export function getWallAdjacency<Room extends PlacedRoom>(
  room: PlacedRoom,
  otherRooms: readonly Room[],
): WallAdjacency<Room>[] {
  const bounds = getBounds(getPlacedPolygon(room));
  const neighborWalls = otherRooms
    .filter((other) => doBoundsOverlap(bounds, getBounds(getPlacedPolygon(other)), SHARED_WALL_GAP_M))
    .flatMap((neighbor) => getPlacedWalls(neighbor).map((neighborWall) => ({ neighbor, neighborWall })));

  return getPlacedWalls(room).map((wall) => {
    if (wall.isInner) return { wall, sharedSpans: [], outerSpans: [] };
    const sharedSpans = neighborWalls.flatMap((candidate) => {
      const span = findSharedSpan(wall, candidate.neighborWall);
      return span ? [{ ...span, ...candidate }] : [];
    });
    return { wall, sharedSpans, outerSpans: subtractSpans({ startM: 0, endM: wall.lengthM }, sharedSpans) };
  });
}
