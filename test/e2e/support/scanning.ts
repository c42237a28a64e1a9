import { expect, type Page } from '@playwright/test';

import { pressButton } from './actions';

/** Call it before the app launches. docs/scanning.md lists the modes. */
export async function selectScanner(page: Page, mode: 'replay' | 'partial' | 'guided' | 'refused') {
  await page.addInitScript((value) => localStorage.setItem('lintel.scanner', value), mode);
}

export async function openScan(page: Page) {
  await pressButton(page, 'Add a room');
  await page.getByRole('dialog').getByRole('button', { name: 'Scan a room' }).click();
}

/** Waits for the replay to find everything in the sample living room, then opens the review. */
export async function finishLivingRoom(page: Page) {
  for (const count of ['4 walls', '2 windows', '1 door'])
    await expect(page.getByText(count, { exact: true })).toBeVisible();
  await pressButton(page, 'Finish this room');
}

/** Marks the corners, the ceiling and one window of the sample living room in the "guided" mode. */
export async function markLivingRoom(page: Page) {
  const markThenAim = async (buttonName: string) => {
    await pressButton(page, buttonName);
    await pressButton(page, 'Aim at the next point');
  };
  for (let cornerCount = 0; cornerCount < 4; cornerCount += 1) await markThenAim('Mark corner');
  await pressButton(page, 'That’s every corner');
  await markThenAim('Mark ceiling');
  await pressButton(page, 'Window');
  await markThenAim('Mark bottom corner');
  await markThenAim('Mark top corner');
}

export async function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
