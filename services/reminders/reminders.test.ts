import {
  createLondonHomeDatabase,
  createWeeklyReminder,
  describeReminders,
  NOW,
} from '@/test/support/reminderFixtures';

import { deleteImportedBin, importBins } from './binImport';
import { setDerivedReminder } from './derivedReminder';
import {
  completeOccurrence,
  moveOccurrence,
  reopenReminders,
  skipOccurrence,
  skipOverdueReminders,
} from './occurrenceActions';
import { deleteReminder, restoreReminders, updateReminder } from './reminderEdits';

let database;
beforeEach(async () => {
  database = await createLondonHomeDatabase();
});
afterEach(() => database.close());

const getRef = (reminder, occurrenceIndex = reminder.occurrenceIndex) => ({ reminderId: reminder.id, occurrenceIndex });
const complete = (reminder, occurrenceIndex?) => completeOccurrence(database, getRef(reminder, occurrenceIndex), NOW);

describe('done and skip', () => {
  test("Friday's reminder done on Wednesday moves to the next Friday", async () => {
    await complete(await createWeeklyReminder(database));
    expect(await describeReminders(database)).toEqual(['01-15 07:00 done', '01-22 07:00 open']);
  });

  test('completing twice makes one next instance and one event', async () => {
    const reminder = await createWeeklyReminder(database);
    await Promise.all([complete(reminder), complete(reminder)]);
    expect(await database.repositories.reminder.count()).toBe(2);
    expect(await database.repositories.event.list()).toMatchObject([{ type: 'reminderDone', refId: reminder.id }]);
  });

  test('Undo removes the next instance and the event', async () => {
    const reminder = await createWeeklyReminder(database);
    await complete(reminder);
    await reopenReminders(database, [reminder.id]);
    expect(await describeReminders(database)).toEqual(['01-15 07:00 open']);
    expect(await database.repositories.event.count()).toBe(0);
  });

  test('Undo keeps a next instance that the resident has moved', async () => {
    const reminder = await createWeeklyReminder(database);
    const { next } = await complete(reminder);
    await moveOccurrence(database, getRef(next), '2027-01-23T07:00:00.000Z');
    await reopenReminders(database, [reminder.id]);
    expect(await describeReminders(database)).toEqual(['01-15 07:00 open', '01-23 07:00 open']);
  });

  test('completing again after Undo and a deletion continues the series', async () => {
    const reminder = await createWeeklyReminder(database);
    await deleteReminder(database, (await complete(reminder)).next.id);
    await reopenReminders(database, [reminder.id]);
    await complete(reminder);
    expect(await describeReminders(database)).toEqual(['01-15 07:00 done', '01-22 07:00 open']);
  });

  test('a one-off reminder gets no next instance', async () => {
    await complete(await createWeeklyReminder(database, { repeat: 'none' }));
    expect(await describeReminders(database)).toEqual(['01-15 07:00 done']);
  });

  test('skipping adds no event', async () => {
    await skipOccurrence(database, getRef(await createWeeklyReminder(database)));
    expect(await describeReminders(database)).toEqual(['01-15 07:00 skipped', '01-22 07:00 open']);
    expect(await database.repositories.event.count()).toBe(0);
  });

  test('a later occurrence that was skipped in advance stays skipped', async () => {
    const reminder = await createWeeklyReminder(database);
    await skipOccurrence(database, getRef(reminder, 1));
    await complete(reminder);
    expect(await describeReminders(database)).toEqual(['01-15 07:00 done', '01-22 07:00 skipped', '01-29 07:00 open']);
  });

  test('skipping ahead continues at the first date from today', async () => {
    const { id } = await createWeeklyReminder(database, { dueAt: '2026-12-04T07:00:00.000Z' });
    await skipOverdueReminders(database, [id], NOW);
    expect(await describeReminders(database)).toEqual(['12-04 07:00 skipped', '01-15 07:00 open']);
  });

  test('a moved occurrence does not shift the next one', async () => {
    const reminder = await createWeeklyReminder(database);
    await moveOccurrence(database, getRef(reminder), '2027-01-16T09:00:00.000Z');
    await complete(reminder);
    expect(await describeReminders(database)).toEqual(['01-16 09:00 done', '01-22 07:00 open']);
  });
});

describe('edits', () => {
  test('a new date restarts the series without touching its completed instances', async () => {
    const { next } = await complete(await createWeeklyReminder(database));
    await updateReminder(database, next.id, { dueAt: '2027-01-19T07:00:00.000Z' });
    await complete(next, 0);
    expect(await describeReminders(database)).toEqual(['01-15 07:00 done', '01-19 07:00 done', '01-26 07:00 open']);
  });

  test('an instance that is reopened after a new date does not continue the former series', async () => {
    const first = await createWeeklyReminder(database);
    const { next } = await complete(first);
    await updateReminder(database, next.id, { dueAt: '2027-01-19T07:00:00.000Z' });
    await reopenReminders(database, [first.id]);
    expect(await database.repositories.reminder.list()).toMatchObject([
      { id: first.id, status: 'open', repeat: 'none' },
      { id: next.id, status: 'open', repeat: 'weekly' },
    ]);
  });

  test('a completed one-off reminder that is made to repeat gets its next instance', async () => {
    const { reminder } = await complete(await createWeeklyReminder(database, { repeat: 'none' }));
    await updateReminder(database, reminder.id, { repeat: 'weekly' });
    expect(await describeReminders(database)).toEqual(['01-15 07:00 done', '01-22 07:00 open']);
  });

  test('a new time keeps a monthly reminder on the 31st', async () => {
    const first = await createWeeklyReminder(database, { dueAt: '2027-01-31T07:00:00.000Z', repeat: 'monthly' });
    const { next } = await complete(first);
    await updateReminder(database, next.id, { dueAt: '2027-02-28T10:00:00.000Z' });
    expect((await complete(next)).next.dueAt).toBe('2027-03-31T09:00:00.000Z');
  });

  test('a new title reaches every open instance', async () => {
    const reminder = await createWeeklyReminder(database);
    await moveOccurrence(database, getRef(reminder, 2), '2027-01-30T07:00:00.000Z');
    await updateReminder(database, reminder.id, { title: 'Glass' });
    expect(await database.repositories.reminder.list()).toMatchObject([{ title: 'Glass' }, { title: 'Glass' }]);
  });

  test('deleting ends the series, and Undo restores it', async () => {
    const reminder = await createWeeklyReminder(database);
    await moveOccurrence(database, getRef(reminder, 2), '2027-01-30T07:00:00.000Z');
    const ids = await deleteReminder(database, reminder.id);
    expect(await describeReminders(database)).toEqual([]);
    await restoreReminders(database, ids);
    expect(await describeReminders(database)).toEqual(['01-15 07:00 open', '01-30 07:00 open']);
  });
});

describe('bin import', () => {
  const importDays = (...days: string[]) => {
    const bins = [{ name: 'Paper', dates: days.map((day) => `2027-${day}`) }];
    return importBins(database, { bins, time: '07:00', leadMinutes: 720 }, NOW);
  };

  test('a collection that Undo restored is still replaced by a later import', async () => {
    await importDays('01-15', '01-22', '01-29');
    const [{ seriesId }] = await database.repositories.reminder.list();
    await restoreReminders(database, await deleteImportedBin(database, seriesId));
    await importDays('01-15', '01-23', '01-29');
    expect(await describeReminders(database)).toEqual(['01-15 07:00 open', '01-23 07:00 open', '01-29 07:00 open']);
  });

  test('importing again makes no duplicates and reopens nothing', async () => {
    await importDays('01-15', '01-29');
    await complete((await database.repositories.reminder.list())[0]);
    expect(await importDays('01-15', '01-29')).toEqual({ addedCount: 0, removedCount: 0 });
    expect(await describeReminders(database)).toEqual(['01-15 07:00 done', '01-29 07:00 open']);
  });

  test('a corrected calendar replaces dates within its own period only', async () => {
    await importDays('01-15', '02-01', '02-08');
    expect(await importDays('02-01', '02-09')).toEqual({ addedCount: 1, removedCount: 1 });
    expect(await describeReminders(database)).toEqual(['01-15 07:00 open', '02-01 07:00 open', '02-09 07:00 open']);
  });

  test('a deleted bin can be imported again', async () => {
    await importDays('01-15', '01-29');
    await deleteImportedBin(database, (await database.repositories.reminder.list())[0].seriesId);
    expect(await importDays('01-15', '01-29')).toMatchObject({ addedCount: 2 });
  });
});

describe('setDerivedReminder', () => {
  const setDay = (day: string | null) => {
    const input = { title: 'Warranty ends', type: 'other', leadMinutes: 0, roomId: null } as const;
    return setDerivedReminder(database, 'warranty:1', day ? { ...input, dueAt: `2027-${day}T09:00:00.000Z` } : null);
  };

  test('a new date replaces the reminder', async () => {
    await setDay('02-01');
    await setDay('03-01');
    expect(await describeReminders(database)).toEqual(['03-01 09:00 open']);
  });

  test('null removes the reminder', async () => {
    await setDay('02-01');
    await setDay(null);
    expect(await describeReminders(database)).toEqual([]);
  });

  test('a reminder that the resident deleted does not return', async () => {
    await setDay('02-01');
    await deleteReminder(database, (await database.repositories.reminder.list())[0].id);
    await setDay('02-01');
    expect(await describeReminders(database)).toEqual([]);
  });
});
