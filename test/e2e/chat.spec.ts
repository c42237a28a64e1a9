import {
  addRoom,
  createAccount,
  fillField,
  getButton,
  pressButton,
  selectOption,
  startDemo,
  waitForHome,
} from './support/actions';
import { askQuestion, QUESTION_LABEL } from './support/chatActions';
import { expect, test } from './support/fixtures';

const AI_NOTICE = 'AI answer, may contain mistakes';

test('5. Two rooms with 2 and 3 windows: the answer states 5 and carries the AI notice', async ({ page, server }) => {
  await createAccount(page, server);
  await addRoom(page, { name: 'Kitchen', windowCount: 2 });
  await addRoom(page, { name: 'Study', windowCount: 3 });
  await askQuestion(page, 'How many windows do I have?');
  await expect(page.getByText('Your home has 5 windows')).toBeVisible();
  await expect(page.getByText(AI_NOTICE)).toBeVisible();
});

test('6. Room with a water main fixture: the view flies to that room', async ({ page, server }) => {
  await createAccount(page, server);
  await addRoom(page, { name: 'Kitchen' });
  await addRoom(page, { name: 'Cellar', width: '3', length: '2' });
  await askQuestion(page, 'Where is the water main?');
  await pressButton(page, 'Add the water main');
  await selectOption(page, 'Room', 'Cellar');
  await pressButton(page, 'Save');
  await waitForHome(page);
  await expect(page.getByText('Cellar · 6.0 m²')).toBeHidden();

  await askQuestion(page, 'Where is the water main?');
  await expect(page.getByText('The water main is in the Cellar')).toBeVisible();
  await expect(page.getByText('Cellar · 6.0 m²')).toBeVisible();
  await expect(page.getByText('Water main', { exact: true })).toBeVisible();
});

test('an answer about a room upstairs switches floor', async ({ page }) => {
  await startDemo(page);
  await askQuestion(page, 'how big is the bathroom');
  await expect(page.getByText(/^Bathroom · [\d.]+ m²$/)).toBeVisible();
});

test('the demo explains a question that needs the model', async ({ page }) => {
  await startDemo(page);
  await askQuestion(page, 'How many windows should I replace?');
  await expect(page.getByText('The demo stays on this phone')).toBeVisible();
  await expect(getButton(page, 'How many windows?')).toBeVisible();
});

test('the model is asked after consent, and the conversation survives a restart', async ({ page, server }) => {
  await createAccount(page, server);
  await addRoom(page, { name: 'Kitchen' });
  await askQuestion(page, 'Why is the kitchen damp?');
  await pressButton(page, 'Allow and ask');
  await expect(page.getByText('a canned answer about Kitchen')).toBeVisible();
  await expect(page.getByText('Kitchen · 14.0 m²')).toBeVisible();

  await page.reload();
  await waitForHome(page);
  await pressButton(page, 'Show conversation');
  await expect(page.getByText('a canned answer about Kitchen')).toBeVisible();
});

test('a slow answer shows "Thinking…", times out and can be retried', async ({ page, server }) => {
  await createAccount(page, server);
  await page.route('**/chat', () => {});
  await askQuestion(page, 'Should I paint the hall?');
  await pressButton(page, 'Allow and ask');
  await expect(page.getByText('Thinking…')).toBeVisible();
  await expect(page.getByText('The answer took too long.')).toBeVisible({ timeout: 60_000 });

  await page.unroute('**/chat');
  await pressButton(page, 'Try again');
  await expect(page.getByText('a canned answer about your home')).toBeVisible();
});

test('a question of 501 characters is kept but cannot be sent', async ({ page }) => {
  await startDemo(page);
  await fillField(page, QUESTION_LABEL, 'a'.repeat(501));
  await expect(page.getByText('A question can have at most 500.')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('offline, the box is disabled', async ({ page, context, server }) => {
  await createAccount(page, server);
  await context.setOffline(true);
  await expect(page.getByText('Chat needs a connection')).toBeVisible();
  await expect(page.getByRole('textbox', { name: QUESTION_LABEL })).not.toBeEditable();
});
