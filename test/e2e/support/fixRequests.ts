import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';

import { fillField, getButton, openTab, pressButton } from './actions';
import type { DevelopmentServer } from './developmentServer';

const PHOTO_PATH = join(__dirname, '../../../assets/icon.png');

/** Creates a company with the operator's command. Its side of each test goes through the HTTP API. */
export async function createCompany(server: DevelopmentServer, name: string) {
  const { apiKey } = JSON.parse(
    await server.runScript('src/cli/company.ts', ['create', '--name', name, '--category', 'trades']),
  );

  async function callApi(path: string, body?: object) {
    const response = await fetch(server.baseUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    expect(response.status).toBe(body ? 202 : 200);
    return response;
  }

  return { name, callApi, listRequests: async () => (await callApi('/company/fix-requests')).json() };
}

export async function emitPush(page: Page) {
  await page.evaluate(() => globalThis.emitTestPush?.());
}

export async function openFixList(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /^Fix/);
}

export async function selectRadio(page: Page, name: string) {
  const radio = page.getByRole('radio', { name });
  await radio.click();
  await expect(radio).toBeChecked();
}

/** Starts on the Fix list and ends on step 2, filled in. */
export async function describeProblem(page: Page, location: string, description: string) {
  await pressButton(page, 'Request a fix');
  await selectRadio(page, location);
  await pressButton(page, 'Continue');
  await selectRadio(page, 'Plumbing');
  await fillField(page, 'Description', description);
}

/** Starts on step 2 and ends on step 4. */
export async function chooseRecipient(page: Page, recipientName: string) {
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Tradesperson', exact: true }).click();
  await selectRadio(page, recipientName);
  await pressButton(page, 'Continue');
}

export async function attachPhoto(page: Page) {
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Photo library/);
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(getButton(page, 'View photo 1 of 1')).toBeVisible();
}
