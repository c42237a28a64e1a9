import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BulletListProps {
  items: readonly string[];
  icon: IconName;
  iconColor?: ColorName;
}

/** Sentences of any length, each after the same icon. */
export function BulletList({ items, icon, iconColor = 'primary' }: BulletListProps): ReactElement {
  return (
    <View className="gap-3">
      {items.map((item, index) => (
        <View key={index} className="flex-row gap-2.5">
          <Icon name={icon} color={iconColor} />
          <Text color="secondary" className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}
