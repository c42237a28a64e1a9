import { addRoom, createAccount, fillField, openTab, pressButton, startDemo } from '../e2e/support/actions';
import {
  chooseMenuAction,
  createPdfFile,
  getRow,
  openAddForm,
  openTimeline,
  pickFile,
  RECEIPT_PATH,
} from '../e2e/support/homeFile';
import { expect, LONG_NAME, test } from './capture';

test('the Home File and the Timeline of the sample home', async ({ page, capture }) => {
  await startDemo(page);
  await openTab(page, 'File');
  await expect(getRow(page, 'Paint and brushes')).toBeVisible();
  await capture('file');
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await capture('file-room');
  await getRow(page, 'Dishwasher receipt').click();
  await capture('file-receipt');
  await pressButton(page, 'View full size');
  await pressButton(page, 'Zoom in');
  await capture('file-viewer');
  await pressButton(page, 'Close');
  await getRow(page, 'Dishwasher Norda').click();
  await capture('file-appliance');
  await getRow(page, 'Dishwasher quick guide').click();
  await capture('file-pdf');
  await pressButton(page, 'Back');
  await chooseMenuAction(page, 'Edit');
  await expect(page.getByRole('heading', { name: 'Edit appliance' })).toBeVisible();
  await capture('file-appliance-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openAddForm(page, 'Add document');
  await capture('file-document-form');
  await pressButton(page, 'Use a sample receipt');
  await fillField(page, 'Title', 'Shelf');
  await capture('file-document-prefilled');
  await pressButton(page, 'Save document');
  await openTimeline(page);
  await capture('timeline');
});

test('the Home File of a new account', async ({ page, context, server, capture }) => {
  await createAccount(page, server);
  await addRoom(page, { name: LONG_NAME });
  await openTimeline(page);
  await capture('timeline-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'File');
  await capture('file-empty');

  await context.setOffline(true);
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await openAddForm(page, 'Add document');
  await context.grantPermissions([]);
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('file-camera-refused');
  await pressButton(page, 'Cancel');
  await pickFile(page, 'Choose a file', createPdfFile('Invoice.pdf', Buffer.from('%PDF-1.7')));
  await fillField(page, 'Amount', '1.234');
  await pressButton(page, 'Save document');
  await capture('file-document-errors');

  await pickFile(page, 'Photo library', RECEIPT_PATH);
  await expect(page.getByText('Reading receipts needs a connection')).toBeVisible();
  await fillField(page, 'Title', LONG_NAME);
  await fillField(page, 'Amount', '12,345.60');
  await capture('file-document-offline');
  await pressButton(page, 'Save document');
  await expect(getRow(page, LONG_NAME)).toContainText('waiting to upload');
  await capture('file-pending');
});
