import type { Page } from '@playwright/test';

import sampleFiles from '../../demo/files/sampleFiles.json';
import {
  addRoom,
  createAccount,
  fillField,
  getButton,
  openTab,
  pressButton,
  selectOption,
  signIn,
  startDemo,
  waitForHome,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  chooseMenuAction,
  createPdfFile,
  getRow,
  openAddForm,
  openTimeline,
  pickFile,
  RECEIPT_PATH,
  shareDocument,
  sharp,
} from './support/homeFile';

const RECOGNITION_TIMEOUT_MS = 100_000;
const PDF_BYTES = Buffer.from(sampleFiles.boilerReport, 'base64');

function getAmountField(page: Page) {
  return page.getByRole('textbox', { name: 'Amount' });
}

async function waitForPrefill(page: Page) {
  await expect(page.getByText('Filled in from the receipt')).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
}

test('8. Receipt photo: add it. The amount and date are pre-filled, the document appears under its room, and a timeline event is created', async ({
  page,
  server,
}) => {
  await createAccount(page, server);
  await addRoom(page, { name: 'Study' });
  await openAddForm(page, 'Add document');
  await pickFile(page, 'Photo library', RECEIPT_PATH);

  await waitForPrefill(page);
  await expect(getAmountField(page)).toHaveValue('12.00');
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2024-04-03');
  await expect(page.getByText('From receipt', { exact: true })).toHaveCount(2);

  await fillField(page, 'Title', 'Wall plugs');
  await selectOption(page, 'Room', 'Study');
  await pressButton(page, 'Save document');
  await page.getByRole('radio', { name: 'Study' }).click();
  await expect(getRow(page, 'Wall plugs')).toContainText('Study · 3 Apr 2024£12.00');

  await openTimeline(page);
  await getRow(page, 'Wall plugs Document added · Study').click();
  await expect(page.getByRole('heading', { name: 'Wall plugs' })).toBeVisible();
});

test('11. Airplane mode: add a document, reconnect. The document syncs and appears on a second device', async ({
  page,
  secondPage,
  server,
}) => {
  const email = await createAccount(page, server);
  await page.context().setOffline(true);
  await openAddForm(page, 'Add document');
  await pickFile(page, 'Choose a file', createPdfFile('Förmlich.pdf', PDF_BYTES));
  await expect(page.getByText('Reading receipts needs a connection')).toBeVisible();
  await pressButton(page, 'Save document');
  await expect(getRow(page, 'Förmlich')).toContainText('waiting to upload');

  await page.context().setOffline(false);
  await expect(page.getByRole('img', { name: 'Not synced yet' })).toBeHidden();

  await signIn(secondPage, server, email);
  await waitForHome(secondPage);
  await openTab(secondPage, 'File');
  await getRow(secondPage, 'Förmlich').click();
  expect(await shareDocument(secondPage)).toEqual({ name: 'Förmlich.pdf', bytes: PDF_BYTES });
});

test('recognition keeps an amount that the resident types while it is reading', async ({ page, server }) => {
  await createAccount(page, server);
  await page.route('**/ocr', async (route) => {
    await expect(getAmountField(page)).toHaveValue('5,99');
    await route.continue();
  });
  await openAddForm(page, 'Add document');
  await pickFile(page, 'Photo library', RECEIPT_PATH);
  await expect(page.getByText('Reading the receipt…')).toBeVisible();
  await fillField(page, 'Amount', '5,99');

  await waitForPrefill(page);
  await expect(getAmountField(page)).toHaveValue('5,99');
});

test('a photo with EXIF orientation 6 is stored upright, resized and without its location', async ({ page }) => {
  // Black on the left, which orientation 6 turns to the top.
  const buffer = await sharp({ create: { width: 1600, height: 2400, channels: 3, background: 'black' } })
    .extend({ right: 1600, background: 'white' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await startDemo(page);
  await openAddForm(page, 'Add document');
  await pickFile(page, 'Photo library', { name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Replace')).toBeVisible();
  await fillField(page, 'Title', 'Meter');
  await pressButton(page, 'Save document');
  await getRow(page, 'Meter').click();

  const { bytes } = await shareDocument(page);
  const { format, width, height, exif } = await sharp(bytes).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1936, height: 2581, exif: undefined });
  const [top, bottom] = await sharp(bytes).resize(1, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  expect(bottom - top).toBeGreaterThan(128);
});

test('an oversized or corrupt file gets a message that names the cause', async ({ page }) => {
  await startDemo(page);
  await openAddForm(page, 'Add document');

  await pickFile(page, 'Choose a file', createPdfFile('Scan.pdf', Buffer.alloc(26 * 1024 * 1024)));
  await expect(page.getByText('“Scan.pdf” is larger than 25 MB.')).toBeVisible();
  await pickFile(page, 'Choose a file', createPdfFile('Half.pdf', PDF_BYTES.subarray(0, 5000)));
  await expect(page.getByText('“Half.pdf” is damaged or incomplete.')).toBeVisible();
  await pickFile(page, 'Photo library', { name: 'Broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await expect(page.getByText('“Broken.jpg” is damaged, or is not a photo or a PDF.')).toBeVisible();
});

test('the form returns with its values when the app restarts behind a picker', async ({ page }) => {
  await startDemo(page);
  await openAddForm(page, 'Add document');
  await fillField(page, 'Title', 'Étagère');
  await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Photo library')]);

  await page.goto('/');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Étagère');
});

test("the demo's sample receipt is pre-filled without a request to the server", async ({ page, server }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await startDemo(page);
  await openAddForm(page, 'Add document');
  await pressButton(page, 'Use a sample receipt');

  await expect(getAmountField(page)).toHaveValue('34.95');
  expect(requestUrls.filter((url) => url.startsWith(server.baseUrl))).toEqual([]);
});

test('Undo restores a deleted document', async ({ page }) => {
  await startDemo(page);
  await openTab(page, 'File');
  await page.getByRole('searchbox').fill('SOFA');
  await getRow(page, 'Sofa receipt').click();
  await chooseMenuAction(page, 'Delete');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getRow(page, 'Sofa receipt')).toBeVisible();
});

test('a damaged room photo does not hold back the others of its pick', async ({ page }) => {
  await startDemo(page);
  await openTab(page, 'File');
  await page.getByRole('radio', { name: 'Hall' }).click();
  await pressButton(page, 'Add photo');
  await pickFile(page, 'Photo library', [
    { name: 'Broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
    { name: 'Hall.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(sampleFiles.kitchenPhoto, 'base64') },
  ]);

  await expect(page.getByText('“Broken.jpg” is damaged')).toBeVisible();
  await expect(getButton(page, 'View photo 1 of 1')).toBeVisible();
});

test('the Timeline filters by room and type', async ({ page }) => {
  await startDemo(page);
  await openTimeline(page);
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await page.getByRole('radio', { name: 'Documents' }).click();

  await expect(getButton(page, / · /)).toHaveText([/Dishwasher/, /Dishwasher/]);
});

for (const [offset, timezoneId] of [
  ['UTC−10', 'Pacific/Honolulu'],
  ['UTC+13', 'Pacific/Tongatapu'],
]) {
  test.describe(offset, () => {
    test.use({ timezoneId });

    test('a purchase date reads as it was entered', async ({ page }) => {
      await startDemo(page);
      await openAddForm(page, 'Add appliance');
      await fillField(page, 'Name', 'Oven');
      await page.getByLabel('Purchase date', { exact: true }).fill('2020-01-01');
      await pressButton(page, 'Save appliance');
      await page.getByRole('searchbox').fill('oven');
      await getRow(page, 'Oven').click();

      await expect(page.getByText('1 Jan 2020', { exact: true })).toBeVisible();
    });
  });
}
