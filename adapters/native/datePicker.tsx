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

/** A dialog on Android. On iOS the picker is in a sheet, because it needs about 320 points and a field may be narrower. */
export function NativeDatePicker({
  mode,
  value,
  onChange,
  label,
  valueLabel,
  PickerSheet,
  children,
}: DatePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [pendingDate, setPendingDate] = useState(() => new Date());
  const submitDate = (date: Date): void => onChange(format(date, PATTERNS[mode]));

  function openPicker(): void {
    const initialDate = convertToDate({ mode, value });
    if (Platform.OS === 'android') {
      Keyboard.dismiss();
      DateTimePickerAndroid.open({ mode, value: initialDate, onValueChange: (_event, date) => submitDate(date) });
    } else {
      setPendingDate(initialDate);
      setIsOpen(true);
    }
  }

  // Reported at once, so that dismissing the sheet does not lose the selection.
  function selectDate(date: Date): void {
    setPendingDate(date);
    submitDate(date);
  }

  function confirmPendingDate(): void {
    submitDate(pendingDate);
    setIsOpen(false);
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
      <PickerSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} onConfirm={confirmPendingDate}>
        <DateTimePicker
          mode={mode}
          value={pendingDate}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="light"
          accentColor={colors.primary}
          onValueChange={(_event, date) => selectDate(date)}
        />
      </PickerSheet>
    </>
  );
}
