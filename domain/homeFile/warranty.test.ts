import { getWarrantyReminderDueAt, getWarrantyStatus } from './warranty';

it.each([
  [null, { kind: 'unknown' }],
  ['2027-03-09', { kind: 'expired' }],
  ['2027-03-10', { kind: 'endingSoon', remainingDayCount: 0 }],
  ['2027-04-09', { kind: 'endingSoon', remainingDayCount: 30 }],
  ['2027-04-10', { kind: 'covered', remainingDayCount: 31 }],
])('gives the status on 10 March 2027 of a warranty that ends on %s', (warrantyEnd, expectedStatus) => {
  expect(getWarrantyStatus(warrantyEnd, '2027-03-10')).toEqual(expectedStatus);
});

it.each([
  ['2028-01-01T12:00:00.000Z', '2028-02-14T09:00:00.000Z'],
  ['2028-02-14T08:59:00.000Z', '2028-02-14T09:00:00.000Z'],
  ['2028-02-14T09:00:00.000Z', '2028-03-01T09:00:00.000Z'],
  ['2028-03-02T12:00:00.000Z', '2028-03-08T09:00:00.000Z'],
  ['2028-03-10T12:00:00.000Z', '2028-03-14T09:00:00.000Z'],
  ['2028-03-14T12:00:00.000Z', '2028-03-15T09:00:00.000Z'],
  ['2028-03-15T12:20:00.000Z', '2028-03-15T13:20:00.000Z'],
  ['2028-03-15T23:30:00.000Z', null],
  ['2028-03-16T08:00:00.000Z', null],
])('at %s, a warranty that ends on 15 March 2028 gets a reminder due at %s', (now, expectedDueAt) => {
  expect(getWarrantyReminderDueAt('2028-03-15', new Date(now), 'Europe/London')).toBe(expectedDueAt);
});
