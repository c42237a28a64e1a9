import type { AppContext } from './context.js';
import { removeAbandonedUploads } from './http/multipart.js';
import { deleteExpiredSessions } from './modules/auth/sessions.js';
import { deleteExpiredSignInCodes } from './modules/auth/signInCodes.js';
import { completeDueFileRemovals, expireUnreferencedFiles } from './modules/files/removal.js';
import { deleteExpiredRateLimits } from './modules/rateLimits/rateLimit.js';

/** Every step is idempotent, so all instances run it without coordination. */
export async function runMaintenance(context: AppContext): Promise<void> {
  await deleteExpiredSessions(context.database);
  await deleteExpiredSignInCodes(context.database);
  await deleteExpiredRateLimits(context.database);
  await expireUnreferencedFiles(context.database);
  await completeDueFileRemovals(context);
  await removeAbandonedUploads();
}
