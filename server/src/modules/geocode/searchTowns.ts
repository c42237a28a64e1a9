import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import type { GeocodeResult } from './schemas.js';
import { towns } from './tables.js';
import { splitTokens } from './tokens.js';

const MAX_NAME_WORDS = 6;
const MAX_CANDIDATES = 100;
const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRY_ALIASES: Record<string, string> = { GB: 'UK', US: 'USA' };
/** Towns with these names exist, but without a comma before it the word is part of the street. */
const STREET_WORDS = new Set(['street', 'lane', 'park', 'green', 'hill', 'grove', 'close', 'court', 'place', 'ave']);

type Town = typeof towns.$inferSelect;

/** One way to read the query: `street`, then the town's name, then `qualifiers` such as the region or country. */
interface Reading {
  street: string;
  townKey: string;
  isPrefixAllowed: boolean;
  qualifiers: string[];
}

export interface TownMatch {
  result: GeocodeResult;
  hasStreet: boolean;
}

function isPostcodePart(token: string): boolean {
  return /\d/.test(token);
}

function listReadings(query: string): Reading[] {
  const words = [...query.matchAll(/[^\s,]+/g)];
  return words.flatMap((firstWord, start) => {
    const precedingText = query.slice(0, firstWord.index);
    const street = precedingText.replace(/[\s,]+$/, '').replaceAll(/\s+/g, ' ');
    const startsSegment = start === 0 || /,[\s\d]*$/.test(precedingText);
    if (start > 0 && !/\p{Letter}/u.test(street)) return [];

    const tokensByWord = words.slice(start).map(([word]) => splitTokens(word));
    return tokensByWord
      .slice(0, MAX_NAME_WORDS)
      .map((_tokens, index) => {
        const townKey = tokensByWord
          .slice(0, index + 1)
          .flat()
          .join(' ');
        const followingTokens = tokensByWord.slice(index + 1).flat();
        const isPrefixAllowed = startsSegment && followingTokens.length === 0 && townKey.length > 1;
        return {
          street,
          townKey,
          isPrefixAllowed,
          qualifiers: followingTokens.filter((token) => !isPostcodePart(token)),
        };
      })
      .filter(({ townKey }) => townKey !== '' && (startsSegment || !STREET_WORDS.has(townKey)));
  });
}

function matchesQualifiers(town: Town, qualifiers: string[]): boolean {
  const { region, countryCode } = town;
  const tokens = splitTokens(
    [region, COUNTRY_NAMES.of(countryCode), countryCode, COUNTRY_ALIASES[countryCode]].join(' '),
  );
  return qualifiers.every((qualifier) => tokens.some((token) => token.startsWith(qualifier)));
}

function createMatch(town: Town, { street }: Reading): TownMatch {
  const { name, region, countryCode, lat, lon } = town;
  // A postcode directly before the town, as in "Hauptstraße 5, 10115 Berlin", stays beside it.
  const address = street === '' ? name : `${street}${/,\s*\d+$/.test(street) ? ' ' : ', '}${name}`;
  const label = [address, region === name ? '' : region, COUNTRY_NAMES.of(countryCode)].filter(Boolean).join(', ');
  return { result: { label, lat, lon, countryCode }, hasStreet: street !== '' };
}

/** Finds the towns that `query` names. The text before the town is kept in the label as the street. */
export async function searchTowns(
  database: Queryable,
  query: string,
  countryCode: string | null,
): Promise<TownMatch[]> {
  const readings = listReadings(query);
  const lowerBounds = readings.map(({ townKey }) => townKey);
  const upperBounds = readings.map(({ townKey, isPrefixAllowed }) =>
    isPrefixAllowed ? `${townKey}\u{10FFFF}` : townKey,
  );
  const { rows } = await database.execute<Town & { readingIndex: number }>(sql`
    select reading.index::int - 1 as "readingIndex", town.search_key as "searchKey", town.name, town.region,
      town.country_code as "countryCode", town.lat, town.lon
    from unnest(${sql.param(lowerBounds)}::text[], ${sql.param(upperBounds)}::text[])
      with ordinality as reading(lower_bound, upper_bound, index),
    lateral (
      select *, country_code is not distinct from ${countryCode} as is_preferred, search_key = lower_bound as is_exact
      from ${towns}
      where search_key collate "C" between lower_bound and upper_bound
      order by is_preferred desc, is_exact desc, length(search_key), search_key, country_code, region
      limit ${MAX_CANDIDATES}
    ) town
    order by reading.index, is_exact desc, is_preferred desc, length(search_key), search_key, country_code, region`);

  const matches = rows.flatMap((town) => {
    const reading = readings[town.readingIndex];
    return reading && matchesQualifiers(town, reading.qualifiers) ? [{ town, reading }] : [];
  });
  // The earliest reading wins: "Leeds, England" is not a street in England, Arkansas.
  return matches
    .filter(({ reading }) => reading.street === matches[0]?.reading.street)
    .map(({ town, reading }) => createMatch(town, reading));
}
