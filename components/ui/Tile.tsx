import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { useFontScale } from './useFontScale';

interface TileProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** Takes half of a `flex-row flex-wrap gap-2.5` parent, or all of it with large text. */
export function Tile({ icon, tone, title, subtitle, onPress }: TileProps): ReactElement {
  const haptics = useHaptics();
  const { isLargeText } = useFontScale();
  return (
    <Pressable
      role="button"
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      className={`grow rounded-tile border border-border bg-card p-3.5 active:bg-inset ${isLargeText ? 'basis-full flex-row items-center gap-3' : 'basis-[45%] gap-5'}`}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="shrink">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="muted" className="min-h-[18px]">
          {subtitle}
        </Text>
      </View>
    </Pressable>
  );
}
