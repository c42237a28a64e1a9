import { getButton, pressButton, startDemo } from './support/actions';
import { expect, test } from './support/fixtures';
import { moveTwoFingers } from './support/touches';

const FRAME_COUNT = 60;

const getPlan = (page) => page.getByRole('img', { name: 'Floor plan' });
const getRoomLabel = (page, name) => getPlan(page).getByText(name, { exact: true });

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

/** Independent of the plan's scale and position. */
async function isLeftOf(page, firstName, secondName) {
  return (await getCenter(getRoomLabel(page, firstName))).x < (await getCenter(getRoomLabel(page, secondName))).x;
}

async function openArrange(page) {
  await startDemo(page);
  await pressButton(page, 'Arrange rooms');
  await expect(getRoomLabel(page, 'Study')).toBeVisible();
}

async function pressRoom(page, name) {
  const center = await getCenter(getRoomLabel(page, name));
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  return center;
}

async function countRendersAndWrites(page) {
  await page.addInitScript(() => {
    const counts = { commitCount: 0, writeCount: 0 };
    const onCommitFiberRoot = () => (counts.commitCount += 1);
    Object.assign(window, {
      counts,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        renderers: new Map(),
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot,
        onCommitFiberUnmount() {},
      },
    });
    // SQLite runs in a worker.
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...message) {
      if (/\b(insert|update)\b[^(]*"records"/i.test(message[0]?.data?.source ?? '')) counts.writeCount += 1;
      postMessage.apply(this, message);
    };
  });
}

async function getLabelDistance(page) {
  const [first, second] = [await getCenter(getRoomLabel(page, 'Kitchen')), await getCenter(getRoomLabel(page, 'Hall'))];
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test('a dragged room moves, and Undo brings it back', async ({ page }) => {
  await openArrange(page);
  const { y } = await pressRoom(page, 'Study');
  await page.mouse.move(10, y, { steps: 12 });
  await page.mouse.up();
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expect.poll(() => isLeftOf(page, 'Study', 'Living room')).toBe(true);
  await pressButton(page, 'Undo');
  await expect.poll(() => isLeftOf(page, 'Study', 'Living room')).toBe(false);
});

test('a drag causes no React render and no database write per frame', async ({ page }) => {
  await countRendersAndWrites(page);
  await openArrange(page);
  const { x, y } = await pressRoom(page, 'Study');
  await page.mouse.move(x + 20, y + 20, { steps: 4 });
  await expect(page.getByRole('radio', { name: 'Study' })).toBeChecked();
  const before = await page.evaluate(() => window.counts);
  await page.mouse.move(x - 120, y + 40, { steps: FRAME_COUNT });
  const after = await page.evaluate(() => window.counts);
  expect(Math.min(before.commitCount, before.writeCount)).toBeGreaterThan(0);
  expect(after.writeCount).toBe(before.writeCount);
  // Queries that started with the app may still deliver a result.
  expect(after.commitCount - before.commitCount).toBeLessThan(FRAME_COUNT / 10);
});

test('a pinch that also twists a little zooms the plan and moves no room', async ({ page }) => {
  await openArrange(page);
  const formerDistance = await getLabelDistance(page);
  const liftFingers = await moveTwoFingers(page, { center: await getCenter(getPlan(page)), scale: 3, degrees: 20 });
  await liftFingers();
  await expect(getButton(page, 'Zoom out')).toBeEnabled();
  await expect.poll(() => getLabelDistance(page)).toBeGreaterThan(formerDistance * 1.3);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a pinch causes no React render per frame', async ({ page }) => {
  await countRendersAndWrites(page);
  await openArrange(page);
  const formerDistance = await getLabelDistance(page);
  const before = await page.evaluate(() => window.counts);
  await moveTwoFingers(page, { center: await getCenter(getPlan(page)), scale: 3 });
  await expect.poll(() => getLabelDistance(page)).toBeGreaterThan(formerDistance * 1.3);
  const after = await page.evaluate(() => window.counts);
  expect(after.commitCount - before.commitCount).toBeLessThan(FRAME_COUNT / 10);
});

test('a drag beside the rooms pans the plan', async ({ page }) => {
  await openArrange(page);
  const { y } = await getCenter(getRoomLabel(page, 'Study'));
  await page.mouse.move(10, y);
  await page.mouse.down();
  await page.mouse.move(10, y - 100, { steps: 12 });
  await page.mouse.up();
  await expect(getButton(page, 'Zoom out')).toBeEnabled();
  await expect.poll(async () => (await getCenter(getRoomLabel(page, 'Study'))).y).toBeLessThan(y - 70);
});

test('two fingers turn the selected room and leave the view as it is', async ({ page }) => {
  await openArrange(page);
  const liftFingers = await moveTwoFingers(page, { center: await getCenter(getPlan(page)), scale: 1.2, degrees: 90 });
  await liftFingers();
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expect(getButton(page, 'Zoom out')).toBeDisabled();
});

test('buttons move a room past the neighbour that blocks it', async ({ page }) => {
  await openArrange(page);
  await page.getByRole('radio', { name: 'Study' }).click();
  await pressButton(page, 'Move Study left');
  await pressButton(page, 'Move past it');
  await expect.poll(() => isLeftOf(page, 'Study', 'Living room')).toBe(true);
});

test('a window can be added, resized and removed', async ({ page }) => {
  await openArrange(page);
  await page.getByRole('radio', { name: 'Living room' }).click();
  await page.getByRole('radio', { name: 'Windows and doors' }).click();
  const windows = page.getByRole('radio', { name: /^Window \d/ });
  await expect(windows.first()).toBeVisible();
  const windowCount = await windows.count();

  await pressButton(page, 'Add window');
  await expect(windows.nth(windowCount)).toBeChecked();
  await pressButton(page, 'More: Height');
  await expect(page.getByRole('group', { name: 'Height', exact: true })).toContainText('1.3 m');
  await pressButton(page, 'Remove window');
  await expect(windows).toHaveCount(windowCount);
});

test('a window can be dragged along its wall', async ({ page }) => {
  await openArrange(page);
  await page.getByRole('radio', { name: 'Study' }).click();
  await page.getByRole('radio', { name: 'Windows and doors' }).click();
  const position = page.getByRole('group', { name: 'From the corner' });
  const formerPosition = await position.textContent();
  const { x, y } = await getCenter(page.getByTestId('selected-opening'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + 30, { steps: 8 });
  await page.mouse.up();
  await expect(position).not.toHaveText(formerPosition);
});
