export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. Column names must be distinct. */
  execute(sql: string, parameters: SqliteValue[]): Promise<unknown[][]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

export interface SqliteAdapter {
  /** Opens the database, creating it when it does not exist. */
  openDatabase(name: string): Promise<SqliteConnection>;
  /** Deletes a closed database. Succeeds when it does not exist. */
  deleteDatabase(name: string): Promise<void>;
}
