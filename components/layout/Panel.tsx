import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durationsMs, shadows, sizes } from '@/config/theme';

import { ScreenToastOutlet } from './ScreenToastOutlet';
import { useBottomPadding } from './useBottomPadding';

const TIMING = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };
const DRAG_THRESHOLD = 8;
/** How far ahead a released drag is projected when choosing the nearest position. */
const PROJECTION_SECONDS = 0.15;

interface PanelProps<Position extends string> {
  /** The panel's height in each position. */
  heights: Record<Position, number>;
  position: Position;
  onPositionChange: (position: Position) => void;
  /** Added to the height, up to the tallest position, while the keyboard covers the bottom of the panel. */
  keyboardOverlap?: SharedValue<number>;
  children: ReactNode;
}

/** A panel at the bottom of its parent, over a 3D view. Its handle is dragged or pressed to change position. */
export function Panel<Position extends string>({
  heights,
  position,
  onPositionChange,
  keyboardOverlap,
  children,
}: PanelProps<Position>): ReactElement {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const restingHeight = heights[position];
  const minHeight = Math.min(...Object.values<number>(heights));
  const maxHeight = Math.max(...Object.values<number>(heights));
  const height = useSharedValue(restingHeight);
  const [dragCount, setDragCount] = useState(0);
  const isTallest = restingHeight === maxHeight;

  useEffect(() => height.set(withTiming(restingHeight, TIMING)), [height, restingHeight, dragCount]);

  function moveToNearestPosition(targetHeight: number): void {
    const getGap = (candidate: Position): number => Math.abs(heights[candidate] - targetHeight);
    const positions = Object.keys(heights) as Position[];
    onPositionChange(
      positions.reduce((nearest, candidate) => (getGap(candidate) < getGap(nearest) ? candidate : nearest)),
    );
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => height.set(Math.max(minHeight, restingHeight - event.translationY)))
    .onEnd((event) => {
      moveToNearestPosition(restingHeight - event.translationY - event.velocityY * PROJECTION_SECONDS);
      setDragCount((count) => count + 1);
    });
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.min(maxHeight, height.get() + (keyboardOverlap?.get() ?? 0)),
  }));

  return (
    <Animated.View style={[styles.panel, heightStyle]}>
      <View className="flex-1 rounded-t-sheet bg-background pt-page" style={shadows.panel}>
        {children}
        {isTallest && <ScreenToastOutlet layer="panel" bottomPadding={bottomPadding} />}
      </View>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} className="absolute top-0 self-center">
          <Pressable
            role="button"
            aria-label={t(isTallest ? 'common.lowerPanel' : 'common.raisePanel')}
            hitSlop={{ top: 12 }}
            onPress={() => moveToNearestPosition(isTallest ? minHeight : maxHeight)}
            className="h-8 w-32 items-center pt-2 active:opacity-60"
          >
            <View className="h-[5px] w-[38px] rounded-full bg-track" />
          </Pressable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', bottom: 0, alignSelf: 'center', width: '100%', maxWidth: sizes.content },
});
