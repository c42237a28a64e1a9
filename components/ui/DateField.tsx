import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickerSheetProps } from '@/adapters/datePicker';
import { formatCalendarDate } from '@/domain/dates';
import { useAdapters } from '@/hooks/useAdapters';

import { Button } from './Button';
import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

function PickerSheet({ onConfirm, children, ...sheet }: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <View className="items-center">{children}</View>
      <Button label={t('common.done')} onPress={onConfirm} />
    </Sheet>
  );
}

interface DateFieldProps extends FieldProps {
  /** The value is `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  mode?: 'date' | 'time';
  value: string | null;
  onChange: (value: string) => void;
  /** Makes the field optional by adding a button that clears it. */
  onClear?: () => void;
}

export function DateField({ mode = 'date', value, onChange, onClear, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const valueLabel = value && mode === 'date' ? formatCalendarDate(value) : value;
  const isClearable = onClear !== undefined && Boolean(value);
  return (
    <Field {...field}>
      <View>
        <DatePicker
          mode={mode}
          label={field.label}
          value={value}
          valueLabel={valueLabel}
          onChange={onChange}
          PickerSheet={PickerSheet}
        >
          <View className={getFieldBoxClassName({ hasError: Boolean(field.error) })}>
            <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} color="muted" />
            <Text color={valueLabel ? 'ink' : 'muted'} className={`flex-1 py-2 ${isClearable ? 'pr-7' : ''}`}>
              {valueLabel || t('common.choose')}
            </Text>
          </View>
        </DatePicker>
        {isClearable && (
          <View className="absolute right-0.5 h-full justify-center">
            <IconButton
              icon="close"
              variant="plain"
              label={t('common.clear', { name: field.label })}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
