import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform, Text } from 'react-native';

import type { PickerSheetProps } from '../datePicker';
import { NativeDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function PickerSheet({ isOpen, onClose, onConfirm, children }: PickerSheetProps) {
  return isOpen ? (
    <>
      {children}
      <Button title="Done" onPress={onConfirm} />
      <Button title="Close" onPress={onClose} />
    </>
  ) : null;
}

function openPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      mode="date"
      label="Date"
      value="2026-03-10"
      valueLabel={null}
      onChange={onChange}
      PickerSheet={PickerSheet}
    >
      <Text>Field</Text>
    </NativeDatePicker>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  return onChange;
}

function selectDate(date: Date) {
  fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, date);
}

afterEach(() => jest.restoreAllMocks());

test('on iOS, Done reports the date that the picker opened on', () => {
  const onChange = openPicker('ios');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2026-03-10']]);
});

test('on iOS, closing the sheet keeps the selected date', () => {
  const onChange = openPicker('ios');
  selectDate(new Date(2026, 3, 2, 12));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onChange.mock.calls).toEqual([['2026-04-02']]);
});

test('on Android, the system dialog opens on the current value', () => {
  openPicker('android');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ value: new Date(2026, 2, 10, 12) }),
  );
});
