import { randomUUID } from 'node:crypto';

import { openHomeDatabase, type HomeDatabaseOptions } from '@/db/homeDatabase';

import { createTestSqlite } from './testSqlite';

/** Opens an empty, migrated home database in memory. */
export function createTestDatabase(options: Partial<HomeDatabaseOptions> = {}) {
  return openHomeDatabase({
    sqlite: createTestSqlite(),
    name: 'home.db',
    homeId: randomUUID(),
    createId: randomUUID,
    ...options,
  });
}
