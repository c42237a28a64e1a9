import { addRoom, createAccount, fillField, pressButton, startDemo } from '../e2e/support/actions';
import { askQuestion } from '../e2e/support/chatActions';
import { expect, LONG_NAME, test } from './capture';

test('chat in the demo', async ({ page, capture }) => {
  await startDemo(page);
  await capture('chat');
  await pressButton(page, 'Where is the water main?');
  await expect(page.getByText('The water main is in')).toBeVisible();
  await capture('chat-answer');
  await pressButton(page, 'Raise the panel');
  await pressButton(page, 'How many windows?');
  await expect(page.getByText('Your home has')).toBeVisible();
  await pressButton(page, "What's coming up?");
  await expect(page.getByText('Coming up:')).toBeVisible();
  await fillField(page, 'Ask about your home', 'Why? '.repeat(101));
  await capture('chat-raised-too-long');
});

test('chat in an account', async ({ page, context, server, capture }) => {
  await createAccount(page, server);
  await addRoom(page, { name: LONG_NAME });
  await pressButton(page, 'Where is the water main?');
  await expect(page.getByText('You have not recorded')).toBeVisible();
  await capture('chat-missing-fixture');

  const heldRequest = new Promise((resolve) => void page.route('**/chat', resolve));
  await askQuestion(page, `Why is ${LONG_NAME} so cold?`);
  await expect(page.getByText('What is sent')).toBeVisible();
  await capture('chat-consent');
  await pressButton(page, 'Allow and ask');
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('chat-thinking');
  await (await heldRequest).abort();
  await page.unroute('**/chat');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('chat-error');

  await pressButton(page, 'Try again');
  await expect(page.getByText('a canned answer')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Chat needs a connection')).toBeVisible();
  await capture('chat-offline-long-name');
});
