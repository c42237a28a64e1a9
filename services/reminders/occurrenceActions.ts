import type { HomeDatabase, HomeStores } from '@/db/homeDatabase';
import { RecordNotFoundError } from '@/db/repository';
import { createLaterInstanceFields, getDoneEventId, getInstanceId } from '@/domain/reminders/fields';
import {
  findNextInstance,
  findOccurrence,
  listOverdueOccurrences,
  type OccurrenceRef,
} from '@/domain/reminders/occurrences';
import { createSeriesSchedule, findOccurrenceIndexFrom, isRepeating } from '@/domain/reminders/recurrence';
import { toLocalDateTime } from '@/domain/timeZones';
import type { Reminder } from '@/types/records';

import { getHomeTimeZone, getReminder, listSeries } from './queries';

export interface ClosedOccurrence {
  reminder: Reminder;
  /** The open instance that follows it. */
  next: Reminder | null;
}

/** Returns the stored instance with that index, and creates it when there is none. */
export async function ensureInstance(
  stores: HomeStores,
  reminder: Reminder,
  occurrenceIndex: number,
): Promise<Reminder> {
  const id = getInstanceId(reminder, occurrenceIndex);
  const existing = await stores.repositories.reminder.get(id, { includeDeleted: true });
  if (existing && existing.deletedAt === null) return existing;

  const dueAt = createSeriesSchedule(reminder, await getHomeTimeZone(stores)).getDueAt(occurrenceIndex);
  // Only another write by the resident replaces the resident's own tombstone.
  const isDerived = existing?.isDerived ?? true;
  const fields = createLaterInstanceFields(reminder, occurrenceIndex, dueAt);
  return stores.repositories.reminder.create(fields, { id, isDerived });
}

/** A projected occurrence becomes a stored instance when the resident first acts on it. */
async function storeOccurrence(stores: HomeStores, ref: OccurrenceRef): Promise<Reminder> {
  const { seriesId } = await getReminder(stores, ref.reminderId);
  const occurrence = findOccurrence(ref, await listSeries(stores, seriesId), await getHomeTimeZone(stores));
  if (!occurrence) throw new RecordNotFoundError('reminder', `${ref.reminderId}:${ref.occurrenceIndex}`);
  return occurrence.isProjected
    ? ensureInstance(stores, occurrence.reminder, ref.occurrenceIndex)
    : occurrence.reminder;
}

async function closeInstance(
  stores: HomeStores,
  { id, occurrenceIndex }: Reminder,
  status: 'done' | 'skipped',
  nextIndex = occurrenceIndex + 1,
): Promise<ClosedOccurrence> {
  const reminder = await stores.repositories.reminder.update(id, { status });
  const next = isRepeating(reminder) ? await ensureInstance(stores, reminder, nextIndex) : null;
  return { reminder, next: next?.status === 'open' ? next : null };
}

/** Marks the occurrence done, creates the next instance and adds the timeline event. A repeated call does nothing. */
export function completeOccurrence(
  database: HomeDatabase,
  ref: OccurrenceRef,
  now = new Date(),
): Promise<ClosedOccurrence> {
  return database.transaction(async (stores) => {
    const reminder = await storeOccurrence(stores, ref);
    if (reminder.status === 'done') return { reminder, next: null };
    const { id, title, roomId } = reminder;
    await stores.repositories.event.create(
      { type: 'reminderDone', title, roomId, at: now.toISOString(), refId: id },
      { id: getDoneEventId(reminder), isDerived: true },
    );
    return closeInstance(stores, reminder, 'done');
  });
}

export function skipOccurrence(database: HomeDatabase, ref: OccurrenceRef): Promise<ClosedOccurrence> {
  return database.transaction(async (stores) => {
    const reminder = await storeOccurrence(stores, ref);
    return reminder.status === 'open' ? closeInstance(stores, reminder, 'skipped') : { reminder, next: null };
  });
}

/** Skips those of the reminders that are overdue. A repeating one continues at its first date from today. */
export function skipOverdueReminders(
  database: HomeDatabase,
  reminderIds: string[],
  now = new Date(),
): Promise<ClosedOccurrence[]> {
  return database.transaction(async (stores) => {
    const timeZone = await getHomeTimeZone(stores);
    const today = toLocalDateTime(now, timeZone).date;
    const reminders = await stores.repositories.reminder.list({ where: { id: reminderIds } });
    const results: ClosedOccurrence[] = [];
    for (const { reminder } of listOverdueOccurrences(reminders, now, timeZone)) {
      const nextIndex = isRepeating(reminder) ? findOccurrenceIndexFrom(reminder, today, timeZone) : undefined;
      results.push(await closeInstance(stores, reminder, 'skipped', nextIndex));
    }
    return results;
  });
}

/** Changes the date of one occurrence. The rest of its series keeps its dates. */
export function moveOccurrence(database: HomeDatabase, ref: OccurrenceRef, dueAt: string): Promise<Reminder> {
  return database.transaction(async (stores) => {
    const { id } = await storeOccurrence(stores, ref);
    return stores.repositories.reminder.update(id, { dueAt });
  });
}

/** Undoes done or skip: removes the event, and the next instance unless the resident has changed it. */
export function reopenReminders(database: HomeDatabase, reminderIds: string[]): Promise<void> {
  return database.transaction(async (stores) => {
    const { repositories } = stores;
    const reminders = await repositories.reminder.list({ where: { id: reminderIds, status: ['done', 'skipped'] } });
    for (const reminder of reminders) {
      const next = findNextInstance(reminder, await listSeries(stores, reminder.seriesId));
      await repositories.reminder.update(reminder.id, { status: 'open' });
      await repositories.event.remove(getDoneEventId(reminder), { isDerived: true });
      if (next) await repositories.reminder.remove(next.id, { isDerived: true });
    }
  });
}
