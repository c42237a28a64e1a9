import { execFileSync } from 'node:child_process';

import { isKnownTimeZone, toInstant, toLocalDateTime } from './timeZones';

/** Calls an export of timeZones.ts in a child process, because Jest cannot change the time zone of its own. */
function callInDeviceTimeZone(deviceTimeZone: string, functionName: string, ...parameters: unknown[]) {
  const script = `JSON.stringify(require('./timeZones').${functionName}(...${JSON.stringify(parameters)}))`;
  const options = { cwd: __dirname, env: { ...process.env, TZ: deviceTimeZone }, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], options));
}

test.each([
  ['Europe/London', '2027-01-10', '00:05', '2027-01-10T00:05:00.000Z'],
  ['Europe/London', '2027-03-28', '00:59', '2027-03-28T00:59:00.000Z'],
  ['Europe/London', '2027-03-28', '02:00', '2027-03-28T01:00:00.000Z'],
  ['Europe/London', '2027-10-31', '02:00', '2027-10-31T02:00:00.000Z'],
  ['America/New_York', '2027-03-14', '03:00', '2027-03-14T07:00:00.000Z'],
  ['Asia/Kathmandu', '2027-06-01', '12:00', '2027-06-01T06:15:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-01', '00:00', '2026-12-31T10:00:00.000Z'],
])('%s %s %s converts to %s and back', (timeZone, date, time, instant) => {
  expect(toInstant({ date, time }, timeZone)).toBe(instant);
  expect(toLocalDateTime(instant, timeZone)).toEqual({ date, time });
});

test.each([
  ['Europe/London', '2027-03-28', '01:30', '02:30'],
  ['America/Havana', '2027-03-14', '00:00', '01:00'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15', '02:45'],
])('a skipped time moves forward: %s %s %s gives %s', (timeZone, date, time, expectedTime) => {
  expect(toLocalDateTime(toInstant({ date, time }, timeZone), timeZone)).toEqual({ date, time: expectedTime });
});

test.each(['UTC', 'America/Los_Angeles', 'Asia/Tokyo'])(
  'a repeated time gives its first occurrence on a device in %s',
  (deviceTimeZone) => {
    const local = { date: '2027-10-31', time: '01:30' };
    expect(callInDeviceTimeZone(deviceTimeZone, 'toInstant', local, 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
  },
);

test("a time in the home's zone is unchanged when the device's zone skips it", () => {
  expect(callInDeviceTimeZone('Europe/London', 'toLocalDateTime', '2027-03-27T16:30:00Z', 'Asia/Tokyo')).toEqual({
    date: '2027-03-28',
    time: '01:30',
  });
});

test.each([
  ['Europe/Amsterdam', true],
  ['UTC', true],
  ['W. Europe Standard Time', false],
])('isKnownTimeZone(%s) is %s', (timeZone, expected) => {
  expect(isKnownTimeZone(timeZone)).toBe(expected);
});
