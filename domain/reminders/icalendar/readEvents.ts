import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import ICAL from 'ical.js';

import { BinCalendarError } from './BinCalendarError';

/** A date or date-time as the file states it. */
export interface CalendarTime {
  date: string;
  /** `HH:mm`, or null for an all-day value. */
  time: string | null;
  /** Null for a floating or all-day value. */
  timeZone: string | null;
}

export interface CalendarRule {
  recurrence: ICAL.Recur;
  until: CalendarTime | null;
}

export interface CalendarEvent {
  uid: string;
  title: string;
  isCancelled: boolean;
  start: CalendarTime;
  rules: CalendarRule[];
  addedTimes: CalendarTime[];
  excludedTimes: CalendarTime[];
  /** The occurrence of the event with the same `uid` that this event replaces. */
  replacedTime: CalendarTime | null;
}

const COMPONENT_LINE = /^(BEGIN|END):/i;
const TEXT_LINE = /^(UID|SUMMARY|DESCRIPTION|STATUS)[;:]/i;
const SCHEDULE_LINE = /^(DTSTART|RRULE|RDATE|EXDATE|RECURRENCE-ID)[;:]/i;
const TIME_VALUE = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?\d\d)?)?(Z)?(?:\/.+)?$/;

/**
 * Keeps the properties that are read, because ical.js rejects a whole file for one bad line.
 * Schedule properties get an `X-` prefix so that ical.js returns their values undecoded:
 * it trusts the VALUE parameter, which providers omit or state wrongly.
 */
function selectLines(text: string): string[] {
  return text
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trim())
    .flatMap((line) => {
      if (SCHEDULE_LINE.test(line)) return [`X-${line.replace(/;VALUE=[A-Z-]+/i, '')}`];
      return COMPONENT_LINE.test(line) || TEXT_LINE.test(line) ? [line] : [];
    });
}

function parseEventComponents(text: string): ICAL.Component[] {
  const lines = selectLines(text);
  if (!lines.some((line) => /^BEGIN:VCALENDAR$/i.test(line))) throw new BinCalendarError('notCalendar');
  try {
    // The outer component makes concatenated calendars one document.
    const root = ICAL.Component.fromString(['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'].join('\r\n'));
    return root.getAllSubcomponents('vcalendar').flatMap((calendar) => calendar.getAllSubcomponents('vevent'));
  } catch (error) {
    throw new BinCalendarError('malformed', String(error));
  }
}

function readText(component: ICAL.Component, name: string): string {
  return String(component.getFirstPropertyValue(name) ?? '')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseTime(value: string, timeZone: string | null, title: string): CalendarTime {
  const [, year, month, day, hour, minute, utcMarker] = TIME_VALUE.exec(value.toUpperCase()) ?? [];
  const date = `${year}-${month}-${day}`;
  const time = hour === undefined ? null : `${hour}:${minute}`;
  if (!year || !isValid(parseISO(`${date}T${time ?? '00:00'}`))) {
    throw new BinCalendarError('invalidDate', `${title} (${value})`);
  }
  if (time === null) return { date, time, timeZone: null };
  return { date, time, timeZone: utcMarker ? 'UTC' : timeZone };
}

function readTimes(component: ICAL.Component, name: string, title: string): CalendarTime[] {
  return component.getAllProperties(`x-${name}`).flatMap((property) =>
    String(property.getFirstValue() ?? '')
      .split(',')
      .map((value) => value.trim())
      .filter(Boolean)
      .map((value) => parseTime(value, property.getFirstParameter('tzid') ?? null, title)),
  );
}

function parseRule(value: string, title: string): CalendarRule {
  const parts = value.split(';').filter((part) => /=./.test(part));
  const until = parts.find((part) => part.startsWith('UNTIL='))?.slice('UNTIL='.length);
  const untilTime = until ? parseTime(until, null, title) : null;
  try {
    const recurrence = ICAL.Recur.fromString(parts.filter((part) => !part.startsWith('UNTIL=')).join(';'));
    return { recurrence, until: untilTime };
  } catch {
    throw new BinCalendarError('unsupportedRule', title);
  }
}

function readRules(component: ICAL.Component, title: string): CalendarRule[] {
  return component
    .getAllProperties('x-rrule')
    .map((property) =>
      String(property.getFirstValue() ?? '')
        .replace(/\s/g, '')
        .toUpperCase(),
    )
    .filter(Boolean)
    .map((value) => parseRule(value, title));
}

function readEvent(component: ICAL.Component): CalendarEvent {
  const title = readText(component, 'summary') || readText(component, 'description');
  const [replacedTime = null] = readTimes(component, 'recurrence-id', title);
  const [start = replacedTime] = readTimes(component, 'dtstart', title);
  if (!start) throw new BinCalendarError('invalidDate', title);
  if (component.getFirstProperty('x-recurrence-id')?.getFirstParameter('range')) {
    throw new BinCalendarError('unsupportedRule', title);
  }
  return {
    uid: readText(component, 'uid'),
    title,
    isCancelled: readText(component, 'status').toUpperCase() === 'CANCELLED',
    start,
    rules: replacedTime ? [] : readRules(component, title),
    addedTimes: readTimes(component, 'rdate', title),
    excludedTimes: readTimes(component, 'exdate', title),
    replacedTime,
  };
}

export function readEvents(text: string): CalendarEvent[] {
  return parseEventComponents(text).map(readEvent);
}
