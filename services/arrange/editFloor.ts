import type { HomeDatabase } from '@/db/homeDatabase';
import type { Room } from '@/types/records';

export type RoomPatch = Pick<Room, 'id'> & Partial<Pick<Room, 'x' | 'y' | 'rotationDeg' | 'openings'>>;

/** Computes patches from the current rooms of a floor, so that rapid edits build on each other. */
export type FloorEdit = (rooms: Room[]) => RoomPatch[];

/** Applies the edit in one transaction and returns the patches that undo it; none when nothing changed. */
export function editFloor(database: HomeDatabase, floor: number, edit: FloorEdit): Promise<RoomPatch[]> {
  return database.transaction(async ({ repositories }) => {
    const rooms = await repositories.room.list({ where: { floor } });
    const undoPatches: RoomPatch[] = [];
    for (const { id, ...fields } of edit(rooms)) {
      const room = rooms.find((candidate) => candidate.id === id);
      if (!room || JSON.stringify({ ...room, ...fields }) === JSON.stringify(room)) continue;
      await repositories.room.update(id, fields);
      undoPatches.push({ id, ...Object.fromEntries(Object.entries(room).filter(([name]) => name in fields)) });
    }
    return undoPatches;
  });
}
