import type { Page } from '@playwright/test';

import { createAccount, fillField, getButton, openTab, pressBackdrop, pressButton, startDemo } from './support/actions';
import { expect, test } from './support/fixtures';
import { CALENDAR, chooseCalendar, denyNotifications, setClockToTuesday } from './support/planActions';

test.beforeEach(({ page }) => setClockToTuesday(page));

const getCheckbox = (page: Page, title: string) => page.getByRole('checkbox', { name: `Done: ${title}` });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function openDemoPlan(page: Page) {
  await startDemo(page);
  await openTab(page, 'Plan');
}

async function respondToNotification(page: Page, title: string, action: 'open' | 'done') {
  const findTarget = (name: string) =>
    previewNotifications.listScheduled().find((entry) => entry.title === name)?.target;
  const target = await (await page.waitForFunction(findTarget, title)).jsonValue();
  await page.evaluate((response) => previewNotifications.emitResponse(response), { action, target });
}

test("7. Weekly bin reminder: marked done, a new reminder appears 7 days later in next week's view", async ({
  page,
  server,
}) => {
  await createAccount(page, server);
  await openTab(page, 'Plan');
  await pressButton(page, 'Add reminder');
  await fillField(page, 'Title', 'Blue bin');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-15');
  await expect(page.getByRole('radio', { name: 'Weekly' })).toBeChecked();
  await pressButton(page, 'Save reminder');

  await getCheckbox(page, 'Blue bin').click();
  await expect(page.getByRole('button', { name: 'Blue bin Done · next on 22 Jan' })).toBeVisible();
  await pressButton(page, 'Next week');
  await expect(getHeading(page, 'Friday 22')).toBeVisible();
  await expect(getCheckbox(page, 'Blue bin')).not.toBeChecked();
});

test('a new reminder in another week is shown after saving', async ({ page }) => {
  await openDemoPlan(page);
  await pressButton(page, 'Add reminder');
  await fillField(page, 'Title', 'Chimney sweep');
  await page.getByLabel('Date', { exact: true }).fill('2027-03-05');
  await pressButton(page, 'Save reminder');
  await expect(getCheckbox(page, 'Chimney sweep')).toBeInViewport();
});

test('Undo reopens a reminder that was marked done', async ({ page }) => {
  await openDemoPlan(page);
  await getCheckbox(page, 'Recycling bin').click();
  await expect(getCheckbox(page, 'Recycling bin')).toBeChecked();
  await pressButton(page, 'Undo');
  await expect(getCheckbox(page, 'Recycling bin')).not.toBeChecked();
});

test('moving a later occurrence leaves the following ones', async ({ page }) => {
  await openDemoPlan(page);
  await pressButton(page, 'Next week');
  await pressButton(page, /^\W*Recycling bin 07:00/);
  await pressButton(page, 'Move this date');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-23');
  await pressButton(page, 'Move');
  await expect(page.getByText('Saturday 23 January, 07:00')).toBeVisible();
  await expect(page.getByText('Wednesday 27 January')).toBeVisible();
});

test('dismissing the Move sheet with a changed date asks first, and keeps the date', async ({ page }) => {
  await openDemoPlan(page);
  await page.getByRole('button', { name: 'Recycling bin 07:00' }).click();
  await pressButton(page, 'Move this date');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-23');
  await pressBackdrop(page);
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-01-23');
});

test('the Move sheet reopens with the stored date after Discard', async ({ page }) => {
  await openDemoPlan(page);
  await page.getByRole('button', { name: 'Recycling bin 07:00' }).click();
  await pressButton(page, 'Move this date');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-23');
  await pressBackdrop(page);
  await pressButton(page, 'Discard');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Move this date');
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-01-13');
});

test('a toast does not cover the end of the list', async ({ page }) => {
  await openDemoPlan(page);
  await getCheckbox(page, 'Recycling bin').click();
  const toast = await page.getByRole('status').filter({ hasText: 'Undo' }).boundingBox();
  const lastRow = getButton(page, /^\W*Import bin calendar/);
  await lastRow.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const row = await lastRow.boundingBox();
  expect(row.y + row.height).toBeLessThanOrEqual(toast.y);
});

test('a new interval changes the later dates', async ({ page }) => {
  await openDemoPlan(page);
  await page.getByRole('button', { name: 'Recycling bin 07:00' }).click();
  await pressButton(page, 'Edit');
  await pressButton(page, 'More: Interval');
  await pressButton(page, 'More: Interval');
  await pressButton(page, 'Save reminder');
  await expect(page.getByText('Wednesday 24 February')).toBeVisible();
});

test('Undo restores a deleted reminder', async ({ page }) => {
  await openDemoPlan(page);
  await page.getByRole('button', { name: 'Recycling bin 07:00' }).click();
  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: 'Delete reminder and its repeats' }).click();
  await expect(getCheckbox(page, 'Boiler service')).toBeVisible();
  await expect(getCheckbox(page, 'Recycling bin')).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(getCheckbox(page, 'Recycling bin')).toBeVisible();
});

test('skipping ahead clears the overdue reminders', async ({ page }) => {
  await openDemoPlan(page);
  await pressButton(page, 'Skip ahead past everything overdue');
  await expect(page.getByText('Skipped · next on 9 Feb')).toBeVisible();
  await expect(getHeading(page, 'Overdue')).toBeHidden();
});

test('only the chosen bins are imported, and only once', async ({ page }) => {
  await openDemoPlan(page);
  for (const message of ['3 collections added', 'These dates were already imported']) {
    await chooseCalendar(page, CALENDAR);
    await page.getByRole('checkbox', { name: 'Glass' }).click();
    await pressButton(page, 'Add 3 collections');
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(getCheckbox(page, 'Paper')).toHaveCount(1);
  await expect(getCheckbox(page, 'Glass')).toHaveCount(0);
});

test('leaving the bin preview with changed choices asks first', async ({ page }) => {
  await openDemoPlan(page);
  await chooseCalendar(page, CALENDAR);
  await page.getByRole('checkbox', { name: 'Glass' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('checkbox', { name: 'Glass' })).not.toBeChecked();
});

test('a file that is not a calendar is refused with its cause', async ({ page }) => {
  await openDemoPlan(page);
  await chooseCalendar(page, '<html></html>');
  await expect(page.getByText('This is not a calendar file.')).toBeVisible();
});

test('a notification opens its reminder, and its Done action completes it', async ({ page }) => {
  await startDemo(page);
  await respondToNotification(page, 'Boiler service', 'open');
  await expect(getHeading(page, 'Boiler service')).toBeVisible();
  await respondToNotification(page, 'Boiler service', 'done');
  await expect(getButton(page, 'Mark as not done')).toBeVisible();
});

test('a denied permission shows a banner that links to system settings', async ({ page }) => {
  await openDemoPlan(page);
  await denyNotifications(page);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});
