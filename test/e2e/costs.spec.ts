import { createAccount, fillField, getButton, pressButton, startDemo, waitForHome } from './support/actions';
import { addCost, chooseOption, openFromMore } from './support/costActions';
import { expect, test } from './support/fixtures';

test('12. Cost lines of 120 and 80: the Costs screen shows a total of 200 labelled as an estimate', async ({
  page,
  server,
}) => {
  await createAccount(page, server);
  await openFromMore(page, 'Costs');
  await addCost(page, 'Energy', '120');
  await addCost(page, 'Water', '80');
  await expect(page.getByText('£200', { exact: true })).toBeVisible();
  await expect(page.getByText('Estimate', { exact: true })).toBeVisible();
});

test('a typical amount can be saved, edited, deleted and restored', async ({ page, server }) => {
  await createAccount(page, server);
  await openFromMore(page, 'Costs');
  await getButton(page, 'Add a cost').first().click();
  await pressButton(page, /^Typical home/);
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Energy/)).toContainText('£1,758 a year · Estimated£146.50');

  await pressButton(page, /^Energy/);
  await fillField(page, 'Amount', '300,30');
  await chooseOption(page, 'Quarter');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Energy/)).toContainText('£100.10');

  await pressButton(page, /^Energy/);
  await pressButton(page, 'Delete cost');
  await expect(page.getByText('What does your home cost?')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(getButton(page, /^Energy/)).toContainText('£100.10');
});

test('leaving the cost form with a typed amount asks first', async ({ page }) => {
  await startDemo(page);
  await openFromMore(page, 'Costs');
  await pressButton(page, 'Add a cost');
  await fillField(page, 'Amount', '42');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('42');
});

test('a scheme that may fit leads to the missing field, and then matches', async ({ page, server }) => {
  await createAccount(page, server);
  await openFromMore(page, 'Schemes');
  await pressButton(page, /^Boiler Upgrade Scheme.*may fit – add owner or tenant/);
  await pressButton(page, /^Owner or tenant/);
  await chooseOption(page, 'I own it');
  await pressButton(page, 'Save');
  await expect(page.getByText('Matches your home')).toBeVisible();
  await expect(page.getByText('The home is in England or Wales.')).toBeVisible();
});

test('schemes come from the cache when the server cannot be reached', async ({ page, server }) => {
  await createAccount(page, server);
  await openFromMore(page, 'Schemes');
  await expect(getButton(page, /^Boiler Upgrade Scheme/)).toBeVisible();
  await page.route(`${server.baseUrl}/**`, (route) => route.abort());
  await page.goto('/');
  await waitForHome(page);
  await openFromMore(page, 'Schemes');
  await expect(getButton(page, /^Boiler Upgrade Scheme/)).toBeVisible();
});
