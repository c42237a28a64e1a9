import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

import type { Point } from '@/domain/geometry';
import type { CameraController } from '@/stores/cameraController';

import { createTwoFingerGestures, type TurnHandlers } from './twoFingerGestures';

const DRAG_THRESHOLD = 6;

// The callbacks run on the JavaScript thread, because three.js objects are unusable in a worklet.

export function createOneFingerPan(): PanGesture {
  return Gesture.Pan().runOnJS(true).maxPointers(1).minDistance(DRAG_THRESHOLD);
}

interface SceneGestureOptions {
  onTap?: (screenPoint: Point) => void;
  /** Replaces the one-finger orbit. */
  dragGesture?: PanGesture;
  turn?: TurnHandlers;
}

/** One finger taps or orbits, and two fingers zoom and pan. */
export function createSceneGesture(
  camera: CameraController,
  { onTap, dragGesture, turn }: SceneGestureOptions = {},
): ComposedGesture {
  const orbit = createOneFingerPan().onChange((event) => camera.orbit({ x: event.changeX, y: event.changeY }));
  const twoFingerGestures = createTwoFingerGestures({ onPan: camera.pan, onZoom: camera.zoom, turn });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) onTap?.({ x, y });
    });
  return Gesture.Race(Gesture.Simultaneous(dragGesture ?? orbit, ...twoFingerGestures), tap);
}
