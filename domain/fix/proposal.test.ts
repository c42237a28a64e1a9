import { getProposedDate } from './proposal';

const now = new Date('2027-01-12T12:00:00Z');

it('takes the latest proposal, also when a later reply has none', () => {
  const replies = [null, '2027-01-18T09:00:00Z', '2027-01-15T09:00:00Z'].map((scheduledAt) => ({ scheduledAt }));
  expect(getProposedDate(replies, now)).toEqual(new Date('2027-01-18T09:00:00Z'));
});

it('offers no date that has passed', () => {
  expect(getProposedDate([{ scheduledAt: '2027-01-11T09:00:00Z' }], now)).toBeNull();
});
