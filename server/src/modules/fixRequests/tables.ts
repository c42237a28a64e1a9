import { foreignKey, index, pgTable, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { companies } from '../companies/tables.js';
import { records } from '../sync/tables.js';

/** A company can read a request exactly while its grant exists. */
export const fixRequestGrants = pgTable(
  'fix_request_grants',
  {
    /** The only id that the company sees. It is random, so it links the request to no home and no other request. */
    id: uuid('id').primaryKey().defaultRandom(),
    homeId: uuid('home_id').notNull(),
    fixRequestId: uuid('fix_request_id').notNull(),
    companyId: uuid('company_id')
      .notNull()
      .references(() => companies.id),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    foreignKey({
      name: 'fix_request_grants_record_fk',
      columns: [table.homeId, table.fixRequestId],
      foreignColumns: [records.homeId, records.id],
    }).onDelete('cascade'),
    unique().on(table.homeId, table.fixRequestId),
    index('fix_request_grants_company_index').on(table.companyId, table.createdAt),
  ],
);
