import { integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { homes } from '../sync/tables.js';

export const files = pgTable(
  'files',
  {
    homeId: uuid('home_id')
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    storageKey: text('storage_key').notNull(),
    mimeType: text('mime_type').notNull(),
    byteCount: integer('byte_count').notNull(),
    /** Null while a record is known to refer to the file. */
    unreferencedSince: timestamp('unreferenced_since', { withTimezone: true }).defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);

/** The file store has no transactions, so a removal is recorded first and retried until it succeeds. */
export const fileRemovals = pgTable('file_removals', {
  prefix: text('prefix').primaryKey(),
  dueAt: timestamp('due_at', { withTimezone: true }).notNull(),
});
