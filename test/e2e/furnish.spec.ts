import type { Page } from '@playwright/test';

import {
  addRoom,
  createAccount,
  fillField,
  getButton,
  openTab,
  pressBackdrop,
  pressButton,
  signIn,
  startDemo,
  waitForHome,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { moveTwoFingers } from './support/touches';

async function openTile(page: Page, name: RegExp) {
  await openTab(page, 'More');
  await pressButton(page, name);
}

test('a dragged item moves, and Undo puts it back', async ({ page }) => {
  await startDemo(page);
  await openTile(page, /Furnish/);
  await pressButton(page, /^Armchair/);
  const toolbarButton = getButton(page, 'Rotate Armchair');
  const getToolbarY = async () => Math.round((await toolbarButton.boundingBox()).y);
  await expect.poll(getToolbarY).toBeGreaterThan(100);
  const { x, y } = await toolbarButton.boundingBox();

  await page.mouse.move(x + 10, y + 88);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 168, { steps: 8 });
  await page.mouse.up();
  await expect.poll(getToolbarY).toBeGreaterThan(y + 60);

  await pressButton(page, 'Undo the last change');
  await expect.poll(getToolbarY).toBe(Math.round(y));
});

test('two fingers turn the selected item', async ({ page }) => {
  await startDemo(page);
  await openTile(page, /Furnish/);
  await pressButton(page, /^Armchair/);
  const liftFingers = await moveTwoFingers(page, { center: { x: 196, y: 450 }, degrees: 50 });
  await expect(getButton(page, 'Undo the last change')).toBeDisabled();
  await liftFingers();
  await expect(getButton(page, 'Undo the last change')).toBeEnabled();
});

test('a typed size is not discarded without a question', async ({ page }) => {
  await startDemo(page);
  await openTile(page, /Furnish/);
  await pressButton(page, /^Sofa/);
  await pressButton(page, /^Width: /);
  await fillField(page, 'Width', '1.5');
  await pressBackdrop(page);
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Width: 1.5 m/)).toBeVisible();
});

test('a deleted item returns with Undo', async ({ page }) => {
  await startDemo(page);
  await openTile(page, /Furnish/);
  await pressButton(page, /^Sofa/);
  await pressButton(page, 'Delete Sofa');
  await expect(getButton(page, /^Add Sofa/)).toBeVisible();
  await expect(getButton(page, /^Sofa/)).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(page.getByRole('heading', { name: 'Sofa' })).toBeVisible();
});

test('an item that cannot fit is refused with the reason, and can be added smaller', async ({ page, server }) => {
  await createAccount(page, server);
  await addRoom(page, { name: 'Box room', width: '1.5', length: '2.1' });
  await openTile(page, /Furnish/);
  await pressButton(page, /^Add Bed/);
  await expect(page.getByText('Bed (1.6 × 2.0 m) does not fit in Box room (1.5 × 2.1 m).')).toBeVisible();
  await pressButton(page, 'Change size');
  await fillField(page, 'Width', '0,9');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Width: 0.9 m/)).toBeVisible();
});

test('furniture added offline reaches a second device', async ({ page, context, secondPage, server }) => {
  const email = await createAccount(page, server);
  await addRoom(page, { name: 'Bedroom' });
  await openTile(page, /Furnish/);
  await context.setOffline(true);
  await pressButton(page, /^Add Wardrobe/);
  await pressButton(page, 'Wider');
  await pressButton(page, 'Done');
  const pendingIcon = getButton(page, /^Wardrobe/).getByRole('img', { name: 'Not synced yet' });
  await expect(pendingIcon).toBeVisible();
  await context.setOffline(false);
  await expect(pendingIcon).toBeHidden();

  await signIn(secondPage, server, email);
  await waitForHome(secondPage);
  await openTile(secondPage, /Furnish/);
  await expect(getButton(secondPage, /^Wardrobe\s*1.3 × 0.6 m/)).toBeVisible();
});

test('an idea is priced from the room, edited on the list and shown in the Timeline', async ({ page, server }) => {
  await createAccount(page, server);
  await addRoom(page, { name: 'Kitchen', width: '4', length: '3' });
  await openTile(page, /Renovate/);
  await expect(page.getByText('12.0 m² of floor × £1,470.')).toBeVisible();
  await expect(getButton(page, /^Rough cost: £17,600/)).toBeVisible();
  await pressButton(page, 'Add to my list');
  await pressButton(page, 'On my list');

  await pressButton(page, /New kitchen/);
  await fillField(page, 'Cost', '12,500');
  await expect(getButton(page, 'See it in 3D')).toBeDisabled();
  await page.getByRole('radio', { name: 'Planned' }).click();
  await pressButton(page, 'Save');
  await expect(getButton(page, /New kitchen.*£12,500/)).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /Timeline/);
  await expect(page.getByText('New kitchen planned')).toBeVisible();
});

test('Before and After draw different pictures', async ({ page }) => {
  await startDemo(page);
  await openTile(page, /Renovate/);
  const capturePicture = async () =>
    (await page.screenshot({ clip: { x: 0, y: 150, width: 393, height: 250 } })).toString('base64');
  await expect(page.getByRole('img', { name: /after the work/ })).toBeVisible();
  await expect(page.locator('canvas[data-engine]')).toBeVisible();
  let afterPicture = '';
  await expect(async () => {
    const previousPicture = afterPicture;
    afterPicture = await capturePicture();
    expect(afterPicture === previousPicture).toBe(true);
  }).toPass();
  await page.getByRole('radio', { name: 'Before' }).click();
  await expect(page.getByRole('img', { name: /as it is now/ })).toBeVisible();
  await expect.poll(async () => (await capturePicture()) === afterPicture).toBe(false);
});
