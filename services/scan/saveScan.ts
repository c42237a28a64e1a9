import type { HomeDatabase, Repositories } from '@/db/homeDatabase';
import { RecordNotFoundError } from '@/db/repository';
import { getPlacement } from '@/domain/arrange/roomMoves';
import { shortenText } from '@/domain/shortenText';
import { fitItemInRoom, keepItemInRoom } from '@/domain/furniture/placement';
import type { RoomInput } from '@/domain/rooms/roomForm';
import type { ScannedRoom } from '@/domain/scan/capture';
import type { DetectedItem } from '@/domain/scan/detectedItems';
import { getApplianceName } from '@/domain/scan/names';
import { placeRescannedRoom } from '@/domain/scan/rescan';
import { applyReview, scaleDetectedFurniture } from '@/domain/scan/review';
import { placeInWalk, type Walk } from '@/domain/scan/walk';
import { MAX_TITLE_LENGTH } from '@/domain/textSchemas';
import { t } from '@/i18n';
import { createRoom, updateRoom } from '@/services/rooms/saveRoom';
import type { Room } from '@/types/records';

export interface ReviewedScan {
  scanned: ScannedRoom;
  input: RoomInput;
  /** The detected furniture and appliances that the resident chose to add. */
  items: readonly DetectedItem[];
}

export interface SavedScan {
  room: Room;
  walk: Walk | null;
}

async function addDetectedItems(
  repositories: Repositories,
  room: Room,
  { scanned, items }: ReviewedScan,
): Promise<void> {
  for (const furniture of scaleDetectedFurniture(items, scanned, room)) {
    const fittedItem = fitItemInRoom(furniture, room) ?? keepItemInRoom(furniture, room);
    if (fittedItem) await repositories.furnitureItem.create({ ...fittedItem, roomId: room.id });
  }
  for (const category of items.flatMap(({ appliance }) => appliance ?? [])) {
    await repositories.appliance.create({
      roomId: room.id,
      name: getApplianceName(category),
      brand: null,
      purchaseDate: null,
      warrantyEnd: null,
      modelNumber: null,
      serialNumber: null,
    });
  }
}

async function addScanEvent(
  repositories: Repositories,
  { id, name }: Room,
  action: 'scanned' | 'rescanned',
): Promise<void> {
  const title = shortenText(t(`scan.events.${action}`, { name }), MAX_TITLE_LENGTH);
  await repositories.event.create({ type: 'scan', title, roomId: id, refId: id, at: new Date().toISOString() });
}

/** Adds the room, its chosen contents and a timeline event. `walk` is null for the first room of an AR session. */
export function saveScan(database: HomeDatabase, review: ReviewedScan, walk: Walk | null): Promise<SavedScan> {
  return database.transaction(async ({ repositories, createId }) => {
    const fields = applyReview(review.scanned, review.input, createId);
    const { placement, origin, isInWalk, movedRooms } = placeInWalk(fields, walk, await repositories.room.list());
    const room = await createRoom(repositories, { ...fields, ...getPlacement(placement) });
    for (const movedRoom of movedRooms) await repositories.room.update(movedRoom.id, getPlacement(movedRoom));
    await addDetectedItems(repositories, room, review);
    await addScanEvent(repositories, room, 'scanned');
    return { room, walk: { origin, roomIds: [...(walk?.roomIds ?? []), ...(isInWalk ? [room.id] : [])] } };
  });
}

/** Replaces the room's shape and openings. It keeps its id, and with that every linked record. */
export function saveRescan(database: HomeDatabase, review: ReviewedScan, roomId: string): Promise<SavedScan> {
  return database.transaction(async ({ repositories, createId }) => {
    const former = await repositories.room.get(roomId);
    if (!former) throw new RecordNotFoundError('room', roomId);
    const fields = { ...applyReview(review.scanned, review.input, createId), ...getPlacement(former) };
    const floorRooms = await repositories.room.list({ where: { floor: fields.floor } });
    const placed = placeRescannedRoom(
      fields,
      floorRooms.filter(({ id }) => id !== roomId),
    );
    const room = await updateRoom(repositories, roomId, { ...placed, ...getPlacement(placed) });
    await addDetectedItems(repositories, room, review);
    await addScanEvent(repositories, room, 'rescanned');
    return { room, walk: null };
  });
}
