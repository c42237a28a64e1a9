import { eq } from 'drizzle-orm';

import { keyValues } from './schema';
import type { Scope } from './scope';

/** JSON values that stay on this device, such as drafts and cached reference lists. */
export interface KeyValues {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export function createKeyValues({ read, write }: Scope): KeyValues {
  return {
    get: (key) =>
      read(async (orm) => {
        const [row] = await orm.select({ value: keyValues.value }).from(keyValues).where(eq(keyValues.key, key));
        return row ? JSON.parse(row.value) : null;
      }),

    set: (key, jsonValue) =>
      write(async ({ orm }) => {
        const value = JSON.stringify(jsonValue ?? null);
        await orm
          .insert(keyValues)
          .values({ key, value })
          .onConflictDoUpdate({ target: keyValues.key, set: { value } });
      }),

    remove: (key) =>
      write(async ({ orm }) => {
        await orm.delete(keyValues).where(eq(keyValues.key, key));
      }),
  };
}
