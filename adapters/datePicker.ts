import type { ComponentType, ReactNode } from 'react';

export interface PickerSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  children: ReactNode;
}

export interface DatePickerProps {
  /** The value is `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  mode: 'date' | 'time';
  value: string | null;
  onChange: (value: string) => void;
  label: string;
  valueLabel: string | null;
  /** Presents a picker that has no dialog of its own. */
  PickerSheet: ComponentType<PickerSheetProps>;
  /** The field's appearance. Pressing it opens the picker. */
  children: ReactNode;
}

export type DatePicker = ComponentType<DatePickerProps>;
