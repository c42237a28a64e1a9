import { sql } from 'drizzle-orm';
import { bigint, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.js';
import type { RecordType, SyncRecord } from './records/index.js';

/** The sync state of a home. Its name, address and other fields are the record of type `home`. */
export const homes = pgTable('homes', {
  id: uuid('id').primaryKey(),
  ownerId: uuid('owner_id')
    .notNull()
    .unique()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The highest `records.version` of the home. */
  version: bigint('version', { mode: 'number' }).notNull().default(0),
  epoch: uuid('epoch').notNull().defaultRandom(),
});

export const records = pgTable(
  'records',
  {
    homeId: uuid('home_id')
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    type: text('type').$type<RecordType>().notNull(),
    version: bigint('version', { mode: 'number' }).notNull(),
    /** The length of `data` as JSON, which bounds a pull page without reading it. */
    byteCount: integer('byte_count').notNull(),
    fileIds: uuid('file_ids').array().notNull(),
    /** json, unlike jsonb, is stored and returned as text, without conversion. */
    data: json('data').$type<SyncRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.homeId, table.id] }),
    index('records_version_index').on(table.homeId, table.version),
    index('records_type_index').on(table.homeId, table.type),
    index('records_with_files_index')
      .on(table.homeId)
      .where(sql`${table.fileIds} <> '{}'`),
  ],
);
