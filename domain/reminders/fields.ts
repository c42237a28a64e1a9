import { createDerivedId } from '@/domain/ids';
import type { RecordFields, Reminder } from '@/types/records';

/** The fields that the resident chooses. */
export type ReminderInput = Pick<
  Reminder,
  'title' | 'type' | 'dueAt' | 'repeat' | 'repeatInterval' | 'leadMinutes' | 'roomId'
>;

export function createFirstInstanceFields(input: ReminderInput, seriesId: string): RecordFields<'reminder'> {
  return { ...input, status: 'open', seriesId, seriesStartAt: input.dueAt, occurrenceIndex: 0 };
}

export function createLaterInstanceFields(
  reminder: Reminder,
  occurrenceIndex: number,
  dueAt: string,
): RecordFields<'reminder'> {
  const { id, homeId, updatedAt, deletedAt, isDerived, ...fields } = reminder;
  return { ...fields, status: 'open', occurrenceIndex, dueAt };
}

/** Two devices that complete the same reminder derive the same id for the next one. */
export function getInstanceId({ homeId, seriesId }: Reminder, occurrenceIndex: number): string {
  return createDerivedId(homeId, `reminder:${seriesId}:${occurrenceIndex}`);
}

export function getDoneEventId({ homeId, id }: Reminder): string {
  return createDerivedId(homeId, `reminderDone:${id}`);
}
