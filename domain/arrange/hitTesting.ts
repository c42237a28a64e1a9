import {
  convertToRoomPoint,
  getDistanceToSegment,
  getPlacedPolygon,
  isPointInPolygon,
  type PlacedRoom,
  type Point,
} from '@/domain/geometry';
import type { Opening } from '@/types/records';

import type { RoomWithOpenings } from './openingEdits';
import { getOpeningSegment } from './planShape';

export function findRoomAt<Room extends PlacedRoom>(rooms: readonly Room[], floorPoint: Point): Room | undefined {
  return rooms.find((room) => isPointInPolygon(floorPoint, getPlacedPolygon(room)));
}

/** The nearest opening within `toleranceM`. */
export function findOpeningAt(room: RoomWithOpenings, floorPoint: Point, toleranceM: number): Opening | undefined {
  const roomPoint = convertToRoomPoint(room, floorPoint);
  const getGap = (opening: Opening): number => getDistanceToSegment(roomPoint, getOpeningSegment(room, opening));
  return room.openings
    .filter((opening) => getGap(opening) <= toleranceM)
    .sort((first, second) => getGap(first) - getGap(second))[0];
}
