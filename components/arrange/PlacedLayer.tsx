import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Size } from '@/components/floorPlan/useLayoutSize';
import type { Viewport } from '@/domain/arrange/planShape';
import type { Placement } from '@/domain/geometry';

import type { DragPreview } from './dragPreview';

interface PlacedLayerProps {
  id: string;
  /** The layer's centre in floor coordinates, and its rotation about that. */
  placement: Placement;
  size: Size;
  viewport: Viewport;
  /** Replaces `placement` while it names `id`. */
  preview: SharedValue<DragPreview | null>;
  children: ReactNode;
}

export function PlacedLayer({ id, placement, size, viewport, preview, children }: PlacedLayerProps): ReactElement {
  const { scale, offset } = viewport;
  const { width, height } = size;
  const placementStyle = useAnimatedStyle(() => {
    const dragged = preview.get();
    const { x, y, rotationDeg } = dragged?.id === id ? dragged : placement;
    return {
      transform: [
        { translateX: x * scale + offset.x - width / 2 },
        { translateY: y * scale + offset.y - height / 2 },
        { rotate: `${rotationDeg}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.layer, { width, height }, placementStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });
