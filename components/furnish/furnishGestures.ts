import type { ComposedGesture } from 'react-native-gesture-handler';

import { createOneFingerPan, createSceneGesture } from '@/components/scene/cameraGestures';
import type { TurnHandlers } from '@/components/scene/twoFingerGestures';
import type { Point } from '@/domain/geometry';
import { isFlatItem } from '@/domain/scene/contents';
import { pickItem } from '@/domain/scene/picking';
import type { SceneItem, SceneRoom } from '@/domain/scene/types';
import type { CameraController } from '@/stores/cameraController';
import type { ItemDragController } from '@/stores/itemDragController';

export interface FurnishGestureOptions {
  camera: CameraController;
  drag: ItemDragController;
  intent: TurnHandlers['intent'];
  room: SceneRoom;
  items: readonly SceneItem[];
  selectedItem: SceneItem | undefined;
  onSelect: (itemId: string | null) => void;
  onDrop: (item: SceneItem) => void;
}

/** One finger drags an item, or orbits when it starts elsewhere. A twist of two fingers turns the selected item. */
export function createFurnishGesture({
  camera,
  drag,
  intent,
  room,
  items,
  selectedItem,
  onSelect,
  onDrop,
}: FurnishGestureOptions): ComposedGesture {
  function findItem(screenPoint: Point): SceneItem | null {
    const ray = camera.getPointerRay(screenPoint);
    return ray && pickItem(ray, room, items.map(drag.getShownItem));
  }

  function dropItem(): void {
    const item = drag.finish();
    if (item) onDrop(item);
  }

  const pan = createOneFingerPan()
    .withTestId('furnish-drag')
    .onBegin(({ x, y }) => {
      const item = findItem({ x, y });
      // A rug covers much of the floor, where a drag is meant to orbit, so it must be selected first.
      const isDraggable = item && (!isFlatItem(item) || item.id === selectedItem?.id);
      drag.grab(isDraggable ? item : null, room, camera.getPointerRay({ x, y }));
    })
    .onStart(() => {
      const item = drag.start();
      if (item) onSelect(item.id);
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const ray = camera.getPointerRay({ x, y });
      if (drag.isActive() && ray) drag.moveTo(ray);
      else camera.orbit({ x: changeX, y: changeY });
    })
    .onEnd(dropItem);

  const turn: TurnHandlers = {
    intent,
    isEnabled: selectedItem !== undefined,
    onStart() {
      dropItem();
      drag.grab(selectedItem ? drag.getShownItem(selectedItem) : null, room, null);
      drag.start();
    },
    onUpdate: drag.rotateBy,
    onEnd: dropItem,
  };

  return createSceneGesture(camera, {
    dragGesture: pan,
    turn,
    onTap: (screenPoint) => onSelect(findItem(screenPoint)?.id ?? null),
  });
}
