import type { AxiosInstance } from 'axios';

import type { Adapters } from '@/adapters/adapters';
import type { HomeDatabase } from '@/db/homeDatabase';

import { createFileService, type FileService } from './files';
import { createGeocodeService, type GeocodeService } from './geocode';
import { createScanService, type ScanService } from './scan/scanService';
import { createSyncService, type SyncService } from './sync';

/** Everything that differs between an account and the demo. */
export interface HomeServices {
  files: FileService;
  sync: SyncService;
  geocode: GeocodeService;
  scan: ScanService;
}

export interface LocalDependencies {
  database: HomeDatabase;
  adapters: Adapters;
}

export function createAccountServices(base: LocalDependencies & { api: AxiosInstance }): HomeServices {
  const files = createFileService(base);
  const sync = createSyncService({ ...base, files });
  const dependencies = { ...base, files, sync };
  return {
    files,
    sync,
    geocode: createGeocodeService(dependencies),
    scan: createScanService(dependencies),
  };
}
