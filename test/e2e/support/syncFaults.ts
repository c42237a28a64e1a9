import type { Page } from '@playwright/test';

/** Answers every pushed record with the rejection `code`, until `page.unrouteAll()`. */
export async function rejectPushes(page: Page, code: string) {
  await page.route('**/sync/push', (route) => {
    const { changes } = route.request().postDataJSON();
    return route.fulfill({
      json: { results: changes.map(({ record }) => ({ id: record.id, status: 'rejected', code })) },
    });
  });
}
