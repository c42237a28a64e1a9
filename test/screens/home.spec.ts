import {
  addRoom,
  createAccount,
  createEmail,
  fillField,
  getButton,
  launchApp,
  openTab,
  pressButton,
  requestCode,
  startDemo,
  submitRoomForm,
  triggerSync,
  waitForHome,
} from '../e2e/support/actions';
import { expect, LONG_NAME, test } from './capture';

test('signing in and creating a home', async ({ page, context, server, capture }) => {
  await launchApp(page);
  await capture('welcome');
  await pressButton(page, 'Sign in / Create account');
  await capture('sign-in');

  const email = createEmail();
  await context.setOffline(true);
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await capture('sign-in-offline');
  await context.setOffline(false);
  await fillField(page, 'E-mail', '');
  await requestCode(page, email);
  await fillField(page, 'Six-digit code', server.getSignInCode(email) === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await capture('sign-in-wrong-code');

  const heldPull = new Promise((resolve) => void page.route('**/sync/pull*', resolve));
  await fillField(page, 'Six-digit code', server.getSignInCode(email));
  await expect(page.getByText('Looking for your home')).toBeVisible();
  await capture('first-sync-loading');
  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 503 }));
  await (await heldPull).abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('first-sync-error');
  await page.unrouteAll();
  await triggerSync(page);

  await fillField(page, 'Name', LONG_NAME);
  await fillField(page, 'Address', '12 Elm Road, Leeds');
  await expect(getButton(page, '12 Elm Road, Leeds')).toBeVisible();
  await capture('create-home');
  await pressButton(page, 'Create home');
  await waitForHome(page);
  await capture('home-empty');
  await openTab(page, 'More');
  await capture('more-empty');
});

test('a home made by hand', async ({ page, context, server, capture }) => {
  await createAccount(page, server);
  await pressButton(page, 'Add by hand');
  await fillField(page, 'Width', '400');
  await pressButton(page, 'Add room');
  await capture('room-form-errors');
  await pressButton(page, 'Back');
  await capture('discard-changes');
  await pressButton(page, 'Discard');

  await addRoom(page, { name: 'Living room', width: '4.6', length: '4.4', windowCount: 2 });
  await pressButton(page, 'Add a room');
  await page.getByRole('dialog').getByRole('button', { name: 'Add by hand' }).click();
  await pressButton(page, 'Kitchen');
  await fillField(page, 'Width', '3.6');
  await fillField(page, 'Length', '3.2');
  await pressButton(page, 'Save and add another');
  await expect(page.getByText('Kitchen added')).toBeVisible();
  await capture('room-form-next');
  await submitRoomForm(page, { name: 'Bedroom', windowCount: 2 });
  await addRoom(page, { name: 'Bathroom', width: '2.2', length: '2.6' });
  await context.setOffline(true);
  await addRoom(page, { name: LONG_NAME, width: '3', length: '3' });
  await capture('home-by-hand-offline');
  await pressButton(page, /^Our house/);
  await capture('home-details-long-name');
  await pressButton(page, /^Grandmother/);
  await capture('room-long-name');
});

test('the sample home', async ({ page, capture }) => {
  await startDemo(page);
  await capture('home');
  await page.getByRole('radio', { name: 'First' }).click();
  await capture('home-first-floor');
  await pressButton(page, 'Add a room');
  await capture('add-room-sheet');
  await page.keyboard.press('Escape');

  await openTab(page, 'More');
  await capture('more');
  await pressButton(page, 'Home details');
  await capture('home-details');
  await pressButton(page, 'Edit home');
  await capture('home-form');
  await pressButton(page, /^Country/);
  await capture('country-sheet');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Back');
  await pressButton(page, /^Water main/);
  await capture('fixture');
  await pressButton(page, 'Back');

  await pressButton(page, /^Living room/);
  await capture('room');
  await pressButton(page, 'Raise the panel');
  await capture('room-raised');
  await pressButton(page, 'More actions');
  await capture('room-menu');
  await pressButton(page, 'Delete room');
  await expect(getButton(page, 'Keep room')).toBeVisible();
  await capture('room-delete');
});
