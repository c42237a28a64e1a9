import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a `YYYY-MM-DD` date with a date-fns pattern, without passing through UTC. */
export function formatCalendarDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** Both arguments are `YYYY-MM-DD`. Negative when `endDate` is the earlier one. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
