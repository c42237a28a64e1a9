import type { AxiosInstance } from 'axios';

import type { OutboxEntry, OutboxQuery } from '@/db/outbox';
import type { PushOutcome, SyncStore } from '@/db/syncStore';
import { isContentRefusal } from '@/services/apiClient';
import type { RecordChange } from '@/types/records';

import { postChanges, type PushResponse } from './syncApi';

const MAX_BATCH_RECORDS = 500;
const MAX_CONCURRENT_BATCHES = 2;
/** Far below the server's 5 MB, so that the concurrent batches pass a slow mobile uplink within the timeout. */
const MAX_BATCH_BYTES = 250_000;

export interface PushContext {
  api: AxiosInstance;
  syncStore: SyncStore;
  signal: AbortSignal;
}

/** Returns the leading entries that fit in one request, and at least one. */
function takeBatch(entries: OutboxEntry[]): OutboxEntry[] {
  let totalBytes = 0;
  const overflowIndex = entries.findIndex(({ sizeBytes }) => (totalBytes += sizeBytes) > MAX_BATCH_BYTES);
  return overflowIndex === -1 ? entries : entries.slice(0, Math.max(overflowIndex, 1));
}

function toOutcome(entries: OutboxEntry[], { results, cursorRange }: PushResponse): PushOutcome {
  const outcome: PushOutcome = { settledSequences: [], rejections: [], serverChanges: [], cursorRange };
  entries.forEach(({ sequence, type }, index) => {
    const { status, code = 'invalid_record', record } = results[index] ?? { status: 'rejected' };
    // `server_owned` without a record is a message that a restore lost. It stays on the device as it is.
    if (status === 'rejected' && !record && code !== 'server_owned') {
      outcome.rejections.push({ sequence, code });
      return;
    }
    outcome.settledSequences.push(sequence);
    if (record) outcome.serverChanges.push({ type, record } as RecordChange);
  });
  return outcome;
}

/**
 * Sends `entries` at once, and applies the outcome after `precedingPush` has succeeded: in another order, an earlier
 * outcome could replace a later edit of the same record.
 * When the server refuses a whole request, its halves are sent separately until the cause is isolated.
 */
async function pushBatch(context: PushContext, entries: OutboxEntry[], precedingPush?: Promise<void>): Promise<void> {
  let response: PushResponse;
  try {
    response = await postChanges(context.api, entries, context.signal);
  } catch (error) {
    if (!isContentRefusal(error)) throw error;
    if (entries.length > 1) {
      const middleIndex = Math.floor(entries.length / 2);
      await pushBatch(context, entries.slice(0, middleIndex), precedingPush);
      return pushBatch(context, entries.slice(middleIndex));
    }
    const code = error.code ?? undefined;
    response = { results: entries.map(({ record }) => ({ id: record.id, status: 'rejected', code })) };
  }
  await precedingPush;
  await context.syncStore.applyPushOutcome(toOutcome(entries, response));
}

/** Sends each ready outbox entry once, including those written in the meantime. */
export async function pushChanges(
  context: PushContext,
  { retriedCodes = [], retriedFileUrl = null }: Partial<Pick<OutboxQuery, 'retriedCodes' | 'retriedFileUrl'>> = {},
): Promise<void> {
  const query: OutboxQuery = { afterSequence: 0, limit: MAX_BATCH_RECORDS, retriedCodes, retriedFileUrl };
  const activePushes: Promise<void>[] = [];
  try {
    for (;;) {
      if (activePushes.length === MAX_CONCURRENT_BATCHES) await activePushes.shift();
      const batch = takeBatch(await context.syncStore.listReadyEntries(query));
      const lastEntry = batch.at(-1);
      if (lastEntry) {
        const push = pushBatch(context, batch, activePushes.at(-1));
        // Marks a rejection as handled until the push is awaited.
        void Promise.allSettled([push]);
        activePushes.push(push);
        query.afterSequence = lastEntry.sequence;
      } else if (activePushes.length > 0) {
        await activePushes.shift();
      } else {
        return;
      }
    }
  } finally {
    await Promise.allSettled(activePushes);
  }
}
