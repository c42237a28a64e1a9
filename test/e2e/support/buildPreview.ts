import { chromium, type FullConfig } from '@playwright/test';

const BUILD_TIMEOUT_MS = 900_000;

/** Metro builds the bundle at the first request, which would otherwise count against the first test's timeout. */
export default async function buildPreview({ projects: [{ use }] }: FullConfig) {
  const browser = await chromium.launch(use.launchOptions);
  const page = await browser.newPage();
  page.setDefaultTimeout(BUILD_TIMEOUT_MS);
  await page.goto(use.baseURL);
  await page.getByRole('button', { name: 'Try the demo' }).waitFor({ timeout: 240_000 });
  await browser.close();
}
