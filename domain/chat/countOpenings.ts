import { convertToFloorPoint, getDistance } from '@/domain/geometry';
import { countOpenings } from '@/domain/rooms/measurements';
import type { Opening, Room } from '@/types/records';

/** The two sides of one door lie at most a thick wall apart. */
const SHARED_DOOR_DISTANCE_M = 0.4;

function countDistinctDoors(rooms: readonly Room[]): number {
  const doors = rooms.flatMap((room) =>
    room.openings
      .filter(({ kind }) => kind === 'door')
      .map((door) => ({ room, center: convertToFloorPoint(room, door) })),
  );
  return doors.filter(
    (door, index) =>
      !doors.some(
        (other, otherIndex) =>
          otherIndex < index &&
          other.room !== door.room &&
          other.room.floor === door.room.floor &&
          getDistance(other.center, door.center) <= SHARED_DOOR_DISTANCE_M,
      ),
  ).length;
}

export function sumOpenings(rooms: readonly Room[], kind: Opening['kind']): number {
  return rooms.reduce((sum, room) => sum + countOpenings(room, kind), 0);
}

/** A door between two rooms is an opening of each, and counts once. */
export function countDistinctOpenings(rooms: readonly Room[], kind: Opening['kind']): number {
  return kind === 'door' ? countDistinctDoors(rooms) : sumOpenings(rooms, kind);
}
