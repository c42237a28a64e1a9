import ICAL from 'ical.js';

import { isKnownTimeZone, toInstant } from '@/domain/timeZones';

import { BinCalendarError } from './BinCalendarError';
import type { CalendarEvent, CalendarRule, CalendarTime } from './readEvents';

type RuleParts = ICAL.Recur['parts'];

const SUPPORTED_FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];

/**
 * Separates the parts that only filter a daily or weekly rule. ical.js never returns
 * when such a filter matches no date, so the caller applies them between bounded steps.
 */
function splitRuleParts({ freq, parts }: ICAL.Recur): { generating: RuleParts; filtering: RuleParts } {
  const { BYHOUR, BYMINUTE, BYSECOND, ...dateParts } = parts;
  if (freq === 'DAILY') return { generating: {}, filtering: dateParts };
  if (freq !== 'WEEKLY') return { generating: dateParts, filtering: {} };
  const { BYDAY, ...filtering } = dateParts;
  return { generating: BYDAY ? { BYDAY } : {}, filtering };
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
  const { freq, interval, wkst, count } = rule.recurrence;
  const { generating, filtering } = splitRuleParts(rule.recurrence);
  const generator = new ICAL.Recur({ freq, interval, wkst });
  generator.parts = generating;
  const iterator = generator.iterator(ICAL.Time.fromDateString(start.date));
  const isAfterUntil = rule.until ? createUntilCheck(start, rule.until, options.timeZone) : () => false;

  const times: CalendarTime[] = [];
  for (let day = iterator.next(); day && times.length < (count || Infinity); day = iterator.next()) {
    options.onStep();
    const date = day.toString();
    if (date > options.endDate || isAfterUntil(date)) break;
    if (matchesFilter(day, filtering, wkst)) times.push({ ...start, date });
  }
  return times;
}

export function expandRule(event: CalendarEvent, rule: CalendarRule, options: ExpansionOptions): CalendarTime[] {
  const { freq, parts } = rule.recurrence;
  const hasUnsupportedPart = (freq === 'DAILY' || freq === 'WEEKLY') && (parts.BYSETPOS ?? parts.BYYEARDAY);
  if (!SUPPORTED_FREQUENCIES.includes(freq) || hasUnsupportedPart) {
    throw new BinCalendarError('unsupportedRule', event.title);
  }
  try {
    return iterateRule(event.start, rule, options);
  } catch (error) {
    throw error instanceof BinCalendarError ? error : new BinCalendarError('unsupportedRule', event.title);
  }
}
