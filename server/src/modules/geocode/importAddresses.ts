import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { hashText } from '../../hash.js';
import { houseNumbers, streets } from './tables.js';
import { getHouseNumberKey, joinAdjacentTokens, listSpellings, replaceWithDigraphs, splitTokens } from './tokens.js';

const BATCH_SIZE = 5000;

export interface Address {
  number: string;
  street: string;
  city: string;
  region: string;
  postcode: string;
  lat: number;
  lon: number;
}

export interface ImportProgress {
  rowCount: number;
  addedCount: number;
  skippedCount: number;
}

/** Derived from the content, so that repeated rows and repeated imports meet the same key. */
function getStreetId({ street, city, region, postcode, lat, lon }: Address): string {
  const identity = [street, city, region, postcode, lat.toFixed(1), lon.toFixed(1)];
  return hashText(identity.join('\n').toLowerCase()).slice(0, 32);
}

function buildStreetRow(id: string, address: Address, countryCode: string | null): object {
  const { street, city, region, postcode, lat, lon } = address;
  const text = `${street} ${city} ${region} ${postcode}`;
  const tokens = [
    ...[text, replaceWithDigraphs(text), text.replaceAll(/['’]/g, ' ')].flatMap(splitTokens),
    ...[street, postcode].map(splitTokens).flatMap(joinAdjacentTokens),
  ];
  const lexemes = new Set(tokens.flatMap(listSpellings));
  return {
    id,
    name: street,
    city,
    region,
    postcode,
    country_code: countryCode,
    lat,
    lon,
    search_key: splitTokens(`${street} ${city}`).join(' '),
    search_vector: [...lexemes].join(' '),
  };
}

/** Returns the number of addresses that were new. */
async function insertBatch(database: Queryable, addresses: Address[], countryCode: string | null): Promise<number> {
  const streetRows = new Map<string, object>();
  const houseRows = addresses.flatMap((address) => {
    const { number, lat, lon } = address;
    const streetId = getStreetId(address);
    if (!streetRows.has(streetId)) streetRows.set(streetId, buildStreetRow(streetId, address, countryCode));
    const searchKey = getHouseNumberKey(number);
    return searchKey === '' ? [] : [{ street_id: streetId, search_key: searchKey, number, lat, lon }];
  });
  const { rowCount } = await database.execute(sql`
    with new_streets as (
      insert into ${streets}
      select * from json_populate_recordset(null::${streets}, ${JSON.stringify([...streetRows.values()])})
      on conflict do nothing
    )
    insert into ${houseNumbers}
    select * from json_populate_recordset(null::${houseNumbers}, ${JSON.stringify(houseRows)})
    on conflict do nothing`);
  return rowCount ?? 0;
}

/** Adds `rows` to the index in batches and in constant memory. An undefined row is counted as skipped. */
export async function importAddresses(
  database: Queryable,
  rows: AsyncIterable<Address | undefined> | Iterable<Address>,
  countryCode: string | null,
  reportProgress?: (progress: ImportProgress) => void,
): Promise<ImportProgress> {
  const progress = { rowCount: 0, addedCount: 0, skippedCount: 0 };
  let batch: Address[] = [];
  for await (const row of rows) {
    progress.rowCount += 1;
    if (row) batch.push(row);
    else progress.skippedCount += 1;
    if (progress.rowCount % BATCH_SIZE > 0) continue;
    progress.addedCount += await insertBatch(database, batch, countryCode);
    batch = [];
    reportProgress?.(progress);
  }
  progress.addedCount += await insertBatch(database, batch, countryCode);
  await database.execute(sql`analyze ${streets}, ${houseNumbers}`);
  return progress;
}
