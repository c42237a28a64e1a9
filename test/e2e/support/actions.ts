import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { DevelopmentServer } from './developmentServer';

const LAUNCH_TIMEOUT_MS = 120_000;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

/** Presses the backdrop of the open sheet, at a point that the sheet does not cover. */
export async function pressBackdrop(page: Page) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close', exact: true })
    .click({ position: { x: 5, y: 5 } });
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Picks an option of a SelectField, and waits for its sheet to close. */
export async function selectOption(page: Page, label: string, optionName: string) {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openTab(page: Page, name: 'Chat' | 'Plan' | 'File' | 'Inbox' | 'More') {
  await page.getByRole('tab', { name }).click();
}

export async function waitForHome(page: Page) {
  await expect(page.getByRole('tab', { name: 'Chat' })).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
}

export async function launchApp(page: Page) {
  await page.goto('/');
  await expect(getButton(page, 'Try the demo')).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
}

export async function startDemo(page: Page) {
  await launchApp(page);
  await pressButton(page, 'Try the demo');
  await waitForHome(page);
}

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function requestCode(page: Page, email: string) {
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('textbox', { name: 'Six-digit code' })).toBeVisible();
}

export async function signIn(page: Page, server: DevelopmentServer, email: string) {
  await launchApp(page);
  await pressButton(page, 'Sign in / Create account');
  await requestCode(page, email);
  await fillField(page, 'Six-digit code', server.getSignInCode(email));
}

/** Signs in with a new address and creates a home without rooms. Returns the address. */
export async function createAccount(
  page: Page,
  server: DevelopmentServer,
  { name = 'Our house', floorCount = 1 } = {},
) {
  const email = createEmail();
  await signIn(page, server, email);
  await fillField(page, 'Name', name);
  await fillField(page, 'Address', '3 Mill Lane');
  await pressStepper(page, 'Floors', floorCount - 1);
  await pressButton(page, 'Create home');
  await waitForHome(page);
  return email;
}

async function pressStepper(page: Page, name: string, difference: number) {
  for (let step = 0; step < Math.abs(difference); step += 1) {
    await pressButton(page, `${difference > 0 ? 'More' : 'Fewer'}: ${name}`);
  }
}

interface RoomOptions {
  name: string;
  width?: string;
  length?: string;
  windowCount?: number;
}

export async function submitRoomForm(page: Page, { name, width = '4', length = '3.5', windowCount = 1 }: RoomOptions) {
  await fillField(page, 'Name', name);
  await fillField(page, 'Width', width);
  await fillField(page, 'Length', length);
  await pressStepper(page, 'Windows', windowCount - 1);
  await pressButton(page, 'Add room');
}

/** Starts and ends on Home with the panel lowered. */
export async function addRoom(page: Page, room: RoomOptions) {
  await pressButton(page, 'Add a room');
  await page.getByRole('dialog').getByRole('button', { name: 'Add by hand' }).click();
  await submitRoomForm(page, room);
  await waitForHome(page);
}

/** Brings the app to the foreground, which starts a sync. */
export async function triggerSync(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
