import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A labelled pill of buttons that shares a row with others. */
export function ControlGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} className="grow gap-1">
      <Text variant="caption" color="muted" className="pl-1">
        {label}
      </Text>
      <View className="min-h-target flex-row items-center justify-between rounded-full border border-border bg-card">
        {children}
      </View>
    </View>
  );
}
