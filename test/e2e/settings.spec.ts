import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import sampleFiles from '../../demo/files/sampleFiles.json';
import { queryPostgres } from '../integration/support/testServer';
import {
  createAccount,
  fillField,
  getButton,
  openTab,
  pressButton,
  signIn,
  startDemo,
  waitForHome,
} from './support/actions';
import { askQuestion } from './support/chatActions';
import { addCost, confirmSheet, openFromMore } from './support/costActions';
import { expect, test } from './support/fixtures';
import { createPdfFile, getRow, openAddForm, pickFile } from './support/homeFile';

const PDF_BYTES = Buffer.from(sampleFiles.boilerReport, 'base64');
const DELETION_NOTICE = 'Your account and all its data have been deleted.';

async function addDocument(page: Page, title: string) {
  await openAddForm(page, 'Add document');
  await pickFile(page, 'Choose a file', createPdfFile('scan.pdf', PDF_BYTES));
  await expect(getButton(page, 'Replace')).toBeVisible();
  await fillField(page, 'Title', title);
  await pressButton(page, 'Save document');
  await waitForHome(page);
}

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return (await downloadPromise).path();
}

/** Returns the function that extracts one entry with `unzip`, which also verifies its checksum. */
async function exportData(page: Page) {
  await openFromMore(page, 'Settings');
  await pressButton(page, /^Export my data/);
  await pressButton(page, 'Create export');
  await expect(page.getByText('Your export is ready')).toBeVisible();
  const zipPath = await downloadFile(page, 'Save or share');
  return (entryPath: string) => execFileSync('unzip', ['-p', zipPath, entryPath]);
}

function listFileCaches(page: Page) {
  return page.evaluate(() => caches.keys());
}

test('an export opens with unzip, has the file, and keeps a title that starts with "=" as text', async ({
  page,
  server,
}) => {
  await createAccount(page, server);
  await addDocument(page, '=1+1');
  const readEntry = await exportData(page);
  expect(readEntry('Documents/Whole home/=1+1.pdf')).toEqual(PDF_BYTES);
  expect(readEntry('documents.csv').toString()).toContain(`\r\n"'=1+1",`);
});

test('the demo exports every file of the sample home and its inventory without a request', async ({ page, server }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await startDemo(page);
  const readEntry = await exportData(page);
  const { records, files } = JSON.parse(readEntry('records.json').toString());
  const fileUrls = new Set<string>(JSON.stringify(records).match(/\/files\/[0-9a-f-]{36}/g));
  expect(fileUrls.size).toBeGreaterThan(0);
  for (const fileUrl of fileUrls) expect(readEntry(files[fileUrl]).length).toBeGreaterThan(0);

  await pressButton(page, 'Back');
  expect(await readFile(await downloadFile(page, /^Home inventory/), 'utf8')).toContain(records.appliance[0].name);
  expect(requestUrls.filter((url) => url.startsWith(server.baseUrl))).toEqual([]);
});

test('with the switches off, neither a question nor a receipt is sent', async ({ page, server }) => {
  const requestPaths: string[] = [];
  page.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));
  await createAccount(page, server);
  await openFromMore(page, 'Settings');
  const chatSwitch = page.getByRole('switch', { name: 'AI answers' });
  const receiptSwitch = page.getByRole('switch', { name: 'Receipt recognition' });
  await chatSwitch.click();
  await expect(chatSwitch).toBeChecked();
  await chatSwitch.click();
  await receiptSwitch.click();
  await expect(chatSwitch).not.toBeChecked();
  await expect(receiptSwitch).not.toBeChecked();
  await pressButton(page, 'Back');

  await addDocument(page, 'Boiler');
  await openTab(page, 'Chat');
  await askQuestion(page, 'How do I descale a kettle?');
  await expect(page.getByText('sharing with it is off')).toBeVisible();
  expect(requestPaths.filter((path) => ['/chat', '/ocr'].includes(path))).toEqual([]);
});

test('signing out warns about an unsynced change, which syncs after the next sign-in', async ({ page, server }) => {
  const email = await createAccount(page, server);
  await page.route('**/sync/push', (route) => route.abort());
  await openFromMore(page, 'Costs');
  await addCost(page, 'Water', '31');
  await pressButton(page, 'Back');
  await openFromMore(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('heading', { name: /changes? ha(s|ve) not synced/ })).toBeVisible();
  const signOutPromise = page.waitForRequest('**/auth/sign-out');
  await confirmSheet(page, 'Sign out anyway');
  await signOutPromise;

  await page.unroute('**/sync/push');
  await signIn(page, server, email);
  await waitForHome(page);
  await openFromMore(page, 'Costs');
  await expect(getButton(page, /^Water/)).toContainText('£31');
  await expect(page.getByRole('img', { name: 'Not synced yet' })).toBeHidden();
});

test('after Delete my data, a second device erases its copy and cannot bring the data back', async ({
  page,
  secondPage,
  server,
}) => {
  const email = await createAccount(page, server);
  const [{ id: homeId }] = await queryPostgres(
    server.databaseUrl,
    'select homes.id from homes join users on users.id = owner_id where email = $1',
    [email],
  );
  const listRecords = () => queryPostgres(server.databaseUrl, 'select type from records where home_id = $1', [homeId]);
  await addDocument(page, 'Deeds');
  await expect.poll(listRecords).toContainEqual({ type: 'document' });

  await signIn(secondPage, server, email);
  await waitForHome(secondPage);
  await openTab(secondPage, 'File');
  await expect(getRow(secondPage, 'Deeds')).toBeVisible();
  await expect.poll(() => listFileCaches(secondPage)).toHaveLength(1);
  await secondPage.context().setOffline(true);
  await openFromMore(secondPage, 'Costs');
  await addCost(secondPage, 'Energy', '120');

  await openFromMore(page, 'Settings');
  await pressButton(page, /^Delete my data/);
  await pressButton(page, 'Delete my data');
  await confirmSheet(page, 'Delete everything');
  await expect(page.getByText(DELETION_NOTICE)).toBeVisible();
  await expect.poll(() => listFileCaches(page)).toEqual([]);

  await secondPage.context().setOffline(false);
  await expect(secondPage.getByText(DELETION_NOTICE)).toBeVisible();
  await expect.poll(() => listFileCaches(secondPage)).toEqual([]);
  await signIn(secondPage, server, email);
  await expect(secondPage.getByRole('heading', { name: 'Create your home' })).toBeVisible();
  expect(await listRecords()).toEqual([]);
});
