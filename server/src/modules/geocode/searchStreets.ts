import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import type { GeocodeResult } from './schemas.js';
import { houseNumbers, streets } from './tables.js';
import { splitTokens } from './tokens.js';

const MAX_CANDIDATES = 200;
const MAX_ROWS = 20;
/** "12", "12a", "12 a," or "12-14" as a whole word; not "5th". */
const HOUSE_NUMBER = /(?<=^|[\s,])\d{1,5}(?:[a-z]|[-/]\w{1,4}| [a-z](?=,|$)(?<!^\d+ .))?(?=$|[\s,])/i;

type StreetRow = Pick<
  typeof streets.$inferSelect,
  'name' | 'city' | 'region' | 'postcode' | 'countryCode' | 'lat' | 'lon'
> & {
  number: string | null;
};

/** A house number that the index lacks is kept as typed, on the side of the street where it was typed. */
function formatLabel(row: StreetRow, typedNumber: RegExpExecArray | null): string {
  const isPartOfStreet = splitTokens(`${row.name} ${row.postcode}`).includes(typedNumber?.[0] ?? '');
  const number = row.number ?? (isPartOfStreet ? undefined : typedNumber?.[0]);
  const addressParts = typedNumber?.index === 0 ? [number, row.name] : [row.name, number];
  // A street can span several postcodes, so only an indexed house is certain of its own.
  const postcode = row.number !== null || row.city === '' ? row.postcode : '';
  return [addressParts.filter(Boolean).join(' '), row.city, row.region, postcode].filter(Boolean).join(', ');
}

/** Finds the imported streets that contain every word of `query`, the last as a prefix. */
export async function searchStreets(
  database: Queryable,
  query: string,
  countryCode: string | null,
): Promise<GeocodeResult[]> {
  const typedNumber = HOUSE_NUMBER.exec(query);
  const tokens = splitTokens(query.replace(HOUSE_NUMBER, ' '));
  if (tokens.length === 0) return [];

  // Tokens hold only letters and digits, so they need no escaping in a tsquery.
  const textQuery = `${tokens.map((token) => `'${token}'`).join(' & ')}:*`;
  const { rows } = await database.execute<StreetRow>(sql`
    select street.name, street.city, street.region, street.postcode, street.country_code as "countryCode", house.number,
      coalesce(house.lat, street.lat) as lat, coalesce(house.lon, street.lon) as lon
    from (select * from ${streets} where search_vector @@ ${textQuery}::tsquery limit ${MAX_CANDIDATES}) street
    left join ${houseNumbers} house
      on house.street_id = street.id and house.search_key = ${splitTokens(typedNumber?.[0] ?? '').join('')}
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
    label: formatLabel(row, typedNumber),
    lat: row.lat,
    lon: row.lon,
    countryCode: row.countryCode,
  }));
}
