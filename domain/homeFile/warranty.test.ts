import { getWarrantyReminderDate, getWarrantyStatus } from './warranty';

it.each([
  [null, { kind: 'unknown' }],
  ['2027-03-09', { kind: 'expired' }],
  ['2027-03-10', { kind: 'endingSoon', remainingDayCount: 0 }],
  ['2027-04-09', { kind: 'endingSoon', remainingDayCount: 30 }],
  ['2027-04-10', { kind: 'covered', remainingDayCount: 31 }],
])('gives the status on 10 March 2027 of a warranty that ends on %s', (warrantyEnd, expectedStatus) => {
  expect(getWarrantyStatus(warrantyEnd, '2027-03-10')).toEqual(expectedStatus);
});

it('dates the reminder 30 days before the end, across a leap day', () => {
  expect(getWarrantyReminderDate('2028-03-15')).toBe('2028-02-14');
});
