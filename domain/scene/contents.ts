import { getFurnitureHeight } from '@/domain/furniture/catalog';
import { keepItemInRoom, type Footprint } from '@/domain/furniture/placement';
import { convertToFloorPoint, type Placement } from '@/domain/geometry';

import { addContactShadow, LAYER_HEIGHTS_M } from './decals';
import { placeFixtures } from './fixturePlacement';
import { createFrame, MeshBuilder, type Frame } from './mesh';
import { getFixtureParts } from './models/fixtures';
import { createFurnitureParts } from './models/furniture';
import { createRange } from './parts';
import { addParts } from './solids';
import type { ModelMeshes } from './structure';
import type { SceneFixture, SceneItem, SceneRoom } from './types';

const CONTACT_SHADOW = { height: LAYER_HEIGHTS_M.contactShadow, widthM: 0.3, alpha: 0.26 };
const FLAT_ITEM_HEIGHT_M = 0.1;

export function getFloorPlacement(room: Placement, item: Placement): Placement {
  return { ...convertToFloorPoint(room, item), rotationDeg: room.rotationDeg + item.rotationDeg };
}

export function isFlatItem({ kind }: Pick<SceneItem, 'kind'>): boolean {
  return getFurnitureHeight(kind) < FLAT_ITEM_HEIGHT_M;
}

export function addFootprintShadow(
  decals: MeshBuilder,
  frame: Frame,
  size: Pick<Footprint, 'widthM' | 'depthM'>,
): void {
  const alpha = CONTACT_SHADOW.alpha * Math.min(1, 0.3 + Math.max(size.widthM, size.depthM) * 0.7);
  addContactShadow(decals, frame, createRange(0, size.widthM), createRange(0, size.depthM), {
    ...CONTACT_SHADOW,
    alpha,
  });
}

export function addItem(
  solids: MeshBuilder,
  decals: MeshBuilder,
  frame: Frame,
  item: Pick<SceneItem, 'kind' | 'widthM' | 'depthM'>,
): void {
  addParts(solids, frame, createFurnitureParts(item));
  if (!isFlatItem(item)) addFootprintShadow(decals, frame, item);
}

/** The furniture and fixtures that are in `rooms`, merged. */
export function buildContents(
  rooms: readonly SceneRoom[],
  furniture: readonly SceneItem[],
  fixtures: readonly SceneFixture[],
): ModelMeshes {
  const solids = new MeshBuilder();
  const decals = new MeshBuilder();
  const roomsById = new Map(rooms.map((room) => [room.id, room]));
  for (const storedItem of furniture) {
    const room = roomsById.get(storedItem.roomId);
    // Another device may have moved the item while this one resized the room.
    const item = room && keepItemInRoom(storedItem, room);
    if (room && item) addItem(solids, decals, createFrame(getFloorPlacement(room, item)), item);
  }
  for (const placed of placeFixtures(rooms, fixtures)) {
    addParts(solids, createFrame(placed), getFixtureParts(placed.fixture.kind));
  }
  return { solids: solids.build(), decals: decals.build() };
}
