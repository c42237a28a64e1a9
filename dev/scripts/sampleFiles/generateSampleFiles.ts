/** Renders the demo's pictures and PDFs into demo/files/sampleFiles.json. Run it with tsx; it needs Chromium. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page, type ViewportSize } from '@playwright/test';

import { findChromium } from '../findChromium';
import {
  RECEIPT_SIZE,
  renderKitchen,
  renderLivingRoom,
  renderReceipt,
  renderReport,
  ROOM_PICTURE_SIZE,
} from './templates';

const OUTPUT_PATH = path.resolve(__dirname, '../../../demo/files/sampleFiles.json');

async function renderJpeg(page: Page, size: ViewportSize, html: string): Promise<string> {
  await page.setViewportSize(size);
  await page.setContent(html);
  return (await page.screenshot({ type: 'jpeg', quality: 60 })).toString('base64');
}

async function renderPdf(page: Page, html: string): Promise<string> {
  await page.setContent(html);
  return (await page.pdf({ format: 'A4' })).toString('base64');
}

// Only the receipt that the visitor adds carries a date: the other documents are dated relative to today.
// prettier-ignore
const RECEIPTS = {
  hardwareReceipt: renderReceipt('OAK &amp; NAIL', '06/01/2027 14:32',
    [['Shelf brackets x4', '13.60'], ['Pine shelf 90 cm', '18.50'], ['Wall plugs', '2.85']],
    [['<b>TOTAL</b>', '<b>£34.95</b>'], ['Includes VAT', '5.83'], ['Card', '34.95']]),
  paintReceipt: renderReceipt('THE PAINT SHED', 'Till 2, sale 4471',
    [['Matt sage 2.5 l', '42.00'], ['Brush set', '14.70'], ['Masking tape', '7.50']],
    [['<b>TOTAL</b>', '<b>£64.20</b>'], ['Includes VAT', '10.70'], ['Card', '64.20']]),
  sofaReceipt: renderReceipt('FERN FURNITURE', 'Order 20816',
    [['Three-seat sofa', '799.00'], ['Delivery', '50.00']],
    [['<b>TOTAL</b>', '<b>£849.00</b>'], ['Includes VAT', '141.50'], ['Card', '849.00']]),
  dishwasherReceipt: renderReceipt('BRIGHT ELECTRICS', 'Order 77302',
    [['Dishwasher DW-600', '399.00'], ['Fitting', '30.00']],
    [['<b>TOTAL</b>', '<b>£429.00</b>'], ['Includes VAT', '71.50'], ['Card', '429.00']]),
};

const REPORTS = {
  boilerReport: renderReport('Riverside Plumbing', 'Boiler service report', [
    ['Address', '12 Elm Road'],
    ['Boiler', 'Calder Combi 30'],
    ['System pressure', '1.3 bar'],
    ['Flue and seals', 'Passed'],
    ['Next service', 'In 12 months'],
  ]),
  insurancePolicy: renderReport('Hearthstone Mutual', 'Home insurance policy', [
    ['Address', '12 Elm Road'],
    ['Policy number', 'HM-204-118'],
    ['Buildings cover', '£400,000'],
    ['Contents cover', '£50,000'],
    ['Excess', '£250'],
  ]),
  dishwasherManual: renderReport('Norda', 'DW-600 quick guide', [
    ['Eco, 50 °C', '3 h 15 min'],
    ['Quick, 45 °C', '35 min'],
    ['Clean the filter', 'Every month'],
    ['Error E4', 'Check the inlet tap'],
  ]),
};

async function generateSampleFiles(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  const files: Record<string, string> = {
    kitchenPhoto: await renderJpeg(page, ROOM_PICTURE_SIZE, renderKitchen()),
    livingRoomPhoto: await renderJpeg(page, ROOM_PICTURE_SIZE, renderLivingRoom()),
  };
  for (const [name, html] of Object.entries(RECEIPTS)) files[name] = await renderJpeg(page, RECEIPT_SIZE, html);
  for (const [name, html] of Object.entries(REPORTS)) files[name] = await renderPdf(page, html);
  await browser.close();
  await writeFile(OUTPUT_PATH, `${JSON.stringify(files, null, 2)}\n`);
}

void generateSampleFiles();
