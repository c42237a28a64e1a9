import { eq } from 'drizzle-orm';

import { type Database, type Queryable, runTransaction } from '../../db/database.js';
import { createAccountDeletedError } from '../account/errors.js';
import { homes } from './tables.js';

/** Locks the home's row until `transaction` ends. Returns false if the home no longer exists. */
export async function lockHome(transaction: Queryable, homeId: string): Promise<boolean> {
  const rows = await transaction.select({ id: homes.id }).from(homes).where(eq(homes.id, homeId)).for('no key update');
  return rows.length > 0;
}

/**
 * Runs `run` in a transaction that excludes every other writer of the home. Versions therefore commit in order, and a
 * pull cursor cannot skip a write that commits late. Throws a 410 HttpError if the home no longer exists.
 */
export function withHomeLock<Result>(
  database: Database,
  homeId: string,
  run: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    if (!(await lockHome(transaction, homeId))) throw createAccountDeletedError();
    return run(transaction);
  });
}
