import { sql } from 'drizzle-orm';
import { customType, doublePrecision, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const towns = pgTable(
  'towns',
  {
    searchKey: text('search_key').notNull(),
    name: text('name').notNull(),
    region: text('region').notNull(),
    countryCode: text('country_code').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
  },
  // The C collation lets the B-tree serve prefix searches whatever the database's locale.
  (table) => [index('towns_search_key_index').on(sql`(${table.searchKey} collate "C")`)],
);

/** Text search covers streets, which are far fewer than addresses; a house number is then a key lookup. */
export const streets = pgTable(
  'streets',
  {
    id: uuid('id').primaryKey(),
    name: text('name').notNull(),
    city: text('city').notNull(),
    region: text('region').notNull(),
    postcode: text('postcode').notNull(),
    countryCode: text('country_code'),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    searchKey: text('search_key').notNull(),
    searchVector: tsvector('search_vector').notNull(),
  },
  (table) => [index('streets_search_index').using('gin', table.searchVector).with({ fastupdate: false })],
);

export const houseNumbers = pgTable(
  'house_numbers',
  {
    streetId: uuid('street_id').notNull(),
    searchKey: text('search_key').notNull(),
    number: text('number').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
  },
  (table) => [primaryKey({ columns: [table.streetId, table.searchKey] })],
);
