import type { Reminder } from '@/types/records';

import { listUpcomingOccurrences, type Occurrence } from './occurrences';

/** iOS keeps at most 64 pending notifications and does not say which ones it drops. */
const MAX_SCHEDULED_NOTIFICATIONS = 60;
const MS_PER_MINUTE = 60_000;

export interface NotificationEntry {
  occurrence: Occurrence;
  fireAt: Date;
}

export function getFireAt({ dueAt, leadMinutes }: Pick<Reminder, 'dueAt' | 'leadMinutes'>): Date {
  return new Date(Date.parse(dueAt) - leadMinutes * MS_PER_MINUTE);
}

/** Lists the nearest notifications whose time, `dueAt − leadMinutes`, is still ahead. */
export function buildNotificationSchedule(
  reminders: readonly Reminder[],
  now: Date,
  timeZone: string,
): NotificationEntry[] {
  return listUpcomingOccurrences(reminders, { now, timeZone })
    .map((occurrence) => ({
      occurrence,
      fireAt: getFireAt({ dueAt: occurrence.dueAt, leadMinutes: occurrence.reminder.leadMinutes }),
    }))
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
