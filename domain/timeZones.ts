import { add } from 'date-fns/add';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A reading of a calendar and a clock: `YYYY-MM-DD` and `HH:mm`. */
export interface LocalDateTime {
  date: string;
  time: string;
}

type CalendarDuration = Partial<Record<'years' | 'months' | 'weeks' | 'days', number>>;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Formats as `MM/DD/YYYY, HH:mm`. Throws a RangeError for an unknown `timeZone`. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** The result does not depend on the device's time zone. */
export function toLocalDateTime(instant: Date | string, timeZone: string): LocalDateTime {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(new Date(instant)).split(/\D+/);
  // Some Intl implementations format the first hour of a day as 24.
  const time = `${String(Number(hour) % 24).padStart(2, '0')}:${minute}`;
  return { date: `${String(year).padStart(4, '0')}-${month}-${day}`, time };
}

function parseAsUtcMs({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** The UTC offset of `timeZone` at `instantMs`, which is a whole minute. */
function getOffsetMs(instantMs: number, timeZone: string): number {
  return parseAsUtcMs(toLocalDateTime(new Date(instantMs), timeZone)) - instantMs;
}

/**
 * Returns the ISO timestamp at which clocks in `timeZone` show the given date and time. As in RFC 5545, a time that a
 * transition skips or repeats takes the UTC offset from before the transition.
 */
export function toInstant(local: LocalDateTime, timeZone: string): string {
  const localMs = parseAsUtcMs(local);
  const previousOffsetMs = getOffsetMs(localMs - millisecondsInDay, timeZone);
  const currentOffsetMs = getOffsetMs(localMs - previousOffsetMs, timeZone);
  const isAfterTransition =
    currentOffsetMs !== previousOffsetMs && getOffsetMs(localMs - currentOffsetMs, timeZone) === currentOffsetMs;
  return new Date(localMs - (isAfterTransition ? currentOffsetMs : previousOffsetMs)).toISOString();
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Calendar arithmetic on a `YYYY-MM-DD` date. A month that is too short gives its last day. */
export function shiftDate(date: string, duration: CalendarDuration): string {
  return format(add(parseISO(date), duration), 'yyyy-MM-dd');
}
