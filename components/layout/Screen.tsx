import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { sizes } from '@/config/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenToastOutlet } from './ScreenToastOutlet';
import { useBottomPadding } from './useBottomPadding';

const FOOTER_GAP = 10;
const FOCUSED_FIELD_CLEARANCE = 48;

export interface ScreenProps extends ScreenHeaderProps {
  /** The main action, fixed at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a FlashList. It then gets no margins. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A pushed screen. Scrollable content has the page margin and a gap between its children. */
export function Screen({
  footer,
  isScrollable = true,
  refreshControl,
  children,
  ...header
}: ScreenProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader {...header} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? sizes.page : bottomPadding + sizes.page }}
        >
          <View className="w-full max-w-content grow gap-4 self-center px-page pt-1">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="w-full max-w-content flex-1 self-center">{children}</View>
      )}
      <KeyboardStickyView offset={{ opened: bottomPadding - FOOTER_GAP }}>
        <View className="bg-background" onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <ScreenToastOutlet layer="screen" bottomPadding={footer ? 0 : bottomPadding} />
          {footer ? (
            <View
              className="w-full max-w-content gap-2 self-center px-page"
              style={{ paddingTop: FOOTER_GAP, paddingBottom: bottomPadding }}
            >
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardStickyView>
    </View>
  );
}
