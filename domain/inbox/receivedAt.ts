import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** The time today, the weekday within a week, and the date before that. */
export function formatReceivedAt(receivedAt: Date, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, receivedAt);
  if (ageInDays <= 0) return format(receivedAt, 'HH:mm');
  if (ageInDays < 7) return format(receivedAt, 'EEE');
  return format(receivedAt, isSameYear(receivedAt, now) ? 'd MMM' : 'd MMM yyyy');
}
