import { z } from 'zod';

import { createFileStore } from '../adapters/createFileStore.js';
import { reconcileAfterRestore } from '../afterRestore.js';
import { fileStoreSettingsSchema, readSettings } from '../config.js';
import { parseInput } from '../http/errors.js';
import { idSchema } from '../http/fields.js';
import { createLogger } from '../logger.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  const deletedUserIds = parseInput(z.array(idSchema), process.argv.slice(2));
  const fileStore = await createFileStore(readSettings(fileStoreSettingsSchema));
  const { homeCount, missingFileCount } = await reconcileAfterRestore(
    { database, fileStore, logger: createLogger('warn') },
    deletedUserIds,
  );
  console.log(`Homes that will sync again: ${homeCount}. Files that devices will upload again: ${missingFileCount}.`);
});
