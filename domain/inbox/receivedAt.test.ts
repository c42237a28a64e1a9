import { formatReceivedAt } from './receivedAt';

const now = new Date(2027, 0, 12, 12, 0);

it.each([
  { receivedAt: new Date(2027, 0, 12, 10, 12), expected: '10:12' },
  { receivedAt: new Date(2027, 0, 11, 23, 59), expected: 'Mon' },
  { receivedAt: new Date(2027, 0, 5, 13, 0), expected: '5 Jan' },
  { receivedAt: new Date(2026, 11, 20, 9, 0), expected: '20 Dec 2026' },
])('formats as $expected', ({ receivedAt, expected }) => {
  expect(formatReceivedAt(receivedAt, now)).toBe(expected);
});
