import type { FilePicker, PickedFile } from '@/adapters/filePicker';
import type { HomeDatabase } from '@/db/homeDatabase';
import { createDerivedId } from '@/domain/ids';
import { type BinGroup, groupCollectionsByBin } from '@/domain/reminders/binGroups';
import { createFirstInstanceFields } from '@/domain/reminders/fields';
import { BinCalendarError, MAX_CALENDAR_BYTES, parseBinCalendar } from '@/domain/reminders/parseBinCalendar';
import { shiftDate, toInstant, toLocalDateTime } from '@/domain/timeZones';
import { t } from '@/i18n';

import { getHomeTimeZone, listOpenInSeries } from './queries';

const IMPORT_YEARS = 2;

export interface BinImportOptions {
  bins: BinGroup[];
  /** `HH:mm`. */
  time: string;
  leadMinutes: number;
}

export interface BinImportResult {
  addedCount: number;
  /** Dates of an earlier import that the calendar no longer lists. */
  removedCount: number;
}

/** Returns the bins that have a collection between today and `IMPORT_YEARS` ahead. */
export async function readBinCalendar(
  filePicker: Pick<FilePicker, 'readBytes'>,
  file: PickedFile,
  { timeZone, now }: { timeZone: string; now: Date },
): Promise<BinGroup[]> {
  if ((file.sizeBytes ?? 0) > MAX_CALENDAR_BYTES) throw new BinCalendarError('tooLarge');
  const text = new TextDecoder().decode(await filePicker.readBytes(file.uri));
  const startDate = toLocalDateTime(now, timeZone).date;
  const endDate = shiftDate(startDate, { years: IMPORT_YEARS });
  return groupCollectionsByBin(parseBinCalendar(text, { timeZone, startDate, endDate }), t('plan.import.unnamedBin'));
}

/** Creates a one-off reminder for each collection. The ids come from the bin and the date, so no import duplicates one. */
export function importBins(
  database: HomeDatabase,
  { bins, time, leadMinutes }: BinImportOptions,
  now = new Date(),
): Promise<BinImportResult> {
  return database.transaction(async (stores) => {
    const repository = stores.repositories.reminder;
    const timeZone = await getHomeTimeZone(stores);
    const today = toLocalDateTime(now, timeZone).date;
    const result = { addedCount: 0, removedCount: 0 };

    for (const { name, dates } of bins) {
      const seriesId = createDerivedId(stores.homeId, `bin:${name}`);
      const previous = await listOpenInSeries(stores, seriesId);
      const input = { title: name, type: 'bin', repeat: 'none', repeatInterval: 1, leadMinutes, roomId: null } as const;
      const imported = await repository.createMany(
        dates.map((date) => ({
          id: createDerivedId(stores.homeId, `bin:${name}:${date}`),
          isDerived: true,
          fields: createFirstInstanceFields({ ...input, dueAt: toInstant({ date, time }, timeZone) }, seriesId),
        })),
      );

      const previousIds = new Set(previous.map(({ id }) => id));
      const importedIds = new Set(imported.map(({ id }) => id));
      // Only the calendar's own period is replaced: next year's file must not remove the rest of this year.
      const firstDate = dates[0] ?? today;
      const lastDate = dates.at(-1) ?? today;
      const outdatedIds = previous
        .filter(({ id, isDerived, dueAt }) => {
          if (!isDerived || importedIds.has(id)) return false;
          const { date } = toLocalDateTime(dueAt, timeZone);
          return date >= today && date >= firstDate && date <= lastDate;
        })
        .map(({ id }) => id);
      await repository.removeMany(outdatedIds, { isDerived: true });

      result.addedCount += imported.filter(({ id, isDerived }) => isDerived && !previousIds.has(id)).length;
      result.removedCount += outdatedIds.length;
    }
    return result;
  });
}

/** Deletes the open collections of one imported bin, in a way that a later import can bring back. */
export function deleteImportedBin(database: HomeDatabase, seriesId: string): Promise<string[]> {
  return database.transaction(async (stores) => {
    const reminders = await listOpenInSeries(stores, seriesId);
    for (const { id, isDerived } of reminders) await stores.repositories.reminder.remove(id, { isDerived });
    return reminders.map(({ id }) => id);
  });
}
