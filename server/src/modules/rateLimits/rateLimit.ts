import { getTableName, like, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database, Queryable } from '../../db/database.js';
import { hashText } from '../../hash.js';
import { HttpError } from '../../http/errors.js';
import { rateLimits } from './tables.js';

export interface RateLimit {
  /** Distinguishes this limit's counters from those of other limits. */
  name: string;
  maxCount: number;
  windowSeconds: number;
  errorCode: string;
}

/**
 * Counts one use by `subject` and throws a 429 HttpError past the limit. Call it outside a transaction.
 * Account deletion removes the counters whose `subject` is the user's id, home id or e-mail address.
 */
export async function consumeRateLimit(database: Database, limit: RateLimit, subject: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(hashText(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const message = `The limit ${limit.name} is ${limit.maxCount} per ${limit.windowSeconds / 60} minutes`;
    throw new HttpError(429, limit.errorCode, message, Math.ceil(error.msBeforeNext / 1000));
  }
}

export async function deleteRateLimits(database: Queryable, subject: string): Promise<void> {
  await database.delete(rateLimits).where(like(rateLimits.key, `%:${hashText(subject)}`));
}

export async function deleteExpiredRateLimits(database: Queryable): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
