import sampleFiles from '../../demo/files/sampleFiles.json';
import {
  createAccount,
  fillField,
  getButton,
  openTab,
  pressButton,
  selectOption,
  startDemo,
  waitForHome,
} from '../e2e/support/actions';
import { addCost, chooseOption, confirmSheet, openFromMore } from '../e2e/support/costActions';
import { createPdfFile, openAddForm, pickFile } from '../e2e/support/homeFile';
import { expect, LONG_NAME, test } from './capture';

test('costs, schemes and settings of the sample home', async ({ page, capture }) => {
  await startDemo(page);
  await openTab(page, 'More');
  await expect(getButton(page, /^Schemes/)).toContainText(/\d match/);
  await capture('more-with-costs');
  await openFromMore(page, 'Costs');
  await capture('costs');
  await pressButton(page, /^Water/);
  await capture('cost-form');
  await pressButton(page, 'Back');
  await pressButton(page, /^Boiler Upgrade/);
  await capture('scheme');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openFromMore(page, 'Settings');
  await capture('settings-demo');
  await pressButton(page, /^Export my data/);
  await capture('export');
  await pressButton(page, 'Create export');
  await expect(getButton(page, 'Save or share')).toBeVisible();
  await capture('export-ready');
  await pressButton(page, 'Back');
  await pressButton(page, /^About Lintel/);
  await capture('about');
  await pressButton(page, 'Back');
  await pressButton(page, 'Leave the demo');
  await confirmSheet(page, 'Leave the demo');
  await expect(getButton(page, 'Try the demo')).toBeVisible();
});

test('costs and schemes of a new home', async ({ page, context, server, capture }) => {
  await page.route('**/schemes', (route) => route.abort());
  await createAccount(page, server);
  await openFromMore(page, 'Schemes');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('schemes-error');
  await page.unroute('**/schemes');
  await pressButton(page, 'Try again');
  await expect(getButton(page, /^Boiler Upgrade/)).toBeVisible();
  await capture('schemes');
  await pressButton(page, /^Boiler Upgrade/);
  await capture('scheme-may-fit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openFromMore(page, 'Costs');
  await capture('costs-empty');
  await getButton(page, 'Add a cost').first().click();
  await fillField(page, 'Amount', '12.3456');
  await chooseOption(page, 'Year');
  await pressButton(page, 'Save');
  await capture('cost-form-error');
  await pressButton(page, /^Typical home/);
  await pressButton(page, 'Save');
  await context.setOffline(true);
  await addCost(page, 'Other', '1234567.89', LONG_NAME);
  await capture('costs-offline-long-name');
  await pressButton(page, 'Back');

  await openFromMore(page, 'Schemes');
  await pressButton(page, 'Edit home details');
  await selectOption(page, 'Country', 'Albania');
  await pressButton(page, 'Save');
  await capture('schemes-empty');
});

test('settings of an account', async ({ page, context, server, capture }) => {
  await createAccount(page, server, { name: LONG_NAME });
  await context.setOffline(true);
  await openAddForm(page, 'Add document');
  await pickFile(page, 'Choose a file', createPdfFile('Deeds.pdf', Buffer.from(sampleFiles.boilerReport, 'base64')));
  await expect(getButton(page, 'Replace')).toBeVisible();
  await pressButton(page, 'Save document');
  await waitForHome(page);
  await page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));

  await openFromMore(page, 'Settings');
  await capture('settings');
  await pressButton(page, 'Sign out');
  await capture('sign-out-unsynced');
  await confirmSheet(page, 'Stay signed in');
  await pressButton(page, /^Export my data/);
  await pressButton(page, 'Create export');
  await expect(page.getByText('Your export is incomplete')).toBeVisible();
  await capture('export-incomplete');

  await page.route('**/sync/**', () => {});
  await context.setOffline(false);
  await pressButton(page, 'Export again');
  await capture('export-running');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await page.route('**/account', (route) => route.abort());
  await pressButton(page, /^Delete my data/);
  await pressButton(page, 'Delete my data');
  await capture('delete-confirmation');
  await confirmSheet(page, 'Delete everything');
  await expect(page.getByText('did not confirm the deletion')).toBeVisible();
  await capture('delete-failed');
  await context.setOffline(true);
  await expect(page.getByText('Deleting your data needs a connection')).toBeVisible();
  await capture('delete-offline');
});
