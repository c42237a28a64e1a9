import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { createAccountDeletedError } from '../account/errors.js';
import { formatCursor, parseCursor } from './cursor.js';
import type { Change } from './records/index.js';
import { MAX_PULL_RECORDS, MAX_SYNC_BYTES, type PullResponse } from './schemas.js';
import { homes, records } from './tables.js';

/** A home without newer records yields one row whose `version`, `type` and `record` are null. */
type PageRow = Change & { epoch: string; homeVersion: string; version: string | null };

/** A cursor that this database did not issue pulls from the start. */
export async function pullChanges(database: Queryable, homeId: string, since?: string): Promise<PullResponse> {
  const cursor = parseCursor(since);
  // One statement reads the counter and the page from one snapshot. With a constant limit, a planner that
  // underestimates the home's size sorts all remaining records for each page; the subquery makes it follow the index.
  const { rows } = await database.execute<PageRow>(sql`
    select home.epoch, home.version as "homeVersion", page.version, page.type, page.data as record
    from ${homes} home
    left join lateral (
      select version, type, data, sum(byte_count) over (order by version) - byte_count as preceding_byte_count
      from ${records}
      where home_id = ${homeId} and version > case
        when home.epoch::text = ${cursor.epoch} and home.version >= ${cursor.version}::bigint then ${cursor.version}::bigint
        else 0
      end
      order by version
      limit (select ${MAX_PULL_RECORDS}::int)
    ) page on page.preceding_byte_count < ${MAX_SYNC_BYTES}
    where home.id = ${homeId}
    order by page.version`);

  const lastRow = rows.at(-1);
  if (!lastRow) throw createAccountDeletedError();
  const lastVersion = lastRow.version ?? lastRow.homeVersion;
  return {
    changes: lastRow.version === null ? [] : rows.map(({ type, record }) => ({ type, record })),
    cursor: formatCursor({ epoch: lastRow.epoch, version: lastVersion }),
    epoch: lastRow.epoch,
    hasMore: lastVersion !== lastRow.homeVersion,
    serverTime: new Date().toISOString(),
  };
}
