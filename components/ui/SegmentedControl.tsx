import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import type { Option } from './options';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** As wide as its options, and scrolls when they exceed the parent. The parent aligns it. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const haptics = useHaptics();
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full overflow-hidden rounded-full bg-track">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="p-[3px]"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              hitSlop={{ top: 3, bottom: 3 }}
              onPress={() => {
                haptics.playSelection();
                onChange(option.value);
              }}
              className={`min-h-chip justify-center rounded-full px-4 active:opacity-70 ${isSelected ? 'bg-card' : 'bg-track'}`}
            >
              <Text variant="emphasis" color={isSelected ? 'ink' : 'secondary'} maxFontSizeMultiplier={1.4}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
