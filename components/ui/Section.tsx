import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/config/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionHeader({ title, color = 'muted', action }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3 pl-1">
      <Text role="heading" variant="group" color={color} className="shrink">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          className="-my-3.5 min-h-target min-w-target items-end justify-center px-1 active:opacity-60"
        >
          <Text variant="emphasis" color="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeader {...header} />
      {children}
    </View>
  );
}
