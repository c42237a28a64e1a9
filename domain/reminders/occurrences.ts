import { shiftDate, toInstant, toLocalDateTime } from '@/domain/timeZones';
import type { Reminder } from '@/types/records';

import { createSeriesSchedule, findOccurrenceIndexFrom, isRepeating } from './recurrence';

/** Reaches the next occurrence of a yearly reminder. */
const PROJECTION_DAYS = 400;

/** Identifies an occurrence by any stored instance of its series and its own index. */
export interface OccurrenceRef {
  reminderId: string;
  occurrenceIndex: number;
}

/** A stored instance, or a later date projected from the open instance before it. */
export interface Occurrence extends OccurrenceRef {
  reminder: Reminder;
  dueAt: string;
  status: Reminder['status'];
  isProjected: boolean;
}

export interface OccurrenceRange {
  timeZone: string;
  /** Inclusive, `YYYY-MM-DD`. */
  startDate: string;
  /** Inclusive, `YYYY-MM-DD`. */
  endDate: string;
}

export function toOccurrence(reminder: Reminder): Occurrence {
  const { id, occurrenceIndex, dueAt, status } = reminder;
  return { reminder, reminderId: id, occurrenceIndex, dueAt, status, isProjected: false };
}

function projectOccurrence(reminder: Reminder, occurrenceIndex: number, dueAt: string): Occurrence {
  return { reminder, reminderId: reminder.id, occurrenceIndex, dueAt, status: 'open', isProjected: true };
}

export function compareOccurrences(left: Occurrence, right: Occurrence): number {
  return (
    Date.parse(left.dueAt) - Date.parse(right.dueAt) ||
    left.reminder.title.localeCompare(right.reminder.title) ||
    left.reminderId.localeCompare(right.reminderId)
  );
}

export function getOccurrenceKey({ reminderId, occurrenceIndex }: OccurrenceRef): string {
  return `${reminderId}:${occurrenceIndex}`;
}

/** Returns the nearest stored instance after `reminder` in its series. */
export function findNextInstance(reminder: Reminder, reminders: readonly Reminder[]): Reminder | undefined {
  return reminders
    .filter((other) => other.seriesId === reminder.seriesId && other.occurrenceIndex > reminder.occurrenceIndex)
    .sort((left, right) => left.occurrenceIndex - right.occurrenceIndex)[0];
}

/** Returns undefined when the reminder or its series was deleted or rescheduled. */
export function findOccurrence(
  { reminderId, occurrenceIndex }: OccurrenceRef,
  reminders: readonly Reminder[],
  timeZone: string,
): Occurrence | undefined {
  const reminder = reminders.find(({ id }) => id === reminderId);
  if (!reminder) return undefined;
  if (reminder.occurrenceIndex === occurrenceIndex || !isRepeating(reminder)) return toOccurrence(reminder);

  const [nearest] = reminders
    .filter((other) => other.seriesId === reminder.seriesId && other.occurrenceIndex <= occurrenceIndex)
    .sort((left, right) => right.occurrenceIndex - left.occurrenceIndex);
  if (nearest?.occurrenceIndex === occurrenceIndex) return toOccurrence(nearest);
  if (nearest?.status !== 'open') return undefined;
  return projectOccurrence(nearest, occurrenceIndex, createSeriesSchedule(nearest, timeZone).getDueAt(occurrenceIndex));
}

/** Lists the dates that follow each open repeating instance, up to the next stored instance of its series. */
export function listProjectedOccurrences(reminders: readonly Reminder[], range: OccurrenceRange): Occurrence[] {
  return reminders
    .filter((reminder) => reminder.status === 'open' && isRepeating(reminder))
    .flatMap((reminder) => {
      const schedule = createSeriesSchedule(reminder, range.timeZone);
      const endIndex = findNextInstance(reminder, reminders)?.occurrenceIndex ?? Infinity;
      const occurrences: Occurrence[] = [];
      let index = findOccurrenceIndexFrom(reminder, range.startDate, range.timeZone);
      for (; index < endIndex && schedule.getDate(index) <= range.endDate; index += 1) {
        occurrences.push(projectOccurrence(reminder, index, schedule.getDueAt(index)));
      }
      return occurrences;
    });
}

export function getStartOfDayMs(date: string, timeZone: string): number {
  return Date.parse(toInstant({ date, time: '00:00' }, timeZone));
}

/** An open reminder is overdue once its day has ended. */
export function listOverdueOccurrences(reminders: readonly Reminder[], now: Date, timeZone: string): Occurrence[] {
  const todayStartMs = getStartOfDayMs(toLocalDateTime(now, timeZone).date, timeZone);
  return reminders
    .filter(({ status, dueAt }) => status === 'open' && Date.parse(dueAt) < todayStartMs)
    .map(toOccurrence)
    .sort(compareOccurrences);
}

/** Lists the open occurrences from today on, soonest first. Repeats are projected `PROJECTION_DAYS` ahead. */
export function listUpcomingOccurrences(
  reminders: readonly Reminder[],
  { now, timeZone }: { now: Date; timeZone: string },
): Occurrence[] {
  const today = toLocalDateTime(now, timeZone).date;
  const todayStartMs = getStartOfDayMs(today, timeZone);
  const endDate = shiftDate(today, { days: PROJECTION_DAYS });
  const stored = reminders.filter(({ status, dueAt }) => status === 'open' && Date.parse(dueAt) >= todayStartMs);
  const projected = listProjectedOccurrences(reminders, { timeZone, startDate: today, endDate });
  return [...stored.map(toOccurrence), ...projected].sort(compareOccurrences);
}
