import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';

import type { Viewport } from '@/domain/arrange/planShape';
import { centerViewport, panViewport, zoomViewport, type ZoomLimits } from '@/domain/arrange/planZoom';
import type { Point } from '@/domain/geometry';
import { useGestureState } from '@/hooks/scene/useGestureState';

export interface PlanViewport {
  /** What the plan is rendered at. It changes when a gesture ends. */
  viewport: Viewport;
  /** Transforms the rendered plan to follow a running gesture, so that the gesture renders nothing. */
  gestureStyle: AnimatedStyle<ViewStyle>;
  pan: (change: Point) => void;
  zoom: (factor: number, focalPoint: Point) => void;
  finishGesture: () => void;
  showPoint: (planPoint: Point, scale: number) => void;
  showWholePlan: () => void;
}

/** `fitted` shows the whole plan, and applies again whenever `framingKey` changes. */
export function usePlanViewport(fitted: Viewport, limits: ZoomLimits, framingKey: string): PlanViewport {
  const [chosen, setChosen] = useState<{ framingKey: string; viewport: Viewport } | null>(null);
  if (chosen && chosen.framingKey !== framingKey) setChosen(null);
  const viewport = chosen?.viewport ?? fitted;
  const pending = useGestureState<Viewport>();
  const preview = useSharedValue<Viewport | null>(null);

  // The preview stays until the plan is rendered at its viewport, so that nothing jumps back in between.
  useEffect(() => {
    pending.set(undefined);
    preview.set(null);
  }, [pending, preview, chosen]);

  const { scale, offset } = viewport;
  const { screenCenter } = limits;
  const gestureStyle = useAnimatedStyle(() => {
    const target = preview.get() ?? { scale, offset };
    // A view scales about its centre.
    const factor = target.scale / scale;
    return {
      transform: [
        { translateX: target.offset.x - screenCenter.x + (screenCenter.x - offset.x) * factor },
        { translateY: target.offset.y - screenCenter.y + (screenCenter.y - offset.y) * factor },
        { scale: factor },
      ],
    };
  });

  function previewViewport(target: Viewport): void {
    pending.set(target);
    preview.set(target);
  }

  return {
    viewport,
    gestureStyle,
    pan: (change) => previewViewport(panViewport(pending.get() ?? viewport, change, limits)),
    zoom: (factor, focalPoint) => previewViewport(zoomViewport(pending.get() ?? viewport, factor, focalPoint, limits)),
    finishGesture() {
      const target = pending.get();
      if (target) setChosen({ framingKey, viewport: target });
    },
    showPoint: (planPoint, newScale) =>
      setChosen({ framingKey, viewport: centerViewport(newScale, planPoint, limits) }),
    showWholePlan: () => setChosen(null),
  };
}
