import {
  addRoom,
  createAccount,
  fillField,
  getButton,
  openTab,
  pressButton,
  startDemo,
  submitRoomForm,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { finishLivingRoom, markLivingRoom, openScan, selectScanner, setVisibility } from './support/scanning';

const EMPTY_HOME = 'No rooms yet – scan or add a room';

async function startScanInNewAccount(page, server, mode) {
  await selectScanner(page, mode);
  await createAccount(page, server);
  await pressButton(page, 'Scan a room');
  await pressButton(page, 'Start scanning');
}

test('3. Device without a depth sensor: open Scan. The Pro-device message appears and manual add works.', async ({
  page,
  server,
}) => {
  await createAccount(page, server);
  await pressButton(page, 'Scan a room');
  await expect(page.getByText('Scanning needs a Pro device; add rooms by hand')).toBeVisible();
  await pressButton(page, 'Add a room by hand');
  await submitRoomForm(page, { name: 'Study' });
  await expect(page.getByText('1 room · 14.0 m²')).toBeVisible();
});

test('a refused camera permission is explained, with a link to the settings', async ({ page, server }) => {
  await startScanInNewAccount(page, server, 'refused');
  await expect(page.getByText('Lintel can’t use the camera')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('a scanned room is saved with its corrected measurements', async ({ page, server }) => {
  await startScanInNewAccount(page, server, 'replay');
  await expect(page.getByText(/ detected$/)).toBeVisible();
  await finishLivingRoom(page);
  await fillField(page, 'Width', '3,5');
  await pressButton(page, 'Save room');
  await pressButton(page, 'Done');
  await expect(page.getByText('1 room · 16.8 m²')).toBeVisible();
});

test('an interrupted scan saves nothing', async ({ page, server }) => {
  await startScanInNewAccount(page, server, 'replay');
  await expect(page.getByText('4 walls', { exact: true })).toBeVisible();
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(page.getByText('The scan was interrupted')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText(EMPTY_HOME)).toBeVisible();
});

test('an incomplete scan asks to continue or start again', async ({ page, server }) => {
  await startScanInNewAccount(page, server, 'partial');
  await pressButton(page, 'Finish this room');
  const sheet = page.getByRole('dialog', { name: 'The room isn’t complete' });
  await expect(sheet.getByRole('button', { name: 'Start again' })).toBeVisible();
  await sheet.getByRole('button', { name: 'Continue scanning' }).click();
  await expect(sheet).toBeHidden();
});

test('a rescan replaces the measurements of the same room', async ({ page, server }) => {
  await selectScanner(page, 'replay');
  await createAccount(page, server);
  await addRoom(page, { name: 'Snug' });
  await openTab(page, 'More');
  await pressButton(page, /Home details/);
  await pressButton(page, /^Snug/);
  await pressButton(page, 'Rescan');
  await pressButton(page, 'Start scanning');
  await finishLivingRoom(page);
  await pressButton(page, 'Replace measurements');
  await expect(page.getByRole('heading', { name: 'Snug' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Area: 17.3 m²' })).toBeVisible();
});

test('marking corners, the ceiling and a window measures a room', async ({ page, server }) => {
  await startScanInNewAccount(page, server, 'guided');
  await markLivingRoom(page);
  await expect(page.getByText('Window added')).toBeVisible();
  await pressButton(page, 'Finish this room');
  await expect(page.getByRole('textbox', { name: 'Width' })).toHaveValue('3.6');
  await expect(page.getByRole('textbox', { name: 'Length' })).toHaveValue('4.8');
});

test('the demo plays a labelled sample capture where the scanner is ARCore', async ({ page }) => {
  await selectScanner(page, 'guided');
  await startDemo(page);
  await openScan(page);
  await expect(page.getByText('Sample capture, not your camera')).toBeVisible();
  await expect(getButton(page, 'Finish this room')).toBeVisible();
});
