import type { AxiosInstance } from 'axios';

import type { PullPage } from '@/db/syncStore';
import { createInvalidResponseError } from '@/services/apiClient';
import type { components } from '@/types/api';
import type { RecordChange } from '@/types/records';

const PUSH_TIMEOUT_MS = 60_000;
/** A page has up to 5 MB. */
const PULL_TIMEOUT_MS = 120_000;

export type PushResponse = components['schemas']['PushResponse'];

/** Returns one result per change, in the same order. */
export async function postChanges(
  api: AxiosInstance,
  changes: RecordChange[],
  signal: AbortSignal,
): Promise<PushResponse> {
  const body = { changes: changes.map(({ type, record }) => ({ type, record })) };
  const { data } = await api.post<PushResponse | null>('/sync/push', body, {
    signal,
    timeout: PUSH_TIMEOUT_MS,
  });
  if (data?.results?.length !== changes.length) throw createInvalidResponseError('/sync/push');
  return data;
}

export async function fetchPullPage(api: AxiosInstance, cursor: string | null, signal: AbortSignal): Promise<PullPage> {
  const { data } = await api.get<PullPage | null>('/sync/pull', {
    params: { since: cursor ?? undefined },
    signal,
    timeout: PULL_TIMEOUT_MS,
  });
  if (!Array.isArray(data?.changes)) throw createInvalidResponseError('/sync/pull');
  return data;
}
