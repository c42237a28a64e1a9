import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { Company } from './schemas.js';

export const companies = pgTable('companies', {
  id: uuid('id').primaryKey().defaultRandom(),
  name: text('name').notNull(),
  category: text('category').$type<Company['category']>().notNull(),
  /** Null once revoked. The row stays, because residents' messages and requests name the company. */
  apiKeyHash: text('api_key_hash').unique(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});
