import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, describe, expect, it } from 'vitest';

import { importAddresses } from '../src/modules/geocode/importAddresses.js';
import { importTowns } from '../src/modules/geocode/importTowns.js';
import { readAddressFile } from '../src/modules/geocode/readAddressFile.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const directory = await mkdtemp(path.join(tmpdir(), 'lintel-test-addresses-'));
afterAll(() => Promise.all([server.close(), rm(directory, { recursive: true })]));

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';

async function importFile(name: string, content: string | Buffer) {
  await writeFile(path.join(directory, name), content);
  return importAddresses(server.database, readAddressFile(path.join(directory, name)), null);
}

function buildCsv(...rows: string[]) {
  return [HEADER, ...rows, ''].join('\r\n');
}

function buildFeature(street: string) {
  const geometry = { type: 'Point', coordinates: [4.9, 52.37] };
  return JSON.stringify({ type: 'Feature', properties: { number: '7', street, city: 'Amsterdam' }, geometry });
}

async function search(q: string, country?: string) {
  return (await resident.api.get('/geocode').query({ q, country }).expect(200)).body;
}

await importTowns(server.database);
await importFile(
  'streets.csv',
  buildCsv(
    '-1.07,53.96,3,Mill Lane,,York,,,YO31 7TE,,',
    '-1.08,53.97,5A,Mill Lane,,York,,,YO31 7TF,,',
    '11.57,48.13,5,Förmlichstraße,,München,,,80331,,',
    '-73.98,40.75,350,5th Ave,,New York,,NY,10118,,',
    "-6.26,53.35,1,O'Connell Street,,,,,D01,,",
  ),
);
const resident = await server.signIn();

describe('towns', () => {
  it("offers a typed address with the town's coordinates", async () => {
    expect((await search('12 Elm Road, Leeds', 'GB'))[0]).toEqual({
      label: '12 Elm Road, Leeds, England, United Kingdom',
      lat: expect.closeTo(53.8, 1),
      lon: expect.closeTo(-1.55, 1),
      countryCode: 'GB',
    });
  });

  it.each([
    ['leeds', 'Leeds, England, United Kingdom'],
    ['Leeds, England', 'Leeds, England, United Kingdom'],
    ['Leeds, Alabama', 'Leeds, Alabama, United States'],
    ['12 Elm Road Leeds', '12 Elm Road, Leeds, England, United Kingdom'],
    ['12 Elm Road, Edinb', '12 Elm Road, Edinburgh, Scotland, United Kingdom'],
    ['12 Elm Road, Leeds LS6 2AB, UK', '12 Elm Road, Leeds, England, United Kingdom'],
    ['4 London Road, Newcastle upon Tyne', '4 London Road, Newcastle upon Tyne, England, United Kingdom'],
    ['12 Elm Road, Headingley, Leeds', '12 Elm Road, Headingley, Leeds, England, United Kingdom'],
    ['Ringweg 5, 40213 dusseldorf', 'Ringweg 5, 40213 Düsseldorf, North Rhine-Westphalia, Germany'],
  ])('reads %j as %j', async (query, expectedLabel) => {
    expect((await search(query, 'GB'))[0].label).toBe(expectedLabel);
  });

  it('ranks the requested country first', async () => {
    expect((await search('Leeds', 'US'))[0].countryCode).toBe('US');
  });

  it.each(['12 High Street', '12 Elm Road', '', "' & | ! :* \\ %"])('finds nothing for %j', async (query) => {
    expect(await search(query)).toEqual([]);
  });
});

describe('imported streets', () => {
  it("gives an indexed house's own coordinates", async () => {
    expect((await search('5a Mill Lane'))[0]).toMatchObject({ lat: 53.97, lon: -1.08 });
  });

  it.each([
    ['3 mill la', '3 Mill Lane, York, YO31 7TE'],
    ['3 Mill Ln, York', '3 Mill Lane, York, YO31 7TE'],
    ['3 mill lane yo317te', '3 Mill Lane, York, YO31 7TE'],
    ['99 Mill Lane', '99 Mill Lane, York'],
    ['mill lane york', 'Mill Lane, York'],
    ['formlichstr. 5, 80331 munchen', 'Förmlichstraße 5, München, 80331'],
    ['350 5th Avenue, New York', '350 5th Ave, New York, NY, 10118'],
    ['1 o’connell st', "1 O'Connell Street, D01"],
  ])('reads %j as %j', async (query, expectedLabel) => {
    expect((await search(query))[0].label).toBe(expectedLabel);
  });

  it('offers an address once, although its town and other postcodes match too', async () => {
    const results = await search('3 Mill Lane, York');
    expect(results.filter(({ lon }: { lon: number }) => Math.round(lon) === -1)).toHaveLength(1);
  });
});

describe('import', () => {
  it('adds repeated rows once and counts those without coordinates', async () => {
    const row = '1,50,1,Twice Road,,Testville,,,,,';
    const progress = await importFile('twice.csv', buildCsv(row, row, ',,2,Twice Road,,Testville,,,,,'));
    expect(progress).toEqual({ rowCount: 3, addedCount: 1, skippedCount: 1 });
  });

  it('adds nothing when a file is imported again', async () => {
    const content = buildCsv('1,50,1,Again Road,,Testville,,,,,');
    await importFile('again.csv', content);
    expect((await importFile('again.csv', content)).addedCount).toBe(0);
  });

  it('reads a byte order mark, a lower-case header, fewer columns and empty rows', async () => {
    await importFile('short.csv', '\uFEFFlon,lat,number,street\n\n  \n,,,\n1,50,1,"Short, Road"\n');
    expect((await search('1 short road'))[0].label).toBe('1 Short, Road');
  });

  it('reads gzipped GeoJSON', async () => {
    await importFile('features.geojson.gz', gzipSync(`${buildFeature('Proefgracht')}\n${buildFeature('Testkade')}\n`));
    expect((await search('Testkade 7'))[0]).toMatchObject({ label: 'Testkade 7, Amsterdam', lat: 52.37, lon: 4.9 });
  });

  it.each([
    ['semicolons.csv', 'LON;LAT;NUMBER;STREET\n1;50;1;Road', /comma-separated header/],
    ['latin1.csv', Buffer.from(buildCsv('1,50,1,Straße,,,,,,,'), 'latin1'), /utf-8/],
    ['broken.geojson', `${buildFeature('Testkade')}\n{"type":`, /Line 2/],
    ['plain.csv.gz', HEADER, /header check/],
    ['addresses.xlsx', '', /must end in/],
  ])('names what is wrong with %s', async (name, content, expectedMessage) => {
    await expect(importFile(name, content)).rejects.toThrow(expectedMessage);
  });
});
