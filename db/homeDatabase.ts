import type { SqliteAdapter } from '@/adapters/sqlite';
import type { RecordType } from '@/types/records';

import { openConnection } from './connection';
import { createFileIndex, type FileIndex } from './fileIndex';
import { createKeyValues, type KeyValues } from './keyValues';
import { listPendingRecordIds } from './outbox';
import { RECORD_TYPES } from './recordRegistry';
import { reindexIfOutdated } from './reindex';
import { createRepository, type Repository, type RepositorySettings } from './repository';
import { createRootScope, createTransactionScope, type DatabaseListener, type Scope } from './scope';
import { openSyncStore, type SyncStore } from './syncStore';

export type Repositories = { [Type in RecordType]: Repository<Type> };

/** The stores of a database, or of one of its transactions. */
export interface HomeStores {
  createId(): string;
  homeId: string;
  repositories: Repositories;
  keyValues: KeyValues;
}

export interface HomeDatabase extends HomeStores {
  name: string;
  syncStore: SyncStore;
  fileIndex: FileIndex;
  getDeviceTimeMs(): number;
  /**
   * Commits all writes of `action` or none. `action` must use the stores that it is given:
   * the database's own stores wait for the transaction to end.
   */
  transaction<Result>(action: (transaction: HomeStores) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed records or the outbox. Returns the function that unsubscribes. */
  subscribe(listener: DatabaseListener): () => void;
  listPendingRecordIds(): Promise<string[]>;
  close(): Promise<void>;
}

export interface HomeDatabaseOptions {
  sqlite: SqliteAdapter;
  name: string;
  homeId: string;
  createId(): string;
  /** False for the demo, whose records are never pending. */
  hasOutbox?: boolean;
  getDeviceTimeMs?(): number;
}

function createStores(scope: Scope, settings: RepositorySettings): HomeStores {
  const repositoryEntries = RECORD_TYPES.map((type) => [type, createRepository(type, scope, settings)]);
  return {
    homeId: settings.homeId,
    createId: settings.createId,
    repositories: Object.fromEntries(repositoryEntries),
    keyValues: createKeyValues(scope),
  };
}

export async function openHomeDatabase(options: HomeDatabaseOptions): Promise<HomeDatabase> {
  const { sqlite, name, homeId, createId, hasOutbox = true, getDeviceTimeMs = () => Date.now() } = options;
  const connection = await openConnection(sqlite, name);
  const listeners = new Set<DatabaseListener>();
  const scope = createRootScope(connection, (change) => listeners.forEach((listener) => listener(change)));
  await reindexIfOutdated(scope);
  const syncStore = await openSyncStore(scope);
  const getSyncedTimeMs = (): number => getDeviceTimeMs() + syncStore.getState().clockOffsetMs;
  const settings: RepositorySettings = { homeId, hasOutbox, createId, getSyncedTimeMs };

  return {
    ...createStores(scope, settings),
    name,
    syncStore,
    fileIndex: createFileIndex(scope),
    getDeviceTimeMs,
    transaction: (action) => scope.write((context) => action(createStores(createTransactionScope(context), settings))),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listPendingRecordIds: () => scope.read(listPendingRecordIds),
    close: connection.close,
  };
}
