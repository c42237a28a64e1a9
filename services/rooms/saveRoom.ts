import type { HomeDatabase, Repositories } from '@/db/homeDatabase';
import { RecordNotFoundError } from '@/db/repository';
import { keepPointInRoom } from '@/domain/fixtures/positions';
import { keepItemInRoom } from '@/domain/furniture/placement';
import { applyRoomChanges, buildManualRoom } from '@/domain/rooms/manualRooms';
import { MAX_ROOM_COUNT } from '@/domain/rooms/measurements';
import type { RoomInput } from '@/domain/rooms/roomForm';
import { t } from '@/i18n';
import { RefusalError } from '@/services/errorMessages';
import type { RecordFields, Room } from '@/types/records';

/** Creates a room, or throws a RefusalError when the home has the maximum number. */
export async function createRoom(repositories: Repositories, fields: RecordFields<'room'>): Promise<Room> {
  if ((await repositories.room.count()) >= MAX_ROOM_COUNT) {
    throw new RefusalError(t('rooms.errors.tooManyRooms', { maxCount: MAX_ROOM_COUNT }));
  }
  return repositories.room.create(fields);
}

/** Updates a room and moves its furniture and fixtures inside its new outline. Call it in a transaction. */
export async function updateRoom(
  repositories: Repositories,
  roomId: string,
  fields: Partial<RecordFields<'room'>>,
): Promise<Room> {
  const room = await repositories.room.update(roomId, fields);
  for (const item of await repositories.furnitureItem.list({ roomId })) {
    const fittedItem = keepItemInRoom(item, room);
    if (!fittedItem) await repositories.furnitureItem.remove(item.id);
    else if (fittedItem !== item) await repositories.furnitureItem.update(item.id, fittedItem);
  }
  for (const { id, position } of await repositories.fixture.list({ roomId })) {
    if (position) await repositories.fixture.update(id, { position: keepPointInRoom(position, room) });
  }
  return room;
}

export function addManualRoom(database: HomeDatabase, input: RoomInput): Promise<Room> {
  return database.transaction(async ({ repositories, createId }) =>
    createRoom(repositories, buildManualRoom(input, await repositories.room.list(), createId)),
  );
}

export function editRoom(database: HomeDatabase, roomId: string, changes: Partial<RoomInput>): Promise<Room> {
  return database.transaction(async ({ repositories, createId }) => {
    const rooms = await repositories.room.list();
    const room = rooms.find(({ id }) => id === roomId);
    if (!room) throw new RecordNotFoundError('room', roomId);
    return updateRoom(repositories, roomId, applyRoomChanges(room, changes, rooms, createId));
  });
}
