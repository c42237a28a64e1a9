import type { ComponentType, ReactNode } from 'react';

export interface DatePickerProps {
  /** The value is `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  mode: 'date' | 'time';
  value: string | null;
  onChange: (value: string) => void;
  label: string;
  valueLabel: string | null;
  /** The field's appearance. Pressing it opens the picker. */
  children: ReactNode;
}

export type DatePicker = ComponentType<DatePickerProps>;
