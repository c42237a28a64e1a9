import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test as base } from '../e2e/support/fixtures';
import { listBrokenWords } from './brokenWords';

const SETTLING_ROUND_COUNT = 4;
const SETTLING_ROUND_MS = 150;
/** Messages of Chromium, of the test's own settings and of @react-three/fiber, which the app cannot prevent. */
const ENVIRONMENT_MESSAGE_PATTERN =
  /GL Driver Message|Failed to load resource|Reduced motion setting is enabled|THREE\.Clock/;

export const LONG_NAME = 'Grandmother’s south-facing conservatory and breakfast room with the piano';

/** The 3D view and images draw a few frames after their screen. */
async function waitUntilIdle(page: Page) {
  for (let roundIndex = 0; roundIndex < SETTLING_ROUND_COUNT; roundIndex += 1) {
    await page.waitForTimeout(SETTLING_ROUND_MS);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  }
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

/** `capture(name)` saves screenshots/<size>/<name>.png and checks the screen's layout and accessibility. It waits for skeletons to
 * disappear, unless the name contains "loading". */
export const test = base.extend<{ capture: (name: string) => Promise<void> }>({
  async capture({ page }, provide, { project }) {
    const warnings = new Set<string>();
    page.on('console', (message) => {
      const isWarning = message.type() === 'warning' || message.type() === 'error';
      if (isWarning && !ENVIRONMENT_MESSAGE_PATTERN.test(message.text())) warnings.add(message.text().slice(0, 300));
    });
    await provide(async (name) => {
      if (!name.includes('loading')) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await waitUntilIdle(page);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect.soft(await listBrokenWords(page), `Broken words in ${name}`).toEqual([]);
      if (project.name === 'phone')
        expect.soft(await listSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
    });
    expect([...warnings], 'Console warnings').toEqual([]);
  },
});

export { expect };
