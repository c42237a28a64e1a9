import { eq } from 'drizzle-orm';

import type { StorageContext } from '../../context.js';
import type { User } from '../auth/schemas.js';
import { signInCodes, users } from '../auth/tables.js';
import { completeFileRemoval, scheduleFileRemoval } from '../files/removal.js';
import { deleteRateLimits } from '../rateLimits/rateLimit.js';
import { withHomeLock } from '../sync/homeLock.js';

/** Every table that holds a resident's data references `users` or `homes` with ON DELETE CASCADE, or is cleared here. */
export async function deleteAccount(context: StorageContext, user: User): Promise<void> {
  await withHomeLock(context.database, user.homeId, async (transaction) => {
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
    for (const subject of [user.id, user.homeId, user.email]) await deleteRateLimits(transaction, subject);
    await scheduleFileRemoval(transaction, user.homeId, new Date());
  });
  // After a restore, the operator needs this id to delete the account again.
  context.logger.warn({ userId: user.id }, 'Account deleted');
  await completeFileRemoval(context, user.homeId);
}
