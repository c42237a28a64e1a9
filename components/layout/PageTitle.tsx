import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** The large heading at the top of a screen's content, with an optional sentence. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle ? <Text color="muted">{subtitle}</Text> : null}
    </View>
  );
}
