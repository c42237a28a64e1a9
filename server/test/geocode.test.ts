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
    '-1.5,53.8,7,Oak Cres,,Leeds,,,LS62AB,,',
    '13.4,52.5,5,Berliner Straße,,Potsdam,,,14467,,',
    '4.9,52.37,12,Kerkstraat,,Amsterdam,,,1017GL,,',
    '4.9,52.38,1-2,Kerkstraat,,Amsterdam,,,1017GL,,',
    "2.33,48.86,12 bis,Avenue de l'Opéra,,Paris,,,75001,,",
    '-73.98,40.75,1200,W 42 ST,,New York,,NY,10036,,',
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

  it.each([
    ['GB', 'Saint Albans', 'St Albans, England, United Kingdom'],
    ['US', 'Ft Worth', 'Fort Worth, Texas, United States'],
    ['DE', 'Duesseldorf', 'Düsseldorf, North Rhine-Westphalia, Germany'],
    ['DE', 'München', 'München, Bavaria, Germany'],
    ['US', 'New York', 'New York City, New York, United States'],
    ['US', '9 Elm St, New York, NY 10118, USA', '9 Elm St, New York City, New York, United States'],
    ['US', '9 Elm St, Austin, TX', '9 Elm St, Austin, Texas, United States'],
    ['US', 'Springfield, MA', 'Springfield, Massachusetts, United States'],
    ['AU', '9 Elm St, Sydney NSW 2000', '9 Elm St, Sydney, New South Wales, Australia'],
    ['GB', '9 Elm Road, Canterbury, Kent', '9 Elm Road, Canterbury, England, United Kingdom'],
    ['GB', '9 Elm Road, Leeds, West Yorkshire, LS6 2AB', '9 Elm Road, Leeds, England, United Kingdom'],
    ['GB', 'Richmond, North Yorkshire', 'Richmond, North Yorkshire, England, United Kingdom'],
    ['ES', 'Calle Mayor 5, 28013 Madrid, España', 'Calle Mayor 5, 28013 Madrid, Spain'],
    ['DE', 'Ringweg 5 40213 Düsseld', 'Ringweg 5 40213 Düsseldorf, North Rhine-Westphalia, Germany'],
    ['DE', '40213 Düsseldorf', '40213 Düsseldorf, North Rhine-Westphalia, Germany'],
    ['NL', 'Damrak 1, Amsterdam 1012 LG', 'Damrak 1, Amsterdam, North Holland, Netherlands'],
  ])('in %s, reads %j as %j', async (country, query, expectedLabel) => {
    expect((await search(query, country))[0].label).toBe(expectedLabel);
  });

  it('ranks the requested country first', async () => {
    expect((await search('Leeds', 'US'))[0].countryCode).toBe('US');
  });

  it.each(['12 High Street', '12 Elm Road', '4 Elm Crescent', '12 rue de Rivoli', '', "' & | ! :* \\ %"])(
    'finds nothing for %j',
    async (query) => {
      expect(await search(query)).toEqual([]);
    },
  );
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
    ['7 Oak Crescent, LS6 2AB', '7 Oak Cres, Leeds, LS62AB'],
    ['Kerkstraat 12, 1017 GL Amsterdam', 'Kerkstraat 12, Amsterdam, 1017GL'],
    ['1017 GL 12', 'Kerkstraat 12, Amsterdam, 1017GL'],
    ['Kerkstraat 1-2', 'Kerkstraat 1-2, Amsterdam, 1017GL'],
    ['5 A Mill Lane', '5A Mill Lane, York, YO31 7TF'],
    ['Flat 2, 3 Mill Lane, York', 'Flat 2, 3 Mill Lane, York, YO31 7TE'],
    ['3 Mill Lane, York, England, UK', '3 Mill Lane, York, YO31 7TE'],
    ['Foermlichstr.5, Muenchen', 'Förmlichstraße 5, München, 80331'],
    ['80331 München, Förmlich Straße 5', 'Förmlichstraße 5, München, 80331'],
    ['Berlinerstr. 5', 'Berliner Straße 5, Potsdam, 14467'],
    ['12bis av Opera', "12 bis Avenue de l'Opéra, Paris, 75001"],
    ['350 Fifth Avenue', '350 5th Ave, New York, NY, 10118'],
    ['1200 West 42nd Street', '1200 W 42 ST, New York, NY, 10036'],
    ['1200 W 42 St', '1200 W 42 ST, New York, NY, 10036'],
  ])('reads %j as %j', async (query, expectedLabel) => {
    expect((await search(query, 'GB'))[0].label).toBe(expectedLabel);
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

  it.each([
    ['Semicolon', '\uFEFFLON;LAT;UNIT;NUMBER;STREET\r\n;;;;\r\n4,9;52,3;;1;Semicolon Straße\r\n'],
    ['Tab', 'LON\tLAT\tUNIT\tNUMBER\tSTREET\n4,9\t52,3\t\t1\tTab Straße\n'],
  ])('reads a %s-separated file with decimal commas', async (name, content) => {
    await importFile(`${name}.csv`, content);
    expect((await search(`${name} Straße 1`))[0]).toMatchObject({ label: `${name} Straße 1`, lat: 52.3, lon: 4.9 });
  });

  it('skips the "sep=" line of a file for Excel', async () => {
    await importFile('excel.csv', '\uFEFFsep=;\r\nLON;LAT;NUMBER;STREET\r\n4,9;52,3;1;Excel Straße\r\n');
    expect((await search('Excel Straße 1'))[0]).toMatchObject({ label: 'Excel Straße 1', lat: 52.3, lon: 4.9 });
  });

  it('skips a row with the coordinates 0, 0', async () => {
    expect((await importFile('zero.csv', buildCsv('0,0,1,Zero Road,,Testville,,,,,'))).skippedCount).toBe(1);
  });

  it('reads gzipped GeoJSON', async () => {
    await importFile('features.geojson.gz', gzipSync(`${buildFeature('Proefgracht')}\n${buildFeature('Testkade')}\n`));
    expect((await search('Testkade 7'))[0]).toMatchObject({ label: 'Testkade 7, Amsterdam', lat: 52.37, lon: 4.9 });
  });

  it.each([
    ['columns.csv', 'X;Y;NUMBER;STREET\n1;50;1;Road', /lacks LON, LAT$/],
    ['latin1.csv', Buffer.from(buildCsv('1,50,1,Straße,,,,,,,'), 'latin1'), /utf-8/],
    ['broken.geojson', `${buildFeature('Testkade')}\n{"type":`, /Line 2/],
    ['plain.csv.gz', HEADER, /header check/],
    ['addresses.xlsx', '', /must end in/],
  ])('names what is wrong with %s', async (name, content, expectedMessage) => {
    await expect(importFile(name, content)).rejects.toThrow(expectedMessage);
  });
});
