import { eq, sql, type SQL } from 'drizzle-orm';

import { files, outbox, records } from './schema';
import type { Scope } from './scope';

export type FileEntry = typeof files.$inferSelect;

/** What the device knows about its stored files. Together with the outbox, this is the upload queue. */
export interface FileIndex {
  get(fileUrl: string): Promise<FileEntry | null>;
  put(entry: FileEntry): Promise<void>;
  update(fileUrl: string, changes: Pick<FileEntry, 'isUploaded' | 'failureCode'>): Promise<void>;
  remove(fileUrl: string): Promise<void>;
  /** The files that pending records wait for, oldest first. A file that no saved record refers to is never uploaded. */
  listAwaitedUploads(): Promise<string[]>;
  /** The files that live records refer to and this device lacks. */
  listMissing(): Promise<string[]>;
  /** The files that were stored before `cutoff` and that no record has referred to since. */
  listUnused(cutoff: string): Promise<string[]>;
}

export function createFileIndex(scope: Scope): FileIndex {
  const listUrls = (query: SQL): Promise<string[]> =>
    scope.read(async (orm) => (await orm.values<[string]>(query)).map(([fileUrl]) => fileUrl));

  return {
    get: (fileUrl) =>
      scope.read(async (orm) => (await orm.select().from(files).where(eq(files.fileUrl, fileUrl)))[0] ?? null),

    put: (entry) =>
      scope.write(async ({ orm }) => {
        await orm.insert(files).values(entry).onConflictDoUpdate({ target: files.fileUrl, set: entry });
      }),

    update: (fileUrl, changes) =>
      scope.write(async ({ orm }) => {
        await orm.update(files).set(changes).where(eq(files.fileUrl, fileUrl));
      }),

    remove: (fileUrl) =>
      scope.write(async ({ orm }) => {
        await orm.delete(files).where(eq(files.fileUrl, fileUrl));
      }),

    listAwaitedUploads: () =>
      listUrls(sql`
        select file_url from ${outbox}
        cross join ${records} on records.id = record_id
        cross join json_each(file_urls) as url
        cross join ${files} on file_url = url.value
        where deleted_at is null and not is_uploaded and failure_code is null
        group by file_url order by min(sequence)`),

    listMissing: () =>
      listUrls(sql`
        select distinct url.value from ${records}, json_each(file_urls) as url
        where file_urls is not null and deleted_at is null and url.value not in (select file_url from ${files})`),

    listUnused: (cutoff) =>
      listUrls(sql`
        select file_url from ${files} where stored_at < ${cutoff} and file_url not in (
          select url.value from ${records}, json_each(file_urls) as url
          where file_urls is not null and (deleted_at is null or deleted_at >= ${cutoff}))`),
  };
}
