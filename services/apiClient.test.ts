import { AxiosError } from 'axios';

import { createApiClient } from './apiClient';

function requestWithFailure(code, response?) {
  const adapter = (request) => Promise.reject(new AxiosError('failure', code, request, undefined, response));
  return createApiClient({ baseUrl: 'https://api.example.com' }).get('/health', { adapter });
}

test('a network error is reported as offline', async () => {
  await expect(requestWithFailure('ERR_NETWORK')).rejects.toMatchObject({ kind: 'offline', status: null });
});

test('a timeout is reported as such', async () => {
  await expect(requestWithFailure('ETIMEDOUT')).rejects.toMatchObject({ kind: 'timeout' });
});

test("an error response carries its status and the server's code", async () => {
  const response = { status: 429, data: { code: 'sign_in_locked', message: 'Locked' } };
  await expect(requestWithFailure('ERR_BAD_REQUEST', response)).rejects.toMatchObject({
    kind: 'response',
    status: 429,
    code: 'sign_in_locked',
  });
});
