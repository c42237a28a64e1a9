import {
  convertToFloorPoint,
  createCenteredSpan,
  getDistanceToSegment,
  getOffsetAlongSegment,
  getPointAlongSegment,
  getRoomWalls,
  getSpanLength,
  getWallAdjacency,
  subtractSpans,
  type PlacedRoom,
  type Span,
  type Wall,
} from '@/domain/geometry';
import { SHARED_WALL_GAP_M } from '@/domain/geometry/sharedWalls';
import type { Opening } from '@/types/records';

import { countOpenings, MAX_OPENING_COUNT } from './measurements';

/** The kinds that a resident counts and adds. Only a scan finds a passage. */
export type OpeningKind = Exclude<Opening['kind'], 'passage'>;
type RoomWithOpenings = PlacedRoom & { openings: Opening[] };

const DEFAULT_OPENING_SIZES = {
  window: { widthM: 1.1, heightM: 1.2, sillHeightM: 0.9 },
  door: { widthM: 0.85, heightM: 2.05, sillHeightM: 0 },
} as const;

/** The least wall length for one opening, with its share of the wall on both sides. */
export const MIN_SLOT_LENGTH_M = 0.4;
const COMFORTABLE_SLOT_LENGTH_M = 1;
const MAX_SLOT_FILL = 0.75;
const MAX_DOORWAY_WIDTH_M = 1.2;

interface CandidateSpan extends Span {
  /** In room coordinates. */
  wall: Wall;
  weight: number;
  openingCount: number;
}

/**
 * Windows favour the outer walls at the top and left, which the camera shows at full height. Doors favour shared
 * walls, then the bottom and right, where the next room is placed.
 */
function getSpanWeight(kind: OpeningKind, floorWall: Wall, isShared: boolean): number {
  const isFarWall = floorWall.normal.x + floorWall.normal.y < 0;
  if (isShared) return kind === 'door' ? 8 : 0.01;
  return isFarWall === (kind === 'window') ? 3 : 1;
}

export function getOpeningSpan(opening: Opening, wall: Wall): Span {
  return createCenteredSpan(getOffsetAlongSegment(opening, wall), opening.widthM);
}

function listCandidateSpans(
  room: RoomWithOpenings,
  otherRooms: readonly PlacedRoom[],
  kind: OpeningKind,
): CandidateSpan[] {
  const adjacencies = getWallAdjacency(room, otherRooms);
  return getRoomWalls(room).flatMap((wall) => {
    const adjacency = adjacencies[wall.index];
    if (!adjacency) return [];
    const occupiedSpans = room.openings
      .filter((opening) => opening.wallIndex === wall.index)
      .map((opening) => getOpeningSpan(opening, wall));
    const listFreeSpans = (spans: Span[], isShared: boolean): CandidateSpan[] =>
      spans
        .flatMap((span) => subtractSpans(span, occupiedSpans))
        .map((span) => ({ ...span, wall, weight: getSpanWeight(kind, adjacency.wall, isShared), openingCount: 0 }));
    return [...listFreeSpans(adjacency.outerSpans, false), ...listFreeSpans(adjacency.sharedSpans, true)];
  });
}

/** The score of adding one more opening to the span. A crowded span loses to any uncrowded one. */
function getSpanScore(span: CandidateSpan): number {
  const slotLengthM = getSpanLength(span) / (span.openingCount + 1);
  if (slotLengthM >= COMFORTABLE_SLOT_LENGTH_M)
    return COMFORTABLE_SLOT_LENGTH_M + (slotLengthM * span.weight) / (span.openingCount + 1);
  return slotLengthM;
}

function spreadOpenings(
  room: RoomWithOpenings,
  otherRooms: readonly PlacedRoom[],
  kind: OpeningKind,
  count: number,
): Omit<Opening, 'id'>[] {
  const freeSpans = listCandidateSpans(room, otherRooms, kind);
  const spans = freeSpans.length > 0 ? freeSpans : listCandidateSpans({ ...room, openings: [] }, otherRooms, kind);
  for (let index = 0; index < count; index += 1) {
    spans.reduce((best, span) => (getSpanScore(span) > getSpanScore(best) ? span : best)).openingCount += 1;
  }
  return spans.flatMap((span) => {
    const slotLengthM = getSpanLength(span) / span.openingCount;
    return Array.from({ length: span.openingCount }, (_, index) => ({
      ...DEFAULT_OPENING_SIZES[kind],
      ...getPointAlongSegment(span.wall, span.startM + slotLengthM * (index + 0.5)),
      kind,
      widthM: Math.min(DEFAULT_OPENING_SIZES[kind].widthM, slotLengthM * MAX_SLOT_FILL),
      wallIndex: span.wall.index,
    }));
  });
}

/** The doors of neighbouring rooms that lead into `room` and that it lacks, as its own openings. */
function listFacingDoors(room: RoomWithOpenings, otherRooms: readonly RoomWithOpenings[]): Omit<Opening, 'id'>[] {
  const freeSpans = listCandidateSpans(room, otherRooms, 'door');
  return getWallAdjacency(room, otherRooms).flatMap(({ wall: floorWall, sharedSpans }) =>
    sharedSpans.flatMap(({ neighbor, neighborWall }) =>
      neighbor.openings
        .filter((opening) => opening.kind === 'door' && opening.wallIndex === neighborWall.index)
        .flatMap(({ id: _id, ...door }) => {
          const center = convertToFloorPoint(neighbor, door);
          const offsetM = getOffsetAlongSegment(center, floorWall);
          const { startM, endM } = createCenteredSpan(offsetM, door.widthM);
          const span = freeSpans.find(
            (free) => free.wall.index === floorWall.index && free.startM <= startM && free.endM >= endM,
          );
          if (!span || getDistanceToSegment(center, floorWall) > SHARED_WALL_GAP_M) return [];
          return [{ ...door, ...getPointAlongSegment(span.wall, offsetM), wallIndex: floorWall.index }];
        }),
    ),
  );
}

function isDoorway({ kind, widthM, sillHeightM }: Opening): boolean {
  return kind === 'passage' && sillHeightM === 0 && widthM <= MAX_DOORWAY_WIDTH_M;
}

/**
 * Returns the room's openings with the given counts. Existing openings stay where they are; a surplus is removed from
 * the end. `otherRooms` are on the same floor.
 */
export function setOpeningCounts(
  room: RoomWithOpenings,
  otherRooms: readonly RoomWithOpenings[],
  counts: Record<OpeningKind, number>,
  createId: () => string,
): Opening[] {
  const listRetained = (kind: OpeningKind): Opening[] =>
    room.openings.filter((opening) => opening.kind === kind).slice(0, counts[kind]);
  const retainedOpenings = new Set([...listRetained('door'), ...listRetained('window')]);
  const edited = {
    ...room,
    openings: room.openings.filter((opening) => opening.kind === 'passage' || retainedOpenings.has(opening)),
  };
  const countMissing = (kind: OpeningKind): number => counts[kind] - countOpenings(edited, kind);
  const addOpenings = (openings: Omit<Opening, 'id'>[]): void => {
    edited.openings.push(...openings.map((opening) => ({ ...opening, id: createId() })));
  };

  // RoomPlan reports many an open door as a passage.
  const doorways = edited.openings.filter(isDoorway).slice(0, countMissing('door'));
  edited.openings = edited.openings.filter((opening) => !doorways.includes(opening));
  addOpenings(doorways.map((doorway) => ({ ...doorway, kind: 'door' })));
  addOpenings(listFacingDoors(edited, otherRooms).slice(0, countMissing('door')));
  addOpenings(spreadOpenings(edited, otherRooms, 'door', countMissing('door')));
  addOpenings(spreadOpenings(edited, otherRooms, 'window', countMissing('window')));
  // The counts leave passages out, so a passage gives way when the room reaches its limit.
  const surplusPassages = edited.openings
    .filter(({ kind }) => kind === 'passage')
    .slice(0, Math.max(0, edited.openings.length - MAX_OPENING_COUNT));
  return edited.openings.filter((opening) => !surplusPassages.includes(opening));
}
