import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/adapters/datePicker';

/** An invisible date or time input over the field. */
export function BrowserDatePicker({ mode, value, onChange, label, children }: DatePickerProps): ReactElement {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value !== '' && onChange(event.target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0 }}
      />
    </View>
  );
}
