import { add, type Duration, format, parseISO } from 'date-fns';
// @date-fns/tz needs `timeZoneName: 'longOffset'`, which Hermes lacks. This library reads numeric fields only.
import { formatInTimeZone, fromZonedTime, getTimezoneOffset } from 'date-fns-tz';

/** A reading of a calendar and a clock: `YYYY-MM-DD` and `HH:mm`. */
export interface LocalDateTime {
  date: string;
  time: string;
}

const DATE_PATTERN = 'yyyy-MM-dd';

export function toLocalDateTime(instant: Date | string, timeZone: string): LocalDateTime {
  const text = formatInTimeZone(new Date(instant), timeZone, `${DATE_PATTERN} HH:mm`);
  return { date: text.slice(0, 10), time: text.slice(11) };
}

/** Returns the ISO timestamp at which clocks in `timeZone` show the given date and time. */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): string {
  return fromZonedTime(`${date}T${time}:00`, timeZone).toISOString();
}

export function isKnownTimeZone(timeZone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(timeZone));
}

/** Calendar arithmetic on a `YYYY-MM-DD` date. A month that is too short gives its last day. */
export function shiftDate(date: string, duration: Pick<Duration, 'years' | 'months' | 'weeks' | 'days'>): string {
  return format(add(parseISO(date), duration), DATE_PATTERN);
}
