import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import bundledMigrations from './migrations/migrations';

/** Drizzle's proxy migrator reads the file system, so the bundled SQL is applied here and counted in `user_version`. */
export async function migrateDatabase(orm: SqliteRemoteDatabase): Promise<void> {
  const migrations: string[] = Object.values(bundledMigrations.migrations);
  const [versionRow] = await orm.values<[number]>(sql`pragma user_version`);
  const appliedCount = versionRow?.[0] ?? 0;
  if (appliedCount >= migrations.length) return;

  const statements = migrations.slice(appliedCount).flatMap((migration) => migration.split('--> statement-breakpoint'));
  for (const statement of statements) await orm.run(sql.raw(statement));
  await orm.run(sql.raw(`pragma user_version = ${migrations.length}`));
}
