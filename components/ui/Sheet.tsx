import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, sizes } from '@/config/theme';

import { Text } from './Text';

const TIMING = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  isOpen: boolean;
  /** Called when the resident asks to dismiss the sheet. */
  onClose: () => void;
  /** Called once the sheet has left the screen. iOS cannot present a picker or another sheet earlier. */
  onClosed?: () => void;
  title: string;
  children: ReactNode;
}

export function Sheet({ isOpen, onClose, onClosed, title, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(isOpen);
  const progress = useSharedValue(0);
  if (isOpen && !isVisible) setIsVisible(true);

  const finishClosing = useEffectEvent(() => {
    setIsVisible(false);
    if (Platform.OS !== 'ios') onClosed?.();
  });

  useEffect(() => {
    if (!isVisible) return undefined;
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
    if (isOpen) return undefined;
    const timer = setTimeout(() => finishClosing(), isMotionReduced ? 0 : durationsMs.sheet);
    return () => clearTimeout(timer);
  }, [isOpen, isVisible, isMotionReduced, progress]);

  // The keyboard of a field under the sheet would otherwise cover it or return after it.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => progress.set(1 - Math.max(0, event.translationY) / windowHeight))
    .onEnd((event) => (event.translationY > DISMISS_DISTANCE ? onClose() : progress.set(withTiming(1, TIMING))));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * windowHeight }] }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      <GestureHandlerRootView
        style={[styles.fill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
        onAccessibilityEscape={onClose}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + sizes.page }]}>
          <Pressable role="button" aria-label={t('common.close')} onPress={onClose} className="absolute inset-0" />
          <Animated.View style={[styles.panel, panelStyle]}>
            <View className="shrink rounded-t-sheet bg-background">
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="gap-3 px-page pb-3 pt-2">
                  <View className="h-[5px] w-[38px] self-center rounded-full bg-track" />
                  <Text role="heading" variant="heading" numberOfLines={3}>
                    {title}
                  </Text>
                </View>
              </GestureDetector>
              <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
                <View className="gap-3 px-page" style={{ paddingBottom: insets.bottom + sizes.page }}>
                  {children}
                </View>
              </ScrollView>
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: { flexShrink: 1, width: '100%', maxWidth: sizes.content },
});
