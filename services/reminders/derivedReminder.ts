import type { HomeStores } from '@/db/homeDatabase';
import { createDerivedId } from '@/domain/ids';
import { createFirstInstanceFields, type ReminderInput } from '@/domain/reminders/fields';

import { listOpenInSeries } from './queries';

export interface OneOffReminderInput extends Omit<ReminderInput, 'repeat' | 'repeatInterval'> {
  /** The date that `dueAt` was computed from, if it is not `dueAt` itself. */
  sourceDate?: string;
}

/**
 * Keeps one one-off reminder for `sourceKey`, such as `warranty:<appliance id>`; null removes it.
 * A reminder that the resident has edited, completed or deleted stays so, and a new source date gets a new one.
 * For the same source date, an existing reminder keeps its `dueAt`.
 */
export async function setDerivedReminder(
  stores: HomeStores,
  sourceKey: string,
  input: OneOffReminderInput | null,
): Promise<void> {
  const repository = stores.repositories.reminder;
  const seriesId = createDerivedId(stores.homeId, sourceKey);
  const id = createDerivedId(stores.homeId, `${sourceKey}:${input?.sourceDate ?? input?.dueAt}`);
  const outdated = (await listOpenInSeries(stores, seriesId)).filter((reminder) => reminder.id !== id);
  await repository.removeMany(
    outdated.map((reminder) => reminder.id),
    { isDerived: true },
  );
  if (!input) return;
  const { title, type, leadMinutes, roomId } = input;
  const dueAt = (await repository.get(id))?.dueAt ?? input.dueAt;
  const fields = createFirstInstanceFields(
    { title, type, dueAt, leadMinutes, roomId, repeat: 'none', repeatInterval: 1 },
    seriesId,
  );
  await repository.create(fields, { id, isDerived: true });
}
