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

import { Confirmation } from './Confirmation';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';
import { SheetGuardContext } from './useSheetGuard';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

const TIMING = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  isOpen: boolean;
  /** Called when the resident dismisses the sheet, after a confirmation if `useSheetGuard` reports changes. */
  onClose: () => void;
  /** Called once the sheet has left the screen. iOS cannot present a picker or another sheet earlier. */
  onClosed?: () => void;
  title: string;
  children: ReactNode;
}

/** A bottom sheet. Its `children` are unmounted while it is closed, so a form among them opens with fresh state. */
export function Sheet({ isOpen, onClose, onClosed, title, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(isOpen);
  const progress = useSharedValue(0);
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const heading = isConfirming ? t('common.discard.title') : title;
  if (isOpen && !isVisible) setIsVisible(true);
  useVoiceOverAnnouncement(isConfirming ? heading : null);

  const finishClosing = useEffectEvent(() => {
    setIsVisible(false);
    setIsConfirming(false);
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

  function requestClose(): void {
    if (!isOpen) return;
    if (!isDirty) {
      onClose();
      return;
    }
    // Dismissing the confirmation returns to the form.
    setIsConfirming(!isConfirming);
    Keyboard.dismiss();
  }

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .onUpdate((event) => progress.set(1 - Math.max(0, event.translationY) / windowHeight))
    .onEnd((event) => {
      const isDismissal = event.translationY > DISMISS_DISTANCE;
      if (isDismissal) requestClose();
      if (!isDismissal || isDirty) progress.set(withTiming(1, TIMING));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * windowHeight }] }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={heading}
      visible={isVisible}
      onRequestClose={requestClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      <GestureHandlerRootView
        style={[styles.fill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
        onAccessibilityEscape={requestClose}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + sizes.page }]}>
          <Pressable role="button" aria-label={t('common.close')} onPress={requestClose} className="absolute inset-0" />
          {isOpen && <ToastOutlet layer="modal" />}
          <Animated.View style={[styles.panel, panelStyle]}>
            <View className="shrink rounded-t-sheet bg-background">
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="gap-3 px-page pb-3 pt-2">
                  <View className="h-[5px] w-[38px] self-center rounded-full bg-track" />
                  <Text role="heading" variant="heading" aria-live="polite" numberOfLines={3}>
                    {heading}
                  </Text>
                </View>
              </GestureDetector>
              <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
                <View className="gap-3 px-page" style={{ paddingBottom: insets.bottom + sizes.page }}>
                  {/* The confirmation shares this Modal, because iOS cannot present a sibling. The form stays mounted. */}
                  <View className="gap-3" style={isConfirming && styles.hidden}>
                    <SheetGuardContext value={setIsDirty}>{children}</SheetGuardContext>
                  </View>
                  {isConfirming && (
                    <Confirmation
                      message={t('common.discard.message')}
                      safeLabel={t('common.discard.keep')}
                      destructiveLabel={t('common.discard.confirm')}
                      onCancel={() => setIsConfirming(false)}
                      onConfirm={onClose}
                    />
                  )}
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
  hidden: { display: 'none' },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: { flexShrink: 1, width: '100%', maxWidth: sizes.content },
});
