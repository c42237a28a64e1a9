import { createAccount, fillField, pressButton, startDemo } from '../e2e/support/actions';
import { finishLivingRoom, markLivingRoom, openScan, selectScanner, setVisibility } from '../e2e/support/scanning';
import { expect, LONG_NAME, test } from './capture';

test('scanning two rooms', async ({ page, capture }) => {
  await startDemo(page);
  await openScan(page);
  await capture('scan-unsupported');
  await pressButton(page, 'Play a sample scan');
  await finishLivingRoom(page);
  await fillField(page, 'Name', LONG_NAME);
  await capture('scan-review');
  await pressButton(page, 'Save room');
  await pressButton(page, 'Scan the next room');
  await expect(page.getByText('6 walls')).toBeVisible();
  await capture('scan-capturing');
  await pressButton(page, 'Back');
  await capture('scan-discard');
  await pressButton(page, 'Keep this scan');
  await pressButton(page, 'Finish this room');
  await pressButton(page, 'Save room');
  await expect(page.getByText(/is saved$/)).toBeVisible();
  await capture('scan-saved');
});

test('marking a room', async ({ page, server, capture }) => {
  await selectScanner(page, 'guided');
  await createAccount(page, server);
  await pressButton(page, 'Scan a room');
  await capture('scan-introduction');
  await pressButton(page, 'Start scanning');
  await capture('scan-marking-empty');
  await markLivingRoom(page);
  await capture('scan-marking');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await capture('scan-interrupted');
});

test('a refused permission', async ({ page, capture }) => {
  await selectScanner(page, 'refused');
  await startDemo(page);
  await openScan(page);
  await pressButton(page, 'Start scanning');
  await capture('scan-permission-refused');
});

test('arranging', async ({ page, capture }) => {
  await startDemo(page);
  await pressButton(page, 'Arrange rooms');
  await capture('arrange');
  await page.getByRole('radio', { name: 'Study' }).click();
  await pressButton(page, 'Move Study left');
  await capture('arrange-blocked');
  await page.getByRole('radio', { name: 'Living room' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await pressButton(page, 'Zoom in');
  await capture('arrange-zoomed');
  await pressButton(page, 'Zoom out');
  await pressButton(page, 'Ground');
  await page.getByRole('radio', { name: 'First floor' }).click();
  await pressButton(page, /^Turn .* by 15 degrees$/);
  await capture('arrange-upper-floor');
  await page.getByRole('radio', { name: 'Windows and doors' }).click();
  await capture('arrange-openings');
});
