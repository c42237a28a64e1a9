import { buildRecord } from '@/test/support/recordFactories';

import { getEventRoute, groupEventsByMonth } from './timeline';

it("groups events by the month on the device's calendar", () => {
  const events = [new Date(2027, 0, 31, 23, 59), new Date(2027, 0, 1, 0, 1), new Date(2026, 0, 15)].map((date) =>
    buildRecord('event', { at: date.toISOString() }),
  );
  expect(groupEventsByMonth(events)).toEqual([
    { month: '2027-01', events: events.slice(0, 2) },
    { month: '2026-01', events: events.slice(2) },
  ]);
});

it.each([
  ['scan', '/rooms/id'],
  ['document', '/documents/id'],
  ['reminderDone', '/reminders/id'],
  ['fix', '/fix/id'],
  ['message', '/messages/id'],
  ['renovation', '/renovate/ideas'],
] as const)('opens a %s event at %s', (type, expectedRoute) => {
  expect(getEventRoute({ type, refId: 'id', roomId: null })).toBe(expectedRoute);
});

it('gives no route for an event without a record', () => {
  expect(getEventRoute({ type: 'fix', refId: null, roomId: 'room' })).toBeNull();
});
