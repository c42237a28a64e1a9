import { createReadStream } from 'node:fs';
import { Duplex, type Readable } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';

import { type Options, parse } from 'csv-parse';
import { z } from 'zod';

import { shortTextSchema } from '../../http/fields.js';
import type { Address } from './importAddresses.js';

const MAX_LINE_LENGTH = 64 * 1024;
const REQUIRED_COLUMNS = ['lon', 'lat', 'number', 'street'];

const fieldSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) =>
    String(value ?? '')
      .replaceAll(/\s+/g, ' ')
      .trim(),
  )
  .pipe(shortTextSchema);

function defineCoordinate(maxDegrees: number): z.ZodType<number> {
  return fieldSchema
    .transform((text) => (text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'))))
    .pipe(z.number().min(-maxDegrees).max(maxDegrees));
}

/** Sources write 0, 0 for unknown coordinates. */
const addressSchema = z
  .object({
    number: fieldSchema,
    street: fieldSchema.refine((street) => street !== ''),
    city: fieldSchema,
    region: fieldSchema,
    postcode: fieldSchema,
    lat: defineCoordinate(90),
    lon: defineCoordinate(180),
  })
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0);

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.looseObject({}).nullable(),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).nullish(),
});

function readHeader(header: string[]): string[] {
  const columns = header.map((name) => name.trim().toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
  if (missingColumns.length === 0) return columns;
  throw new Error(
    `The first line must be a header, separated by commas, semicolons or tabs; it lacks ${missingColumns.join(', ').toUpperCase()}`,
  );
}

function readFeature(line: string): object {
  const { properties, geometry } = featureSchema.parse(JSON.parse(line));
  return { ...properties, lon: geometry?.coordinates[0], lat: geometry?.coordinates[1] };
}

function openText(filePath: string): Readable {
  const file = createReadStream(filePath);
  const bytes = /\.gz$/i.test(filePath) ? file.compose<Duplex>(createGunzip()) : file;
  return bytes.compose<Duplex>(Duplex.fromWeb(new TextDecoderStream('utf-8', { fatal: true }), { objectMode: true }));
}

const LINE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: MAX_LINE_LENGTH,
  skip_records_with_empty_values: true,
  skip_empty_lines: true,
  trim: true,
} satisfies Options;

/**
 * The file's first comma, semicolon or tab is the header's, whereas a row can contain a decimal comma. A file for Excel
 * can name that delimiter in a line such as "sep=;" above the header.
 */
async function readCsvDialect(filePath: string): Promise<Options> {
  for await (const chunk of openText(filePath)) {
    return { delimiter: /[,;\t]/.exec(chunk)?.[0] ?? ',', from_line: /^sep=[,;\t]/i.test(chunk) ? 2 : 1 };
  }
  return {};
}

async function* readCsvRows(filePath: string): AsyncGenerator<object> {
  const options = { ...LINE_OPTIONS, ...(await readCsvDialect(filePath)), relax_quotes: true };
  yield* openText(filePath).compose<Duplex>(parse({ ...options, columns: readHeader }));
}

async function* readGeoJsonRows(filePath: string): AsyncGenerator<object> {
  // Unlike readline, the parser bounds the length of a line.
  const lines = openText(filePath).compose<Duplex>(
    parse({ ...LINE_OPTIONS, delimiter: '\0', quote: false, info: true }),
  );
  for await (const { record, info } of lines) {
    let row: object;
    try {
      row = readFeature(record[0]);
    } catch (error) {
      throw new Error(`Line ${info.lines} is not a GeoJSON Feature; the file must have one Feature per line`, {
        cause: error,
      });
    }
    yield row;
  }
}

/** Streams an OpenAddresses file in UTF-8. Yields undefined for a row without a street or valid coordinates. */
export async function* readAddressFile(filePath: string): AsyncGenerator<Address | undefined> {
  const extension = /\.(csv|geojsonl?|ndjson)(\.gz)?$/i.exec(filePath)?.[1]?.toLowerCase();
  if (!extension) throw new Error('The file name must end in .csv or .geojson, optionally followed by .gz');
  const readRows = extension === 'csv' ? readCsvRows : readGeoJsonRows;
  for await (const row of readRows(filePath)) yield addressSchema.safeParse(row).data;
}
