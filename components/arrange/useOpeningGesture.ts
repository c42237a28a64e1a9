import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { sizes } from '@/config/theme';
import { findOpeningAt } from '@/domain/arrange/hitTesting';
import { getOpeningPlacement, moveOpening } from '@/domain/arrange/openingEdits';
import { convertToPlanPoint, type Viewport } from '@/domain/arrange/planShape';
import { offsetPoint, rotatePoint, type Point } from '@/domain/geometry';
import { useGestureState } from '@/hooks/scene/useGestureState';
import type { Opening, Room } from '@/types/records';

import { DRAG_ACTIVATION_DISTANCE, type DragPreview } from './dragPreview';

interface OpeningGestureOptions {
  isEnabled: boolean;
  room: Room;
  viewport: Viewport;
  preview: SharedValue<DragPreview | null>;
  onSelect: (openingId: string) => void;
  /** `target` is in room coordinates. */
  onDrop: (openingId: string, target: Point) => void;
}

export function findTouchedOpening(room: Room, viewport: Viewport, screenPoint: Point): Opening | undefined {
  return findOpeningAt(room, convertToPlanPoint(viewport, screenPoint), sizes.target / 2 / viewport.scale);
}

/** Slides the window or door under the finger along the walls of `room`. */
export function useOpeningGesture({
  isEnabled,
  room,
  viewport,
  preview,
  onSelect,
  onDrop,
}: OpeningGestureOptions): PanGesture {
  const touchedOpening = useGestureState<Opening>();

  function getTarget(opening: Opening, event: { translationX: number; translationY: number }): Point {
    const translation = rotatePoint({ x: event.translationX, y: event.translationY }, -room.rotationDeg);
    return offsetPoint(opening, translation, 1 / viewport.scale);
  }

  return Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin((event) => touchedOpening.set(findTouchedOpening(room, viewport, event)))
    .onStart(() => {
      const opening = touchedOpening.get();
      if (opening) onSelect(opening.id);
    })
    .onUpdate((event) => {
      const opening = touchedOpening.get();
      if (!opening) return;
      const placement = getOpeningPlacement(room, moveOpening(room, opening, getTarget(opening, event)));
      preview.set({ id: opening.id, ...placement, isOverlapping: false });
    })
    .onEnd((event, isCompleted) => {
      const opening = touchedOpening.get();
      if (opening && isCompleted) onDrop(opening.id, getTarget(opening, event));
      else preview.set(null);
    });
}
