import type { AxiosInstance } from 'axios';

import type { PullPage, SyncStore } from '@/db/syncStore';
import type { ClockSample } from '@/domain/clockOffset';

import { fetchPullPage } from './syncApi';

export interface PullContext {
  api: AxiosInstance;
  syncStore: SyncStore;
  signal: AbortSignal;
  getDeviceTimeMs(): number;
  onPageApplied(recordCount: number): void;
}

interface TimedPage {
  page: PullPage;
  clockSample: ClockSample;
}

async function fetchPage({ api, signal, getDeviceTimeMs }: PullContext, cursor: string | null): Promise<TimedPage> {
  const requestTimeMs = getDeviceTimeMs();
  const page = await fetchPullPage(api, cursor, signal);
  const clockSample = { serverTimeMs: Date.parse(page.serverTime), requestTimeMs, responseTimeMs: getDeviceTimeMs() };
  return { page, clockSample };
}

async function applyPage({ syncStore, onPageApplied }: PullContext, { page, clockSample }: TimedPage): Promise<void> {
  await syncStore.applyPullPage(page, clockSample);
  onPageApplied(page.changes.length);
}

/** Applies pages until the server has no more. The next page downloads while the current one is stored. */
export async function pullChanges(context: PullContext): Promise<void> {
  let current = await fetchPage(context, context.syncStore.getState().cursor);
  while (current.page.hasMore) {
    const download = fetchPage(context, current.page.cursor);
    const write = applyPage(context, current);
    // A failure of one waits for the other, so that neither outlasts the run.
    await Promise.allSettled([download, write]);
    await write;
    current = await download;
  }
  await applyPage(context, current);
}
