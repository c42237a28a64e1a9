import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/config/theme';

import type { IconName } from './Icon';
import { IconText } from './IconText';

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
        <IconText
          key={index}
          icon={icon}
          iconSize={20}
          iconColor={iconColor}
          variant="body"
          color="secondary"
          text={item}
        />
      ))}
    </View>
  );
}
