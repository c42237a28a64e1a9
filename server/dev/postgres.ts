import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/lintel';

const UNKNOWN_DATABASE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    if (!(error instanceof Error) || (error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE))
      throw error;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${error.message || 'connection refused'}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to a server and a user that may create databases, for example\n' +
        `  DATABASE_URL=${DEFAULT_DATABASE_URL}`,
    );
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const [name, template] = [getDatabaseName(databaseUrl), templateName].map(pg.escapeIdentifier);
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${name} template ${template} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `drop database if exists ${name} with (force)`);
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
    await createDatabase(databaseUrl);
  }
}
