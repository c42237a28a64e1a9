import { rmSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'libsql';

import type { SqliteAdapter } from '@/adapters/sqlite';

/**
 * Real SQLite for tests. With `directory` the databases are files in it; otherwise they are held in memory.
 * Either way a database keeps its content when it is closed and opened again.
 */
export function createTestSqlite(directory?: string): SqliteAdapter {
  const databases = new Map<string, Database.Database>();

  function closeDatabase(name: string) {
    databases.get(name)?.close();
    databases.delete(name);
  }

  return {
    async openDatabase(name) {
      const database = databases.get(name) ?? new Database(directory ? join(directory, name) : ':memory:');
      databases.set(name, database);
      return {
        async execute(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.columns().length === 0) {
            statement.run(parameters);
            return [];
          }
          return Array.from(statement.raw().all(parameters) as unknown[][]);
        },
        isInTransaction: async () => database.inTransaction,
        async close() {
          if (directory) closeDatabase(name);
          else if (database.inTransaction) database.exec('rollback');
        },
      };
    },

    async deleteDatabase(name) {
      closeDatabase(name);
      if (!directory) return;
      for (const suffix of ['', '-wal', '-shm']) rmSync(join(directory, name + suffix), { force: true });
    },
  };
}
