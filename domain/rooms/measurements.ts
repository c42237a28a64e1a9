import { getRoomArea, type RoomShape } from '@/domain/geometry';
import { roundToDecimals } from '@/domain/numbers';
import type { Opening, Room } from '@/types/records';

export const MIN_DIMENSION_M = 0.5;
export const MAX_DIMENSION_M = 50;
export const MAX_ROOM_COUNT = 200;
export const MAX_OPENING_COUNT = 50;

/** The value of `Room.areaM2`. */
export function getRoundedArea(room: RoomShape): number {
  return roundToDecimals(getRoomArea(room), 1);
}

/** Rounded once, after adding the unrounded areas. */
export function getTotalArea(rooms: readonly RoomShape[]): number {
  return roundToDecimals(
    rooms.reduce((sum, room) => sum + getRoomArea(room), 0),
    1,
  );
}

export function countOpenings(room: Pick<Room, 'openings'>, kind: Opening['kind']): number {
  return room.openings.filter((opening) => opening.kind === kind).length;
}
