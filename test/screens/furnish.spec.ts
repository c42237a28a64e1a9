import { addRoom, createAccount, fillField, getButton, openTab, pressButton, startDemo } from '../e2e/support/actions';
import { expect, LONG_NAME, test } from './capture';

test('furnishing the sample home', async ({ page, capture }) => {
  await startDemo(page);
  await openTab(page, 'More');
  await pressButton(page, /Furnish/);
  await expect(getButton(page, /^Add Bed/)).toBeVisible();
  await capture('furnish');
  await pressButton(page, 'See all');
  await capture('furnish-catalogue');
  await pressButton(page, /^Sofa/);
  await capture('furnish-selected');
  await pressButton(page, /^Width: /);
  await fillField(page, 'Width', '40');
  await pressButton(page, 'Save');
  await capture('furnish-size-error');
  await fillField(page, 'Width', '2');
  await pressButton(page, 'Save');
  await pressButton(page, 'Delete Sofa');
  await capture('furnish-deleted');
});

test('renovating the sample home', async ({ page, capture }) => {
  await startDemo(page);
  await openTab(page, 'More');
  await pressButton(page, /Renovate/);
  await expect(getButton(page, 'Add to my list')).toBeVisible();
  await capture('renovate-kitchen');
  await page.getByRole('radio', { name: 'Insulation' }).click();
  await pressButton(page, 'Add to my list');
  await capture('renovate-insulation');
  await pressButton(page, 'On my list');
  await capture('renovate-list');
  await pressButton(page, /Wall insulation\s*Kitchen/);
  await capture('renovate-idea');
});

test('furnishing and renovating a new home', async ({ page, server, capture }) => {
  await createAccount(page, server);
  await openTab(page, 'More');
  await pressButton(page, /Furnish/);
  await capture('furnish-no-rooms');
  await pressButton(page, 'Back');
  await openTab(page, 'Chat');
  await addRoom(page, { name: LONG_NAME, width: '1.5', length: '1.8', windowCount: 0 });
  await openTab(page, 'More');
  await pressButton(page, /Furnish/);
  await pressButton(page, /^Add Bed/);
  await capture('furnish-refused');
  await pressButton(page, 'Back');
  await pressButton(page, /Renovate/);
  await page.getByRole('radio', { name: 'Windows' }).click();
  await capture('renovate-unavailable');
  await pressButton(page, 'My list');
  await capture('renovate-list-empty');
});
