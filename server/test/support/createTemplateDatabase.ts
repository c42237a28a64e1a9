import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { createDatabase, DEFAULT_DATABASE_URL, dropDatabase, replaceDatabaseName } from '../../dev/postgres.js';
import { connectDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createLogger } from '../../src/logger.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database per run, which each test file clones. The database named in DATABASE_URL is not touched. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `lintel_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, name);
  await createDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl, createLogger('silent'));
  await migrateDatabase(database);
  await database.$client.end();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
