import { randomBytes } from 'node:crypto';

import { inject } from 'vitest';

import { createDatabase, getDatabaseName, replaceDatabaseName } from '../../dev/postgres.js';

/** Returns the URL of a new, migrated database. The caller drops it. */
export async function cloneTemplateDatabase() {
  const templateUrl = inject('templateDatabaseUrl');
  const templateName = getDatabaseName(templateUrl);
  const databaseUrl = replaceDatabaseName(templateUrl, `${templateName}_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl, templateName);
  return databaseUrl;
}
