import { isDeepStrictEqual } from 'node:util';

import type { Database, Queryable } from '../../db/database.js';
import { markFilesReferenced } from '../files/repository.js';
import { compareVersions } from './conflictOrder.js';
import { getFileIds } from './fileReferences.js';
import { withHomeLock } from './homeLock.js';
import { PUSH_RULES, type PushRule } from './pushRules.js';
import type { Change, SyncRecord } from './records/index.js';
import { MAX_ROOMS_PER_HOME } from './records/room.js';
import { findChanges, listRecords, storeChanges } from './repository.js';
import type { PushResponse, PushResult } from './schemas.js';
import { createChangeValidator, type UnvalidatedChange } from './validation.js';

type Outcome = Omit<PushResult, 'id'>;

/** The home as the push sees it: the stored state, updated by each change accepted so far. */
interface PushState {
  current: Map<string, Change>;
  accepted: Map<string, Change>;
  roomIds: Set<string>;
  existingFileIds: Set<string>;
}

function getPushRule({ type }: Change): PushRule<SyncRecord> | undefined {
  return PUSH_RULES[type];
}

async function loadPushState(transaction: Queryable, homeId: string, changes: Change[]): Promise<PushState> {
  const stored = await findChanges(
    transaction,
    homeId,
    changes.map(({ record }) => record.id),
  );
  const rooms = changes.some(({ type }) => type === 'room') ? await listRecords(transaction, homeId, 'room') : [];
  const fileIds = changes.flatMap(({ type, record }) => getFileIds(type, record));
  return {
    current: new Map(stored.map((change) => [change.record.id, change])),
    accepted: new Map(),
    roomIds: new Set(rooms.map((room) => room.id)),
    existingFileIds: await markFilesReferenced(transaction, homeId, fileIds),
  };
}

function applyChange(state: PushState, change: Change): Outcome {
  const { type, record } = change;
  const stored = state.current.get(record.id);
  if (stored && stored.type !== type) {
    return { status: 'rejected', code: 'type_mismatch', message: `id: belongs to a record of type ${stored.type}` };
  }

  const order = stored ? compareVersions(record, stored.record) : 1;
  const rejection = order === 0 ? undefined : getPushRule(change)?.findRejection?.(record, stored?.record);
  if (rejection) return { status: 'rejected', ...rejection, record: stored?.record };
  if (order < 0) return { status: 'stale', record: stored?.record };

  // An identical record is checked too: after a restore the server can have the record but not its file.
  const missingFileId = getFileIds(type, record).find((fileId) => !state.existingFileIds.has(fileId));
  if (missingFileId)
    return { status: 'rejected', code: 'file_missing', message: `/files/${missingFileId} is not stored` };
  if (order === 0) return { status: 'applied' };

  if (type === 'room' && record.deletedAt !== null) {
    state.roomIds.delete(record.id);
  } else if (type === 'room' && !state.roomIds.has(record.id)) {
    if (state.roomIds.size >= MAX_ROOMS_PER_HOME) {
      return { status: 'rejected', code: 'room_limit', message: `A home has at most ${MAX_ROOMS_PER_HOME} rooms` };
    }
    state.roomIds.add(record.id);
  }
  state.current.set(record.id, change);
  state.accepted.set(record.id, change);
  return { status: 'applied' };
}

/** Applies `changes` in order, in one transaction, and returns one result for each. */
export function pushChanges(database: Database, homeId: string, changes: UnvalidatedChange[]): Promise<PushResponse> {
  const validateChange = createChangeValidator(homeId);
  const entries = changes.map((change) => ({ sent: change.record, validated: validateChange(change) }));
  const validChanges = entries.map((entry) => entry.validated).filter((validated) => 'record' in validated);
  // Validation adds defaults and removes unknown fields. The sender then has to pull the result.
  const isStoredAsSent = entries.every(
    ({ sent, validated }) => !('record' in validated) || isDeepStrictEqual(validated.record, sent),
  );

  return withHomeLock(database, homeId, async (transaction) => {
    const state = await loadPushState(transaction, homeId, validChanges);
    const previous = new Map(state.current);
    const results = entries.map(({ sent: { id }, validated }): PushResult =>
      'record' in validated ? { id, ...applyChange(state, validated) } : { id, status: 'rejected', ...validated },
    );

    const cursorRange = await storeChanges(transaction, homeId, [...state.accepted.values()]);
    for (const [id, change] of state.accepted) {
      await getPushRule(change)?.handleStored?.(transaction, change.record, previous.get(id)?.record);
    }
    return { results, cursorRange: isStoredAsSent ? cursorRange : undefined };
  });
}
