import { shiftDate, toInstant, toLocalDateTime } from '@/domain/timeZones';
import type { Reminder } from '@/types/records';

export type RepeatRule = Pick<Reminder, 'repeat' | 'repeatInterval'>;
export type Series = RepeatRule & Pick<Reminder, 'seriesStartAt'>;

export interface SeriesSchedule {
  getDate: (occurrenceIndex: number) => string;
  getDueAt: (occurrenceIndex: number) => string;
}

const REPEAT_STEPS = {
  none: { weeks: 0, months: 0 },
  weekly: { weeks: 1, months: 0 },
  biweekly: { weeks: 2, months: 0 },
  monthly: { weeks: 0, months: 1 },
  yearly: { weeks: 0, months: 12 },
} as const;

export function isRepeating({ repeat }: Pick<Reminder, 'repeat'>): boolean {
  return repeat !== 'none';
}

export function getOccurrenceDate(rule: RepeatRule, startDate: string, occurrenceIndex: number): string {
  const { weeks, months } = REPEAT_STEPS[rule.repeat];
  const stepCount = occurrenceIndex * rule.repeatInterval;
  return shiftDate(startDate, { weeks: weeks * stepCount, months: months * stepCount });
}

/**
 * Every occurrence is counted from the series start on the home's clock, so that a short month,
 * a clock change or a moved occurrence does not shift the later ones.
 */
export function createSeriesSchedule(series: Series, timeZone: string): SeriesSchedule {
  const start = toLocalDateTime(series.seriesStartAt, timeZone);
  const getDate = (occurrenceIndex: number): string => getOccurrenceDate(series, start.date, occurrenceIndex);
  return {
    getDate,
    getDueAt: (occurrenceIndex) => toInstant({ date: getDate(occurrenceIndex), time: start.time }, timeZone),
  };
}

/** Returns the index of the first later occurrence that falls on or after `date`. */
export function findOccurrenceIndexFrom(
  reminder: Series & Pick<Reminder, 'occurrenceIndex'>,
  date: string,
  timeZone: string,
): number {
  if (!isRepeating(reminder)) throw new Error('A reminder with repeat=none has no later occurrence.');
  const schedule = createSeriesSchedule(reminder, timeZone);
  let occurrenceIndex = reminder.occurrenceIndex + 1;
  while (schedule.getDate(occurrenceIndex) < date) occurrenceIndex += 1;
  return occurrenceIndex;
}
