import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/config/theme';
import { useHaptics } from '@/hooks/useHaptics';

import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './ListRow';

const THUMB_TRAVEL = 18;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) }] }),
    [isOn],
  );
  const toneClassName = isOn ? 'border-primary bg-primary' : 'border-border bg-track';
  return (
    <View className={`h-[30px] w-12 items-start justify-center rounded-full border px-0.5 ${toneClassName}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is itself a switch, so that its whole width is the target. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const haptics = useHaptics();
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        haptics.playSelection();
        onChange(!isOn);
      }}
      className={`active:bg-inset ${ROW_CLASS_NAME}`}
    >
      <RowContent {...content} trailing={<SwitchTrack isOn={isOn} />} />
    </Pressable>
  );
}
