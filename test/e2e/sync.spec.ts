import { addRoom, createAccount, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { rejectPushes } from './support/syncFaults';

test('a rejected room is shown with its reason, and syncs when the resident tries again', async ({ page, server }) => {
  const homePush = page.waitForResponse('**/sync/push', { timeout: 0 });
  await createAccount(page, server);
  await homePush;
  await rejectPushes(page, 'invalid_record');
  await addRoom(page, { name: 'Pantry' });
  await pressButton(page, '1 change could not be synced');
  await expect(page.getByText('One of its details was not accepted.')).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
});
