import Database from 'libsql';

import type { SqliteAdapter, SqliteValue } from '@/adapters/sqlite';

type Query = (parameters: SqliteValue[]) => unknown[][];

function prepareQuery(database: Database.Database, sql: string): Query {
  const statement = database.prepare(sql);
  if (statement.columns().length > 0) return (parameters) => Array.from(statement.raw().all(parameters));
  return (parameters) => {
    statement.run(parameters);
    return [];
  };
}

/** Real SQLite in memory. A database keeps its committed content when it is closed and opened again. */
export function createTestSqlite(): SqliteAdapter {
  const databases = new Map<string, { database: Database.Database; queries: Map<string, Query> }>();

  return {
    async openDatabase(name) {
      const { database, queries } = databases.get(name) ?? { database: new Database(':memory:'), queries: new Map() };
      databases.set(name, { database, queries });
      return {
        async execute(sql, parameters) {
          const query = queries.get(sql) ?? prepareQuery(database, sql);
          // Preparing is libsql's slowest step. A pragma takes effect there, and a failed statement is not reset.
          queries.delete(sql);
          const rows = query(parameters);
          if (!sql.startsWith('pragma')) queries.set(sql, query);
          return rows;
        },
        isInTransaction: async () => database.inTransaction,
        async close() {
          if (database.inTransaction) database.exec('rollback');
        },
      };
    },

    async deleteDatabase(name) {
      databases.get(name)?.database.close();
      databases.delete(name);
    },
  };
}
