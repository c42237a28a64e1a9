import type { Page } from '@playwright/test';

import {
  addRoom,
  createAccount,
  createEmail,
  fillField,
  getButton,
  openTab,
  pressButton,
  selectOption,
  signIn,
  startDemo,
  triggerSync,
  waitForHome,
} from './support/actions';
import { expect, test } from './support/fixtures';

const EMPTY_STATE_TEXT = 'No rooms yet – scan or add a room';

async function deleteOpenRoom(page: Page) {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete room');
  await expect(getButton(page, 'Keep room')).toBeVisible();
  await pressButton(page, 'Delete room');
  await waitForHome(page);
}

async function expectAfterSync(page: Page, text: string) {
  await expect(async () => {
    await triggerSync(page);
    await expect(page.getByText(text)).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 60_000 });
}

test('1. Fresh install, signed out: "Try the demo" shows the sample home with a Demo banner, and no request is made', async ({
  page,
  context,
  baseURL,
}) => {
  const foreignRequests: string[] = [];
  context.on('request', (request) => {
    const isPreviewAsset = request.url().startsWith(`${baseURL}/`) && request.method() === 'GET';
    if (request.url().startsWith('http') && !isPreviewAsset)
      foreignRequests.push(`${request.method()} ${request.url()}`);
  });

  await startDemo(page);
  await expect(page.getByText('Nothing leaves this phone')).toBeVisible();
  await expect(getButton(page, 'Open Kitchen')).toBeVisible();
  await addRoom(page, { name: 'Porch' });
  for (const tab of ['Plan', 'File', 'Inbox', 'More'] as const) await openTab(page, tab);
  await triggerSync(page);
  await pressButton(page, 'Exit the demo');
  await expect(getButton(page, 'Try the demo')).toBeVisible();

  expect(foreignRequests).toEqual([]);
});

test('leaving the demo wipes it', async ({ page }) => {
  await startDemo(page);
  await addRoom(page, { name: 'Porch' });
  await expect(page.getByText('10 rooms')).toBeVisible();
  await pressButton(page, 'Exit the demo');
  await pressButton(page, 'Try the demo');
  await expect(page.getByText('9 rooms · 121.7 m²')).toBeVisible();
});

test('2. New account: after creating a home, the 3D view shows the empty-state text and both scan and manual add options', async ({
  page,
  server,
}) => {
  await signIn(page, server, createEmail());
  await fillField(page, 'Name', 'Our house');
  await fillField(page, 'Address', '12 Elm Road, Leeds');
  await pressButton(page, '12 Elm Road, Leeds');
  await pressButton(page, 'Create home');

  await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  await expect(getButton(page, 'Scan a room')).toBeVisible();
  await expect(getButton(page, 'Add by hand')).toBeVisible();
});

test('4. Manual room, 4 × 3.5 m with 2 windows: Room detail shows 14.0 m² and 2 windows', async ({ page, server }) => {
  await createAccount(page, server);
  await addRoom(page, { name: 'Kitchen', width: '4', length: '3,5', windowCount: 2 });
  await pressButton(page, 'Open Kitchen');

  await expect(page.getByRole('group', { name: 'Area: 14.0 m²' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Windows: 2' })).toBeVisible();
});

test('a room added offline appears on a second device after reconnecting, and so does its deletion', async ({
  page,
  context,
  secondPage,
  server,
}) => {
  const email = await createAccount(page, server);
  await signIn(secondPage, server, email);
  await expectAfterSync(secondPage, EMPTY_STATE_TEXT);

  await context.setOffline(true);
  await addRoom(page, { name: 'Study' });
  await context.setOffline(false);
  await expectAfterSync(secondPage, '1 room · 14.0 m²');

  await context.setOffline(true);
  await pressButton(page, 'Open Study');
  await deleteOpenRoom(page);
  await context.setOffline(false);
  await expectAfterSync(secondPage, EMPTY_STATE_TEXT);
});

test('an expired session leads to Sign in and keeps the unsynced room', async ({ page, server }) => {
  const email = await createAccount(page, server);
  await page.context().setOffline(true);
  await addRoom(page, { name: 'Study' });
  // Any earlier, the route could refuse the push of the new home, before the room exists.
  await page.route('**/sync/push', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized' }, headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.context().setOffline(false);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await page.unroute('**/sync/push');

  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await fillField(page, 'Six-digit code', server.getSignInCode(email));
  await expect(getButton(page, 'Open Study')).toBeVisible();
});

test('going back from an edited form asks first, and keeps the text', async ({ page }) => {
  await startDemo(page);
  await pressButton(page, 'Open Study');
  await pressButton(page, 'Edit');
  await fillField(page, 'Name', 'Library');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a new fixture is listed with its room', async ({ page }) => {
  await startDemo(page);
  await pressButton(page, /^Elm Road/);
  await pressButton(page, 'Add a fixture');
  await page.getByRole('radio', { name: 'Meter' }).click();
  await selectOption(page, 'Room', 'Study');
  await fillField(page, 'Note', 'Behind the desk');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Meter Study · Behind the desk/)).toBeVisible();
});
