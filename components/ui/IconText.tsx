import type { ReactElement } from 'react';
import { View } from 'react-native';

import { typography, type ColorName } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

interface IconTextProps {
  icon: IconName;
  iconSize: number;
  iconColor?: ColorName;
  variant: 'body' | 'caption';
  color: ColorName;
  text: string;
}

/** Text of any length after an icon, which is centred on the first line at every text size. */
export function IconText({ icon, iconSize, variant, color, iconColor = color, text }: IconTextProps): ReactElement {
  const { fontScale } = useFontScale();
  return (
    <View className={`flex-row ${variant === 'body' ? 'gap-2.5' : 'gap-1.5'}`}>
      <View className="justify-center" style={{ height: typography[variant].lineHeight * fontScale }}>
        <Icon name={icon} size={iconSize} color={iconColor} />
      </View>
      <Text variant={variant} color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
