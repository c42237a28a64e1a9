import { countDaysBetween } from '@/domain/dates';
import { shiftDate, toInstant, toLocalDateTime } from '@/domain/timeZones';

const ENDING_SOON_DAY_COUNT = 30;
const REMINDER_LEAD_DAY_COUNTS = [ENDING_SOON_DAY_COUNT, 14, 7, 1, 0];
const REMINDER_TIME = '09:00';
const MS_PER_HOUR = 3_600_000;

export type WarrantyStatus =
  { kind: 'unknown' | 'expired' } | { kind: 'covered' | 'endingSoon'; remainingDayCount: number };

/** Both arguments are `YYYY-MM-DD`. The end date is the last day of cover. */
export function getWarrantyStatus(warrantyEnd: string | null, today: string): WarrantyStatus {
  if (warrantyEnd === null) return { kind: 'unknown' };
  const remainingDayCount = countDaysBetween(today, warrantyEnd);
  if (remainingDayCount < 0) return { kind: 'expired' };
  return { kind: remainingDayCount <= ENDING_SOON_DAY_COUNT ? 'endingSoon' : 'covered', remainingDayCount };
}

/**
 * The earliest 09:00 of `REMINDER_LEAD_DAY_COUNTS` that is after `now`, since a past time would never notify.
 * Later on the last day it is an hour after `now`. Null when the warranty ends before that.
 */
export function getWarrantyReminderDueAt(warrantyEnd: string, now: Date, timeZone: string): string | null {
  const dueAt = REMINDER_LEAD_DAY_COUNTS.map((dayCount) =>
    toInstant({ date: shiftDate(warrantyEnd, { days: -dayCount }), time: REMINDER_TIME }, timeZone),
  ).find((candidate) => new Date(candidate) > now);
  if (dueAt) return dueAt;
  const inOneHour = new Date(now.getTime() + MS_PER_HOUR);
  return toLocalDateTime(inOneHour, timeZone).date === warrantyEnd ? inOneHour.toISOString() : null;
}

export function getRemainingFraction(purchaseDate: string, warrantyEnd: string, remainingDayCount: number): number {
  return remainingDayCount / Math.max(1, countDaysBetween(purchaseDate, warrantyEnd));
}
