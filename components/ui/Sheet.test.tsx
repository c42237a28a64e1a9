import '@/i18n';
import '@/test/support/nativeModuleMocks';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, TextInput } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Sheet } from './Sheet';
import { useSheetGuard } from './useSheetGuard';

function NoteForm() {
  const [note, setNote] = useState('');
  useSheetGuard(note !== '');
  return <TextInput aria-label="Note" value={note} onChangeText={setNote} />;
}

function renderSheet({ note }: { note: string }) {
  const onClose = jest.fn();
  render(
    <Sheet isOpen title="Add a note" onClose={onClose}>
      <NoteForm />
    </Sheet>,
  );
  fireEvent.changeText(screen.getByLabelText('Note'), note);
  return onClose;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function swipeDown() {
  // GestureDetector installs the callbacks of the last render asynchronously.
  await new Promise(setImmediate);
  act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 200 }]));
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

describe.each([
  ['the backdrop', () => pressButton('Close')],
  ['a swipe', swipeDown],
  ['the back button', pressAndroidBack],
  ['the VoiceOver escape gesture', () => fireEvent(screen.getByLabelText('Note'), 'accessibilityEscape')],
])('%s', (_name, dismissSheet) => {
  test('closes a sheet without changes', async () => {
    const onClose = renderSheet({ note: '' });
    await dismissSheet();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before it closes a sheet with changes', async () => {
    const onClose = renderSheet({ note: 'Blue tap' });
    await dismissSheet();
    expect(screen.getByText('Discard your changes?')).toBeVisible();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test('the confirmation opens no second Modal', () => {
  renderSheet({ note: 'Blue tap' });
  pressButton('Close');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('"Keep editing" returns to the typed value', () => {
  renderSheet({ note: 'Blue tap' });
  pressButton('Close');
  pressButton('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Blue tap');
});

test('dismissing the confirmation returns to the typed value', () => {
  renderSheet({ note: 'Blue tap' });
  pressAndroidBack();
  pressAndroidBack();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Blue tap');
});

test('"Discard" closes the sheet', () => {
  const onClose = renderSheet({ note: 'Blue tap' });
  pressButton('Close');
  pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
