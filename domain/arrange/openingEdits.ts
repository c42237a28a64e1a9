import {
  clampNumber,
  convertToFloorPoint,
  convertToRoomPoint,
  getDirectionDegrees,
  getDistance,
  getDistanceToSegment,
  getOffsetAlongSegment,
  getPlacedWalls,
  getPointAlongSegment,
  getRoomWalls,
  getSpanLength,
  SHARED_WALL_GAP_M,
  subtractSpans,
  type PlacedRoom,
  type Placement,
  type Point,
  type Span,
  type Wall,
} from '@/domain/geometry';
import { roundToDecimals } from '@/domain/numbers';
import { getOpeningSpan } from '@/domain/rooms/openings';
import { getRoomHeight } from '@/domain/scene/types';
import type { Opening } from '@/types/records';

const OPENING_STEP_M = 0.1;
const MIN_OPENING_SIZE_M = 0.3;
const TOLERANCE_M = 0.002;

export type OpeningSize = 'widthM' | 'heightM' | 'sillHeightM';
export type RoomWithOpenings = PlacedRoom & { id: string; heightM: number | null; openings: Opening[] };

interface WallSpan extends Span {
  wall: Wall;
}

/** The parts of the walls that no other opening covers and that are long enough for `opening`, in wall order. */
function listFreeSpans(room: RoomWithOpenings, opening: Opening): WallSpan[] {
  return getRoomWalls(room).flatMap((wall) => {
    const occupiedSpans = room.openings
      .filter((other) => other.wallIndex === wall.index && other.id !== opening.id)
      .map((other) => getOpeningSpan(other, wall));
    return subtractSpans({ startM: 0, endM: wall.lengthM }, occupiedSpans)
      .filter((span) => getSpanLength(span) >= opening.widthM - TOLERANCE_M)
      .map((span) => ({ ...span, wall }));
  });
}

function fitToSpan(opening: Opening, { wall, startM, endM }: WallSpan, offsetM: number): Opening {
  const centerM = clampNumber(offsetM, startM + opening.widthM / 2, endM - opening.widthM / 2);
  return { ...opening, ...getPointAlongSegment(wall, centerM), wallIndex: wall.index };
}

function isInSpan(opening: Opening, { wall, startM, endM }: WallSpan): boolean {
  const offsetM = getOffsetAlongSegment(opening, wall);
  return wall.index === opening.wallIndex && offsetM >= startM && offsetM <= endM;
}

/** The opening at the free position on any wall that is nearest to `target`, which is in room coordinates. */
export function moveOpening(room: RoomWithOpenings, opening: Opening, target: Point): Opening {
  const [nearest] = listFreeSpans(room, opening)
    .map((span) => fitToSpan(opening, span, getOffsetAlongSegment(target, span.wall)))
    .sort((first, second) => getDistance(first, target) - getDistance(second, target));
  return nearest ?? opening;
}

/** One step clockwise (1) or anticlockwise (-1), past other openings and around corners. */
export function stepOpening(room: RoomWithOpenings, opening: Opening, direction: 1 | -1): Opening {
  const spans = listFreeSpans(room, opening);
  const spanIndex = spans.findIndex((span) => isInSpan(opening, span));
  const span = spans[spanIndex];
  const nextSpan = spans.at((spanIndex + direction) % spans.length);
  if (!span || !nextSpan) return moveOpening(room, opening, opening);

  const stepped = fitToSpan(opening, span, getOffsetAlongSegment(opening, span.wall) + direction * OPENING_STEP_M);
  if (getDistance(stepped, opening) > TOLERANCE_M) return stepped;
  return fitToSpan(opening, nextSpan, direction === 1 ? nextSpan.startM : nextSpan.endM);
}

/** Changes one size by a step, as far as the wall, the ceiling and the other openings allow. */
export function resizeOpening(room: RoomWithOpenings, opening: Opening, size: OpeningSize, direction: 1 | -1): Opening {
  const span = listFreeSpans(room, opening).find((candidate) => isInSpan(opening, candidate));
  const ceilingM = getRoomHeight(room);
  const limits = {
    widthM: { minimumM: MIN_OPENING_SIZE_M, maximumM: span ? getSpanLength(span) : 0 },
    heightM: { minimumM: MIN_OPENING_SIZE_M, maximumM: ceilingM - opening.sillHeightM },
    sillHeightM: { minimumM: 0, maximumM: ceilingM - opening.heightM },
  }[size];
  // A scanned value can lie outside the limits, and a step never moves it further out.
  const valueM = clampNumber(
    roundToDecimals(opening[size] + direction * OPENING_STEP_M, 2),
    Math.min(limits.minimumM, opening[size]),
    Math.max(limits.maximumM, opening[size]),
  );
  const resized = { ...opening, [size]: valueM };
  return span ? fitToSpan(resized, span, getOffsetAlongSegment(opening, span.wall)) : resized;
}

/** The neighbour's record of the same physical window or door, if it has one. */
export function findTwinOpening(room: PlacedRoom, opening: Opening, neighbor: RoomWithOpenings): Opening | undefined {
  const center = convertToRoomPoint(neighbor, convertToFloorPoint(room, opening));
  return neighbor.openings.find(
    (other) => other.kind === opening.kind && getDistance(other, center) <= SHARED_WALL_GAP_M,
  );
}

/** Null when the edited opening no longer lies in a wall of the neighbour. */
function followEdit(room: PlacedRoom, edited: Opening, neighbor: RoomWithOpenings, twin: Opening): Opening | null {
  const center = convertToRoomPoint(neighbor, convertToFloorPoint(room, edited));
  const moved = moveOpening(neighbor, { ...edited, id: twin.id }, center);
  const wall = getRoomWalls(neighbor)[moved.wallIndex];
  const isOnWall = wall && getDistanceToSegment(moved, wall) < TOLERANCE_M;
  return isOnWall && getDistance(moved, center) <= SHARED_WALL_GAP_M ? moved : null;
}

/**
 * Replaces `opening` with `edited`, or removes it when that is null. A neighbour's record of the same opening follows.
 * Returns the new openings of every room that changes.
 */
export function replaceOpening(
  room: RoomWithOpenings,
  neighbors: readonly RoomWithOpenings[],
  opening: Opening,
  edited: Opening | null,
): { id: string; openings: Opening[] }[] {
  const replaceIn = (
    owner: RoomWithOpenings,
    id: string,
    replacement: Opening | null,
  ): { id: string; openings: Opening[] } => ({
    id: owner.id,
    openings: owner.openings.flatMap((other) => (other.id === id ? (replacement ?? []) : other)),
  });
  return [
    replaceIn(room, opening.id, edited),
    ...neighbors.flatMap((neighbor) => {
      const twin = findTwinOpening(room, opening, neighbor);
      return twin ? [replaceIn(neighbor, twin.id, edited && followEdit(room, edited, neighbor, twin))] : [];
    }),
  ];
}

/** The distance from the start of its wall to the opening's nearer edge. */
export function getCornerDistance(room: RoomWithOpenings, opening: Opening): number {
  const wall = getRoomWalls(room)[opening.wallIndex];
  return wall ? Math.max(0, getOpeningSpan(opening, wall).startM) : 0;
}

/** The centre of the opening and the direction of its wall, in floor coordinates. */
export function getOpeningPlacement(room: PlacedRoom, opening: Opening): Placement {
  const direction = getPlacedWalls(room)[opening.wallIndex]?.direction ?? { x: 1, y: 0 };
  return { ...convertToFloorPoint(room, opening), rotationDeg: getDirectionDegrees(direction) };
}
