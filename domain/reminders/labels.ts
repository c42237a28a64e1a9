import { countDaysBetween, formatCalendarDate } from '@/domain/dates';
import { type LocalDateTime, shiftDate, toLocalDateTime } from '@/domain/timeZones';
import { t } from '@/i18n';
import type { Reminder } from '@/types/records';

import type { Occurrence } from './occurrences';
import { isRepeating, type RepeatRule } from './recurrence';
import { getWeekStartDate } from './week';

const LEAD_UNITS = [
  { key: 'weeks', minutes: 7 * 24 * 60 },
  { key: 'days', minutes: 24 * 60 },
  { key: 'hours', minutes: 60 },
] as const;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Appends the year to `pattern` when it is not the current one. */
export function formatNearDate(date: string, today: string, pattern = 'd MMM'): string {
  return formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`);
}

export function getRelativeDayName(date: string, today: string): string | null {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('plan.day.today');
  if (dayCount === 1) return t('plan.day.tomorrow');
  return dayCount === -1 ? t('plan.day.yesterday') : null;
}

/** "tomorrow" or "Friday 15 January". */
export function describeDay(date: string, today: string, pattern = 'EEEE d MMMM'): string {
  return getRelativeDayName(date, today) ?? formatNearDate(date, today, pattern);
}

/** "tomorrow, 07:00" or "Fri 15 Jan, 07:00". */
export function describeDayAndTime({ date, time }: LocalDateTime, today: string): string {
  return `${describeDay(date, today, 'EEE d MMM')}, ${time}`;
}

/** The name is "This week", "Next week" or "Last week", and null for any other week. */
export function describeWeek(startDate: string, today: string): { name: string | null; range: string } {
  const endDate = shiftDate(startDate, { days: 6 });
  const startLabel = formatCalendarDate(startDate, startDate.slice(0, 7) === endDate.slice(0, 7) ? 'd' : 'd MMM');
  const dayCount = countDaysBetween(getWeekStartDate(today), startDate);
  const names: Record<number, string> = {
    [-7]: t('plan.week.last'),
    0: t('plan.week.current'),
    7: t('plan.week.following'),
  };
  return { name: names[dayCount] ?? null, range: `${startLabel}–${formatNearDate(endDate, today)}` };
}

export function describeRepeat({ repeat, repeatInterval }: RepeatRule): string {
  switch (repeat) {
    case 'none':
      return t('plan.repeat.none');
    case 'weekly':
      return t('plan.repeat.weeks', { count: repeatInterval });
    case 'biweekly':
      return t('plan.repeat.weeks', { count: repeatInterval * 2 });
    case 'monthly':
      return t('plan.repeat.months', { count: repeatInterval });
    case 'yearly':
      return t('plan.repeat.years', { count: repeatInterval });
  }
}

export function describeLead(leadMinutes: number): string {
  if (leadMinutes === 0) return t('plan.lead.none');
  const { key, minutes } = LEAD_UNITS.find((unit) => leadMinutes % unit.minutes === 0) ?? {
    key: 'minutes',
    minutes: 1,
  };
  return t(`plan.lead.${key}`, { count: leadMinutes / minutes });
}

/** "Done", or "Skipped · next on 26 Jan", for a reminder that is no longer open. */
export function describeOutcome(
  reminder: Reminder,
  next: Reminder | null | undefined,
  { today, timeZone }: { today: string; timeZone: string },
): string {
  const status = t(reminder.status === 'done' ? 'plan.status.done' : 'plan.status.skipped');
  if (next?.status !== 'open') return status;
  return t('plan.status.withNext', { status, date: formatNearDate(toLocalDateTime(next.dueAt, timeZone).date, today) });
}

/** The second line of a row: "18:00 · Hall · yearly", "Hall · due 3 days ago" or the outcome. */
export function describeOccurrence(
  { reminder, status, dueAt }: Occurrence,
  context: { today: string; timeZone: string; next?: Reminder; roomName?: string },
): string {
  if (status !== 'open') return describeOutcome(reminder, context.next, context);
  const { date, time } = toLocalDateTime(dueAt, context.timeZone);
  const parts =
    date < context.today
      ? [context.roomName, t('plan.status.dueAgo', { count: countDaysBetween(date, context.today) })]
      : [time, context.roomName, isRepeating(reminder) && describeRepeat(reminder)];
  return capitalizeText(parts.filter(Boolean).join(' · '));
}
