import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { pointerStyles } from '@/components/ui/styles';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/useFormExit';

import { DemoBanner } from './DemoBanner';

const MIN_TOP_PADDING = 14;

/** The top of every screen: clear of the status bar, with the demo banner above `children`. */
export function HeaderArea({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-content self-center px-page pb-3"
      style={[pointerStyles.boxNone, { paddingTop: Math.max(insets.top + 4, MIN_TOP_PADDING) }]}
    >
      <DemoBanner />
      {children}
    </View>
  );
}

export interface ScreenHeaderProps {
  title?: string;
  /** An IconButton at the end of the header. */
  headerAction?: ReactNode;
  /** Replaces going back. Null removes the back button. */
  onBack?: (() => void) | null;
}

export function ScreenHeader({ title, headerAction, onBack = goBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderArea>
      <View className="min-h-target flex-row items-center justify-between gap-2" style={pointerStyles.boxNone}>
        <View className="min-w-target">
          {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        </View>
        {title ? (
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {title}
          </Text>
        ) : null}
        <View className="min-w-target flex-row gap-2">{headerAction}</View>
      </View>
    </HeaderArea>
  );
}
