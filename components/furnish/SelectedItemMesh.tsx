import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { Group } from 'three';

import { DECAL_LAYERS, SceneMesh } from '@/components/scene/SceneMesh';
import { convertToRadians } from '@/domain/geometry';
import { getFloorPlacement } from '@/domain/scene/contents';
import { buildSelectedItem } from '@/domain/scene/selectedItem';
import type { SceneItem, SceneRoom } from '@/domain/scene/types';
import type { ItemDragController } from '@/stores/itemDragController';

interface SelectedItemMeshProps {
  item: SceneItem;
  room: SceneRoom;
  drag: ItemDragController;
}

export function SelectedItemMesh({ item, room, drag }: SelectedItemMeshProps): ReactElement {
  const invalidate = useThree((state) => state.invalidate);
  const group = useRef<Group>(null);
  const { kind, widthM, depthM } = item;
  const meshes = useMemo(() => buildSelectedItem({ kind, widthM, depthM }), [kind, widthM, depthM]);

  useEffect(() => {
    invalidate();
    return drag.subscribe(() => invalidate());
  }, [drag, invalidate, item, room]);

  useFrame(() => {
    const { x, y, rotationDeg } = getFloorPlacement(room, drag.getShownItem(item));
    group.current?.position.set(x, 0, y);
    group.current?.rotation.set(0, -convertToRadians(rotationDeg), 0);
  });

  return (
    <group ref={group}>
      <SceneMesh data={meshes.solids} />
      <SceneMesh data={meshes.decals} decalLayer={DECAL_LAYERS.selection} />
    </group>
  );
}
