import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Backdrop } from '@/components/layout/Backdrop';
import { durationsMs } from '@/config/theme';

/** Fades the 3D view out under a raised panel, where parts of it would show behind the header and beside the panel. */
export function SceneCover({ isVisible }: { isVisible: boolean }): ReactElement {
  const opacity = useSharedValue(Number(isVisible));
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(Number(isVisible), { duration: durationsMs.sheet })), [opacity, isVisible]);

  return (
    <Animated.View aria-hidden style={[styles.cover, opacityStyle]}>
      <Backdrop />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ cover: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
