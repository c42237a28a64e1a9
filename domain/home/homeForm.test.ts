import { getCountryOrDefault } from './countries';
import { homeFormSchema } from './homeForm';

const { buildYear: buildYearSchema } = homeFormSchema.shape;

test.each([
  [' 1932 ', 1932],
  ['', null],
])('the build year "%s" is stored as %s', (text, expected) => {
  expect(buildYearSchema.parse(text)).toBe(expected);
});

test.each(['32', '1930s', '9999'])('the build year "%s" is refused', (text) => {
  expect(buildYearSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['GB', 'GBP'],
  ['NL', 'EUR'],
  ['US', 'USD'],
  ['CH', 'CHF'],
  ['JP', 'JPY'],
])('a home in %s uses %s', (countryCode, expected) => {
  expect(getCountryOrDefault(countryCode).currency).toBe(expected);
});

test('a device region that is not a country gives the default country', () => {
  expect(getCountryOrDefault('150').code).toBe('GB');
});
