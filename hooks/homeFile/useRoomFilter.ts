import { useState } from 'react';

import { useRooms } from '@/hooks/useHome';

/** Null is "Whole home", and undefined is every room. */
export type RoomFilter = string | null | undefined;

/** The filter returns to every room when the selected room is deleted. */
export function useRoomFilter(): [RoomFilter, (roomId: RoomFilter) => void] {
  const rooms = useRooms();
  const [roomId, setRoomId] = useState<RoomFilter>();
  const isSelectable = roomId === null || rooms.some((room) => room.id === roomId);
  return [isSelectable ? roomId : undefined, setRoomId];
}
