import { isKnownTimeZone, shiftDate, toInstant, toLocalDateTime } from '@/domain/timeZones';

import { BinCalendarError } from './icalendar/BinCalendarError';
import { expandRule } from './icalendar/expandRule';
import { type CalendarEvent, type CalendarTime, readEvents } from './icalendar/readEvents';

export { BinCalendarError };

export const MAX_CALENDAR_BYTES = 2 * 1024 * 1024;
const MAX_CALENDAR_OCCURRENCES = 2000;
const MAX_EXPANSION_STEPS = 100_000;
/** No two time zones differ by more than this many calendar days. */
const TIME_ZONE_MARGIN_DAYS = 2;

export interface BinCollection {
  date: string;
  title: string;
}

export interface BinCalendarOptions {
  timeZone: string;
  /** Inclusive, `YYYY-MM-DD`. */
  startDate: string;
  /** Inclusive, `YYYY-MM-DD`. */
  endDate: string;
}

/** A time in an unknown zone, such as Outlook's "GMT Standard Time", is the council's local time. */
function getLocalDate({ date, time, timeZone }: CalendarTime, homeTimeZone: string): string {
  if (time === null || timeZone === null || timeZone === homeTimeZone || !isKnownTimeZone(timeZone)) return date;
  return toLocalDateTime(toInstant({ date, time }, timeZone), homeTimeZone).date;
}

function listReplacedOccurrences(events: CalendarEvent[], timeZone: string): Set<string> {
  return new Set(
    events.flatMap(({ uid, replacedTime }) => (replacedTime ? [`${getLocalDate(replacedTime, timeZone)} ${uid}`] : [])),
  );
}

/** Lists the collections in an iCalendar file, without duplicates, ordered by date and then by title. */
export function parseBinCalendar(text: string, { timeZone, startDate, endDate }: BinCalendarOptions): BinCollection[] {
  if (text.length > MAX_CALENDAR_BYTES) throw new BinCalendarError('tooLarge');
  const events = readEvents(text);
  const replacedOccurrences = listReplacedOccurrences(events, timeZone);
  const earliestDate = shiftDate(startDate, { days: -TIME_ZONE_MARGIN_DAYS });
  const latestDate = shiftDate(endDate, { days: TIME_ZONE_MARGIN_DAYS });

  let stepCount = 0;
  const onStep = (): void => {
    stepCount += 1;
    if (stepCount > MAX_EXPANSION_STEPS) throw new BinCalendarError('tooManyOccurrences');
  };

  const collections = new Map<string, BinCollection>();
  for (const event of events.filter(({ isCancelled }) => !isCancelled)) {
    const excludedDates = new Set(event.excludedTimes.map((time) => getLocalDate(time, timeZone)));
    const ruleTimes = event.rules.flatMap((rule) => expandRule(event, rule, { timeZone, endDate: latestDate, onStep }));

    for (const time of [...(event.rules.length > 0 ? ruleTimes : [event.start]), ...event.addedTimes]) {
      if (time.date < earliestDate || time.date > latestDate) continue;
      const date = getLocalDate(time, timeZone);
      const isReplaced = !event.replacedTime && replacedOccurrences.has(`${date} ${event.uid}`);
      if (date < startDate || date > endDate || isReplaced || excludedDates.has(date)) continue;
      collections.set(`${date} ${event.title}`, { date, title: event.title });
      if (collections.size > MAX_CALENDAR_OCCURRENCES) throw new BinCalendarError('tooManyOccurrences');
    }
  }
  return [...collections].sort(([left], [right]) => (left < right ? -1 : 1)).map(([, collection]) => collection);
}
