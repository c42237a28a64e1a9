import { and, eq, sql, sum } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { files } from './tables.js';

export type StoredFile = typeof files.$inferSelect;

export async function findFile(database: Queryable, homeId: string, id: string): Promise<StoredFile | undefined> {
  const [file] = await database
    .select()
    .from(files)
    .where(and(eq(files.homeId, homeId), eq(files.id, id)));
  return file;
}

export async function getStoredByteCount(database: Queryable, homeId: string): Promise<number> {
  const [row] = await database
    .select({ byteCount: sum(files.byteCount) })
    .from(files)
    .where(eq(files.homeId, homeId));
  return Number(row?.byteCount ?? 0);
}

/** Stops the removal countdown of the files `ids` and returns those that exist. Call it under the home's lock. */
export async function markFilesReferenced(transaction: Queryable, homeId: string, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await transaction
    .update(files)
    .set({ unreferencedSince: null })
    .where(and(eq(files.homeId, homeId), sql`${files.id} = any(${sql.param(ids)}::uuid[])`))
    .returning({ id: files.id });
  return new Set(rows.map((row) => row.id));
}
