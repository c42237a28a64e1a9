import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTesseractTextRecognizer } from '../../src/adapters/tesseractTextRecognizer.js';
import { recognizeReceipt } from '../../src/modules/ocr/recognizeReceipt.js';
import { createBlankImage, createScannedPdf, createTextPdf, dutchReceiptImage, receiptImage } from './documents.js';

const RECEIPT_FIELDS = { amount: 12, date: '2024-04-03' };
const TIMEOUT_MS = 180_000;
const directory = mkdtempSync(path.join(tmpdir(), 'lintel-ocr-test-'));
const sharedRecognizer = createTesseractTextRecognizer({ workerCount: 1, timeoutMs: TIMEOUT_MS });

function recognizeFile(content: Uint8Array, format: 'image' | 'pdf' = 'image', recognizer = sharedRecognizer) {
  const filePath = path.join(directory, randomUUID());
  writeFileSync(filePath, content);
  return recognizeReceipt(recognizer, {
    document: { path: filePath, format },
    locale: 'en-GB',
    now: new Date('2025-01-01'),
  });
}

function createRecognizer(options: { queueLimit?: number; timeoutMs?: number }) {
  const recognizer = createTesseractTextRecognizer({ workerCount: 1, timeoutMs: TIMEOUT_MS, ...options });
  onTestFinished(() => recognizer.close());
  return recognizer;
}

const invoicePdf = createTextPdf([
  ['Rechnungsdatum', '12.03.2024'],
  ['Fällig am', '11.04.2024'],
  ['Nettobetrag', '1.000,00 EUR'],
  ['MwSt. 19 %', '190,00 EUR'],
  ['Gesamtbetrag', '1.190,00 EUR'],
]);

afterAll(async () => {
  await sharedRecognizer.close();
  rmSync(directory, { recursive: true });
});

describe('photos', { timeout: TIMEOUT_MS }, () => {
  test('a receipt with subtotal 10.00, VAT 2.00, total 12.00 and cash 20.00 gives 12.00', async () => {
    expect(await recognizeFile(receiptImage)).toEqual(RECEIPT_FIELDS);
  });

  test('a distant column of short amounts is read whole', async () => {
    expect((await recognizeFile(dutchReceiptImage)).amount).toBe(14.98);
  });

  test('a photo with EXIF orientation 6 is read upright', async () => {
    const photo = await sharp(receiptImage).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await recognizeFile(photo)).toEqual(RECEIPT_FIELDS);
  });

  test.each([9, 90, 180, 270])('a receipt rotated by %i° on a dark surface is read', async (degrees) => {
    const photo = await sharp(receiptImage).rotate(degrees, { background: 'saddlebrown' }).jpeg().toBuffer();
    expect(await recognizeFile(photo)).toEqual(RECEIPT_FIELDS);
  });

  test.each([
    [800, 600],
    [1, 1],
    [4000, 2],
  ])('a blank image of %i x %i pixels gives empty fields', async (width, height) => {
    expect(await recognizeFile(await createBlankImage(width, height))).toEqual({});
  });
});

describe('PDFs', { timeout: TIMEOUT_MS }, () => {
  test('a text layer is read by position, not in drawing order', async () => {
    expect(await recognizeFile(invoicePdf, 'pdf')).toEqual({ amount: 1190, date: '2024-03-12' });
  });

  test('a scan without a text layer is recognized', async () => {
    expect(await recognizeFile(await createScannedPdf(receiptImage), 'pdf')).toEqual(RECEIPT_FIELDS);
  });

  test('a truncated PDF is rejected as corrupt', async () => {
    await expect(recognizeFile(invoicePdf.subarray(0, 40), 'pdf')).rejects.toMatchObject({ code: 'corrupt_file' });
  });
});

describe('worker pool', { timeout: TIMEOUT_MS }, () => {
  test('a corrupt file is rejected while the rest of the queue continues', async () => {
    const results = await Promise.allSettled([
      recognizeFile(receiptImage.subarray(0, 900)),
      recognizeFile(receiptImage),
    ]);
    expect(results).toMatchObject([{ reason: { code: 'corrupt_file' } }, { value: RECEIPT_FIELDS }]);
  });

  test('a file beyond the queue limit is rejected and the queued ones complete', async () => {
    const recognizer = createRecognizer({ queueLimit: 1 });
    const results = await Promise.allSettled([1, 2, 3].map(() => recognizeFile(invoicePdf, 'pdf', recognizer)));
    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
      { reason: { code: 'queue_full' } },
    ]);
  });

  test('a timeout frees the slot for the next file', async () => {
    const recognizer = createRecognizer({ timeoutMs: 1 });
    const results = await Promise.allSettled([1, 2].map(() => recognizeFile(receiptImage, 'image', recognizer)));
    expect(results).toMatchObject([{ reason: { code: 'timeout' } }, { reason: { code: 'timeout' } }]);
  });
});
