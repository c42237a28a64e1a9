import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { expect, type FileChooser, type Page } from '@playwright/test';

import { getButton, openTab, pressButton } from './actions';

const SERVER_DIRECTORY = join(__dirname, '../../../server');

/** A synthetic receipt: subtotal 10.00, VAT 2.00, total 12.00, cash 20.00, dated 03/04/2024. */
export const RECEIPT_PATH = join(SERVER_DIRECTORY, 'test/ocr/fixtures/receipt.png');

export const sharp = createRequire(join(SERVER_DIRECTORY, 'package.json'))('sharp');

export function createPdfFile(name: string, buffer: Buffer) {
  return { name, buffer, mimeType: 'application/pdf' };
}

export function getRow(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}`));
}

export async function openAddForm(page: Page, actionLabel: 'Add document' | 'Add appliance') {
  await openTab(page, 'File');
  await pressButton(page, 'Add to Home File');
  await page.getByRole('dialog').getByRole('button', { name: actionLabel }).click();
  await expect(page.getByRole('heading', { name: actionLabel })).toBeVisible();
}

export async function pickFile(page: Page, buttonName: string, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).last().click();
  await (await chooserPromise).setFiles(file);
}

export async function chooseMenuAction(page: Page, label: 'Edit' | 'Delete') {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

/** Presses Share in a document, which the preview turns into a download. */
export async function shareDocument(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share');
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function openTimeline(page: Page) {
  await openTab(page, 'More');
  await getRow(page, 'Timeline').click();
}
