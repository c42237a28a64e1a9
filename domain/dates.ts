import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a `YYYY-MM-DD` date with a date-fns pattern, without passing through UTC. */
export function formatCalendarDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}
