import ICAL from 'ical.js';

import { isKnownTimeZone, toInstant } from '@/domain/timeZones';

import { BinCalendarError } from './BinCalendarError';
import type { CalendarEvent, CalendarRule, CalendarTime } from './readEvents';

type RuleParts = ICAL.Recur['parts'];

interface SplitRule {
  generator: ICAL.Recur;
  filter: RuleParts;
  /** Keeps every nth year, for a yearly rule that is generated month by month. */
  yearInterval?: number;
}

/**
 * Separates the parts that only filter dates, which the caller applies between bounded steps. Given such
 * parts, ical.js ignores INTERVAL, overflows short months, or never returns when no date matches.
 */
function splitRule({ freq, interval, wkst, parts }: ICAL.Recur): SplitRule {
  const { BYHOUR, BYMINUTE, BYSECOND, ...dateParts } = parts;
  const createGenerator = (generatingParts: RuleParts, step = { freq, interval }): ICAL.Recur =>
    Object.assign(new ICAL.Recur({ ...step, wkst }), { parts: generatingParts });

  if (freq === 'DAILY') return { generator: createGenerator({}), filter: dateParts };
  if (freq === 'WEEKLY') {
    const { BYDAY, ...filter } = dateParts;
    return { generator: createGenerator(BYDAY ? { BYDAY } : {}), filter };
  }
  const { BYMONTH, ...dayParts } = dateParts;
  if (freq === 'MONTHLY' || !BYMONTH) return { generator: createGenerator(dayParts), filter: { BYMONTH } };
  const generator = createGenerator(dayParts, { freq: 'MONTHLY', interval: 1 });
  return { generator, filter: { BYMONTH }, yearInterval: interval };
}

function matchesFilter(day: ICAL.Time, filter: RuleParts, weekStart: ICAL.Recur['wkst']): boolean {
  const dayFromMonthEnd = day.day - ICAL.Time.daysInMonth(day.month, day.year) - 1;
  return (
    (filter.BYMONTH?.includes(day.month) ?? true) &&
    (filter.BYMONTHDAY?.some((value) => value === day.day || value === dayFromMonthEnd) ?? true) &&
    (filter.BYDAY?.includes(ICAL.Recur.numericDayToIcalDay(day.dayOfWeek())) ?? true) &&
    (filter.BYWEEKNO?.includes(day.weekNumber(weekStart)) ?? true)
  );
}

/** UNTIL names a whole last day, unless both it and the event have a time of day. */
function createUntilCheck(start: CalendarTime, until: CalendarTime, timeZone: string): (date: string) => boolean {
  const startTime = start.time;
  if (startTime === null || until.time === null || until.time === '00:00') return (date) => date > until.date;
  const eventZone = start.timeZone && isKnownTimeZone(start.timeZone) ? start.timeZone : timeZone;
  const untilAt = toInstant({ date: until.date, time: until.time }, until.timeZone ?? eventZone);
  return (date) => toInstant({ date, time: startTime }, eventZone) > untilAt;
}

interface ExpansionOptions {
  timeZone: string;
  /** The last date to generate, in the event's own time zone. */
  endDate: string;
  /** Called for each candidate date, so that the caller can bound the work. */
  onStep: () => void;
}

function iterateRule(start: CalendarTime, rule: CalendarRule, options: ExpansionOptions): CalendarTime[] {
  const { wkst, count } = rule.recurrence;
  const { generator, filter, yearInterval = 1 } = splitRule(rule.recurrence);
  const firstDay = ICAL.Time.fromDateString(start.date);
  const iterator = generator.iterator(firstDay);
  const isAfterUntil = rule.until ? createUntilCheck(start, rule.until, options.timeZone) : () => false;

  const times: CalendarTime[] = [];
  for (let day = iterator.next(); day && times.length < (count || Infinity); day = iterator.next()) {
    options.onStep();
    const date = day.toString();
    if (date > options.endDate || isAfterUntil(date)) break;
    const isInActiveYear = (day.year - firstDay.year) % yearInterval === 0;
    if (isInActiveYear && matchesFilter(day, filter, wkst)) times.push({ ...start, date });
  }
  return times;
}

function isSupported({ freq, parts }: ICAL.Recur): boolean {
  if (freq === 'DAILY' || freq === 'WEEKLY') return !parts.BYSETPOS && !parts.BYYEARDAY;
  if (freq === 'YEARLY') return !parts.BYSETPOS || parts.BYMONTH?.length === 1;
  return freq === 'MONTHLY';
}

export function expandRule(event: CalendarEvent, rule: CalendarRule, options: ExpansionOptions): CalendarTime[] {
  if (!isSupported(rule.recurrence)) throw new BinCalendarError('unsupportedRule', event.title);
  try {
    return iterateRule(event.start, rule, options);
  } catch (error) {
    throw error instanceof BinCalendarError ? error : new BinCalendarError('unsupportedRule', event.title);
  }
}
