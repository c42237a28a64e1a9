import { shiftDate } from '@/domain/timeZones';
import type { InboxMessage } from '@/types/records';

/** Returns the date in the latest reply that proposes one, unless it has passed. `replies` is newest first. */
export function getProposedDate(replies: readonly Pick<InboxMessage, 'scheduledAt'>[], now: Date): Date | null {
  const scheduledAt = replies.find((reply) => reply.scheduledAt !== null)?.scheduledAt;
  return scheduledAt && new Date(scheduledAt) > now ? new Date(scheduledAt) : null;
}

/** A past date is valid, because a request is closed only after scheduling and the visit may be over by then. */
export function isPlausibleAppointmentDate(date: string, today: string): boolean {
  return date >= shiftDate(today, { years: -1 }) && date <= shiftDate(today, { years: 1 });
}
