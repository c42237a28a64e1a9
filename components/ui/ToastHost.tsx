import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/config/theme';
import { hideToast, useToastStore } from '@/stores/toastStore';

import { Icon } from './Icon';
import { pointerStyles } from './styles';
import { Text } from './Text';

const BRIEF_DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 8000;
/** Clears both the tab bar and a form's fixed button. */
const BOTTOM_OFFSET = 86;
const CONTAINER_STYLE = { width: '100%', maxWidth: 480 } as const;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action || toast.isError ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action, isError } = toast;
  return (
    <View
      className="absolute inset-0 items-center justify-end px-page"
      style={[pointerStyles.boxNone, { paddingBottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={CONTAINER_STYLE}>
        <View
          role={isError ? 'alert' : 'status'}
          className={`min-h-field flex-row items-center rounded-card pl-4 ${isError ? 'bg-danger' : 'bg-ink'}`}
          style={shadows.floating}
        >
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={18} color={isError ? 'on-dark' : 'mint'} />
          <Text variant="control" color="on-dark" numberOfLines={4} className="flex-1 py-2.5 pl-2.5">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
              className="min-h-target justify-center pl-3 pr-1 active:opacity-60"
            >
              <Text variant="row" color={isError ? 'on-dark' : 'highlight'}>
                {action.label}
              </Text>
            </Pressable>
          )}
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={hideToast}
            className="h-target w-target items-center justify-center active:opacity-60"
          >
            <Icon name="close" size={18} color="on-dark" />
          </Pressable>
        </View>
      </KeyboardStickyView>
    </View>
  );
}
