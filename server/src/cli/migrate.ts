import { migrateDatabase } from '../db/migrate.js';
import { importTowns } from '../modules/geocode/importTowns.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  await migrateDatabase(database);
  await importTowns(database);
  console.log('The database is up to date.');
});
