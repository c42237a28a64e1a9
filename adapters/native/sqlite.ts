import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteAdapter } from '@/adapters/sqlite';

export const nativeSqlite: SqliteAdapter = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      async execute(sql, parameters) {
        const rows = await database.getAllAsync<Record<string, unknown>>(sql, parameters);
        return rows.map((row) => Object.values(row));
      },
      isInTransaction: () => database.isInTransactionAsync(),
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(name) {
    // expo-sqlite throws for a database that does not exist and offers no existence check.
    const database = await openDatabaseAsync(name);
    await database.closeAsync();
    await deleteDatabaseAsync(name);
  },
};
