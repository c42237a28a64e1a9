import { useId, useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { shadows } from '@/config/theme';
import { hideToast, registerToastOutlet, useToastStore, type Toast, type ToastLayer } from '@/stores/toastStore';

import { Icon } from './Icon';
import { pointerStyles } from './styles';
import { Text } from './Text';

/** At 200% a message with an action would fill a third of the screen. */
const MAX_FONT_SCALE = 1.5;

function ToastCard({ message, action, isError }: Toast): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className={`min-h-field flex-row items-center rounded-card pl-4 ${isError ? 'bg-danger' : 'bg-ink'}`}
      style={shadows.floating}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={18} color={isError ? 'on-dark' : 'mint'} />
      <Text
        variant="control"
        color="on-dark"
        numberOfLines={6}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1 py-2.5 pl-2.5"
      >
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
          <Text variant="row" color={isError ? 'on-dark' : 'highlight'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
  );
}

export interface ToastOutletProps {
  layer: ToastLayer;
  /** Padding under the toast, in points. */
  bottomPadding?: number;
}

/**
 * Shows the toast while this is the topmost mounted outlet. The toast takes space in the parent's layout, so it covers
 * none of its siblings. A Modal needs an outlet of its own, because it is drawn above every other view.
 */
export function ToastOutlet({ layer, bottomPadding = 8 }: ToastOutletProps): ReactElement | null {
  const id = useId();
  const toast = useToastStore((state) => (state.outlets.at(-1)?.id === id ? state.toast : null));
  useLayoutEffect(() => registerToastOutlet(id, layer), [id, layer]);

  if (!toast) return null;
  return (
    <View
      className="w-full max-w-content self-center px-page pt-2"
      style={[pointerStyles.boxNone, { paddingBottom: bottomPadding }]}
    >
      <ToastCard {...toast} />
    </View>
  );
}
