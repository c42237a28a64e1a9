import { and, eq, inArray, isNull, lt, lte, not, type SQL, sql } from 'drizzle-orm';

import type { StorageContext } from '../../context.js';
import { type Database, type Queryable, runTransaction } from '../../db/database.js';
import { lockHome } from '../sync/homeLock.js';
import { records } from '../sync/tables.js';
import { fileRemovals, files } from './tables.js';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export async function scheduleFileRemoval(database: Queryable, prefix: string, dueAt: Date): Promise<void> {
  await database.insert(fileRemovals).values({ prefix, dueAt }).onConflictDoNothing();
}

export async function cancelFileRemoval(database: Queryable, prefix: string): Promise<void> {
  await database.delete(fileRemovals).where(eq(fileRemovals.prefix, prefix));
}

/** If the file store fails, the removal stays scheduled and `completeDueFileRemovals` retries it. */
export async function completeFileRemoval(
  { database, fileStore, logger }: StorageContext,
  prefix: string,
): Promise<void> {
  try {
    await fileStore.removeFiles(prefix);
    await cancelFileRemoval(database, prefix);
  } catch (error) {
    logger.error({ err: error }, 'File removal failed and stays scheduled');
  }
}

export async function completeDueFileRemovals(context: StorageContext): Promise<void> {
  const removals = await context.database.select().from(fileRemovals).where(lte(fileRemovals.dueAt, new Date()));
  for (const { prefix } of removals) await completeFileRemoval(context, prefix);
}

function matchReferencedFiles(homeId: string): SQL {
  return inArray(
    files.id,
    sql`(select unnest(${records.fileIds}) from ${records} where ${records.homeId} = ${homeId} and ${records.fileIds} <> '{}')`,
  );
}

async function expireFilesOfHome(transaction: Queryable, homeId: string, now: Date): Promise<void> {
  const isUnreferenced = and(eq(files.homeId, homeId), not(matchReferencedFiles(homeId)));
  await transaction
    .update(files)
    .set({ unreferencedSince: now })
    .where(and(isUnreferenced, isNull(files.unreferencedSince)));
  const expiredFiles = await transaction
    .delete(files)
    .where(and(isUnreferenced, lt(files.unreferencedSince, new Date(now.getTime() - RETENTION_MS))))
    .returning({ storageKey: files.storageKey });
  for (const { storageKey } of expiredFiles) await scheduleFileRemoval(transaction, storageKey, new Date());
}

/** Starts the countdown of files that no record refers to, and schedules the removal of those past 30 days. */
export async function expireUnreferencedFiles(database: Database, now = new Date()): Promise<void> {
  const { rows } = await database.execute<{ homeId: string }>(sql`
    select distinct home_id as "homeId" from ${files} file
    where (unreferenced_since is null or unreferenced_since < ${new Date(now.getTime() - RETENTION_MS)})
      and not exists (
        select from (select home_id, unnest(file_ids) as id from ${records} where file_ids <> '{}') reference
        where reference.home_id = file.home_id and reference.id = file.id
      )`);
  for (const { homeId } of rows) {
    await runTransaction(database, async (transaction) => {
      if (await lockHome(transaction, homeId)) await expireFilesOfHome(transaction, homeId, now);
    });
  }
}
