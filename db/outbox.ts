import { count, eq, sql, type SQL } from 'drizzle-orm';

import { isNewerVersion } from '@/domain/conflictOrder';
import type { RecordChange, RecordType, SyncedRecord } from '@/types/records';

import type { Orm } from './connection';
import { toSqlSet, writeRecords } from './recordRows';
import { files, outbox, records } from './schema';
import type { WriteContext } from './scope';

export type OutboxEntry = RecordChange & { sequence: number; sizeBytes: number };
export type RejectedRecord = RecordChange & { code: string };

export interface OutboxQuery {
  afterSequence: number;
  limit: number;
  /** Rejected entries are included when they have one of these codes, or refer to `retriedFileUrl`. */
  retriedCodes: string[];
  retriedFileUrl: string | null;
}

/** The files of the current `records` row that the server does not have yet. A tombstone needs none. */
const AWAITED_FILES = sql`
  from json_each(iif(deleted_at is null, file_urls, null)) as url
  cross join ${files} on file_url = url.value where not is_uploaded`;

/**
 * Gives each record an outbox entry with a new sequence number and no rejection.
 * Runs before the records are written, because a first entry keeps the stored row as the server's version.
 */
export async function enqueueRecords(orm: Orm, recordIds: string[]): Promise<void> {
  await orm.run(sql`
    insert or replace into ${outbox} (record_id, server_data)
    select ids.value, iif(entry.record_id is null, stored.data, entry.server_data)
    from json_each(${JSON.stringify(recordIds)}) as ids
    left join ${outbox} as entry on entry.record_id = ids.value
    left join ${records} as stored on stored.id = ids.value
    order by ids.key`);
}

/** Makes every record and tombstone pending and forgets what the server was known to have. */
export async function enqueueAllRecords(orm: Orm): Promise<void> {
  await orm.run(sql`insert or replace into ${outbox} (record_id) select id from ${records}`);
}

/** Pushing a record that the server already has makes it check the record's files. */
export async function enqueueRecordsWithFiles(orm: Orm): Promise<void> {
  await orm.run(sql`
    insert or ignore into ${outbox} (record_id, server_data)
    select id, data from ${records} where file_urls is not null and deleted_at is null`);
}

/** Returns the number of entries that still had one of `sequences`. */
export async function deleteEntries(orm: Orm, sequences: number[]): Promise<number> {
  await orm.run(sql`delete from ${outbox} where sequence in ${toSqlSet(sequences)}`);
  const [row] = await orm.values<[number]>(sql`select changes()`);
  return row?.[0] ?? 0;
}

export async function listPendingRecordIds(orm: Orm): Promise<string[]> {
  const rows = await orm.select({ recordId: outbox.recordId }).from(outbox);
  return rows.map((row) => row.recordId);
}

export async function countOutboxEntries(orm: Orm): Promise<number> {
  const [row] = await orm.select({ entryCount: count() }).from(outbox);
  return row?.entryCount ?? 0;
}

/** Returns the entries that wait for no upload, in write order. */
export async function listReadyEntries(orm: Orm, query: OutboxQuery): Promise<OutboxEntry[]> {
  const rows = await orm.values<[number, RecordType, string, number]>(sql`
    select sequence, type, data, length(cast(data as blob)) as size_bytes
    from ${outbox} cross join ${records} on records.id = record_id
    where sequence > ${query.afterSequence}
      and (rejection_code is null
        or rejection_code in ${toSqlSet(query.retriedCodes)}
        or instr(file_urls, ${query.retriedFileUrl}) > 0)
      and (file_urls is null or not exists (select 1 ${AWAITED_FILES}))
    order by sequence limit ${query.limit}`);
  return rows.map(([sequence, type, data, sizeBytes]) => ({ sequence, type, record: JSON.parse(data), sizeBytes }));
}

/** Returns the records that the server refused, or whose file it refused. */
export async function listRejectedRecords(orm: Orm): Promise<RejectedRecord[]> {
  const rows = await orm.values<[RecordType, string, string]>(sql`
    select type, data, iif(
      exists (select 1 ${AWAITED_FILES}), (select max(failure_code) ${AWAITED_FILES}), rejection_code
    ) as code
    from ${outbox} cross join ${records} on records.id = record_id
    where (rejection_code is not null or file_urls is not null) and code is not null
    order by sequence`);
  return rows.map(([type, data, code]) => ({ type, record: JSON.parse(data), code }));
}

/** The URLs of the files that the selected outbox entries refer to. */
export function selectEntryFileUrls(entryCondition: SQL): SQL {
  return sql`(
    select url.value from ${outbox} cross join ${records} on records.id = record_id
    cross join json_each(file_urls) as url where ${entryCondition})`;
}

/** Stores the server's versions. A pending edit stays unless the server's version beats it. */
export async function mergeServerRecords({ orm, reportChange }: WriteContext, changes: RecordChange[]): Promise<void> {
  if (changes.length === 0) return;
  const pendingRows = await orm.values<[string, string]>(sql`
    select record_id, data from ${outbox} cross join ${records} on records.id = record_id
    where record_id in ${toSqlSet(changes.map(({ record }) => record.id))}`);
  const pendingById = new Map<string, SyncedRecord>(pendingRows.map(([id, data]) => [id, JSON.parse(data)]));

  const winners: RecordChange[] = [];
  const losers: SyncedRecord[] = [];
  for (const change of changes) {
    const pending = pendingById.get(change.record.id);
    if (!pending || isNewerVersion(change.record, pending)) winners.push(change);
    else losers.push(change.record);
  }

  await writeRecords(orm, winners);
  if (pendingById.size > 0) {
    await orm.run(sql`delete from ${outbox} where record_id in ${toSqlSet(winners.map(({ record }) => record.id))}`);
    await orm.run(sql`
      update ${outbox} set server_data = loser.value
      from json_each(${JSON.stringify(losers)}) as loser where record_id = loser.value ->> 'id'`);
  }
  reportChange(
    winners.map(({ type }) => type),
    'sync',
  );
}

/** Replaces a pending record with the server's last known version, or deletes it when the server has none. */
export async function discardEntry({ orm, reportChange }: WriteContext, recordId: string): Promise<void> {
  const [entry] = await orm.delete(outbox).where(eq(outbox.recordId, recordId)).returning();
  if (!entry) return;
  const [row] = await orm.delete(records).where(eq(records.id, recordId)).returning({ type: records.type });
  if (!row) return;
  if (entry.serverData) await writeRecords(orm, [{ type: row.type, record: JSON.parse(entry.serverData) }]);
  reportChange([row.type], 'local');
}
