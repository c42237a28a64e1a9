import { useMemo, useState } from 'react';

import { useRooms } from '@/hooks/useHome';
import { useSceneStore } from '@/stores/sceneStore';
import type { Room } from '@/types/records';

export interface RoomChoice {
  room: Room;
  /** The rooms on the floor of `room`, which is among them. */
  floorRooms: Room[];
  selectRoom: (roomId: string) => void;
}

export function findLargestRoom(rooms: readonly Room[], floor: number): Room | undefined {
  return rooms.filter((room) => room.floor === floor).sort((first, second) => second.areaM2 - first.areaM2)[0];
}

/** The room that a screen works on: the chosen one, else the largest on the floor that Home shows. Null without rooms. */
export function useRoomChoice(initialRoomId: string | undefined): RoomChoice | null {
  const rooms = useRooms();
  const selectedFloor = useSceneStore((state) => state.selectedFloor);
  const [roomId, selectRoom] = useState(initialRoomId);
  return useMemo(() => {
    const room = rooms.find(({ id }) => id === roomId) ?? findLargestRoom(rooms, selectedFloor) ?? rooms[0];
    return room ? { room, floorRooms: rooms.filter(({ floor }) => floor === room.floor), selectRoom } : null;
  }, [rooms, roomId, selectedFloor]);
}
