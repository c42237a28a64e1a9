import path from 'node:path';
import { parseArgs } from 'node:util';

import { importAddresses, type ImportProgress } from '../modules/geocode/importAddresses.js';
import { readAddressFile } from '../modules/geocode/readAddressFile.js';
import { countryCodeSchema } from '../modules/geocode/schemas.js';
import { runDatabaseCommand } from './runCommand.js';

const USAGE = 'Usage: npm run import-addresses -- [--country GB] <file.csv | file.geojson>[.gz] ...';
const PROGRESS_INTERVAL_ROWS = 50_000;

function formatProgress({ rowCount, addedCount, skippedCount }: ImportProgress): string {
  return `${rowCount} rows read, ${addedCount} addresses added, ${skippedCount} skipped for lack of a street or coordinates`;
}

await runDatabaseCommand(async (database) => {
  const { values, positionals } = parseArgs({ options: { country: { type: 'string' } }, allowPositionals: true });
  const country = countryCodeSchema.optional().safeParse(values.country);
  if (positionals.length === 0 || !country.success) throw new Error(USAGE);

  for (const fileName of positionals) {
    console.log(`Importing ${fileName}`);
    // npm runs scripts in the package's directory and passes the caller's in INIT_CWD.
    const rows = readAddressFile(path.resolve(process.env.INIT_CWD ?? '.', fileName));
    const total = await importAddresses(database, rows, country.data ?? null, (progress) => {
      if (progress.rowCount % PROGRESS_INTERVAL_ROWS === 0) console.log(formatProgress(progress));
    });
    if (total.rowCount === total.skippedCount) throw new Error(`${fileName} has no row with a street and coordinates`);
    console.log(`Done: ${formatProgress(total)}`);
  }
});
