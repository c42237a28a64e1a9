import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import type { GeocodeResult } from './schemas.js';
import { listStreetReadings, type StreetReading } from './streetReadings.js';
import { houseNumbers, streets } from './tables.js';
import { getHouseNumberKey, joinAdjacentTokens, splitTokens, toCardinal } from './tokens.js';

const MAX_CANDIDATES = 200;
const MAX_ROWS = 20;

type StreetRow = Pick<
  typeof streets.$inferSelect,
  'name' | 'city' | 'region' | 'postcode' | 'countryCode' | 'lat' | 'lon'
> & {
  number: string | null;
};

/** A house number that the index lacks is kept as typed, on the side of the street where it was typed. */
function formatLabel(row: StreetRow, reading: StreetReading): string {
  const isPartOfStreet =
    splitTokens(row.name).includes(reading.number) ||
    (reading.number.length >= 4 && row.postcode.startsWith(reading.number));
  const number = row.number ?? (isPartOfStreet ? undefined : reading.number);
  const addressParts = reading.isNumberFirst ? [number, row.name] : [row.name, number];
  // A street can span several postcodes, so only an indexed house is certain of its own.
  const postcode = row.number !== null || row.city === '' ? row.postcode : '';
  return [reading.unit, addressParts.filter(Boolean).join(' '), row.city, row.region, postcode]
    .filter(Boolean)
    .join(', ');
}

/**
 * Requires every token, the last as a prefix. A token also matches when joined to a neighbour, so that "LS6 2AB" finds
 * "LS62AB". Tokens hold only letters and digits, so they need no escaping.
 */
function buildTextQuery(tokens: string[]): string {
  const quoteTerms = (terms: string[]): string[] =>
    terms.map((term, index) => (index === terms.length - 1 ? `'${term}':*` : `'${term}'`));
  const pairTerms = quoteTerms(joinAdjacentTokens(tokens));
  const tokenTerms = quoteTerms(tokens);
  return tokens
    .map((token, index) => {
      const terms = [tokenTerms[index], `'${toCardinal(token)}'`, pairTerms[index - 1], pairTerms[index]];
      return `(${[...new Set(terms)].filter(Boolean).join(' | ')})`;
    })
    .join(' & ');
}

async function searchReading(
  database: Queryable,
  reading: StreetReading,
  countryCode: string | null,
): Promise<GeocodeResult[]> {
  const { tokens, number } = reading;
  const textQuery = buildTextQuery(tokens);
  const { rows } = await database.execute<StreetRow>(sql`
    select street.name, street.city, street.region, street.postcode, street.country_code as "countryCode", house.number,
      coalesce(house.lat, street.lat) as lat, coalesce(house.lon, street.lon) as lon
    from (select * from ${streets} where search_vector @@ ${textQuery}::tsquery limit ${MAX_CANDIDATES}) street
    left join ${houseNumbers} house
      on house.street_id = street.id and house.search_key = ${getHouseNumberKey(number)}
    order by starts_with(street.search_key, ${tokens.join(' ')}) desc, house.number is null,
      street.country_code is distinct from ${countryCode}, length(street.name), street.search_key, street.postcode
    limit ${MAX_ROWS}`);

  const rowsByStreet = new Map<string, StreetRow>();
  for (const row of rows) {
    const streetKey = [row.name, row.city || row.postcode, row.region, Math.round(row.lat), Math.round(row.lon)].join(
      '\n',
    );
    if (!rowsByStreet.has(streetKey)) rowsByStreet.set(streetKey, row);
  }
  return [...rowsByStreet.values()].map((row) => ({
    label: formatLabel(row, reading),
    lat: row.lat,
    lon: row.lon,
    countryCode: row.countryCode,
  }));
}

/** Finds the imported streets that contain every word of `query`, for the first reading that has any. */
export async function searchStreets(
  database: Queryable,
  query: string,
  countryCode: string | null,
): Promise<GeocodeResult[]> {
  for (const reading of listStreetReadings(query, countryCode)) {
    const results = await searchReading(database, reading, countryCode);
    if (results.length > 0) return results;
  }
  return [];
}
