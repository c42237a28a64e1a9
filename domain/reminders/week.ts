import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { shiftDate, toLocalDateTime } from '@/domain/timeZones';
import type { Reminder } from '@/types/records';

import {
  compareOccurrences,
  getStartOfDayMs,
  listOverdueOccurrences,
  listProjectedOccurrences,
  type Occurrence,
  toOccurrence,
} from './occurrences';

const DAYS_PER_WEEK = 7;

export interface WeekDay {
  date: string;
  occurrences: Occurrence[];
}

export interface Week {
  startDate: string;
  endDate: string;
  days: WeekDay[];
  /** Listed in the current week only, in place of their own days. */
  overdue: Occurrence[];
}

/** Weeks start on Monday. */
export function getWeekStartDate(date: string): string {
  return shiftDate(date, { days: 1 - getISODay(parseISO(date)) });
}

export function buildWeek(
  reminders: readonly Reminder[],
  { startDate, now, timeZone }: { startDate: string; now: Date; timeZone: string },
): Week {
  const today = toLocalDateTime(now, timeZone).date;
  const endDate = shiftDate(startDate, { days: DAYS_PER_WEEK - 1 });
  const startMs = getStartOfDayMs(startDate, timeZone);
  const endMs = getStartOfDayMs(shiftDate(endDate, { days: 1 }), timeZone);

  const overdue = startDate === getWeekStartDate(today) ? listOverdueOccurrences(reminders, now, timeZone) : [];
  const overdueIds = new Set(overdue.map(({ reminderId }) => reminderId));
  const stored = reminders
    .filter(({ id, dueAt }) => Date.parse(dueAt) >= startMs && Date.parse(dueAt) < endMs && !overdueIds.has(id))
    .map(toOccurrence);
  const projected = listProjectedOccurrences(reminders, {
    timeZone,
    startDate: startDate > today ? startDate : today,
    endDate,
  });

  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex): WeekDay => ({
    date: shiftDate(startDate, { days: dayIndex }),
    occurrences: [],
  }));
  for (const occurrence of [...stored, ...projected].sort(compareOccurrences)) {
    const { date } = toLocalDateTime(occurrence.dueAt, timeZone);
    days.find((day) => day.date === date)?.occurrences.push(occurrence);
  }
  return { startDate, endDate, days, overdue };
}
