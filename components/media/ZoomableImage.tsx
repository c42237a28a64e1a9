import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { durationsMs } from '@/config/theme';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;
const SWIPE_DISTANCE = 70;
const TIMING = { duration: durationsMs.normal };

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** A horizontal swipe while the image is not zoomed: 1 is forwards, -1 backwards. */
  onSwipe: (step: number) => void;
}

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number, targetScale: number): { x: number; y: number } {
    'worklet';
    const maxX = (size.width * (targetScale - 1)) / 2;
    const maxY = (size.height * (targetScale - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the offset that keeps the content under the focal point still while the scale changes. */
  function getZoomedOffset(targetScale: number, focalX: number, focalY: number): { x: number; y: number } {
    'worklet';
    const ratio = targetScale / scale.get();
    const x = focalX - size.width / 2;
    const y = focalY - size.height / 2;
    return clampOffset(x - (x - offset.get().x) * ratio, y - (y - offset.get().y) * ratio, targetScale);
  }

  function toggleZoom(focalX: number, focalY: number): void {
    const targetScale = isZoomed ? 1 : TOGGLED_SCALE;
    offset.set(withTiming(getZoomedOffset(targetScale, focalX, focalY), TIMING));
    scale.set(withTiming(targetScale, TIMING));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const targetScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      offset.set(getZoomedOffset(targetScale, focalX, focalY));
      scale.set(targetScale);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY, scale.get()));
    })
    .onEnd(({ translationX }) => {
      const isSwipe = !isZoomed && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onEnd(({ x, y }) => toggleZoom(x, y));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }],
  }));

  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 right-page">
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(isZoomed ? 'media.zoomOut' : 'media.zoomIn')}
          onPress={() => toggleZoom(size.width / 2, size.height / 2)}
        />
      </View>
    </View>
  );
}
