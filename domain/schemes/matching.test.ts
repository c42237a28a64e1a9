import { describeMatch } from './describe';
import { matchSchemes, type Scheme, type SchemeHome } from './matching';

const TODAY = '2027-01-10';
const HOME: SchemeHome = { countryCode: 'GB', buildYear: 1934, energyLabel: 'D', tenure: 'owner' };

function buildScheme(criteria: Partial<Scheme['criteria']>, fields: Partial<Scheme> = {}): Scheme {
  return {
    id: 'grant',
    title: 'Grant',
    description: 'Pays for insulation.',
    criteria: { countryIn: ['GB'], ...criteria },
    otherConditions: [],
    sourceUrl: 'https://example.com/grant',
    checkedOn: TODAY,
    endsOn: null,
    ...fields,
  };
}

function describeMatches(scheme: Scheme, homeFields: Partial<SchemeHome> = {}) {
  const home = { ...HOME, ...homeFields };
  return matchSchemes([scheme], home, TODAY).map((match) => describeMatch(match, home));
}

it('gives every matching criterion as the reason', () => {
  const scheme = buildScheme({ maxBuildYear: 1934, energyLabelIn: ['D', 'E'], tenureIn: ['owner'] });
  expect(describeMatches(scheme)).toEqual(['Matches: built in 1934, energy label D, you own it']);
});

it('gives the country as the reason when it is the only criterion', () => {
  expect(describeMatches(buildScheme({}))).toEqual(['Matches: United Kingdom']);
});

it.each<Partial<Scheme['criteria']>>([
  { countryIn: ['IE'] },
  { maxBuildYear: 1933 },
  { minAgeYears: 94 },
  { energyLabelIn: ['F', 'G'] },
  { tenureIn: ['tenant'] },
])('hides a scheme with the unmet criterion %j', (criteria) => {
  expect(describeMatches(buildScheme(criteria))).toEqual([]);
});

it('asks for a missing build year', () => {
  expect(describeMatches(buildScheme({ maxBuildYear: 2005 }), { buildYear: null })).toEqual([
    'may fit – add build year',
  ]);
});

it('hides a scheme with one unmet criterion although another field is missing', () => {
  expect(describeMatches(buildScheme({ maxBuildYear: 2005, tenureIn: ['tenant'] }), { buildYear: null })).toEqual([]);
});

it("treats a label outside the country's scale as missing", () => {
  expect(describeMatches(buildScheme({ energyLabelIn: ['G'] }), { energyLabel: 'H' })).toEqual([
    'may fit – add energy label',
  ]);
});

it.each([
  ['2027-01-10', 1],
  ['2027-01-09', 0],
])('with endsOn %s, lists %d schemes', (endsOn, expectedCount) => {
  expect(describeMatches(buildScheme({}, { endsOn }))).toHaveLength(expectedCount);
});

it('lists full matches first', () => {
  const schemes = [buildScheme({ maxBuildYear: 2005 }, { id: 'partial' }), buildScheme({}, { id: 'full' })];
  const matches = matchSchemes(schemes, { ...HOME, buildYear: null }, TODAY);
  expect(matches.map(({ scheme }) => scheme.id)).toEqual(['full', 'partial']);
});
