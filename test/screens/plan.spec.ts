import { createAccount, fillField, openTab, pressBackdrop, pressButton, startDemo } from '../e2e/support/actions';
import { CALENDAR, chooseCalendar, denyNotifications, setClockToTuesday } from '../e2e/support/planActions';
import { expect, LONG_NAME, test } from './capture';

test.beforeEach(({ page }) => setClockToTuesday(page));

test('the plan in the demo', async ({ page, capture }) => {
  await startDemo(page);
  await openTab(page, 'Plan');
  await capture('plan');
  await page.getByRole('checkbox', { name: 'Done: Recycling bin' }).click();
  await capture('plan-toast');
  await pressButton(page, 'Undo');
  await page.getByRole('radio', { name: 'Sunday 17 January' }).click();
  await capture('plan-empty-day');
  await page.getByRole('button', { name: 'Test smoke alarms Hall' }).click();
  await capture('reminder-overdue');
  await pressButton(page, 'Move this date');
  await capture('reminder-move');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-23');
  await pressBackdrop(page);
  await capture('sheet-discard');
  await pressButton(page, 'Discard');
  await pressButton(page, 'More actions');
  await capture('reminder-delete');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Edit');
  await capture('reminder-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await chooseCalendar(page, 'Not found');
  await expect(page.getByText('This is not a calendar file.')).toBeVisible();
  await capture('bin-import-error');
  await pressButton(page, 'Back');
  await chooseCalendar(page, CALENDAR);
  await expect(page.getByText('First collections')).toBeVisible();
  await capture('bin-import-preview');
});

test('the plan in a new account', async ({ page, context, server, capture }) => {
  await createAccount(page, server);
  await openTab(page, 'Plan');
  await capture('plan-empty');
  await pressButton(page, 'Add reminder');
  await pressButton(page, 'Save reminder');
  await expect(page.getByText('Give the reminder a title.')).toBeVisible();
  await capture('reminder-new-error');

  await context.setOffline(true);
  await fillField(page, 'Title', LONG_NAME);
  await pressButton(page, 'Save reminder');
  await denyNotifications(page);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await capture('plan-offline-permission-refused');
  await page.getByRole('button', { name: LONG_NAME }).click();
  await capture('reminder-long-name');
});
