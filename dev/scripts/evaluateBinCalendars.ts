/**
 * Compares parseBinCalendar with the expected dates of real calendars.
 * Usage: npm run evaluate:bin-calendars -- <data directory> [start date] [end date]
 * The directory holds .ics files and expected.json: { [fileName]: { timeZone, occurrences: [date, title][] } }.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBinCalendar } from '@/domain/reminders/parseBinCalendar';

type ExpectedCalendars = Record<string, { timeZone: string; occurrences: [string, string][] }>;

const [dataDirectory, startDate = '2026-01-01', endDate = '2027-12-31'] = process.argv.slice(2);
if (!dataDirectory) throw new Error('The first argument must be the data directory.');

const calendars: ExpectedCalendars = JSON.parse(readFileSync(path.join(dataDirectory, 'expected.json'), 'utf8'));

const rows = Object.entries(calendars).map(([fileName, { timeZone, occurrences }]) => {
  const text = readFileSync(path.join(dataDirectory, fileName), 'utf8');
  const startMs = performance.now();
  const collections = parseBinCalendar(text, { timeZone, startDate, endDate });
  const durationMs = Math.round(performance.now() - startMs);
  const actual = new Set(collections.map(({ date, title }) => `${date} ${title}`));
  const expected = new Set(occurrences.map(([date, title]) => `${date} ${title}`));
  const missingCount = [...expected].filter((entry) => !actual.has(entry)).length;
  const extraCount = [...actual].filter((entry) => !expected.has(entry)).length;
  return { fileName, expectedCount: expected.size, missingCount, extraCount, durationMs };
});

const exactCount = rows.filter(({ missingCount, extraCount }) => missingCount + extraCount === 0).length;
console.table(rows);
console.log(`${exactCount} of ${rows.length} calendars give exactly the expected dates.`);
process.exitCode = exactCount === rows.length ? 0 : 1;
