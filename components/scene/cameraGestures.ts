import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

import type { Point } from '@/domain/geometry';
import type { CameraController } from '@/stores/cameraController';

const DRAG_THRESHOLD = 6;

export function createOneFingerPan(): PanGesture {
  return Gesture.Pan().runOnJS(true).maxPointers(1).minDistance(DRAG_THRESHOLD);
}

/** Two fingers zoom and pan. One finger taps, or drives `oneFingerPan`, which orbits by default. */
export function createSceneGesture(
  camera: CameraController,
  onTap: (screenPoint: Point) => void,
  oneFingerPan?: PanGesture,
): ComposedGesture {
  const drag =
    oneFingerPan ?? createOneFingerPan().onChange((event) => camera.orbit({ x: event.changeX, y: event.changeY }));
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
      if (isSuccess) onTap({ x, y });
    });
  return Gesture.Race(Gesture.Simultaneous(drag, pan, pinch), tap);
}
