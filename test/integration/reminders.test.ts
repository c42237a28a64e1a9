import { completeOccurrence, reopenReminders } from '@/services/reminders/occurrenceActions';
import { buildFields } from '@/test/support/recordFactories';
import { createWeeklyReminder, describeReminders } from '@/test/support/reminderFixtures';

import { setUpTestEnvironment, syncInOrder } from './support/testEnvironment';

const { addDevicePair } = setUpTestEnvironment();

async function shareWeeklyReminder() {
  const { phone, tablet } = await addDevicePair();
  await phone.repositories.home.create(buildFields('home'), { id: phone.database.homeId });
  const { id } = await createWeeklyReminder(phone.database);
  await syncInOrder(phone, tablet);
  return { phone, tablet, ref: { reminderId: id, occurrenceIndex: 0 } };
}

async function expectOnBoth(devices, reminders: string[], eventCount: number) {
  await syncInOrder(...devices, ...devices);
  for (const { database, repositories } of devices) {
    expect(await describeReminders(database)).toEqual(reminders);
    expect(await repositories.event.count()).toBe(eventCount);
  }
}

test('two offline devices that complete the same reminder end with one next instance and one event', async () => {
  const { phone, tablet, ref } = await shareWeeklyReminder();
  await completeOccurrence(phone.database, ref);
  await completeOccurrence(tablet.database, ref);
  await expectOnBoth([phone, tablet], ['01-15 07:00 done', '01-22 07:00 open'], 1);
});

test('Undo removes the next instance and the event on both devices', async () => {
  const { phone, tablet, ref } = await shareWeeklyReminder();
  await completeOccurrence(phone.database, ref);
  await completeOccurrence(tablet.database, ref);
  await syncInOrder(phone, tablet, phone);
  await reopenReminders(phone.database, [ref.reminderId]);
  await expectOnBoth([phone, tablet], ['01-15 07:00 open'], 0);
});

test('a late completion from an offline device does not reopen an instance that was already completed', async () => {
  const { phone, tablet, ref } = await shareWeeklyReminder();
  await completeOccurrence(phone.database, ref);
  await completeOccurrence(phone.database, { ...ref, occurrenceIndex: 1 });
  await phone.sync.syncNow();
  await completeOccurrence(tablet.database, ref);
  await expectOnBoth([tablet, phone], ['01-15 07:00 done', '01-22 07:00 done', '01-29 07:00 open'], 2);
});
