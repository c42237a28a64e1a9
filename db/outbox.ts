import { sql } from 'drizzle-orm';

import type { Orm } from './connection';
import { outbox, records } from './schema';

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

export async function listPendingRecordIds(orm: Orm): Promise<string[]> {
  const rows = await orm.select({ recordId: outbox.recordId }).from(outbox);
  return rows.map((row) => row.recordId);
}
