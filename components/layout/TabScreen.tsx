import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { Text } from '@/components/ui/Text';

interface TabScreenProps {
  title: string;
  /** A button beside the title. */
  action?: ReactNode;
  /** False for content that scrolls itself, such as a FlashList. It then gets no margins. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A tab's content inside the Home panel. */
export function TabScreen({
  title,
  action,
  isScrollable = true,
  refreshControl,
  children,
}: TabScreenProps): ReactElement {
  return (
    <View className="flex-1">
      <View className="mb-2.5 min-h-target flex-row items-center justify-between gap-3 px-page">
        <Text role="heading" variant="title" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerClassName="grow gap-4 px-page pb-page"
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}
