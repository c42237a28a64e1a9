import { Canvas } from '@react-three/fiber';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import {
  DEFAULT_ANGLES,
  FIELD_OF_VIEW_DEG,
  type CameraAngles,
  type Insets,
  type Viewport,
} from '@/domain/scene/camera';
import { buildContents } from '@/domain/scene/contents';
import { buildStructure, type StructureStyle } from '@/domain/scene/structure';
import type { SceneFixture, SceneItem, SceneRoom } from '@/domain/scene/types';
import { useStableList } from '@/hooks/scene/useStableList';
import type { CameraController } from '@/stores/cameraController';

import { SceneErrorBoundary } from './SceneErrorBoundary';
import { SceneModel } from './SceneModel';
import { TopFade } from './TopFade';

const CAMERA_OPTIONS = { fov: FIELD_OF_VIEW_DEG, manual: true };
const DEFAULT_MARGIN = 10;

export interface SceneContent {
  /** The rooms to draw, all on one floor. */
  rooms: readonly SceneRoom[];
  /** Rooms of the same floor that are not drawn. Their doors appear in the walls that they share with `rooms`. */
  neighborRooms?: readonly SceneRoom[];
  /** Items and fixtures outside `rooms` are ignored. */
  furniture: readonly SceneItem[];
  fixtures?: readonly SceneFixture[];
  /** The camera eases to frame the part of the view that these leave uncovered. */
  insets: Insets;
  accessibilityLabel: string;
}

interface SceneViewProps extends SceneContent {
  camera: CameraController;
  /** Defaults to `rooms`. */
  framedRooms?: readonly SceneRoom[];
  /** A change frames the rooms again, which discards the resident's pan and zoom. */
  framingKey?: number;
  margin?: number;
  angles?: CameraAngles;
  structureStyle?: StructureStyle;
  gesture?: ComposedGesture;
  /** React Native views above the canvas. */
  overlay?: ReactNode;
  /** Further three.js objects. */
  children?: ReactNode;
}

/** A transparent 3D view that fills its parent. It holds a GL context only while its screen is focused. */
export function SceneView(props: SceneViewProps): ReactElement {
  const {
    camera,
    insets,
    framingKey,
    margin = DEFAULT_MARGIN,
    angles = DEFAULT_ANGLES,
    gesture,
    structureStyle,
  } = props;
  const rooms = useStableList(props.rooms);
  const framedRooms = useStableList(props.framedRooms ?? props.rooms);
  const neighborRooms = useStableList(props.neighborRooms);
  const furniture = useStableList(props.furniture);
  const fixtures = useStableList(props.fixtures);
  const structure = useMemo(
    () => buildStructure(rooms, neighborRooms, structureStyle),
    [rooms, neighborRooms, structureStyle],
  );
  const contents = useMemo(() => buildContents(rooms, furniture, fixtures), [rooms, furniture, fixtures]);

  const [viewport, setViewport] = useState<Viewport | null>(null);
  const isFocused = useIsFocused();
  const isAnimated = !useReducedMotion();
  const { top, bottom } = insets;

  useEffect(() => {
    if (!viewport || rooms.length === 0) return;
    camera.frameRooms({
      rooms: framedRooms,
      sceneRooms: rooms,
      viewport,
      insets: { top, bottom },
      margin,
      angles,
      isAnimated,
    });
  }, [camera, rooms, framedRooms, viewport, top, bottom, margin, angles, isAnimated, framingKey]);

  function updateViewport({ width, height }: Viewport): void {
    const isChanged = width !== viewport?.width || height !== viewport.height;
    // A screen under another one can report a size of zero.
    if (isChanged && width > 0 && height > 0) setViewport({ width, height });
  }

  const touchTarget = (
    <View
      style={StyleSheet.absoluteFill}
      collapsable={false}
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
    />
  );

  return (
    <View style={styles.container} onLayout={(event) => updateViewport(event.nativeEvent.layout)}>
      <SceneErrorBoundary insets={insets}>
        {/* Outside the GestureDetector, so that a change of `gesture` keeps the GL context. It takes no touches. */}
        <View style={styles.canvas}>
          {isFocused && viewport && rooms.length > 0 && (
            <Canvas frameloop="demand" flat camera={CAMERA_OPTIONS}>
              <SceneModel camera={camera} structure={structure} contents={contents} />
              {props.children}
            </Canvas>
          )}
        </View>
        {gesture ? <GestureDetector gesture={gesture}>{touchTarget}</GestureDetector> : touchTarget}
        {gesture && top > 0 && <TopFade height={top} />}
        {props.overlay}
      </SceneErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
