import type { RecordFields, Room } from '@/types/records';

import { countOpenings, getRoundedArea } from './measurements';
import { setOpeningCounts } from './openings';
import { findFreePosition, findNearestFreePosition } from './placement';
import { resizeRoom } from './resize';
import type { RoomInput } from './roomForm';

type RoomFields = RecordFields<'room'>;

/** A rectangular room beside the others of its floor. `homeRooms` are the rooms of all floors. */
export function buildManualRoom(
  { windowCount, doorCount, ...input }: RoomInput,
  homeRooms: readonly RoomFields[],
  createId: () => string,
): RoomFields {
  const floorRooms = homeRooms.filter((room) => room.floor === input.floor);
  const unplacedRoom: RoomFields = {
    ...input,
    areaM2: getRoundedArea(input),
    source: 'manual',
    meshFile: null,
    floorPolygon: null,
    innerWalls: null,
    openings: [],
    x: 0,
    y: 0,
    rotationDeg: 0,
  };
  const room = { ...unplacedRoom, ...findFreePosition(unplacedRoom, floorRooms) };
  return { ...room, openings: setOpeningCounts(room, floorRooms, { window: windowCount, door: doorCount }, createId) };
}

/** Applies the changed fields of the room form. The room moves only if it would otherwise overlap another. */
export function applyRoomChanges(
  room: Room,
  changes: Partial<RoomInput>,
  homeRooms: readonly Room[],
  createId: () => string,
): Room {
  const { windowCount, doorCount, widthM = room.widthM, lengthM = room.lengthM, ...plainChanges } = changes;
  const isResized = widthM !== room.widthM || lengthM !== room.lengthM;
  let edited: Room = { ...room, ...plainChanges, ...(isResized && resizeRoom(room, { widthM, lengthM })) };
  const floorRooms = homeRooms.filter((other) => other.floor === edited.floor && other.id !== room.id);
  if (isResized || edited.floor !== room.floor) edited = { ...edited, ...findNearestFreePosition(edited, floorRooms) };
  const counts = {
    window: windowCount ?? countOpenings(room, 'window'),
    door: doorCount ?? countOpenings(room, 'door'),
  };
  return { ...edited, openings: setOpeningCounts(edited, floorRooms, counts, createId) };
}
