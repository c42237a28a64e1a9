import { listCountryNames } from './areaNames.js';
import { splitTokens } from './tokens.js';

const MAX_READINGS = 3;
/** "12", "12a", "12 a,", "12 bis" or "12-14" as a whole word; not "5th". */
const HOUSE_NUMBER = /(?<=^|[\s,.])\d{1,5}(?:[a-z]|[-/]\w{1,4}| ?(?:bis|ter)| [a-z](?=,|$)(?<!^\d+ .))?(?=$|[\s,])/gi;
/** The letter is a suffix in "5 A Mill Lane", but part of the street in "5 N Main Street". */
const SPACED_HOUSE_NUMBER = /(?<=^|[\s,.])\d{1,5} [a-z](?= )/gi;
const UNIT = /(?<=^|[\s,])(?:(?:flat|apartment|apt|unit|suite)\b\.? ?|#)(?:\d+[a-z]?|[a-z])(?=$|[\s,])/i;
const UNITED_KINGDOM_COUNTRIES = ['England', 'Scotland', 'Wales', 'Northern Ireland'];

/** One way to read the query. `tokens` are its words without the unit, the house number and the country. */
export interface StreetReading {
  unit: string;
  number: string;
  isNumberFirst: boolean;
  tokens: string[];
}

/** The index has no country names, so a comma-separated segment that names `countryCode` is removed. */
function removeCountry(query: string, countryCode: string | null): string {
  if (countryCode === null) return query;
  const names = [...listCountryNames(countryCode), ...(countryCode === 'GB' ? UNITED_KINGDOM_COUNTRIES : [])];
  const keys = names.map((name) => splitTokens(name).join(''));
  const segments = query.split(',');
  return segments.filter((segment, index) => index === 0 || !keys.includes(splitTokens(segment).join(''))).join(',');
}

function isPossiblePostcode([number]: RegExpExecArray): boolean {
  return /^\d{4}/.test(number);
}

/** Returns one reading for each number that could be the house number, the likeliest first. */
export function listStreetReadings(query: string, countryCode: string | null): StreetReading[] {
  const unit = UNIT.exec(query)?.[0] ?? '';
  const text = removeCountry(query, countryCode)
    .replace(UNIT, '')
    .replace(/^[\s,]+/, '')
    .replaceAll(/\s+/g, ' ');
  const readings = [...text.matchAll(HOUSE_NUMBER), ...text.matchAll(SPACED_HOUSE_NUMBER)]
    .sort((first, second) => Number(isPossiblePostcode(first)) - Number(isPossiblePostcode(second)))
    .slice(0, MAX_READINGS)
    .map(({ 0: number, index }) => ({
      unit,
      number,
      isNumberFirst: index === 0,
      tokens: splitTokens(`${text.slice(0, index)} ${text.slice(index + number.length)}`),
    }));
  if (readings.length === 0) readings.push({ unit, number: '', isNumberFirst: false, tokens: splitTokens(text) });
  return readings.filter(({ tokens }) => tokens.length > 0);
}
