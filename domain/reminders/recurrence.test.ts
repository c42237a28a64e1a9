import { toInstant, toLocalDateTime } from '@/domain/timeZones';

import { createSeriesSchedule } from './recurrence';

function listLocalTimes({ start, repeat, repeatInterval = 1, timeZone = 'Europe/London' }, indexes: number[]) {
  const [date, time] = start.split(' ');
  const seriesStartAt = toInstant({ date, time }, timeZone);
  const schedule = createSeriesSchedule({ seriesStartAt, repeat, repeatInterval }, timeZone);
  return indexes.map((index) => Object.values(toLocalDateTime(schedule.getDueAt(index), timeZone)).join(' '));
}

test('monthly from 31 January gives 28 February, then 31 March', () => {
  expect(listLocalTimes({ start: '2027-01-31 09:00', repeat: 'monthly' }, [1, 2])).toEqual([
    '2027-02-28 09:00',
    '2027-03-31 09:00',
  ]);
});

test('yearly from 29 February 2024 returns to 29 February in 2028', () => {
  expect(listLocalTimes({ start: '2024-02-29 09:00', repeat: 'yearly' }, [1, 4])).toEqual([
    '2025-02-28 09:00',
    '2028-02-29 09:00',
  ]);
});

test('weekly at 07:00 in London stays 07:00 across 28 March 2027', () => {
  const series = { seriesStartAt: '2027-03-21T07:00:00.000Z', repeat: 'weekly', repeatInterval: 1 } as const;
  const schedule = createSeriesSchedule(series, 'Europe/London');
  expect([1, 2].map(schedule.getDueAt)).toEqual(['2027-03-28T06:00:00.000Z', '2027-04-04T06:00:00.000Z']);
});

test('Monday 20:30 in New York stays on Monday', () => {
  const series = { start: '2027-03-08 20:30', repeat: 'weekly', timeZone: 'America/New_York' };
  expect(listLocalTimes(series, [1, 35])).toEqual(['2027-03-15 20:30', '2027-11-08 20:30']);
});

test('a time that a clock change omits affects that occurrence only', () => {
  expect(listLocalTimes({ start: '2027-03-21 01:30', repeat: 'weekly' }, [1, 2])).toEqual([
    expect.stringContaining('2027-03-28'),
    '2027-04-04 01:30',
  ]);
});

test.each([
  ['biweekly', 1, '2027-01-18 07:00'],
  ['weekly', 3, '2027-01-25 07:00'],
  ['monthly', 6, '2027-07-04 07:00'],
  ['yearly', 2, '2029-01-04 07:00'],
])('%s with interval %i gives %s', (repeat, repeatInterval, expected) => {
  expect(listLocalTimes({ start: '2027-01-04 07:00', repeat, repeatInterval }, [1])).toEqual([expected]);
});
