import type { HomeDatabase, HomeStores } from '@/db/homeDatabase';
import { RecordNotFoundError } from '@/db/repository';
import type { FurnitureKind } from '@/domain/furniture/catalog';
import {
  applyItemEdit,
  getFootprint,
  getRequestedFootprint,
  placeNewItem,
  type ItemEdit,
} from '@/domain/furniture/edits';
import type { ItemSize } from '@/domain/furniture/freeSpace';
import { getFurnitureName } from '@/domain/furniture/names';
import { keepItemInRoom, type Footprint } from '@/domain/furniture/placement';
import { formatDimensions } from '@/domain/numbers';
import { t } from '@/i18n';
import { RefusalError } from '@/services/errorMessages';
import type { FurnitureItem, Room } from '@/types/records';

/** A saved change, with what `undoChange` needs to reverse it. `item` is the record before an edit or removal. */
export interface FurnitureChange {
  type: 'add' | 'edit' | 'remove';
  item: FurnitureItem;
}

function createFitError(
  messageKey: 'doesNotFit' | 'cannotTurn',
  kind: string,
  size: ItemSize,
  room: Room,
): RefusalError {
  return new RefusalError(
    t(`furnish.${messageKey}`, {
      name: getFurnitureName(kind),
      size: formatDimensions(size.widthM, size.depthM),
      room: room.name,
      roomSize: formatDimensions(room.widthM, room.lengthM),
    }),
  );
}

async function getRoom({ repositories }: HomeStores, roomId: string): Promise<Room> {
  const room = await repositories.room.get(roomId);
  if (!room) throw new RecordNotFoundError('room', roomId);
  return room;
}

async function getItem({ repositories }: HomeStores, itemId: string): Promise<FurnitureItem> {
  const item = await repositories.furnitureItem.get(itemId);
  if (!item) throw new RecordNotFoundError('furnitureItem', itemId);
  return item;
}

function isSameFootprint(first: Footprint, second: Footprint): boolean {
  return (['x', 'y', 'widthM', 'depthM', 'rotationDeg'] as const).every(
    (key) => Math.abs(first[key] - second[key]) < 1e-6,
  );
}

export function addItem(
  database: HomeDatabase,
  roomId: string,
  kind: FurnitureKind,
  size: ItemSize,
): Promise<FurnitureChange> {
  return database.transaction(async (transaction) => {
    const { repositories } = transaction;
    const room = await getRoom(transaction, roomId);
    const neighborRooms = await repositories.room.list({ where: { floor: room.floor } });
    const items = await repositories.furnitureItem.list({ roomId });
    const footprint = placeNewItem(kind, size, { room, neighborRooms, items });
    if (!footprint) throw createFitError('doesNotFit', kind, size, room);
    return { type: 'add', item: await repositories.furnitureItem.create({ roomId, kind, ...footprint }) };
  });
}

/** Applies `edit` to the stored item, so that quick presses add up. Returns null when nothing changed. */
export function editItem(database: HomeDatabase, itemId: string, edit: ItemEdit): Promise<FurnitureChange | null> {
  return database.transaction(async (transaction) => {
    const item = await getItem(transaction, itemId);
    const room = await getRoom(transaction, item.roomId);
    const shownItem = keepItemInRoom(item, room) ?? item;
    const footprint = applyItemEdit(shownItem, edit, room);
    if (!footprint) {
      const messageKey = edit.type === 'rotate' ? 'cannotTurn' : 'doesNotFit';
      throw createFitError(messageKey, item.kind, getRequestedFootprint(shownItem, edit), room);
    }
    if (isSameFootprint(footprint, item)) return null;
    await transaction.repositories.furnitureItem.update(itemId, footprint);
    return { type: 'edit', item };
  });
}

export function removeItem(database: HomeDatabase, itemId: string): Promise<FurnitureChange> {
  return database.transaction(async (transaction) => {
    const item = await getItem(transaction, itemId);
    await transaction.repositories.furnitureItem.remove(itemId);
    return { type: 'remove', item };
  });
}

export function undoChange(database: HomeDatabase, { type, item }: FurnitureChange): Promise<void> {
  return database.transaction(async (transaction) => {
    const { furnitureItem } = transaction.repositories;
    // The room may have been resized or deleted since the change.
    const room = await transaction.repositories.room.get(item.roomId);
    if (!room) return;
    if (type === 'add') return furnitureItem.remove(item.id);
    const fittedItem = keepItemInRoom(item, room) ?? item;
    await furnitureItem.upsert(item.id, { roomId: item.roomId, kind: item.kind, ...getFootprint(fittedItem) });
  });
}
