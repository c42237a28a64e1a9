import { buildNotificationSchedule } from '@/domain/reminders/notificationSchedule';
import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { addAppliance, deleteAppliance, restoreAppliance, updateAppliance } from './appliances';

const NOW = new Date('2027-01-06T10:00:00.000Z');

async function createDatabaseWithAppliance(warrantyEnd = '2027-07-31') {
  const database = await createTestDatabase();
  await database.repositories.home.create(buildFields('home', { timeZone: 'Europe/London' }), { id: database.homeId });
  const { id } = await addAppliance(database, buildFields('appliance', { warrantyEnd }), NOW);
  return { database, id, reminders: database.repositories.reminder };
}

it("creates a reminder 30 days before the warranty ends, at 09:00 in the home's time zone", async () => {
  const { reminders } = await createDatabaseWithAppliance();
  expect(await reminders.list()).toMatchObject([
    { title: 'Dishwasher warranty ends on 31 Jul 2027', dueAt: '2027-07-01T08:00:00.000Z' },
  ]);
});

it.each(['2027-01-06', '2027-01-07', '2027-01-27', '2027-02-05'])(
  'schedules a notification for a warranty that ends within 30 days, on %s',
  async (warrantyEnd) => {
    const { reminders } = await createDatabaseWithAppliance(warrantyEnd);
    expect(buildNotificationSchedule(await reminders.list(), NOW, 'Europe/London')).toHaveLength(1);
  },
);

it("keeps the reminder's date when the appliance is renamed after that date", async () => {
  const { database, id, reminders } = await createDatabaseWithAppliance();
  await updateAppliance(database, id, { name: 'Washer' }, new Date('2027-07-02T10:00:00.000Z'));
  expect(await reminders.list()).toMatchObject([
    { title: 'Washer warranty ends on 31 Jul 2027', dueAt: '2027-07-01T08:00:00.000Z' },
  ]);
});

it('does not recreate a deleted reminder when the appliance is renamed after its date', async () => {
  const { database, id, reminders } = await createDatabaseWithAppliance();
  await reminders.removeMany((await reminders.list()).map((reminder) => reminder.id));
  await updateAppliance(database, id, { name: 'Washer' }, new Date('2027-07-02T10:00:00.000Z'));
  expect(await reminders.count()).toBe(0);
});

it('creates no reminder for an expired warranty', async () => {
  const { reminders } = await createDatabaseWithAppliance('2027-01-05');
  expect(await reminders.count()).toBe(0);
});

it('moves the reminder with the end of the warranty', async () => {
  const { database, id, reminders } = await createDatabaseWithAppliance();
  await updateAppliance(database, id, { warrantyEnd: '2028-01-31' }, NOW);
  expect(await reminders.list()).toMatchObject([{ dueAt: '2028-01-01T09:00:00.000Z' }]);
});

it('deletes the reminder with the appliance', async () => {
  const { database, id, reminders } = await createDatabaseWithAppliance();
  await deleteAppliance(database, id);
  expect(await reminders.count()).toBe(0);
});

it('restores the reminder with the appliance', async () => {
  const { database, id, reminders } = await createDatabaseWithAppliance();
  await deleteAppliance(database, id);
  await restoreAppliance(database, id, NOW);
  expect(await reminders.count()).toBe(1);
});
