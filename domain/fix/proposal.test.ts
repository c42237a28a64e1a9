import { getProposedDate, isPlausibleAppointmentDate } from './proposal';

const now = new Date('2027-01-12T12:00:00Z');

it('takes the latest proposal, also when a later reply has none', () => {
  const replies = [null, '2027-01-18T09:00:00Z', '2027-01-15T09:00:00Z'].map((scheduledAt) => ({ scheduledAt }));
  expect(getProposedDate(replies, now)).toEqual(new Date('2027-01-18T09:00:00Z'));
});

it('offers no date that has passed', () => {
  expect(getProposedDate([{ scheduledAt: '2027-01-11T09:00:00Z' }], now)).toBeNull();
});

it.each([
  { date: '2027-01-05', expected: true },
  { date: '2028-01-12', expected: true },
  { date: '2028-01-13', expected: false },
  { date: '0027-01-12', expected: false },
])('gives $expected for an appointment on $date', ({ date, expected }) => {
  expect(isPlausibleAppointmentDate(date, '2027-01-12')).toBe(expected);
});
