import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { formatCursor } from './cursor.js';
import { getFileIds } from './fileReferences.js';
import { type Change, RECORD_SCHEMAS, type RecordByType, type RecordType } from './records/index.js';
import type { CursorRange } from './schemas.js';
import { homes, records } from './tables.js';

/** Includes tombstones. */
export async function findChanges(database: Queryable, homeId: string, ids: string[]): Promise<Change[]> {
  const rows = await database
    .select({ type: records.type, record: records.data })
    .from(records)
    .where(and(eq(records.homeId, homeId), sql`${records.id} = any(${sql.param(ids)}::uuid[])`));
  return rows as Change[];
}

/** Returns a tombstone too: check `deletedAt`. */
export async function getRecord<Type extends RecordType>(
  database: Queryable,
  homeId: string,
  type: Type,
  id: string,
): Promise<RecordByType[Type] | undefined> {
  const [change] = await findChanges(database, homeId, [id]);
  return change?.type === type ? (change.record as RecordByType[Type]) : undefined;
}

/** Excludes tombstones. */
export async function listRecords<Type extends RecordType>(
  database: Queryable,
  homeId: string,
  type: Type,
): Promise<RecordByType[Type][]> {
  const rows = await database
    .select({ record: records.data })
    .from(records)
    .where(and(eq(records.homeId, homeId), eq(records.type, type), sql`${records.data}->>'deletedAt' is null`));
  return rows.map((row) => row.record as RecordByType[Type]);
}

/**
 * Stores `changes`, whose ids must be distinct, under the home's next versions, and returns the cursors around them.
 * Call it under the home's lock.
 */
export async function storeChanges(
  transaction: Queryable,
  homeId: string,
  changes: Change[],
): Promise<CursorRange | undefined> {
  if (changes.length === 0) return undefined;
  const rows = changes.map(({ type, record }, index) => ({
    id: record.id,
    type,
    version_offset: index + 1,
    file_ids: getFileIds(type, record),
    data: record,
  }));
  const result = await transaction.execute<{ epoch: string; version: string; previousVersion: string }>(sql`
    with home as (
      update ${homes} set version = version + ${rows.length} where id = ${homeId}
      returning id, epoch, version, version - ${rows.length} as previous_version
    ), stored as (
      insert into ${records} (home_id, id, type, version, byte_count, file_ids, data)
      select home.id, change.id, change.type, home.previous_version + change.version_offset,
        octet_length(change.data::text), change.file_ids, change.data
      from home, json_to_recordset(${JSON.stringify(rows)}::json)
        as change(id uuid, type text, version_offset int, file_ids uuid[], data json)
      on conflict (home_id, id) do update set
        type = excluded.type, version = excluded.version, byte_count = excluded.byte_count,
        file_ids = excluded.file_ids, data = excluded.data
    )
    select epoch, version, previous_version as "previousVersion" from home`);
  const [home] = result.rows;
  return home && { before: formatCursor({ ...home, version: home.previousVersion }), after: formatCursor(home) };
}

/**
 * Creates or replaces a record on the server's behalf, with an `updatedAt` later than the stored one.
 * Call it under the home's lock. Push rules do not run.
 */
export async function writeServerRecord<Type extends RecordType>(
  transaction: Queryable,
  type: Type,
  fields: Omit<RecordByType[Type], 'updatedAt'> & { id: string; homeId: string },
): Promise<RecordByType[Type]> {
  const [stored] = await findChanges(transaction, fields.homeId, [fields.id]);
  const updatedAtMs = Math.max(Date.now(), stored ? Date.parse(stored.record.updatedAt) + 1 : 0);
  const record = RECORD_SCHEMAS[type].parse({ ...fields, updatedAt: new Date(updatedAtMs).toISOString() });
  await storeChanges(transaction, fields.homeId, [{ type, record } as Change]);
  return record as RecordByType[Type];
}
