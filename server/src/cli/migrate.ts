import { migrateDatabase } from '../db/migrate.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  await migrateDatabase(database);
  console.log('The database is up to date.');
});
