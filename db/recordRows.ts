import { sql, type SQL } from 'drizzle-orm';

import type { RecordChange, SyncedRecord } from '@/types/records';

import type { Orm } from './connection';
import { getIndexColumns } from './recordRegistry';
import { records } from './schema';

/** A subquery over `values` with one bound parameter, whatever their number. */
export function toSqlSet(values: readonly (string | number)[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

/** Returns the stored records by id, tombstones included. */
export async function readRecords<Stored extends SyncedRecord>(orm: Orm, ids: string[]): Promise<Map<string, Stored>> {
  const rows = await orm.values<[string, string]>(sql`select id, data from ${records} where id in ${toSqlSet(ids)}`);
  return new Map(rows.map(([id, data]) => [id, JSON.parse(data)]));
}

/** Inserts or replaces the records in one statement. */
export async function writeRecords(orm: Orm, changes: RecordChange[]): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map((change) => {
    const { type, record } = change;
    const { roomId, fieldValue, sortKey, searchText, fileUrls } = getIndexColumns(change);
    const storedFileUrls = fileUrls.length > 0 ? fileUrls : null;
    return [record.id, type, roomId, fieldValue, sortKey, searchText, storedFileUrls, record.deletedAt, record];
  });
  // Without `materialized`, json_each serializes `value` again for each column.
  await orm.run(sql`
    with change as materialized (select value from json_each(${JSON.stringify(rows)}))
    insert or replace into ${records}
      (id, type, room_id, field_value, sort_key, search_text, file_urls, deleted_at, data)
    select
      value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7, value ->> 8
    from change`);
}
