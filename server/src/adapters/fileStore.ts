import type { Readable } from 'node:stream';

/** Keys have the form `<homeId>/<uuid>` and are never reused. */
export interface FileStore {
  /** Resolves when the content of `sourcePath` is durable under `key`. */
  putFile(key: string, sourcePath: string): Promise<void>;
  /** Resolves to undefined for an unknown `key`. */
  openFile(key: string): Promise<Readable | undefined>;
  hasFile(key: string): Promise<boolean>;
  /** `prefix` is a key, or a home id for all of that home's files. An unknown `prefix` is not an error. */
  removeFiles(prefix: string): Promise<void>;
}
