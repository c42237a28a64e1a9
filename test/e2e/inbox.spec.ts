import { createAccount, getButton, openTab, pressButton, startDemo } from './support/actions';
import { createCompany, emitPush, openFixList } from './support/fixRequests';
import { expect, test } from './support/fixtures';

const MARKUP = '<img src=x onerror="throw 1"> <b>bold</b>';

/** Starts and ends on the Inbox tab of an account, once the server has the permission. */
async function allowSender(page, name) {
  await pressButton(page, 'Senders');
  await page.getByRole('searchbox', { name: 'Search companies' }).fill(name);
  const push = page.waitForResponse((response) => response.request().postData()?.includes('senderPermission') ?? false);
  await page.getByRole('switch', { name, checked: false }).click();
  await push;
  await pressButton(page, 'Back');
}

test('9. Blocked company: nothing appears in the Inbox; after allowing the company, a new message does appear', async ({
  page,
  server,
}) => {
  const company = await createCompany(server, 'Harbour Heating');
  const recipientEmail = await createAccount(page, server);
  await openTab(page, 'Inbox');
  await company.callApi('/company/messages', { recipientEmail, subject: 'While blocked', body: 'First.' });
  const pull = page.waitForResponse(/\/sync\/pull/);
  await emitPush(page);
  await pull;
  await expect(page.getByText('No messages')).toBeVisible();

  await allowSender(page, company.name);
  await company.callApi('/company/messages', { recipientEmail, subject: 'While allowed', body: 'Second.' });
  await emitPush(page);
  await expect(getButton(page, /^Unread, Harbour Heating, While allowed/)).toBeVisible();
  await expect(page.getByText('While blocked')).toHaveCount(0);
});

test('markup in a message stays text', async ({ page, server }) => {
  const recipientEmail = await createAccount(page, server);
  await openTab(page, 'Inbox');
  await allowSender(page, 'Northfield Water');
  await server.runScript('dev/actAsCompany.ts', [
    'water',
    'message',
    '--to',
    recipientEmail,
    '--subject',
    MARKUP,
    '--body',
    `Body ${MARKUP}`,
  ]);
  await emitPush(page);

  await pressButton(page, /Northfield Water/);
  await expect(page.getByRole('heading', { name: MARKUP })).toBeVisible();
  await expect(page.getByText(`Body ${MARKUP}`).filter({ visible: true })).toBeVisible();
});

test('opening a message clears its unread marker and lowers the badge', async ({ page }) => {
  await startDemo(page);
  await page.getByRole('tab', { name: 'Inbox, 2 unread' }).click();
  await pressButton(page, /^Unread, Northfield Water/);
  await expect(page.getByRole('heading', { name: /^Supply off/ })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Northfield Water/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
});

test('blocking hides messages in the list, badge, timeline and request, and allowing shows them again', async ({
  page,
}) => {
  const getVisibleText = (text) => page.getByText(text).filter({ visible: true });
  await startDemo(page);
  await openTab(page, 'Inbox');
  await pressButton(page, 'Senders');
  await page.getByRole('switch', { name: 'Riverside Plumbing' }).click();
  await pressButton(page, 'Block');
  await expect(page.getByRole('switch', { name: 'Riverside Plumbing' })).not.toBeChecked();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  await expect(getButton(page, /Riverside Plumbing/)).toHaveCount(0);

  await openTab(page, 'More');
  await pressButton(page, /^Timeline/);
  await expect(getVisibleText('Requested: Dripping kitchen tap')).toBeVisible();
  await expect(getVisibleText('Re: Dripping kitchen tap')).toHaveCount(0);
  await pressButton(page, 'Back');

  await openFixList(page);
  await pressButton(page, /^Dripping kitchen tap/);
  await expect(getVisibleText('can no longer see this request')).toBeVisible();
  await expect(getVisibleText('We can come on')).toHaveCount(0);
  await pressButton(page, 'Allow replies');
  await expect(getVisibleText('This is a sample reply')).toBeVisible();
});
