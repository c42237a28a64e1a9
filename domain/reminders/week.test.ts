import { buildRecord } from '@/test/support/recordFactories';

import { buildNotificationSchedule } from './notificationSchedule';
import { buildWeek, getWeekStartDate } from './week';

const timeZone = 'America/New_York';
/** Tuesday 12 January, 12:00 in New York. */
const now = new Date('2027-01-12T17:00:00.000Z');

function buildReminder(dueAt: string, overrides = {}) {
  const defaults = { repeat: 'none', repeatInterval: 1, status: 'open', occurrenceIndex: 0, leadMinutes: 0 };
  return buildRecord('reminder', { ...defaults, dueAt, seriesStartAt: dueAt, ...overrides });
}

function listDates(reminders, startDate: string) {
  const { days } = buildWeek(reminders, { startDate, now, timeZone });
  return days.flatMap(({ date, occurrences }) => occurrences.map(() => date));
}

describe('buildWeek', () => {
  test('Sunday belongs to the week of the Monday before it', () => {
    expect(getWeekStartDate('2027-01-17')).toBe('2027-01-11');
  });

  test("a reminder is listed on its date in the home's time zone", () => {
    expect(listDates([buildReminder('2027-01-18T01:30:00.000Z')], '2027-01-11')).toEqual(['2027-01-17']);
  });

  test('an open reminder from an earlier day is overdue, and one from earlier today is not', () => {
    const reminders = ['2026-11-01', '2027-01-11', '2027-01-12'].map((date) => buildReminder(`${date}T12:00:00.000Z`));
    const { overdue } = buildWeek(reminders, { startDate: '2027-01-11', now, timeZone });
    expect(overdue.map(({ reminder }) => reminder)).toEqual(reminders.slice(0, 2));
    expect(listDates(reminders, '2027-01-11')).toEqual(['2027-01-12']);
  });

  test('a later week shows the occurrence of a series that was never marked done', () => {
    const reminder = buildReminder('2026-12-04T12:00:00.000Z', { repeat: 'weekly' });
    expect(listDates([reminder], '2027-02-01')).toEqual(['2027-02-05']);
  });

  test('a moved occurrence replaces its projected date', () => {
    const first = buildReminder('2027-01-15T12:00:00.000Z', { repeat: 'weekly' });
    const moved = { ...first, id: 'moved', occurrenceIndex: 1, dueAt: '2027-01-23T12:00:00.000Z' };
    expect(listDates([first, moved], '2027-01-18')).toEqual(['2027-01-23']);
    expect(listDates([first, moved], '2027-01-25')).toEqual(['2027-01-29']);
  });
});

describe('buildNotificationSchedule', () => {
  const listFireTimes = (reminders) =>
    buildNotificationSchedule(reminders, now, timeZone).map(({ fireAt }) => fireAt.toISOString());

  test('a notification fires at dueAt − leadMinutes', () => {
    expect(listFireTimes([buildReminder('2027-01-15T12:00:00.000Z', { leadMinutes: 90 })])).toEqual([
      '2027-01-15T10:30:00.000Z',
    ]);
  });

  test.each([
    ['a fire time in the past', { leadMinutes: 7 * 24 * 60 }],
    ['a done reminder', { status: 'done' }],
    ['a skipped reminder', { status: 'skipped' }],
  ])('%s is not scheduled', (_name, overrides) => {
    expect(listFireTimes([buildReminder('2027-01-15T12:00:00.000Z', overrides)])).toEqual([]);
  });

  test('later occurrences notify although an earlier one was never marked done', () => {
    const reminder = buildReminder('2026-12-04T12:00:00.000Z', { repeat: 'weekly' });
    expect(listFireTimes([reminder]).slice(0, 2)).toEqual(['2027-01-15T12:00:00.000Z', '2027-01-22T12:00:00.000Z']);
  });

  test('only the nearest 60 are scheduled', () => {
    const reminders = [13, 14, 15].map((day) =>
      buildReminder(`2027-01-${day}T12:00:00.000Z`, { repeat: 'weekly', seriesId: `series-${day}` }),
    );
    const fireTimes = listFireTimes(reminders);
    expect(fireTimes).toHaveLength(60);
    expect(fireTimes.at(-1)).toBe('2027-05-28T11:00:00.000Z');
  });
});
