import { getCountry } from 'countries-and-timezones';
import { getCountryDataList } from 'countries-list';

export interface Country {
  code: string;
  name: string;
  currency: string;
}

const DEFAULT_COUNTRY: Country = { code: 'GB', name: 'United Kingdom', currency: 'GBP' };

const NAME_COLLATOR = new Intl.Collator('en');

export const COUNTRIES: Country[] = getCountryDataList()
  .flatMap(({ iso2, name, currency: [currency] }) => (currency ? [{ code: iso2, name, currency }] : []))
  .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));

export const CURRENCIES: string[] = [...new Set(COUNTRIES.map((country) => country.currency))].sort();

/** The United Kingdom when the code is missing or names no country, as a region such as "150" does. */
export function getCountryOrDefault(countryCode: string | null): Country {
  return COUNTRIES.find((country) => country.code === countryCode) ?? DEFAULT_COUNTRY;
}

/** The country's time zones, after any of `extraTimeZones` that it lacks. */
export function listTimeZones(countryCode: string, extraTimeZones: readonly string[]): string[] {
  return [...new Set([...extraTimeZones, ...(getCountry(countryCode)?.timezones ?? [])])];
}
