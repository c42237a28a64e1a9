import { addPoints, clampNumber, normalizeDegrees, type Point } from '@/domain/geometry';
import { roundToDecimals } from '@/domain/numbers';
import { isFlatItem } from '@/domain/scene/contents';
import type { SceneItem, SceneRoom } from '@/domain/scene/types';

import { FURNITURE_CATALOG, MAXIMUM_ITEM_SIZE_M, MINIMUM_ITEM_SIZE_M, type FurnitureKind } from './catalog';
import { findOpenPosition, findWallPosition, getOpeningZones, type ItemSize } from './freeSpace';
import { fitItemInRoom, type Footprint } from './placement';

export type ItemEdit =
  | { type: 'move'; offset: Point }
  | { type: 'rotate'; degrees: number }
  | { type: 'place'; x: number; y: number; rotationDeg: number }
  | { type: 'stretch'; side: keyof ItemSize; differenceM: number }
  | ({ type: 'resize' } & ItemSize);

export function getFootprint({ x, y, widthM, depthM, rotationDeg }: Footprint): Footprint {
  return { x, y, widthM, depthM, rotationDeg };
}

function limitSize(sizeM: number): number {
  return clampNumber(roundToDecimals(sizeM, 2), MINIMUM_ITEM_SIZE_M, MAXIMUM_ITEM_SIZE_M);
}

/** The footprint that `edit` asks for, which may cross a wall. */
export function getRequestedFootprint(item: Footprint, edit: ItemEdit): Footprint {
  const footprint = getFootprint(item);
  switch (edit.type) {
    case 'move':
      return { ...footprint, ...addPoints(item, edit.offset) };
    case 'rotate':
      return { ...footprint, rotationDeg: normalizeDegrees(item.rotationDeg + edit.degrees) };
    case 'place':
      return { ...footprint, x: edit.x, y: edit.y, rotationDeg: normalizeDegrees(edit.rotationDeg) };
    case 'stretch':
      return { ...footprint, [edit.side]: limitSize(item[edit.side] + edit.differenceM) };
    case 'resize':
      return { ...footprint, widthM: limitSize(edit.widthM), depthM: limitSize(edit.depthM) };
  }
}

/** Null when the edited item fits nowhere in `room`. */
export function applyItemEdit(item: Footprint, edit: ItemEdit, room: SceneRoom): Footprint | null {
  return fitItemInRoom(getRequestedFootprint(item, edit), room);
}

export interface RoomSurroundings {
  room: SceneRoom;
  neighborRooms: readonly SceneRoom[];
  items: readonly SceneItem[];
}

/** Where a new item starts: clear of doors and other items where possible. Null when it cannot fit. */
export function placeNewItem(
  kind: FurnitureKind,
  size: ItemSize,
  { room, neighborRooms, items }: RoomSurroundings,
): Footprint | null {
  const { heightM, isAgainstWall } = FURNITURE_CATALOG[kind];
  const obstacles = [
    ...getOpeningZones(room, neighborRooms, heightM),
    ...items.filter((item) => isFlatItem(item) === isFlatItem({ kind })),
  ];
  const wallFootprint = isAgainstWall
    ? findWallPosition(size, room, obstacles, size.widthM < 0.8 ? 'corner' : 'middle')
    : null;
  return wallFootprint ?? findOpenPosition(size, room, obstacles);
}
