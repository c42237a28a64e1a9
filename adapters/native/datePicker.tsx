import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';

import { colors } from '@/config/theme';

import type { DatePickerProps } from '../datePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;

function convertToDate({ mode, value }: Pick<DatePickerProps, 'mode' | 'value'>): Date {
  if (!value) return new Date();
  // Times are set on a day without a daylight-saving change, on which every time exists.
  return parseISO(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`);
}

/** A dialog on Android; on iOS the picker expands under the field. */
export function NativeDatePicker({
  mode,
  value,
  onChange,
  label,
  valueLabel,
  children,
}: DatePickerProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const date = convertToDate({ mode, value });
  const handleValueChange = (_event: unknown, pickedDate: Date): void => onChange(format(pickedDate, PATTERNS[mode]));

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ mode, value: date, onValueChange: handleValueChange });
      return;
    }
    // The iOS picker reports changes only, so the value that it first shows could not be picked otherwise.
    if (!isExpanded && !value) handleValueChange(null, date);
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueLabel ?? undefined}
        onPress={openPicker}
        className="active:opacity-60"
      >
        {children}
      </Pressable>
      {isExpanded && value !== null && (
        <DateTimePicker
          mode={mode}
          value={date}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="light"
          accentColor={colors.primary}
          onValueChange={handleValueChange}
        />
      )}
    </>
  );
}
