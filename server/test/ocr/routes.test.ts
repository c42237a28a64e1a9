import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { RecognitionError } from '../../src/adapters/textRecognizer.js';
import { MAX_FILE_BYTES } from '../../src/http/multipart.js';
import { OCR_RATE_LIMIT } from '../../src/modules/ocr/routes.js';
import { startTestServer } from '../support/testServer.js';
import { createBlankImage, receiptImage } from './documents.js';

const server = await startTestServer();
const resident = await server.signIn();
afterAll(server.close);

function postReceipt(content: Buffer, locale = 'en-GB', api = resident.api) {
  return api.post('/ocr').field('locale', locale).attach('file', content, 'receipt.png');
}

describe('POST /ocr', { timeout: 120_000 }, () => {
  test.each([
    ['en-GB', '2024-04-03'],
    ['en_US', '2024-03-04'],
  ])('with locale %s it returns the total and %s', async (locale, date) => {
    const response = await postReceipt(receiptImage, locale).expect(200);
    expect(response.body).toEqual({ amount: 12, date });
  });

  test('it requires a session', async () => {
    const response = await server.api.post('/ocr');
    expect(response.status).toBe(401);
  });

  test('a malformed locale is rejected by name', async () => {
    const response = await postReceipt(receiptImage, 'not a locale').expect(400);
    expect(response.body.message).toContain('locale');
  });

  test('a file above 25 MB is rejected with the limit', async () => {
    const response = await postReceipt(Buffer.alloc(MAX_FILE_BYTES + 1)).expect(413);
    expect(response.body.message).toContain('25 MB');
  });

  test('an image above 50 megapixels is rejected with the limit', async () => {
    const response = await postReceipt(await createBlankImage(8000, 6251)).expect(413);
    expect(response.body.message).toContain('50 megapixels');
  });

  test('a truncated image is rejected as corrupt', async () => {
    const response = await postReceipt(receiptImage.subarray(0, 900)).expect(422);
    expect(response.body.code).toBe('corrupt_file');
  });

  test('a file that is neither an image nor a PDF is rejected', async () => {
    const response = await postReceipt(Buffer.from('Total 12.00')).expect(415);
    expect(response.body.code).toBe('unsupported_file_type');
  });

  test('the 121st request within an hour is rejected', async () => {
    const { api } = await server.signIn();
    for (let count = 0; count < OCR_RATE_LIMIT.maxCount; count++) {
      await postReceipt(Buffer.from('text'), 'en-GB', api).expect(415);
    }
    const response = await postReceipt(receiptImage, 'en-GB', api).expect(429);
    expect(response.body.message).toContain('120');
  });

  test('a full queue answers 503 with Retry-After', async () => {
    const saturatedServer = await startTestServer({
      textRecognizer: {
        recognizeText: () => Promise.reject(new RecognitionError('queue_full', 'The queue is full.')),
        close: () => Promise.resolve(),
      },
    });
    onTestFinished(saturatedServer.close);
    const { api } = await saturatedServer.signIn();
    const response = await postReceipt(receiptImage, 'en-GB', api).expect(503);
    expect(response.headers['retry-after']).toBe('10');
  });
});
