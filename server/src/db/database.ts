import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The database or one of its transactions. Start a transaction with `runTransaction`. */
export type Queryable = Omit<PgDatabase<NodePgQueryResultHKT>, 'transaction'>;
export type Database = Queryable & { $client: pg.Pool };

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Releases the row locks of an instance that disappears in the middle of a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // Without both listeners, a PostgreSQL restart is an unhandled 'error' event that ends the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection closed'));
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.debug({ err: error }, 'Database connection lost')),
  );
  return drizzle(pool);
}

/** Drizzle's own pool transaction never releases its connection when BEGIN fails, which exhausts the pool. */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(run);
  } finally {
    client.release();
  }
}
