import { Gesture, type GestureType } from 'react-native-gesture-handler';

import type { Point } from '@/domain/geometry';
import type { GestureState } from '@/hooks/scene/useGestureState';

const TURN_THRESHOLD_DEG = 12;
/** Low, because the pinch recogniser measures from the end of its own slop. */
const ZOOM_THRESHOLD = 0.06;
/** In points. A turn about one resting finger also moves the point between the fingers. */
const PAN_THRESHOLD = 32;

export type TwoFingerIntent = 'turn' | 'view';

export interface TurnHandlers {
  intent: GestureState<TwoFingerIntent>;
  /** False while there is nothing to turn. The gesture stays attached, because replacing it would cancel a running drag. */
  isEnabled: boolean;
  onStart: () => void;
  /** `degrees` is the total clockwise turn since the fingers landed. */
  onUpdate: (degrees: number) => void;
  onEnd: (isCompleted: boolean) => void;
}

interface TwoFingerOptions {
  onPan: (change: Point) => void;
  onZoom: (scaleChange: number, focalPoint: Point) => void;
  /** Called when a pan or a zoom ends. */
  onViewEnd?: () => void;
  turn?: TurnHandlers;
}

/**
 * Gestures to run simultaneously. Every pinch twists a little and every twist pinches, so with `turn`
 * the first movement to pass its threshold decides whether the fingers turn an object or move the view.
 */
export function createTwoFingerGestures({ onPan, onZoom, onViewEnd, turn }: TwoFingerOptions): GestureType[] {
  function claimView(isPastThreshold: boolean): boolean {
    if (!turn?.isEnabled) return true;
    if (isPastThreshold && !turn.intent.get()) turn.intent.set('view');
    return turn.intent.get() === 'view';
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ translationX, translationY, changeX, changeY }) => {
      if (claimView(Math.hypot(translationX, translationY) > PAN_THRESHOLD)) onPan({ x: changeX, y: changeY });
    })
    .onEnd(() => onViewEnd?.());
  const pinch = Gesture.Pinch()
    .withTestId('two-finger-zoom')
    .runOnJS(true)
    .onChange(({ scale, scaleChange, focalX, focalY }) => {
      if (claimView(Math.abs(Math.log(scale)) > ZOOM_THRESHOLD)) onZoom(scaleChange, { x: focalX, y: focalY });
    })
    .onEnd(() => onViewEnd?.());
  if (!turn) return [pan, pinch];

  const { intent } = turn;
  const rotation = Gesture.Rotation()
    .withTestId('two-finger-turn')
    .enabled(turn.isEnabled)
    .runOnJS(true)
    .onBegin(() => intent.set(undefined))
    .onUpdate((event) => {
      const degrees = (event.rotation * 180) / Math.PI;
      if (!intent.get() && Math.abs(degrees) > TURN_THRESHOLD_DEG) {
        intent.set('turn');
        turn.onStart();
      }
      if (intent.get() === 'turn') turn.onUpdate(degrees);
    })
    .onEnd((_event, isCompleted) => {
      if (intent.get() === 'turn') turn.onEnd(isCompleted);
    });
  return [pan, pinch, rotation];
}
