import { afterAll, describe, expect, it } from 'vitest';

import { parseSchemes } from '../src/modules/schemes/schemeFile.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
afterAll(server.close);

const scheme = {
  id: 'gb-insulation',
  title: 'Insulation grant',
  description: 'Pays for loft insulation.',
  criteria: { countryIn: ['GB'] },
  otherConditions: [],
  sourceUrl: 'https://example.com/grant',
  checkedOn: '2027-01-10',
};

const encodeSchemes = (...schemes: object[]) => Buffer.from(JSON.stringify(schemes));

describe('GET /schemes', () => {
  it('lists the schemes of the data file', async () => {
    const resident = await server.signIn();
    const { body } = await resident.api.get('/schemes').expect(200);
    const countryCodes = new Set(body.flatMap(({ criteria }: typeof scheme) => criteria.countryIn));
    expect(countryCodes).toEqual(new Set(['GB', 'NL', 'IE', 'DE', 'US']));
  });

  it('answers 401 without a token', async () => {
    expect((await server.api.get('/schemes')).status).toBe(401);
  });
});

describe('parseSchemes', () => {
  it('reads a file with a byte order mark', () => {
    const content = Buffer.concat([Buffer.from('\uFEFF'), encodeSchemes(scheme)]);
    expect(parseSchemes(content)).toEqual([{ ...scheme, endsOn: null }]);
  });

  it.each([
    ['maxBuiltYear', { criteria: { countryIn: ['GB'], maxBuiltYear: 1990 } }],
    ['energyLabelIn', { criteria: { countryIn: ['GB'], energyLabelIn: ['D-G'] } }],
    ['sourceUrl', { sourceUrl: 'tel:0123456789' }],
    ['checkedOn', { checkedOn: '10/01/2027' }],
  ])('names an invalid %s', (fieldName, fields) => {
    expect(() => parseSchemes(encodeSchemes({ ...scheme, ...fields }))).toThrow(fieldName);
  });

  it('refuses a repeated id', () => {
    expect(() => parseSchemes(encodeSchemes(scheme, scheme))).toThrow('Every id must be unique');
  });
});
