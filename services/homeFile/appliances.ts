import type { HomeDatabase, HomeStores } from '@/db/homeDatabase';
import { formatCalendarDate } from '@/domain/dates';
import { getWarrantyReminderDueAt } from '@/domain/homeFile/warranty';
import { shortenText } from '@/domain/shortenText';
import { t } from '@/i18n';
import { type OneOffReminderInput, setDerivedReminder } from '@/services/reminders/derivedReminder';
import type { Appliance, RecordFields } from '@/types/records';

/** Leaves enough of a title's 200 characters for the rest of the reminder's title. */
const MAX_NAME_LENGTH_IN_REMINDER = 80;

type ApplianceFields = RecordFields<'appliance'>;

function getReminderKey(applianceId: string): string {
  return `warranty:${applianceId}`;
}

function createReminderInput(
  { name, roomId, warrantyEnd }: Appliance,
  timeZone: string,
  now: Date,
): OneOffReminderInput | null {
  if (warrantyEnd === null) return null;
  const dueAt = getWarrantyReminderDueAt(warrantyEnd, now, timeZone);
  if (dueAt === null) return null;
  return {
    title: t('homeFile.warranty.reminderTitle', {
      name: shortenText(name, MAX_NAME_LENGTH_IN_REMINDER),
      date: formatCalendarDate(warrantyEnd),
    }),
    type: 'other',
    dueAt,
    sourceDate: warrantyEnd,
    leadMinutes: 0,
    roomId,
  };
}

async function writeWarrantyReminder(stores: HomeStores, appliance: Appliance, now: Date): Promise<void> {
  const home = await stores.repositories.home.get(stores.homeId);
  const input = createReminderInput(appliance, home?.timeZone ?? 'UTC', now);
  await setDerivedReminder(stores, getReminderKey(appliance.id), input);
}

export function addAppliance(database: HomeDatabase, fields: ApplianceFields, now = new Date()): Promise<Appliance> {
  return database.transaction(async (transaction) => {
    const appliance = await transaction.repositories.appliance.create(fields);
    await writeWarrantyReminder(transaction, appliance, now);
    return appliance;
  });
}

export function updateAppliance(
  database: HomeDatabase,
  id: string,
  changedFields: Partial<ApplianceFields>,
  now = new Date(),
): Promise<void> {
  return database.transaction(async (transaction) => {
    await writeWarrantyReminder(transaction, await transaction.repositories.appliance.update(id, changedFields), now);
  });
}

/**
 * Removes the appliances and their warranty reminders as part of the caller's transaction.
 * Documents keep their `applianceId`, so restoring an appliance restores its links.
 */
export async function removeAppliances(transaction: HomeStores, ids: string[]): Promise<void> {
  await transaction.repositories.appliance.removeMany(ids);
  for (const id of ids) await setDerivedReminder(transaction, getReminderKey(id), null);
}

export function deleteAppliance(database: HomeDatabase, id: string): Promise<void> {
  return database.transaction((transaction) => removeAppliances(transaction, [id]));
}

export function restoreAppliance(database: HomeDatabase, id: string, now = new Date()): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.repositories.appliance.restore(id);
    const appliance = await transaction.repositories.appliance.get(id);
    if (appliance) await writeWarrantyReminder(transaction, appliance, now);
  });
}
