import type { Page } from '@playwright/test';

import { getButton, openTab, pressButton, startDemo } from './support/actions';
import { expect, test } from './support/fixtures';

const ROOM_NAMES = ['Kitchen', 'Utility', 'Hall', 'Living room', 'Study'];

/** Records the WebGL draw calls of each frame in `window.drawCallCounts`. A frame begins with `clear`. */
function recordDrawCalls() {
  const counts: number[] = [];
  Object.assign(window, { drawCallCounts: counts });
  const { prototype } = WebGL2RenderingContext;
  for (const name of ['clear', 'drawElements', 'drawArrays']) {
    const original = prototype[name];
    prototype[name] = function (...parameters) {
      if (name === 'clear') counts.push(0);
      else counts[counts.length - 1] += 1;
      return original.apply(this, parameters);
    };
  }
}

function getDrawCallCounts(page: Page) {
  return page.evaluate(() => window.drawCallCounts);
}

async function getLabelBox(page: Page, roomName: string) {
  const label = getButton(page, `Open ${roomName}`);
  await expect(label).toBeInViewport();
  return label.boundingBox();
}

test('the sample floor takes at most 40 draw calls', async ({ page }) => {
  await page.addInitScript(recordDrawCalls);
  await startDemo(page);
  await getLabelBox(page, 'Kitchen');
  await expect.poll(async () => (await getDrawCallCounts(page)).at(-1)).toBeGreaterThan(0);
  expect(Math.max(...(await getDrawCallCounts(page)))).toBeLessThanOrEqual(40);
});

test('an idle Home stops drawing', async ({ page }) => {
  await page.addInitScript(recordDrawCalls);
  await startDemo(page);
  await getLabelBox(page, 'Kitchen');
  await expect(async () => {
    const frameCount = (await getDrawCallCounts(page)).length;
    await page.waitForTimeout(2000);
    expect(await getDrawCallCounts(page)).toHaveLength(frameCount);
  }).toPass({ timeout: 60_000 });
});

test('a drag orbits the home, and its labels follow without overlapping', async ({ page }) => {
  await startDemo(page);
  const boxBefore = await getLabelBox(page, 'Living room');
  await page.mouse.move(20, boxBefore.y + 60);
  await page.mouse.down();
  await page.mouse.move(300, boxBefore.y + 60, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await getLabelBox(page, 'Living room')).x).toBeGreaterThan(boxBefore.x + 40);

  await expect(async () => {
    const boxes = await Promise.all(ROOM_NAMES.map((name) => getLabelBox(page, name)));
    const doOverlap = (first, second) =>
      first.x < second.x + second.width &&
      second.x < first.x + first.width &&
      first.y < second.y + second.height &&
      second.y < first.y + first.height;
    expect(boxes.filter((box) => boxes.some((other) => other !== box && doOverlap(box, other)))).toEqual([]);
  }).toPass({ timeout: 30_000 });
});

test("a tap on a room's floor opens the room", async ({ page }) => {
  await startDemo(page);
  const { x, y, width, height } = await getLabelBox(page, 'Living room');
  await page.mouse.click(x + width / 2, y + height + 14);
  await expect(page.getByRole('heading', { name: 'Living room' })).toBeVisible();
});

test('the app stays usable without WebGL', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await startDemo(page);
  await expect(page.getByText('The 3D view could not start')).toBeVisible();
  await openTab(page, 'More');
  await pressButton(page, /Furnish/);
  await pressButton(page, /^Add Chair/);
  await expect(page.getByRole('heading', { name: 'Chair' })).toBeVisible();
});
