import type { Queryable } from '../../db/database.js';
import type { GeocodeResult } from './schemas.js';
import { searchStreets } from './searchStreets.js';
import { searchTowns } from './searchTowns.js';

const MAX_RESULTS = 8;
const MAX_LEADING_TOWNS = 4;
const TOWN_RADIUS_DEGREES = 0.25;

function isInTown(street: GeocodeResult, town: GeocodeResult): boolean {
  return Math.hypot(street.lat - town.lat, street.lon - town.lon) < TOWN_RADIUS_DEGREES;
}

/** Towns named alone come first, then imported streets, then the typed street in each other matching town. */
export async function searchAddresses(
  database: Queryable,
  query: string,
  countryCode: string | null,
): Promise<GeocodeResult[]> {
  const [streets, towns] = await Promise.all([
    searchStreets(database, query, countryCode),
    searchTowns(database, query, countryCode),
  ]);
  const namedTowns = towns.filter(({ hasStreet }) => !hasStreet).map(({ result }) => result);
  const typedAddresses = towns
    .filter(({ hasStreet, result }) => hasStreet && !streets.some((street) => isInTown(street, result)))
    .map(({ result }) => result);

  const results = [...namedTowns.slice(0, MAX_LEADING_TOWNS), ...streets, ...namedTowns, ...typedAddresses];
  return results
    .filter((result, index) => results.findIndex(({ label }) => label === result.label) === index)
    .slice(0, MAX_RESULTS);
}
