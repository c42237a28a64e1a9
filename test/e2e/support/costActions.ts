import { expect, type Page } from '@playwright/test';

import { fillField, openTab, pressButton } from './actions';

export async function openFromMore(page: Page, name: 'Costs' | 'Schemes' | 'Settings') {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Starts and ends on Costs. */
export async function addCost(page: Page, category: string, amount: string, name = '') {
  await page.getByRole('button', { name: 'Add a cost' }).first().click();
  await chooseOption(page, category);
  await fillField(page, 'Amount', amount);
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Add a cost' })).toBeHidden();
}

/** Presses a button of the open sheet. */
export async function confirmSheet(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
