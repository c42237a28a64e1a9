import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import { IconButton } from './IconButton';
import { ListRow, type RowContentProps } from './ListRow';
import { Text } from './Text';

interface StepperRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A row with a whole number between minus and plus buttons. It belongs in a RowGroup. */
export function StepperRow({ value, min, max, onChange, ...content }: StepperRowProps): ReactElement {
  const { t } = useTranslation();
  const haptics = useHaptics();

  function changeBy(step: number): void {
    haptics.playSelection();
    onChange(value + step);
  }

  return (
    <ListRow
      {...content}
      control={
        <View className="flex-row items-center py-2 pr-1">
          <IconButton
            icon="remove"
            label={t('common.decrease', { name: content.title })}
            isDisabled={value <= min}
            onPress={() => changeBy(-1)}
          />
          <Text variant="subheading" aria-live="polite" className="min-w-10 text-center">
            {value}
          </Text>
          <IconButton
            icon="add"
            label={t('common.increase', { name: content.title })}
            isDisabled={value >= max}
            onPress={() => changeBy(1)}
          />
        </View>
      }
    />
  );
}
