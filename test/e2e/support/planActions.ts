import type { Page } from '@playwright/test';

import { pressButton, triggerSync } from './actions';

export const CALENDAR = [
  'BEGIN:VCALENDAR',
  ...['Paper', 'Glass'].flatMap((name) => [
    'BEGIN:VEVENT',
    `SUMMARY:${name}`,
    'DTSTART;VALUE=DATE:20270114',
    'RRULE:FREQ=WEEKLY;COUNT=3',
    'END:VEVENT',
  ]),
  'END:VCALENDAR',
].join('\r\n');

/** The clock starts on Tuesday 12 January 2027 and keeps running. */
export function setClockToTuesday(page: Page) {
  return page.clock.setSystemTime(new Date('2027-01-12T12:00:00Z'));
}

export async function chooseCalendar(page: Page, text: string) {
  await page.getByRole('button', { name: 'Import bin calendar' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name: 'bins.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
}

export async function denyNotifications(page: Page) {
  await page.evaluate(() => previewNotifications.setPermission('denied'));
  await triggerSync(page);
}
