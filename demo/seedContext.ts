import type { Adapters } from '@/adapters/adapters';
import type { HomeDatabase, Repositories } from '@/db/homeDatabase';
import type { FileService } from '@/services/files';

/** Sample content is dated relative to `now`, so that it never looks stale. */
export interface DemoSeedContext {
  database: HomeDatabase;
  repositories: Repositories;
  files: FileService;
  adapters: Adapters;
  now: Date;
  timeZone: string;
}
