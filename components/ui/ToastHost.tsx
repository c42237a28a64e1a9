import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore, type Toast } from '@/stores/toastStore';

import { pointerStyles } from './styles';
import { ToastOutlet } from './ToastOutlet';

const BRIEF_DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 8000;
const MAX_BRIEF_MESSAGE_LENGTH = 50;
/** Clears a header and the demo banner. */
const TOP_OFFSET = 104;

function getDurationMs({ message, action, isError }: Toast): number {
  return action || isError || message.length > MAX_BRIEF_MESSAGE_LENGTH ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS;
}

/** Announces each toast and hides it after its duration. Its own outlet serves screens that have none. */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View className="absolute w-full" style={[pointerStyles.boxNone, { top: insets.top + TOP_OFFSET }]}>
      <ToastOutlet layer="root" />
    </View>
  );
}
