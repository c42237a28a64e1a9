import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/config/theme';

import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function Tag({ label, tone = 'success' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className="rounded-full px-2.5 py-1" style={{ backgroundColor: colors[TONES[tone].background] }}>
      <Text variant="tag" color={TONES[tone].foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
