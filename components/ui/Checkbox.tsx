import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import { Icon } from './Icon';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './ListRow';

function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const toneClassName = isChecked ? 'border-primary bg-primary' : 'border-control-border bg-card';
  return (
    <View className={`h-[26px] w-[26px] items-center justify-center rounded-full border ${toneClassName}`}>
      {isChecked && <Icon name="checkmark" size={16} color="on-dark" />}
    </View>
  );
}

interface CheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps & { label: string }): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="h-target w-target items-center justify-center rounded-full active:bg-inset"
    >
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}

interface CheckRowProps extends CheckboxProps, Omit<RowContentProps, 'trailing'> {
  role?: 'checkbox' | 'radio';
}

/** A row that is itself a checkbox or a radio button. */
export function CheckRow({ isChecked, onChange, role = 'checkbox', ...content }: CheckRowProps): ReactElement {
  const haptics = useHaptics();
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        haptics.playSelection();
        onChange(role === 'radio' || !isChecked);
      }}
      className={`active:bg-inset ${ROW_CLASS_NAME}`}
    >
      <RowContent {...content} trailing={<CheckMark isChecked={isChecked} />} />
    </Pressable>
  );
}
