import { eq } from 'drizzle-orm';

import type { Connection } from './connection';
import { keyValues } from './schema';

/** JSON values that stay on this device, such as drafts and cached reference lists. */
export interface KeyValues {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export function createKeyValues({ read, transaction }: Pick<Connection, 'read' | 'transaction'>): KeyValues {
  return {
    get: (key) =>
      read(async (orm) => {
        const [row] = await orm.select({ value: keyValues.value }).from(keyValues).where(eq(keyValues.key, key));
        return row ? JSON.parse(row.value) : null;
      }),

    set: (key, jsonValue) =>
      transaction(async (orm) => {
        const value = JSON.stringify(jsonValue ?? null);
        await orm
          .insert(keyValues)
          .values({ key, value })
          .onConflictDoUpdate({ target: keyValues.key, set: { value } });
      }),

    remove: (key) =>
      transaction(async (orm) => {
        await orm.delete(keyValues).where(eq(keyValues.key, key));
      }),
  };
}
