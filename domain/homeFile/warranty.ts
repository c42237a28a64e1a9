import { countDaysBetween } from '@/domain/dates';
import { shiftDate } from '@/domain/timeZones';

export const WARRANTY_REMINDER_LEAD_DAYS = 30;

export type WarrantyStatus =
  { kind: 'unknown' | 'expired' } | { kind: 'covered' | 'endingSoon'; remainingDayCount: number };

/** Both arguments are `YYYY-MM-DD`. The end date is the last day of cover. */
export function getWarrantyStatus(warrantyEnd: string | null, today: string): WarrantyStatus {
  if (warrantyEnd === null) return { kind: 'unknown' };
  const remainingDayCount = countDaysBetween(today, warrantyEnd);
  if (remainingDayCount < 0) return { kind: 'expired' };
  return { kind: remainingDayCount <= WARRANTY_REMINDER_LEAD_DAYS ? 'endingSoon' : 'covered', remainingDayCount };
}

export function getWarrantyReminderDate(warrantyEnd: string): string {
  return shiftDate(warrantyEnd, { days: -WARRANTY_REMINDER_LEAD_DAYS });
}

export function getRemainingFraction(purchaseDate: string, warrantyEnd: string, remainingDayCount: number): number {
  return remainingDayCount / Math.max(1, countDaysBetween(purchaseDate, warrantyEnd));
}
