import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { listAreaTokens, listCountryNames } from './areaNames.js';
import type { GeocodeResult } from './schemas.js';
import { towns } from './tables.js';
import { splitTokens } from './tokens.js';
import { listTownReadings, type TownReading } from './townReadings.js';

const MAX_CANDIDATES = 100;
/** Appended to a key, these give the last key of the range. A space sorts before every other character of a key. */
const UPPER_BOUND_SUFFIXES = { none: '', words: ' \u{10FFFF}', letters: '\u{10FFFF}' };

type Town = typeof towns.$inferSelect;

interface Candidate {
  town: Town;
  reading: TownReading;
}

export interface TownMatch {
  result: GeocodeResult;
  hasStreet: boolean;
}

async function findCandidates(
  database: Queryable,
  readings: TownReading[],
  countryCode: string | null,
): Promise<Candidate[]> {
  const lowerBounds = readings.map(({ townKey }) => townKey);
  const upperBounds = readings.map(({ townKey, continuation }) => townKey + UPPER_BOUND_SUFFIXES[continuation]);
  const { rows } = await database.execute<Town & { readingIndex: number }>(sql`
    select reading.index::int - 1 as "readingIndex", town.search_key as "searchKey", town.name, town.region,
      town.country_code as "countryCode", town.lat, town.lon
    from unnest(${sql.param(lowerBounds)}::text[], ${sql.param(upperBounds)}::text[])
      with ordinality as reading(lower_bound, upper_bound, index),
    lateral (
      select *, country_code is not distinct from ${countryCode} as is_preferred,
        starts_with(search_key || ' ', lower_bound || ' ') as has_whole_words
      from ${towns}
      where search_key collate "C" between lower_bound and upper_bound
      order by is_preferred desc, has_whole_words desc, length(search_key), search_key, country_code, region
      limit ${MAX_CANDIDATES}
    ) town
    order by reading.index, has_whole_words desc, is_preferred desc, length(search_key), search_key, country_code, region`);
  return rows.flatMap((town) => {
    const reading = readings[town.readingIndex];
    return reading ? [{ town, reading }] : [];
  });
}

/** Returns the candidates whose region or country matches every qualifier. Whole words rank above prefixes. */
function filterByQualifiers(candidates: Candidate[]): Candidate[] {
  const exactMatches: Candidate[] = [];
  const prefixMatches: Candidate[] = [];
  for (const candidate of candidates) {
    const { qualifiers } = candidate.reading;
    const tokens = qualifiers.length > 0 ? listAreaTokens(candidate.town.countryCode, candidate.town.region) : [];
    if (qualifiers.every((qualifier) => tokens.includes(qualifier))) exactMatches.push(candidate);
    else if (qualifiers.every((qualifier) => tokens.some((token) => token.startsWith(qualifier))))
      prefixMatches.push(candidate);
  }
  // The earliest reading wins: "Leeds, England" is not a street in England, Arkansas.
  const earliest = candidates.find(
    (candidate) => exactMatches.includes(candidate) || prefixMatches.includes(candidate),
  );
  return [...exactMatches, ...prefixMatches].filter(({ reading }) => reading.street === earliest?.reading.street);
}

/** Returns the towns of `countryCode` in the last segment that names one, whatever follows it. */
function filterByCountry(candidates: Candidate[], countryCode: string | null): Candidate[] {
  const matches = candidates.filter(
    ({ town, reading }) => town.countryCode === countryCode && reading.isWholeSegment && reading.qualifiers.length > 0,
  );
  return matches.filter(({ reading }) => reading === matches.at(-1)?.reading);
}

function createMatch({ town, reading: { street, endsInPostcode } }: Candidate): TownMatch {
  const { name, region, countryCode, lat, lon } = town;
  const address = street === '' ? name : `${street}${endsInPostcode ? ' ' : ', '}${name}`;
  const areaNames = region.split(', ').filter((areaName) => splitTokens(areaName).join() !== splitTokens(name).join());
  const label = [address, ...areaNames, listCountryNames(countryCode)[0]].filter(Boolean).join(', ');
  return { result: { label, lat, lon, countryCode }, hasStreet: street !== '' };
}

/** Finds the towns that `query` names. The text before the town is kept in the label as the street. */
export async function searchTowns(
  database: Queryable,
  query: string,
  countryCode: string | null,
): Promise<TownMatch[]> {
  const candidates = await findCandidates(database, listTownReadings(query), countryCode);
  const matches = filterByQualifiers(candidates);
  // Most counties are not in the index, and "Canterbury, Kent" is not a street in Kent, Ohio.
  const isCountryCertain = matches.some(
    ({ town, reading }) =>
      (town.countryCode === countryCode && town.searchKey === reading.townKey) || reading.qualifiers.length > 0,
  );
  return [...(isCountryCertain ? [] : filterByCountry(candidates, countryCode)), ...matches].map(createMatch);
}
