import { createAccount, getButton, openTab, pressButton, startDemo } from '../e2e/support/actions';
import {
  attachPhoto,
  chooseRecipient,
  createCompany,
  describeProblem,
  emitPush,
  openFixList,
  selectRadio,
} from '../e2e/support/fixRequests';
import { expect } from '../e2e/support/fixtures';

import { test } from './capture';

const LONG_NAME = 'Higginbotham, Featherstonehaugh & Daughters Plumbing and Heating Engineers';

test('inbox and requests in the demo', async ({ page, capture }) => {
  await startDemo(page);
  await openTab(page, 'Inbox');
  await capture('inbox');
  await pressButton(page, 'Senders');
  await capture('senders');
  await page.getByRole('switch', { name: 'Riverside Plumbing' }).click();
  await capture('senders-block');
  await pressButton(page, 'Keep allowed');
  await pressButton(page, 'Back');
  await pressButton(page, /Riverside Plumbing/);
  await capture('message');
  await pressButton(page, 'Open request');
  await capture('fix-answered');
  await pressButton(page, 'Enter another date');
  await capture('fix-schedule');
  await pressButton(page, 'Add to Plan');
  await expect(getButton(page, 'Close request')).toBeVisible();
  await capture('fix-scheduled');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openFixList(page);
  await capture('fix-list');

  await pressButton(page, 'Request a fix');
  await selectRadio(page, 'Kitchen');
  await capture('fix-step-1');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await pressButton(page, 'Continue');
  await attachPhoto(page);
  await capture('fix-step-2-error');
  await selectRadio(page, 'Plumbing');
  await chooseRecipient(page, 'Brightwire Electrical');
  await pressButton(page, 'Back');
  await capture('fix-step-3');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Kitchen' }).click();
  await capture('fix-step-4');
  await pressButton(page, 'See exactly what is sent');
  await capture('fix-preview');
  await pressButton(page, 'Done');
  await pressButton(page, /^Send request/);
  await capture('fix-replies-question');
});

test('a request shared as a PDF', async ({ page, capture }) => {
  await startDemo(page);
  await openFixList(page);
  await describeProblem(page, 'Study', 'The window sticks');
  await chooseRecipient(page, 'Someone I know');
  await pressButton(page, 'Share PDF · no rooms');
  await expect(getButton(page, 'Share again')).toBeVisible();
  await capture('fix-pdf-made');
});

test('empty, offline, failed and long states in an account', async ({ page, context, server, capture }) => {
  const company = await createCompany(server, LONG_NAME);
  await createAccount(page, server);
  await openTab(page, 'Inbox');
  await expect(page.getByText('No messages')).toBeVisible();
  await capture('inbox-empty');
  await openFixList(page);
  await capture('fix-empty');

  await describeProblem(
    page,
    'Outside/whole home',
    'Water comes through the ceiling above the back door whenever it rains from the west',
  );
  await chooseRecipient(page, LONG_NAME);
  await context.setOffline(true);
  await capture('fix-step-4-offline');
  await context.setOffline(false);
  await page.route('**/fix-requests/*/send', (route) => route.abort(), { times: 1 });
  await pressButton(page, /^Send request/);
  await pressButton(page, 'Allow replies and send');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('fix-step-4-error');
  await pressButton(page, /^Send request/);
  await expect(getButton(page, 'Cancel request')).toBeVisible();
  await capture('fix-sent-long');

  const [{ id }] = await company.listRequests();
  await company.callApi(`/company/fix-requests/${id}/replies`, { body: 'Please send us a photo of the ceiling.' });
  await emitPush(page);
  await expect(getButton(page, 'Enter a date')).toBeVisible();
  await pressButton(page, 'Back');
  await capture('fix-list-long');
  await pressButton(page, 'Back');
  await openTab(page, 'Inbox');
  await context.setOffline(true);
  await capture('inbox-offline-long');
});
