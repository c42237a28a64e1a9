import { createFileStore } from '../adapters/createFileStore.js';
import { reconcileAfterRestore } from '../afterRestore.js';
import { fileStoreSettingsSchema, readSettings } from '../config.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  const fileStore = await createFileStore(readSettings(fileStoreSettingsSchema));
  const { homeCount, missingFileCount } = await reconcileAfterRestore({ database, fileStore });
  console.log(`Homes that will sync again: ${homeCount}. Files that devices will upload again: ${missingFileCount}.`);
});
