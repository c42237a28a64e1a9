import '@/test/support/nativeModuleMocks';

import { act, render, screen, within } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';

import { hideToast, showToast } from '@/stores/toastStore';

import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';
import { ToastOutlet } from './ToastOutlet';

// The icon font loads asynchronously, outside act().
jest.mock('./Icon', () => ({ Icon: () => null }));

const FAILURE = { message: 'Could not save', isError: true };

function App({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <>
      <Sheet isOpen={isSheetOpen} title="Move" onClose={jest.fn()}>
        <Text>Form</Text>
      </Sheet>
      <ToastOutlet layer="screen" />
      <ToastHost />
    </>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
});
afterEach(() => jest.useRealTimers());

test('a toast appears in one outlet only', () => {
  render(<App isSheetOpen />);
  act(() => showToast(FAILURE));
  expect(screen.getAllByText(FAILURE.message)).toHaveLength(1);
});

test("a toast raised while a sheet is open appears in the sheet's Modal", () => {
  render(<App isSheetOpen />);
  act(() => showToast(FAILURE));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText(FAILURE.message)).toBeOnTheScreen();
});

test('a toast stays when its sheet closes', () => {
  render(<App isSheetOpen />);
  act(() => showToast(FAILURE));
  screen.rerender(<App isSheetOpen={false} />);
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText(FAILURE.message)).toBeOnTheScreen();
});

test.each([
  ['a short confirmation', { message: 'Saved' }, 3500],
  ['a long confirmation', { message: 'PDF made. Check the app you chose to see whether it was sent.' }, 8000],
  ['a failure', FAILURE, 8000],
])('%s hides itself after its duration', (_name, toast, durationMs) => {
  render(<App isSheetOpen={false} />);
  act(() => showToast(toast));
  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(screen.getByText(toast.message)).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText(toast.message)).toBeNull();
});
