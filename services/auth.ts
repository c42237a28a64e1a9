import type { AxiosInstance } from 'axios';

import type { components } from '@/types/api';

export type Credentials = components['schemas']['Session'];
export type User = components['schemas']['User'];

const SIGN_IN_TIMEOUT_MS = 15_000;

export async function requestSignInCode(api: AxiosInstance, email: string): Promise<void> {
  await api.post('/auth/code', { email }, { timeout: SIGN_IN_TIMEOUT_MS });
}

export async function verifySignInCode(api: AxiosInstance, email: string, code: string): Promise<Credentials> {
  const response = await api.post<Credentials>('/auth/verify', { email, code }, { timeout: SIGN_IN_TIMEOUT_MS });
  return response.data;
}

export async function revokeSession(api: AxiosInstance): Promise<void> {
  await api.post('/auth/sign-out');
}

export async function deleteAccount(api: AxiosInstance): Promise<void> {
  await api.delete('/account');
}
