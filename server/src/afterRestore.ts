import { and, eq, sql } from 'drizzle-orm';

import type { StorageContext } from './context.js';
import { deleteAccount } from './modules/account/service.js';
import { findUserById } from './modules/auth/users.js';
import { files } from './modules/files/tables.js';
import { revokeAllGrants } from './modules/fixRequests/grants.js';
import { homes } from './modules/sync/tables.js';

export interface RestoreSummary {
  homeCount: number;
  missingFileCount: number;
}

/**
 * Makes every device push again what the restored backup lacks, files included. Run it before serving.
 * `deletedUserIds` are the accounts that were deleted after the backup was made.
 */
export async function reconcileAfterRestore(
  context: StorageContext,
  deletedUserIds: string[] = [],
): Promise<RestoreSummary> {
  const { database, fileStore } = context;
  for (const userId of deletedUserIds) {
    const user = await findUserById(database, userId);
    if (user) await deleteAccount(context, user);
  }
  // The backup lacks every later cancellation and block, so it cannot tell which access is still valid.
  await revokeAllGrants(database);
  const restoredHomes = await database
    .update(homes)
    .set({ epoch: sql`gen_random_uuid()` })
    .returning({ id: homes.id });
  let missingFileCount = 0;
  for (const home of restoredHomes) {
    for (const file of await database.select().from(files).where(eq(files.homeId, home.id))) {
      if (await fileStore.hasFile(file.storageKey)) continue;
      await database.delete(files).where(and(eq(files.homeId, home.id), eq(files.id, file.id)));
      missingFileCount += 1;
    }
  }
  return { homeCount: restoredHomes.length, missingFileCount };
}
