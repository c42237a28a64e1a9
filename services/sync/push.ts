import type { AxiosInstance } from 'axios';

import type { OutboxEntry, OutboxQuery } from '@/db/outbox';
import type { PushOutcome, SyncStore } from '@/db/syncStore';
import { isContentRefusal } from '@/services/apiClient';
import type { RecordChange } from '@/types/records';

import { postChanges, type PushResult } from './syncApi';

const MAX_BATCH_RECORDS = 500;
/** Far below the server's 5 MB, so that a batch passes a slow mobile uplink within the timeout. */
const MAX_BATCH_BYTES = 500_000;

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

function toOutcome(entries: OutboxEntry[], results: PushResult[]): PushOutcome {
  const outcome: PushOutcome = { settledSequences: [], rejections: [], serverChanges: [] };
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

/** When the server refuses a whole request, its halves are sent separately until the cause is isolated. */
async function pushBatch(context: PushContext, entries: OutboxEntry[]): Promise<void> {
  let results: PushResult[];
  try {
    results = await postChanges(context.api, entries, context.signal);
  } catch (error) {
    if (!isContentRefusal(error)) throw error;
    if (entries.length > 1) {
      const middleIndex = Math.floor(entries.length / 2);
      await pushBatch(context, entries.slice(0, middleIndex));
      return pushBatch(context, entries.slice(middleIndex));
    }
    results = entries.map(({ record }) => ({ id: record.id, status: 'rejected', code: error.code ?? undefined }));
  }
  await context.syncStore.applyPushOutcome(toOutcome(entries, results));
}

/** Sends each ready outbox entry once, including those written in the meantime. */
export async function pushChanges(
  context: PushContext,
  { retriedCodes = [], retriedFileUrl = null }: Partial<Pick<OutboxQuery, 'retriedCodes' | 'retriedFileUrl'>> = {},
): Promise<void> {
  let afterSequence = 0;
  for (;;) {
    const query = { afterSequence, limit: MAX_BATCH_RECORDS, retriedCodes, retriedFileUrl };
    const batch = takeBatch(await context.syncStore.listReadyEntries(query));
    const lastEntry = batch.at(-1);
    if (!lastEntry) return;
    await pushBatch(context, batch);
    afterSequence = lastEntry.sequence;
  }
}
