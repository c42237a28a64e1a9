import type { BinCollection } from './parseBinCalendar';

export interface BinGroup {
  name: string;
  dates: string[];
}

/** In code points, so that a name stays within the title limit of 200 UTF-16 units. */
const MAX_NAME_LENGTH = 100;
const DATE_IN_TITLE =
  /(?:\s(?:am|on|le|op|den|el|il))?[\s,:(–-]*\b(?:\d{1,2}[./-]\d{1,2}[./-](?:\d{4}|\d{2})|\d{4}-\d{2}-\d{2})\b\)?/gi;

/** Some councils repeat the date in each title, which would make every collection its own bin. */
function getBinName(title: string): string {
  const name = title.replace(DATE_IN_TITLE, ' ').replace(/\s+/g, ' ');
  return [...name.replace(/^[\s,:–-]+|[\s,:–-]+$/g, '')].slice(0, MAX_NAME_LENGTH).join('');
}

/** Groups date-ordered collections by bin, in the order of each bin's first collection. */
export function groupCollectionsByBin(collections: readonly BinCollection[], unnamedBinName: string): BinGroup[] {
  const datesByName = new Map<string, Set<string>>();
  for (const { date, title } of collections) {
    const name = getBinName(title) || unnamedBinName;
    datesByName.set(name, (datesByName.get(name) ?? new Set<string>()).add(date));
  }
  return [...datesByName].map(([name, dates]) => ({ name, dates: [...dates] }));
}
