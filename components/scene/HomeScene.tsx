import { useMemo, type ReactElement } from 'react';

import type { Point } from '@/domain/geometry';
import { buildFloorHighlight } from '@/domain/scene/floors';
import {
  createFixtureLabels,
  createFocusedRoomLabels,
  createMeasurementLabels,
  createRoomLabels,
} from '@/domain/scene/labels';
import { pickRoom } from '@/domain/scene/picking';
import { useCameraController } from '@/hooks/scene/useCameraController';
import { useStableList } from '@/hooks/scene/useStableList';
import { useSceneStore } from '@/stores/sceneStore';

import { createSceneGesture } from './cameraGestures';
import { SceneLabels } from './SceneLabels';
import { DECAL_LAYERS, SceneMesh } from './SceneMesh';
import { SceneView, type SceneContent } from './SceneView';

/** In points. The free space around the framed rooms. A focused room overflows with its wall tops and slab. */
const MARGINS = { rooms: 12, none: 18, measurements: 14, focusedRoom: -12 };

export interface HomeSceneProps extends SceneContent {
  labels: 'rooms' | 'measurements' | 'none';
  /** The camera flies to this room and its floor is tinted. */
  focusedRoomId?: string | null;
  pinnedFixtureId?: string | null;
  onRoomPress?: (roomId: string) => void;
  /** False ignores touches. */
  isInteractive?: boolean;
}

/** One floor, or one room, as a cutaway model that fills its parent. */
export function HomeScene({
  labels: labelMode,
  focusedRoomId,
  pinnedFixtureId,
  onRoomPress,
  isInteractive = true,
  ...content
}: HomeSceneProps): ReactElement {
  const camera = useCameraController();
  const flightCount = useSceneStore((state) => state.flightCount);
  const rooms = useStableList(content.rooms);
  const fixtures = useStableList(content.fixtures);
  const focusedRoom = rooms.find(({ id }) => id === focusedRoomId);
  const highlight = useMemo(() => focusedRoom && buildFloorHighlight(focusedRoom), [focusedRoom]);

  const labels = useMemo(() => {
    const pins = createFixtureLabels(rooms, fixtures).filter(({ id }) => id === pinnedFixtureId);
    if (labelMode === 'none') return pins;
    if (labelMode === 'measurements') return [...pins, ...createMeasurementLabels(rooms)];
    return [...pins, ...(focusedRoom ? createFocusedRoomLabels(focusedRoom) : createRoomLabels(rooms))];
  }, [rooms, fixtures, labelMode, focusedRoom, pinnedFixtureId]);

  function openRoomAt(screenPoint: Point): void {
    const ray = camera.getPointerRay(screenPoint);
    const room = ray && pickRoom(ray, rooms);
    if (room) onRoomPress?.(room.id);
  }

  return (
    <SceneView
      {...content}
      camera={camera}
      framedRooms={focusedRoom && [focusedRoom]}
      framingKey={flightCount}
      margin={MARGINS[focusedRoom ? 'focusedRoom' : labelMode]}
      gesture={isInteractive ? createSceneGesture(camera, { onTap: openRoomAt }) : undefined}
      overlay={<SceneLabels camera={camera} labels={labels} onRoomPress={onRoomPress} />}
    >
      {highlight && <SceneMesh data={highlight} decalLayer={DECAL_LAYERS.highlight} />}
    </SceneView>
  );
}
