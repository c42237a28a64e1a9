import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { type Database, type Queryable, runTransaction } from '../../db/database.js';
import { lockHome } from '../sync/homeLock.js';
import type { RecordByType } from '../sync/records/index.js';
import { listRecords, writeServerRecord } from '../sync/repository.js';

export const MIN_DELIVERY_DURATION_MS = 250;

type NewMessage = Pick<
  RecordByType['inboxMessage'],
  'homeId' | 'companyId' | 'subject' | 'body' | 'fixRequestId' | 'scheduledAt'
>;

/** A company without a permission is blocked. Of several permissions the latest decides, and a tie blocks. */
async function isSenderAllowed(database: Queryable, homeId: string, companyId: string): Promise<boolean> {
  const [latest] = (await listRecords(database, homeId, 'senderPermission'))
    .filter((permission) => permission.companyId === companyId)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || Number(a.allowed) - Number(b.allowed));
  return latest?.allowed ?? false;
}

/** Delivering takes longer than dropping, which a sender could measure. This gives both the same duration. */
export async function runWithUniformDuration(run: () => Promise<void>): Promise<void> {
  await Promise.all([run(), delay(MIN_DELIVERY_DURATION_MS)]);
}

/** Runs `run` under the home's lock if the home allows the company, and otherwise does nothing. */
export async function runIfSenderAllowed(
  database: Database,
  { homeId, companyId }: { homeId: string; companyId: string },
  run: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  // A blocked company never waits for the lock: the wait would reveal that the account exists and is in use.
  if (!(await isSenderAllowed(database, homeId, companyId))) return;
  await runTransaction(database, async (transaction) => {
    const homeExists = await lockHome(transaction, homeId);
    if (homeExists && (await isSenderAllowed(transaction, homeId, companyId))) await run(transaction);
  });
}

/** Stores a message and its timeline event. Call it inside `runIfSenderAllowed`. */
export async function storeMessage(
  transaction: Queryable,
  message: NewMessage,
  roomId: string | null = null,
): Promise<void> {
  const receivedAt = new Date().toISOString();
  const commonFields = { homeId: message.homeId, deletedAt: null, isDerived: false };
  const id = randomUUID();
  await writeServerRecord(transaction, 'inboxMessage', { ...commonFields, ...message, id, receivedAt, read: false });
  await writeServerRecord(transaction, 'event', {
    ...commonFields,
    id: randomUUID(),
    type: 'message',
    title: message.subject,
    at: receivedAt,
    roomId,
    refId: id,
  });
}
