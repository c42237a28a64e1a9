import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/types/records';

const IS_LIVE = sql`deleted_at is null`;

/** Every synced record as a JSON document. The other columns are derived from it by `recordRegistry.ts`. */
export const records = sqliteTable(
  'records',
  {
    id: text('id').primaryKey(),
    type: text('type').$type<RecordType>().notNull(),
    roomId: text('room_id'),
    /** The value of the type's `indexedField`. */
    fieldValue: text('field_value'),
    sortKey: text('sort_key').notNull(),
    searchText: text('search_text').notNull(),
    /** A JSON array, or null when the record refers to no file. */
    fileUrls: text('file_urls'),
    deletedAt: text('deleted_at'),
    data: text('data').notNull(),
  },
  (table) => [
    // Includes the filter columns, so that a search reads only the documents that match.
    index('records_by_type').on(table.type, table.sortKey, table.id, table.roomId, table.searchText).where(IS_LIVE),
    index('records_by_room')
      .on(table.type, table.roomId, table.sortKey, table.id)
      .where(sql`${IS_LIVE} and room_id is not null`),
    index('records_by_field')
      .on(table.type, table.fieldValue, table.sortKey, table.id)
      .where(sql`${IS_LIVE} and field_value is not null`),
    index('records_with_files')
      .on(table.deletedAt, table.fileUrls)
      .where(sql`file_urls is not null`),
  ],
);

/** One entry per record whose local version the server has not acknowledged. */
export const outbox = sqliteTable('outbox', {
  /** Renewed by every write, so that an acknowledgement clears only the version that was sent. */
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  recordId: text('record_id').notNull().unique(),
  /** The server's last known version, which replaces the local one when the resident discards it. */
  serverData: text('server_data'),
  rejectionCode: text('rejection_code'),
});

/** The files that are stored on this device. */
export const files = sqliteTable('files', {
  fileUrl: text('file_url').primaryKey(),
  fileName: text('file_name').notNull(),
  mimeType: text('mime_type').notNull(),
  sizeBytes: integer('size_bytes').notNull(),
  storedAt: text('stored_at').notNull(),
  isUploaded: integer('is_uploaded', { mode: 'boolean' }).notNull(),
  /** Why the server refused the upload. */
  failureCode: text('failure_code'),
});

export const keyValues = sqliteTable('key_values', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
