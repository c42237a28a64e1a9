import { randomInt } from 'node:crypto';

import { and, eq, lt } from 'drizzle-orm';

import { type Database, type Queryable, runTransaction } from '../../db/database.js';
import { hashText } from '../../hash.js';
import { HttpError } from '../../http/errors.js';
import { signInCodes } from './tables.js';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const LOCK_DURATION_MS = 10 * 60 * 1000;
const MAX_FAILURE_COUNT = 5;

type SignInState = typeof signInCodes.$inferSelect;

function hashCode(email: string, code: string): string {
  return hashText(`${email}:${code}`);
}

/** Locks the address's row until commit, so that concurrent guesses are counted one by one. Throws 429 while locked. */
async function acquireSignInState(transaction: Queryable, email: string): Promise<SignInState> {
  const [state] = await transaction
    .insert(signInCodes)
    .values({ email })
    .onConflictDoUpdate({ target: signInCodes.email, set: { email } })
    .returning();
  if (!state) throw new Error('The upsert into sign_in_codes returned no row');

  const remainingMs = state.failuresExpireAt.getTime() - Date.now();
  if (remainingMs <= 0) return { ...state, failureCount: 0 };
  if (state.failureCount < MAX_FAILURE_COUNT) return state;
  const message = `${MAX_FAILURE_COUNT} wrong codes lock the address for 10 minutes`;
  throw new HttpError(429, 'sign_in_locked', message, Math.ceil(remainingMs / 1000));
}

/** Replaces the previous code of `email` and keeps its failure count. */
export function createSignInCode(database: Database, email: string): Promise<string> {
  return runTransaction(database, async (transaction) => {
    await acquireSignInState(transaction, email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await transaction
      .update(signInCodes)
      .set({ codeHash: hashCode(email, code), codeExpiresAt: new Date(Date.now() + CODE_LIFETIME_MS) })
      .where(eq(signInCodes.email, email));
    return code;
  });
}

/** Returns whether `code` is valid. The caller must commit in both cases: a failure is counted here. */
export async function consumeSignInCode(transaction: Queryable, email: string, code: string): Promise<boolean> {
  const state = await acquireSignInState(transaction, email);
  if (state.codeHash === hashCode(email, code) && state.codeExpiresAt.getTime() > Date.now()) {
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    return true;
  }
  await transaction
    .update(signInCodes)
    .set({ failureCount: state.failureCount + 1, failuresExpireAt: new Date(Date.now() + LOCK_DURATION_MS) })
    .where(eq(signInCodes.email, email));
  return false;
}

export async function deleteExpiredSignInCodes(database: Queryable): Promise<void> {
  const now = new Date();
  await database
    .delete(signInCodes)
    .where(and(lt(signInCodes.codeExpiresAt, now), lt(signInCodes.failuresExpireAt, now)));
}
