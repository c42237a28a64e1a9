import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

/** Extends the 38-point chip to a 44-point target. */
const HIT_SLOP = { top: 3, bottom: 3 };
/** In points at the default text size. */
const MAX_LABEL_WIDTH = 250;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** When defined, the chip is one option of a single choice; otherwise it is a button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, icon, trailingIcon, isSelected, isDisabled = false }: ChipProps): ReactElement {
  const haptics = useHaptics();
  const { fontScale, isLargeText } = useFontScale();
  const color = isSelected ? 'primary' : 'ink';
  const toneClassName = isSelected ? 'border-primary-outline bg-primary-tint' : 'border-border bg-inset';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      className={`min-h-chip min-w-target max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 active:bg-track ${toneClassName}`}
      style={{ opacity: isDisabled ? 0.5 : 1 }}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="control"
        color={color}
        numberOfLines={isLargeText ? 2 : 1}
        className="shrink py-0.5"
        style={{ maxWidth: MAX_LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Pressable>
  );
}

/** A horizontally scrolling row of chips that extends over its parent's page margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-page shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-page py-[3px]"
    >
      {children}
    </ScrollView>
  );
}
