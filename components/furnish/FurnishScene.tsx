import { useEffect, type ReactElement } from 'react';

import { SceneView, type SceneContent } from '@/components/scene/SceneView';
import type { TwoFingerIntent } from '@/components/scene/twoFingerGestures';
import type { SceneItem, SceneRoom } from '@/domain/scene/types';
import type { FurnishEditor } from '@/hooks/furnish/useFurnishEditor';
import { useGestureState } from '@/hooks/scene/useGestureState';
import type { CameraController } from '@/stores/cameraController';

import { createFurnishGesture } from './furnishGestures';
import { ItemToolbar } from './ItemToolbar';
import { SelectedItemMesh } from './SelectedItemMesh';

/** Steeper and more frontal than Home's view, so that the whole floor is reachable and the arrows match its axes. */
const ANGLES = { azimuthDeg: 24, polarDeg: 42 };

interface FurnishSceneProps extends Omit<SceneContent, 'rooms'> {
  room: SceneRoom;
  selectedItem: SceneItem | undefined;
  camera: CameraController;
  editor: Pick<FurnishEditor, 'drag' | 'select' | 'edit' | 'remove'>;
}

export function FurnishScene({
  room,
  furniture,
  selectedItem,
  camera,
  editor,
  ...content
}: FurnishSceneProps): ReactElement {
  const { drag } = editor;
  const intent = useGestureState<TwoFingerIntent>();
  // A dropped item is shown at its drop position until the saved record arrives.
  useEffect(() => drag.clear(), [drag, furniture]);

  const gesture = createFurnishGesture({
    camera,
    drag,
    intent,
    room,
    items: furniture,
    selectedItem,
    onSelect: editor.select,
    onDrop: ({ id, x, y, rotationDeg }) => editor.edit(id, { type: 'place', x, y, rotationDeg }),
  });

  return (
    <SceneView
      {...content}
      camera={camera}
      rooms={[room]}
      furniture={furniture.filter((item) => item !== selectedItem)}
      angles={ANGLES}
      gesture={gesture}
      overlay={
        selectedItem && (
          <ItemToolbar
            item={selectedItem}
            room={room}
            camera={camera}
            drag={drag}
            onRotate={() => editor.edit(selectedItem.id, { type: 'rotate', degrees: 90 })}
            onRemove={() => editor.remove(selectedItem.id)}
          />
        )
      }
    >
      {selectedItem && <SelectedItemMesh item={selectedItem} room={room} drag={drag} />}
    </SceneView>
  );
}
