import { createStore } from 'zustand';

import { getFurnitureHeight } from '@/domain/furniture/catalog';
import { createPositionConstraint, fitItemInRoom, type PositionConstraint } from '@/domain/furniture/placement';
import { addPoints, convertToRoomPoint, normalizeDegrees, subtractPoints, type Point } from '@/domain/geometry';
import type { PointerRay } from '@/domain/scene/picking';
import type { SceneItem, SceneRoom } from '@/domain/scene/types';

/**
 * The position of an item under the resident's fingers. It lives outside React and the database,
 * so that a drag causes no render and no write until it ends.
 */
export interface ItemDragController {
  /** `item` as it should be drawn now. */
  getShownItem: (item: SceneItem) => SceneItem;
  isActive: () => boolean;
  subscribe: (listener: () => void) => () => void;
  /** Notes what a finger has touched, before it is known whether the touch is a drag. */
  grab: (item: SceneItem | null, room: SceneRoom, ray: PointerRay | null) => void;
  /** Starts to drag the grabbed item, and returns it. */
  start: () => SceneItem | null;
  moveTo: (ray: PointerRay) => void;
  /** `degrees` is the total turn since `start`. A turn that does not fit is ignored. */
  rotateBy: (degrees: number) => void;
  /** Returns the item to save. It stays shown until `clear`, so that it does not jump back during the write. */
  finish: () => SceneItem | null;
  /** Has no effect during a drag. */
  clear: () => void;
}

interface Drag {
  item: SceneItem;
  room: SceneRoom;
  /** Null during a twist, which the finger's position must not move. */
  grabOffset: Point | null;
  constrainPosition: PositionConstraint | null;
}

export const ROTATION_STEP_DEG = 15;

function getGrabPoint(item: SceneItem, room: SceneRoom, ray: PointerRay): Point {
  return convertToRoomPoint(room, ray(getFurnitureHeight(item.kind) / 2));
}

export function createItemDragController(): ItemDragController {
  const store = createStore<SceneItem | null>(() => null);
  let grabbed: Omit<Drag, 'constrainPosition'> | null = null;
  let drag: Drag | null = null;

  return {
    subscribe: store.subscribe,
    isActive: () => drag !== null,
    getShownItem: (item) => {
      const movedItem = store.getState();
      return movedItem?.id === item.id ? movedItem : item;
    },
    grab: (item, room, ray) => {
      grabbed = item && {
        item,
        room,
        grabOffset: ray ? subtractPoints(item, getGrabPoint(item, room, ray)) : null,
      };
    },
    start: () => {
      if (!grabbed) return null;
      drag = { ...grabbed, constrainPosition: createPositionConstraint(grabbed.item, grabbed.room) };
      store.setState(grabbed.item, true);
      return grabbed.item;
    },
    moveTo: (ray) => {
      if (!drag?.constrainPosition || !drag.grabOffset) return;
      const { item, room, grabOffset, constrainPosition } = drag;
      store.setState({ ...item, ...constrainPosition(addPoints(getGrabPoint(item, room, ray), grabOffset)) }, true);
    },
    rotateBy: (degrees) => {
      if (!drag) return;
      const rotationDeg = normalizeDegrees(
        drag.item.rotationDeg + Math.round(degrees / ROTATION_STEP_DEG) * ROTATION_STEP_DEG,
      );
      if (rotationDeg === store.getState()?.rotationDeg) return;
      const turnedItem = fitItemInRoom({ ...drag.item, rotationDeg }, drag.room);
      if (turnedItem) store.setState(turnedItem, true);
    },
    finish: () => {
      const movedItem = drag && store.getState();
      drag = null;
      return movedItem;
    },
    clear: () => {
      if (!drag) store.setState(null, true);
    },
  };
}
