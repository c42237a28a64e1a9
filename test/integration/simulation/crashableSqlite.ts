import type { SqliteAdapter, SqliteConnection } from '@/adapters/sqlite';
import { createTestSqlite } from '@/test/support/testSqlite';

class SimulatedCrashError extends Error {}

export function isSimulatedCrash(error: unknown): boolean {
  return error instanceof SimulatedCrashError || (error instanceof Error && isSimulatedCrash(error.cause));
}

/** SQLite in a process that can die between two statements. Opening the database again drops what was uncommitted. */
export function createCrashableSqlite() {
  const sqlite = createTestSqlite();
  let connection: SqliteConnection;
  let remainingStatementCount = Infinity;

  const adapter: SqliteAdapter = {
    ...sqlite,
    async openDatabase(name) {
      connection = await sqlite.openDatabase(name);
      remainingStatementCount = Infinity;
      return {
        ...connection,
        async execute(sql, parameters) {
          if (remainingStatementCount-- <= 0) throw new SimulatedCrashError();
          return connection.execute(sql, parameters);
        },
      };
    },
  };

  return {
    adapter,
    crashAfter(statementCount: number) {
      remainingStatementCount = statementCount;
    },
    /** Every stored record by id, including tombstones and the writes of an open transaction. */
    async readAllRecords() {
      const rows = await connection.execute('select id, data from records', []);
      return new Map(rows.map(([id, data]) => [id, JSON.parse(data)]));
    },
  };
}
