import { sql } from 'drizzle-orm';

import type { RecordType } from '@/types/records';

import { createKeyValues } from './keyValues';
import { INDEX_VERSION, RECORD_TYPES } from './recordRegistry';
import { writeRecords } from './recordRows';
import { records } from './schema';
import { createTransactionScope, type Scope } from './scope';

const SIGNATURE_KEY = 'records.indexSignature';
const BATCH_SIZE = 1_000;

/** Derives the indexed columns again when another release, with another registry, wrote them. */
export async function reindexIfOutdated(scope: Scope): Promise<void> {
  const signature = [INDEX_VERSION, ...RECORD_TYPES].join(' ');
  if ((await createKeyValues(scope).get(SIGNATURE_KEY)) === signature) return;

  await scope.write(async (context) => {
    let lastId: string | undefined = '';
    while (lastId !== undefined) {
      const rows: [string, RecordType, string][] = await context.orm.values(
        sql`select id, type, data from ${records} where id > ${lastId} order by id limit ${BATCH_SIZE}`,
      );
      await writeRecords(
        context.orm,
        rows.map(([, type, data]) => ({ type, record: JSON.parse(data) })),
      );
      lastId = rows.at(-1)?.[0];
    }
    await createKeyValues(createTransactionScope(context)).set(SIGNATURE_KEY, signature);
  });
}
