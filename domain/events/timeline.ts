import { format } from 'date-fns/format';

import type { HomeEvent } from '@/types/records';

export const EVENT_TYPES = [
  'document',
  'reminderDone',
  'fix',
  'message',
  'renovation',
  'scan',
] as const satisfies HomeEvent['type'][];

export interface TimelineMonth {
  /** `YYYY-MM` in the device's time zone. */
  month: string;
  events: HomeEvent[];
}

/** `events` must be ordered by time. */
export function groupEventsByMonth(events: readonly HomeEvent[]): TimelineMonth[] {
  const months: TimelineMonth[] = [];
  for (const event of events) {
    const month = format(new Date(event.at), 'yyyy-MM');
    const lastMonth = months[months.length - 1];
    if (lastMonth?.month === month) lastMonth.events.push(event);
    else months.push({ month, events: [event] });
  }
  return months;
}

const RECORD_ROUTES = {
  scan: '/rooms',
  document: '/documents',
  reminderDone: '/reminders',
  fix: '/fix',
  message: '/messages',
} as const;

/** Returns the route of the event's record, or null when the event refers to none. */
export function getEventRoute({ type, refId, roomId }: Pick<HomeEvent, 'type' | 'refId' | 'roomId'>): string | null {
  if (type === 'renovation') return '/renovate/ideas';
  const recordId = type === 'scan' ? (refId ?? roomId) : refId;
  return recordId === null ? null : `${RECORD_ROUTES[type]}/${recordId}`;
}
