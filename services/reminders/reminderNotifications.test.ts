import { createFakeNotifications } from '@/dev/adapters/notifications';
import { createLondonHomeDatabase, createWeeklyReminder, NOW } from '@/test/support/reminderFixtures';

import { completeOccurrence } from './occurrenceActions';
import { updateReminder } from './reminderEdits';
import { reconcileNotifications } from './reminderNotifications';

let database;
let notifications;
let reminder;
const reconcile = (options = {}) => reconcileNotifications(database, notifications, { now: NOW, ...options });

beforeEach(async () => {
  database = await createLondonHomeDatabase();
  notifications = createFakeNotifications();
  reminder = await createWeeklyReminder(database, { leadMinutes: 720 });
});
afterEach(() => database.close());

test('the body describes the due time as seen when the notification fires', async () => {
  await reconcile();
  expect(notifications.listScheduled()[0]).toMatchObject({
    title: 'Recycling bin',
    body: 'Tomorrow, 07:00',
    fireAt: new Date('2027-01-14T19:00:00.000Z'),
  });
});

test('an unchanged plan schedules nothing again', async () => {
  await reconcile();
  const schedule = jest.spyOn(notifications, 'schedule');
  await reconcile();
  expect(schedule).not.toHaveBeenCalled();
});

test('an edit replaces the outdated notifications', async () => {
  await reconcile();
  await updateReminder(database, reminder.id, { title: 'Glass' });
  await reconcile();
  expect(new Set(notifications.listScheduled().map(({ title }) => title))).toEqual(new Set(['Glass']));
});

test("completing a later notification's target cancels that notification only", async () => {
  await reconcile();
  const [first, second, third] = notifications.listScheduled();
  await completeOccurrence(database, second.target, NOW);
  await reconcile();
  expect(notifications.listScheduled().slice(0, 2)).toMatchObject([{ fireAt: first.fireAt }, { fireAt: third.fireAt }]);
});

test('nothing is scheduled without permission', async () => {
  notifications.setPermission('denied');
  await reconcile();
  expect(notifications.listScheduled()).toEqual([]);
});

test('a run whose session has ended schedules nothing', async () => {
  const controller = new AbortController();
  const run = reconcile({ signal: controller.signal });
  controller.abort();
  await run;
  expect(notifications.listScheduled()).toEqual([]);
});
