import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteAdapter, SqliteConnection, SqliteValue } from '@/adapters/sqlite';
import { createSerialQueue } from '@/domain/serialQueue';
import { toStorageError } from '@/domain/storageErrors';

import { migrateDatabase } from './migrate';

export type Orm = SqliteRemoteDatabase;
export type RunWithOrm = <Result>(action: (orm: Orm) => Promise<Result>) => Promise<Result>;

/** One SQLite connection. Reads and transactions run one at a time, so a read never sees uncommitted rows. */
export interface Connection {
  read: RunWithOrm;
  transaction: RunWithOrm;
  close(): Promise<void>;
}

export class DatabaseClosedError extends Error {
  override readonly name = 'DatabaseClosedError';
}

type Execute = SqliteConnection['execute'];

function createOrm(execute: Execute): Orm {
  return drizzle(async (sql, parameters: SqliteValue[], method) => {
    if (method === 'get') throw new Error('Method "get" is not supported; select with limit(1).');
    return { rows: await execute(sql, parameters) };
  });
}

async function runTransaction<Result>(
  sqliteConnection: SqliteConnection,
  action: (orm: Orm) => Promise<Result>,
): Promise<Result> {
  const enqueueStatement = createSerialQueue();
  let statementError: unknown;
  let hasEnded = false;

  // SQLite rolls back by itself on a full disk. Any later statement would then commit on its own.
  const execute: Execute = (sql, parameters) =>
    enqueueStatement(async () => {
      if (hasEnded) throw new Error('The transaction has ended.');
      if (statementError) throw statementError;
      try {
        return await sqliteConnection.execute(sql, parameters);
      } catch (error) {
        statementError = toStorageError(error);
        throw statementError;
      }
    });

  try {
    await execute('begin immediate', []);
    const result = await action(createOrm(execute));
    await execute('commit', []);
    hasEnded = true;
    return result;
  } catch (error) {
    hasEnded = true;
    await enqueueStatement(async () => {
      if (await sqliteConnection.isInTransaction()) await sqliteConnection.execute('rollback', []);
    });
    throw statementError ?? error;
  }
}

/** Opens the database and applies its pending migrations. */
export async function openConnection(sqlite: SqliteAdapter, name: string): Promise<Connection> {
  const sqliteConnection = await sqlite.openDatabase(name);
  const readOrm = createOrm((sql, parameters) => sqliteConnection.execute(sql, parameters));
  const enqueue = createSerialQueue();
  let closing: Promise<void> | undefined;

  function enqueueWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return closing ? Promise.reject(new DatabaseClosedError(`Database "${name}" is closed.`)) : enqueue(task);
  }

  const connection: Connection = {
    read: (action) => enqueueWhileOpen(() => action(readOrm)),
    transaction: (action) => enqueueWhileOpen(() => runTransaction(sqliteConnection, action)),
    close: () => (closing ??= enqueue(() => sqliteConnection.close())),
  };

  try {
    await sqliteConnection.execute('pragma journal_mode = wal', []);
    await connection.transaction(migrateDatabase);
  } catch (error) {
    await connection.close();
    throw toStorageError(error);
  }
  return connection;
}
