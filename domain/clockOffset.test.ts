import { updateClockOffset } from './clockOffset';

const DAY_MS = 86_400_000;

test('a correct clock stays uncorrected when the app was suspended during the request', () => {
  expect(updateClockOffset(0, { requestTimeMs: 1_000, serverTimeMs: 1_050, responseTimeMs: DAY_MS })).toBe(0);
});

test.each([DAY_MS, -DAY_MS])('a clock that is off by %i ms is corrected to within the round trip', (skewMs) => {
  const sample = { requestTimeMs: skewMs + 1_000, serverTimeMs: 1_050, responseTimeMs: skewMs + 1_100 };
  expect(Math.abs(updateClockOffset(0, sample) + skewMs)).toBeLessThanOrEqual(100);
});
