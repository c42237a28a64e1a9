import type { AxiosInstance } from 'axios';

import type { SyncStore } from '@/db/syncStore';

import { fetchPullPage } from './syncApi';

export interface PullContext {
  api: AxiosInstance;
  syncStore: SyncStore;
  signal: AbortSignal;
  getDeviceTimeMs(): number;
  onPageApplied(recordCount: number): void;
}

/** Applies pages until the server has no more. */
export async function pullChanges({
  api,
  syncStore,
  signal,
  getDeviceTimeMs,
  onPageApplied,
}: PullContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const requestTimeMs = getDeviceTimeMs();
    const page = await fetchPullPage(api, syncStore.getState().cursor, signal);
    const clockSample = { serverTimeMs: Date.parse(page.serverTime), requestTimeMs, responseTimeMs: getDeviceTimeMs() };
    await syncStore.applyPullPage(page, clockSample);
    onPageApplied(page.changes.length);
    hasMore = page.hasMore;
  }
}
