import type { Page } from '@playwright/test';

import { fillField, pressButton } from './actions';

export const QUESTION_LABEL = 'Ask about your home';

export async function askQuestion(page: Page, question: string) {
  await fillField(page, QUESTION_LABEL, question);
  await pressButton(page, 'Send');
}
