import type { SqliteAdapter } from '@/adapters/sqlite';

import { openConnection } from './connection';
import { createKeyValues, type KeyValues } from './keyValues';
import { createRootScope } from './scope';

const DATABASE_NAME = 'device.db';

/** Values that belong to the installation and outlive any account or demo. */
export interface DeviceSettings extends KeyValues {
  close(): Promise<void>;
}

export async function openDeviceSettings(sqlite: SqliteAdapter): Promise<DeviceSettings> {
  const connection = await openConnection(sqlite, DATABASE_NAME);
  return { ...createKeyValues(createRootScope(connection)), close: connection.close };
}
