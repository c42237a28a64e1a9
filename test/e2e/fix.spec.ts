import { readFile } from 'node:fs/promises';

import { addRoom, createAccount, getButton, openTab, pressBackdrop, pressButton, startDemo } from './support/actions';
import {
  attachPhoto,
  chooseRecipient,
  createCompany,
  describeProblem,
  emitPush,
  openFixList,
} from './support/fixRequests';
import { expect, test } from './support/fixtures';

async function expectStatus(page, status) {
  await expect(page.getByRole('img', { name: `Status: ${status}` })).toBeVisible();
}

test('10. Fix request with one of three rooms ticked: the provider payload contains only that room', async ({
  page,
  server,
}) => {
  const company = await createCompany(server, 'Canal Plumbers');
  await createAccount(page, server);
  for (const name of ['Kitchen', 'Bedroom', 'Study']) await addRoom(page, { name });
  await openFixList(page);
  await describeProblem(page, 'Bedroom', 'A pipe knocks.');
  await attachPhoto(page);
  await chooseRecipient(page, company.name);

  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(3);
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Kitchen' }).click();
  await pressButton(page, 'Send request · 1 room shared');
  await pressButton(page, 'Send without replies');
  await expectStatus(page, 'Sent');

  const requests = await company.listRequests();
  expect(requests).toStrictEqual([
    {
      id: expect.any(String),
      sentAt: expect.any(String),
      scheduledAt: null,
      category: 'plumbing',
      serviceType: 'trades',
      description: 'A pipe knocks.',
      photoUrls: [expect.any(String)],
      rooms: [{ name: 'Kitchen', widthM: 4, lengthM: 3.5, photoUrls: [] }],
    },
  ]);
  expect((await company.callApi(requests[0].photoUrls[0])).headers.get('Content-Type')).toBe('image/jpeg');
  await expect(page.getByText('Canal Plumbers is blocked')).toBeVisible();
});

test('a request with zero rooms is answered, scheduled and closed', async ({ page, server }) => {
  const company = await createCompany(server, 'Mill Repairs');
  await createAccount(page, server);
  await openFixList(page);
  await describeProblem(page, 'Outside/whole home', 'The drain is blocked.');
  await chooseRecipient(page, company.name);
  await pressButton(page, 'Send request · no rooms shared');
  await pressButton(page, 'Allow replies and send');
  await expectStatus(page, 'Sent');

  const [{ id }] = await company.listRequests();
  const scheduledAt = '2098-05-16T08:30:00.000Z';
  await company.callApi(`/company/fix-requests/${id}/replies`, { body: 'We can come.', scheduledAt });
  await emitPush(page);
  await pressButton(page, /^Accept Fri 16 May/);
  await expectStatus(page, 'Scheduled');
  expect(await company.listRequests()).toMatchObject([{ scheduledAt }]);

  await pressButton(page, 'Close request');
  await pressButton(page, 'Yes, close it');
  await expectStatus(page, 'Closed');
  expect(await company.listRequests()).toEqual([]);
});

test('a draft is written offline, resumed and sent after reconnecting', async ({ page, context, server }) => {
  const company = await createCompany(server, 'Weir Drains');
  const companyList = page.waitForResponse((response) => response.url().endsWith('/companies') && response.ok());
  await createAccount(page, server);
  await companyList;
  await openFixList(page);
  await context.setOffline(true);
  await describeProblem(page, 'Outside/whole home', 'The gutter leaks.');
  await chooseRecipient(page, company.name);
  await expect(getButton(page, /^Send request/)).toBeDisabled();
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep draft');

  await context.setOffline(false);
  await pressButton(page, /^The gutter leaks/);
  await pressButton(page, /^Send request/);
  await pressButton(page, 'Send without replies');
  await expectStatus(page, 'Sent');
  expect(await company.listRequests()).toMatchObject([{ description: 'The gutter leaks.' }]);
});

test('the PDF holds only the ticked room, and markup in the description stays text', async ({ page }) => {
  await startDemo(page);
  await openFixList(page);
  await describeProblem(page, 'Study', '<script>throw 1</script>');
  await attachPhoto(page);
  await chooseRecipient(page, 'Someone I know');
  await pressButton(page, 'Show 6 more rooms');
  await page.getByRole('checkbox', { name: 'Utility' }).click();

  // The preview's stand-in downloads the HTML that a phone prints.
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share PDF · 1 room');
  const source = await readFile(await (await download).path(), 'utf8');
  expect(source).toMatch(/&lt;script&gt;throw 1.*src="data:image\/jpeg.*Utility/s);
  expect(source.replace(/base64,[^"]*/g, '')).not.toMatch(/<script|Study|Kitchen|Elm Road|example\.com/);
});

test('after sharing a PDF the app says what follows, and Done keeps the draft', async ({ page }) => {
  await startDemo(page);
  await openFixList(page);
  await describeProblem(page, 'Study', 'The window sticks');
  await chooseRecipient(page, 'Someone I know');
  await pressButton(page, 'Share PDF · no rooms');
  await expect(page.getByText('PDF made. Check the app you chose')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getButton(page, /The window sticks/)).toContainText('Draft');
});

test('a failed scheduling is shown above the sheet, which keeps and guards the time', async ({ page, server }) => {
  const company = await createCompany(server, 'Lock Joiners');
  await createAccount(page, server);
  await openFixList(page);
  await describeProblem(page, 'Outside/whole home', 'The gate sags.');
  await chooseRecipient(page, company.name);
  await pressButton(page, /^Send request/);
  await pressButton(page, 'Allow replies and send');
  await expectStatus(page, 'Sent');
  const [{ id }] = await company.listRequests();
  await company.callApi(`/company/fix-requests/${id}/replies`, { body: 'When suits you?' });
  await emitPush(page);

  await pressButton(page, 'Enter a date');
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Time', { exact: true }).fill('14:30');
  await page.route(`${server.baseUrl}/fix-requests/**`, (route) => route.abort());
  await pressButton(page, 'Add to Plan');
  await expect(sheet.getByRole('alert')).toBeInViewport();
  await pressBackdrop(page);
  await pressButton(page, 'Keep editing');
  await expect(sheet.getByLabel('Time', { exact: true })).toHaveValue('14:30');
});

test('in the demo a sample company replies, and the entered date reaches Plan', async ({ page }) => {
  await startDemo(page);
  await openFixList(page);
  await describeProblem(page, 'Bathroom', 'Slow shower drain');
  await chooseRecipient(page, 'Riverside Plumbing');
  await pressButton(page, /^Send request/);
  await expectStatus(page, 'Answered');
  await expect(page.getByText('This is a sample reply')).toBeVisible();

  await pressButton(page, 'Enter another date');
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  await page.getByRole('dialog').getByLabel('Date', { exact: true }).fill(today);
  await pressButton(page, 'Add to Plan');
  await expectStatus(page, 'Scheduled');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Plan');
  await expect(page.getByRole('checkbox', { name: 'Riverside Plumbing: Slow shower drain' })).toHaveCount(1);
});
