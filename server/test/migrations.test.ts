import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, inject, it, onTestFinished } from 'vitest';

import { createDatabase, dropDatabase, replaceDatabaseName } from '../dev/postgres.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { pullChanges } from '../src/modules/sync/pull.js';
import { buildRoom } from './support/factories.js';

/** Returns a database to which only the first migration has been applied. */
async function createInitialDatabase() {
  const databaseUrl = replaceDatabaseName(inject('templateDatabaseUrl'), `lintel_migration_${randomUUID()}`);
  await createDatabase(databaseUrl);
  const database = drizzle(databaseUrl);
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'lintel-migrations-'));
  onTestFinished(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
    await rm(migrationsFolder, { recursive: true });
  });

  await cp(new URL('../migrations', import.meta.url), migrationsFolder, { recursive: true });
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  await migrate(database, { migrationsFolder });
  return database;
}

it('keeps a record that was stored under the first schema', async () => {
  const database = await createInitialDatabase();
  const [userId, homeId] = [randomUUID(), randomUUID()];
  const { record } = buildRoom(homeId, { name: 'Küche 🍳 "1" \\', widthM: 3.45 });
  const client = database.$client;
  await client.query("insert into users (id, email) values ($1, 'resident@example.com')", [userId]);
  await client.query('insert into homes (id, owner_id, version) values ($1, $2, 1)', [homeId, userId]);
  await client.query(
    "insert into records (home_id, id, type, version, byte_count, file_ids, data) values ($1, $2, 'room', 1, 1, '{}', $3)",
    [homeId, record.id, record],
  );

  await migrateDatabase(database);
  expect((await pullChanges(database, homeId)).changes).toEqual([{ type: 'room', record }]);
});
