import { addRoom, createAccount, pressButton } from '../e2e/support/actions';
import { rejectPushes } from '../e2e/support/syncFaults';
import { expect, LONG_NAME, test } from './capture';

test('sync', async ({ page, context, server, capture }) => {
  const homePush = page.waitForResponse('**/sync/push', { timeout: 0 });
  await createAccount(page, server);
  await homePush;
  await context.setOffline(true);
  await addRoom(page, { name: LONG_NAME });
  await pressButton(page, /^Offline/);
  await capture('sync-offline');

  await page.route('**/sync/push', (route) => route.fulfill({ status: 503 }));
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Sync is delayed' })).toBeVisible();
  await capture('sync-delayed');

  await rejectPushes(page, 'room_limit');
  await pressButton(page, 'Sync now');
  await expect(page.getByRole('heading', { name: 'Some changes need you' })).toBeVisible();
  await capture('sync-rejected');
  await pressButton(page, 'Discard');
  await capture('sync-discard');
  await pressButton(page, 'Discard change');
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await capture('sync');
});
