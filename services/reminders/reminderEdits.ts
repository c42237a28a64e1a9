import type { HomeDatabase, HomeStores } from '@/db/homeDatabase';
import { createFirstInstanceFields, type ReminderInput } from '@/domain/reminders/fields';
import { isRepeating } from '@/domain/reminders/recurrence';
import { toInstant, toLocalDateTime } from '@/domain/timeZones';
import type { Reminder } from '@/types/records';

import { ensureInstance } from './occurrenceActions';
import { getHomeTimeZone, getReminder, listOpenInSeries, listSeries } from './queries';

export function createReminder(stores: HomeStores, input: ReminderInput): Promise<Reminder> {
  return stores.repositories.reminder.create(createFirstInstanceFields(input, stores.createId()));
}

function replaceTime(instant: string, time: string, timeZone: string): string {
  return toInstant({ date: toLocalDateTime(instant, timeZone).date, time }, timeZone);
}

/** Without this, reopening the last instance would repeat the series beside the one that replaced it. */
async function endSeries(stores: HomeStores, seriesId: string): Promise<void> {
  const [lastInstance] = (await listSeries(stores, seriesId)).sort(
    (first, second) => second.occurrenceIndex - first.occurrenceIndex,
  );
  if (lastInstance) await stores.repositories.reminder.update(lastInstance.id, { repeat: 'none' });
}

/**
 * Applies the changes to every open instance of a repeating series. A new date or repeat rule
 * starts a new series at this instance, so that no later id collides with one of the old series.
 */
export function updateReminder(database: HomeDatabase, id: string, changes: Partial<ReminderInput>): Promise<void> {
  return database.transaction(async (stores) => {
    const repository = stores.repositories.reminder;
    const timeZone = await getHomeTimeZone(stores);
    const reminder = await getReminder(stores, id);
    const { dueAt = reminder.dueAt, repeat = reminder.repeat, repeatInterval = reminder.repeatInterval } = changes;
    if (!isRepeating(reminder) && repeat === 'none') {
      await repository.update(id, changes);
      return;
    }

    const openInstances = isRepeating(reminder) ? await listOpenInSeries(stores, reminder.seriesId) : [];
    const otherInstances = openInstances.filter((instance) => instance.id !== id);
    const previous = toLocalDateTime(reminder.dueAt, timeZone);
    const { date, time } = toLocalDateTime(dueAt, timeZone);

    if (date !== previous.date || repeat !== reminder.repeat || repeatInterval !== reminder.repeatInterval) {
      await repository.removeMany(otherInstances.map((instance) => instance.id));
      const firstInstance = await repository.update(id, {
        ...changes,
        seriesId: stores.createId(),
        seriesStartAt: dueAt,
        occurrenceIndex: 0,
      });
      if (isRepeating(reminder)) await endSeries(stores, reminder.seriesId);
      if (firstInstance.status !== 'open' && isRepeating(firstInstance)) await ensureInstance(stores, firstInstance, 1);
      return;
    }

    for (const instance of [reminder, ...otherInstances]) {
      const getTimestamp = (instant: string): string =>
        time === previous.time ? instant : replaceTime(instant, time, timeZone);
      await repository.update(instance.id, {
        ...changes,
        dueAt: getTimestamp(instance.dueAt),
        seriesStartAt: getTimestamp(instance.seriesStartAt),
      });
    }
  });
}

/** Deletes the reminder. Deleting an open repeating one ends its series. Returns the ids for `restoreReminders`. */
export function deleteReminder(database: HomeDatabase, id: string): Promise<string[]> {
  return database.transaction(async (stores) => {
    const reminder = await getReminder(stores, id);
    const endsSeries = isRepeating(reminder) && reminder.status === 'open';
    const ids = endsSeries ? (await listOpenInSeries(stores, reminder.seriesId)).map((instance) => instance.id) : [id];
    await stores.repositories.reminder.removeMany(ids);
    return ids;
  });
}

/** Keeps `isDerived`, so that a later import can still change or restore an imported collection. */
export function restoreReminders(database: HomeDatabase, ids: string[]): Promise<void> {
  return database.transaction(async ({ repositories }) => {
    for (const id of ids) {
      const reminder = await repositories.reminder.get(id, { includeDeleted: true });
      if (reminder?.deletedAt) await repositories.reminder.create(reminder, { id, isDerived: reminder.isDerived });
    }
  });
}
