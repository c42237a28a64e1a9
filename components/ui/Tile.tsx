import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface TileProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** Takes half of a `flex-row flex-wrap gap-2.5` parent. */
export function Tile({ icon, tone, title, subtitle, onPress }: TileProps): ReactElement {
  const haptics = useHaptics();
  return (
    <Pressable
      role="button"
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      className="grow basis-[45%] rounded-tile border border-border bg-card p-3.5 active:bg-inset"
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant="subheading" className="mt-5">
        {title}
      </Text>
      <Text variant="caption" color="muted" className="min-h-[18px]">
        {subtitle}
      </Text>
    </Pressable>
  );
}
