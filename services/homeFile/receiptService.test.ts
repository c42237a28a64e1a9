import axios from 'axios';

import { ApiError } from '@/services/apiClient';
import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { createReceiptService } from './receiptService';

const FILE = { fileUrl: '/files/id', fileName: 'Photo.jpg', mimeType: 'image/jpeg' };

async function createService(homeFields = {}) {
  const database = await createTestDatabase();
  await database.repositories.home.create(buildFields('home', homeFields), { id: database.homeId });
  const api = axios.create();
  const post = jest.spyOn(api, 'post').mockResolvedValue({ data: { amount: 12, date: '2027-01-06' } });
  const createMultipartBody = jest.fn(async () => new FormData());
  const getLocale = () => ({ languageTag: 'en-US', countryCode: 'US', timeZone: 'UTC' });
  const service = createReceiptService({
    api,
    database,
    files: { getLocalUri: async () => 'file:///photo' },
    adapters: { uploadBodies: { createMultipartBody }, system: { getLocale } },
  });
  return { service, post, createMultipartBody };
}

it('returns the recognized values while the setting is unset', async () => {
  const { service } = await createService({ isReceiptRecognitionEnabled: null });
  expect(await service.recognizeReceipt(FILE)).toEqual({ status: 'read', receipt: { amount: 12, date: '2027-01-06' } });
});

it('sends nothing when isReceiptRecognitionEnabled is false', async () => {
  const { service, post } = await createService({ isReceiptRecognitionEnabled: false });
  expect(await service.recognizeReceipt(FILE)).toEqual({ status: 'disabled' });
  expect(post).not.toHaveBeenCalled();
});

it("takes the locale's region from the home, not from the phone", async () => {
  const { service, createMultipartBody } = await createService({ countryCode: 'GB' });
  await service.recognizeReceipt(FILE);
  expect(createMultipartBody).toHaveBeenCalledWith(expect.anything(), { locale: 'en-GB' });
});

it.each([
  ['offline', new ApiError('offline')],
  ['failed', new ApiError('timeout')],
  ['rateLimited', new ApiError('response', { status: 429 })],
  ['passwordProtected', new ApiError('response', { status: 422, code: 'password_protected' })],
])('reports the status %s', async (status, error) => {
  const { service, post } = await createService();
  post.mockRejectedValue(error);
  expect(await service.recognizeReceipt(FILE)).toEqual({ status });
});
