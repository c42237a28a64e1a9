import type { RecordType } from '@/types/records';

import type { Connection, Orm, RunWithOrm } from './connection';

/** What one committed transaction changed. */
export interface DatabaseChange {
  /** The types of the records that were written. Empty when only the outbox changed. */
  types: Set<RecordType>;
  /** True when the change is a reason to sync. */
  isLocal: boolean;
}

export type DatabaseListener = (change: DatabaseChange) => void;

export interface WriteContext {
  orm: Orm;
  /** Queues a notification for after the commit. */
  reportChange(types: Iterable<RecordType>, origin: 'local' | 'sync'): void;
}

/** Where statements run: each call in a transaction of its own, or all of them in an open one. */
export interface Scope {
  read: RunWithOrm;
  write<Result>(action: (context: WriteContext) => Promise<Result>): Promise<Result>;
}

export function createRootScope(connection: Connection, notify?: DatabaseListener): Scope {
  return {
    read: connection.read,
    async write(action) {
      const change: DatabaseChange = { types: new Set(), isLocal: false };
      let hasChanged = false;
      const reportChange: WriteContext['reportChange'] = (types, origin) => {
        for (const type of types) change.types.add(type);
        change.isLocal ||= origin === 'local';
        hasChanged = true;
      };
      const result = await connection.transaction((orm) => action({ orm, reportChange }));
      if (hasChanged) notify?.(change);
      return result;
    },
  };
}

export function createTransactionScope(context: WriteContext): Scope {
  return { read: (action) => action(context.orm), write: (action) => action(context) };
}
