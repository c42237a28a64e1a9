import { Gesture, type GestureType } from 'react-native-gesture-handler';

import { createTwoFingerGestures, type TurnHandlers } from '@/components/scene/twoFingerGestures';
import type { Point } from '@/domain/geometry';
import { useGestureState } from '@/hooks/scene/useGestureState';

import { DRAG_ACTIVATION_DISTANCE } from './dragPreview';
import type { PlanViewport } from './usePlanViewport';

/** Two fingers zoom, pan or turn. One finger pans, unless it lands on something that it can drag. */
export function useViewGestures(
  { pan, zoom, finishGesture }: PlanViewport,
  turn: TurnHandlers,
  isDraggableAt: (screenPoint: Point) => boolean,
): GestureType[] {
  const isOnBackground = useGestureState<boolean>();
  const backgroundPan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin((event) => isOnBackground.set(!isDraggableAt(event)))
    .onChange(({ changeX, changeY }) => {
      if (isOnBackground.get()) pan({ x: changeX, y: changeY });
    })
    .onEnd(finishGesture);
  return [backgroundPan, ...createTwoFingerGestures({ onPan: pan, onZoom: zoom, onViewEnd: finishGesture, turn })];
}
