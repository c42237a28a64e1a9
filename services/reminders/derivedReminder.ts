import type { HomeStores } from '@/db/homeDatabase';
import { createDerivedId } from '@/domain/ids';
import { createFirstInstanceFields, type ReminderInput } from '@/domain/reminders/fields';

import { listOpenInSeries } from './queries';

export type OneOffReminderInput = Omit<ReminderInput, 'repeat' | 'repeatInterval'>;

/**
 * Keeps one one-off reminder for `sourceKey`, such as `warranty:<appliance id>`; null removes it.
 * A reminder that the resident has edited, completed or deleted stays so, and a new `dueAt` gets a new one.
 */
export async function setDerivedReminder(
  stores: HomeStores,
  sourceKey: string,
  input: OneOffReminderInput | null,
): Promise<void> {
  const repository = stores.repositories.reminder;
  const seriesId = createDerivedId(stores.homeId, sourceKey);
  const id = createDerivedId(stores.homeId, `${sourceKey}:${input?.dueAt}`);
  const outdated = (await listOpenInSeries(stores, seriesId)).filter((reminder) => reminder.id !== id);
  await repository.removeMany(
    outdated.map((reminder) => reminder.id),
    { isDerived: true },
  );
  if (!input) return;
  const fields = createFirstInstanceFields({ ...input, repeat: 'none', repeatInterval: 1 }, seriesId);
  await repository.create(fields, { id, isDerived: true });
}
