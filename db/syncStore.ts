import { eq, sql } from 'drizzle-orm';

import { updateClockOffset, type ClockSample } from '@/domain/clockOffset';
import type { components } from '@/types/api';
import type { RecordChange } from '@/types/records';

import { createKeyValues } from './keyValues';
import {
  countOutboxEntries,
  deleteEntries,
  discardEntry,
  enqueueAllRecords,
  enqueueRecordsWithFiles,
  listReadyEntries,
  listRejectedRecords,
  mergeServerRecords,
  selectEntryFileUrls,
  type OutboxEntry,
  type OutboxQuery,
  type RejectedRecord,
} from './outbox';
import { toSqlSet } from './recordRows';
import { files, outbox } from './schema';
import { createTransactionScope, type Scope, type WriteContext } from './scope';

const STATE_KEY = 'sync.state';

export interface SyncState {
  cursor: string | null;
  epoch: string | null;
  /** True from a change of epoch until the pull of everything has completed. */
  isRecovering: boolean;
  clockOffsetMs: number;
  /** The server's time at the last complete pull. */
  lastSyncedAt: string | null;
}

const INITIAL_STATE: SyncState = {
  cursor: null,
  epoch: null,
  isRecovering: false,
  clockOffsetMs: 0,
  lastSyncedAt: null,
};

export type PullPage = components['schemas']['PullResponse'];

export interface PushOutcome {
  /** The entries that need no further push. */
  settledSequences: number[];
  rejections: { sequence: number; code: string }[];
  /** The versions that the server kept instead of the pushed ones. */
  serverChanges: RecordChange[];
  /** The part of the server's changes that consists of the pushed records alone. */
  cursorRange?: components['schemas']['CursorRange'];
}

/** The sync engine's side of the database. Each method is one transaction. */
export interface SyncStore {
  getState(): SyncState;
  getSummary(): Promise<{ pendingCount: number; rejectedRecords: RejectedRecord[] }>;
  listReadyEntries(query: OutboxQuery): Promise<OutboxEntry[]>;
  /** Also moves the cursor past the pushed records, when a pull would return nothing else. */
  applyPushOutcome(outcome: PushOutcome): Promise<void>;
  /** Stores the page with its cursor. On a new epoch, every record becomes pending first. */
  applyPullPage(page: PullPage, clockSample: ClockSample): Promise<void>;
  clearRejection(recordId: string): Promise<void>;
  discardEntry(recordId: string): Promise<void>;
}

async function storeRejections({ orm }: WriteContext, rejections: PushOutcome['rejections']): Promise<void> {
  if (rejections.length === 0) return;
  // Only a first `file_missing` uploads the files again. After that, the missing one is on another device.
  const sequences = rejections.filter(({ code }) => code === 'file_missing').map(({ sequence }) => sequence);
  const isFirstRejection = sql`sequence in ${toSqlSet(sequences)} and rejection_code is not 'file_missing'`;
  await orm.run(sql`update ${files} set is_uploaded = 0 where file_url in ${selectEntryFileUrls(isFirstRejection)}`);
  await orm.run(sql`
    update ${outbox} set rejection_code = rejection.value ->> 'code'
    from json_each(${JSON.stringify(rejections)}) as rejection where sequence = rejection.value ->> 'sequence'`);
}

async function storeState(context: WriteContext, state: SyncState): Promise<SyncState> {
  await createKeyValues(createTransactionScope(context)).set(STATE_KEY, state);
  return state;
}

export async function openSyncStore(scope: Scope): Promise<SyncStore> {
  let state = (await createKeyValues(scope).get<SyncState>(STATE_KEY)) ?? INITIAL_STATE;

  return {
    getState: () => state,

    getSummary: () =>
      scope.read(async (orm) => ({
        pendingCount: await countOutboxEntries(orm),
        rejectedRecords: await listRejectedRecords(orm),
      })),

    listReadyEntries: (query) => scope.read((orm) => listReadyEntries(orm, query)),

    async applyPushOutcome({ settledSequences, rejections, serverChanges, cursorRange }) {
      state = await scope.write(async (context) => {
        const deletedCount = await deleteEntries(context.orm, settledSequences);
        await storeRejections(context, rejections);
        await mergeServerRecords(context, serverChanges);
        context.reportChange([], 'sync');
        // After an edit or a discard during the push, the device no longer has the version that the server stored.
        const hasPushedVersions = deletedCount === settledSequences.length;
        if (!hasPushedVersions || cursorRange?.before !== state.cursor) return state;
        return storeState(context, { ...state, cursor: cursorRange.after });
      });
    },

    async applyPullPage(page, clockSample) {
      const isNewEpoch = state.epoch !== null && state.epoch !== page.epoch;
      const isRecovering = isNewEpoch || state.isRecovering;
      const nextState: SyncState = {
        cursor: page.cursor,
        epoch: page.epoch,
        isRecovering: isRecovering && page.hasMore,
        clockOffsetMs: updateClockOffset(state.clockOffsetMs, clockSample),
        lastSyncedAt: page.hasMore ? state.lastSyncedAt : page.serverTime,
      };
      state = await scope.write(async (context) => {
        if (isNewEpoch) await enqueueAllRecords(context.orm);
        await mergeServerRecords(context, page.changes);
        // The backup may hold a later version of a record but lack its file, which only this device has.
        if (isRecovering && !page.hasMore) await enqueueRecordsWithFiles(context.orm);
        if (isRecovering) context.reportChange([], 'sync');
        return storeState(context, nextState);
      });
    },

    clearRejection: (recordId) =>
      scope.write(async ({ orm, reportChange }) => {
        const isEntry = eq(outbox.recordId, recordId);
        await orm.run(sql`update ${files} set failure_code = null where file_url in ${selectEntryFileUrls(isEntry)}`);
        await orm.update(outbox).set({ rejectionCode: null }).where(isEntry);
        reportChange([], 'local');
      }),

    discardEntry: (recordId) => scope.write((context) => discardEntry(context, recordId)),
  };
}
