import { DrizzleQueryError } from 'drizzle-orm';

import { databaseSettingsSchema, readSettings } from '../config.js';
import { connectDatabase, type Database } from '../db/database.js';
import { createLogger } from '../logger.js';

function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints its message and exits with status 1. */
export async function runCommand(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

/** Runs an operator command with a connection to DATABASE_URL. */
export function runDatabaseCommand(run: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const database = connectDatabase(readSettings(databaseSettingsSchema).DATABASE_URL, createLogger('silent'));
    await run(database);
    await database.$client.end();
  });
}
