import { Gesture, type ComposedGesture, type GestureType, type PanGesture } from 'react-native-gesture-handler';

import type { Point } from '@/domain/geometry';
import type { CameraController } from '@/stores/cameraController';

const DRAG_THRESHOLD = 6;

// The callbacks run on the JavaScript thread, because three.js objects are unusable in a worklet.

export function createOneFingerPan(): PanGesture {
  return Gesture.Pan().runOnJS(true).maxPointers(1).minDistance(DRAG_THRESHOLD);
}

interface SceneGestureOptions {
  onTap?: (screenPoint: Point) => void;
  /** Replace the one-finger orbit, and run together with zoom and pan. */
  editGestures?: GestureType[];
}

/** One finger taps or orbits, and two fingers zoom and pan. */
export function createSceneGesture(
  camera: CameraController,
  { onTap, editGestures }: SceneGestureOptions = {},
): ComposedGesture {
  const orbit = createOneFingerPan().onChange((event) => camera.orbit({ x: event.changeX, y: event.changeY }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onChange((event) => camera.pan({ x: event.changeX, y: event.changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => camera.zoom(event.scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) onTap?.({ x, y });
    });
  return Gesture.Race(Gesture.Simultaneous(...(editGestures ?? [orbit]), pan, pinch), tap);
}
