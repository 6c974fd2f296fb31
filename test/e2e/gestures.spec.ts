import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support';
import { addPhotoCopies } from './support/addPhotoCopies';
import { createUser } from './support/user';

async function openBuilderWithToday(page: Page): Promise<void> {
  const { tapControl } = createUser(page);
  await tapControl('Gallery');
  await tapControl('Select');
  await tapControl('Select day: Today');
  await tapControl('Create report');
}

async function getWidth(locator: Locator): Promise<number> {
  return Math.round((await locator.boundingBox()).width);
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function findRow(page: Page, photoNumber: number): Locator {
  return page.locator(`[aria-label^="Photo ${photoNumber}:"]`);
}

/** Presses the first row's handle until the drag starts, which enlarges the row. Returns the pointer's x coordinate. */
async function startDraggingFirstRow(page: Page): Promise<number> {
  // The list ignores presses until it has measured its rows and positioned them absolutely.
  const handle = page
    .locator('[style*="position: absolute"]', { hasNot: findRow(page, 2) })
    .getByTestId('drag-handle')
    .first();
  await handle.hover();
  const { x } = await getCenter(handle);
  const initialWidth = await getWidth(findRow(page, 1));
  await page.mouse.down();
  await expect
    .poll(() => getWidth(findRow(page, 1)))
    .toBeGreaterThan(initialWidth);
  return x;
}

async function waitUntilAbove(row: Locator, y: number): Promise<void> {
  await expect
    .poll(async () => (await getCenter(row)).y, { timeout: 0 })
    .toBeLessThan(y);
}

test.beforeEach(({ app }) => app.open({ hasSampleData: true }));

test('reorders report photos by dragging', async ({ page }) => {
  await openBuilderWithToday(page);

  const x = await startDraggingFirstRow(page);
  const { y } = await getCenter(findRow(page, 2));
  await page.mouse.move(x, y, { steps: 12 });
  await waitUntilAbove(findRow(page, 2), y - 30);
  await page.mouse.up();

  await expect(findRow(page, 2)).toContainText('Mast is plumb');
});

test('scrolls a 100-row list while a row is dragged to its end', async ({
  page,
}) => {
  await addPhotoCopies(page, 95);
  await openBuilderWithToday(page);
  const footer = await getCenter(createUser(page).findControl('Generate'));

  const x = await startDraggingFirstRow(page);
  await page.mouse.move(x, footer.y, { steps: 12 });
  await waitUntilAbove(findRow(page, 100), footer.y - 130);
  await page.mouse.up();

  await expect(findRow(page, 100)).toContainText('Mast is plumb');
});

test('starts multi-select on a long press', async ({ page }) => {
  const { findControl, findText, tapControl } = createUser(page);
  await tapControl('Gallery');

  await findControl(/^Photo at/).hover();
  await page.mouse.down();
  await findControl('Create report').waitFor();
  await page.mouse.up();

  await expect(findText('1 selected')).toBeVisible();
});

test.describe('the full-screen photo', () => {
  const findImage = (page: Page): Locator => page.getByLabel(/^Stamped photo/);

  test.beforeEach(async ({ page }) => {
    const { tapControl } = createUser(page);
    await tapControl('Gallery');
    await tapControl(/^Photo at/);
    await tapControl('View photo full screen');
    await expect.poll(() => getWidth(findImage(page))).toBe(390);
  });

  test('zooms to 3× on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 422);

    await expect.poll(() => getWidth(findImage(page))).toBe(1170);
  });

  test('fits the screen again on a second double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 422);
    await expect.poll(() => getWidth(findImage(page))).toBe(1170);

    await page.mouse.dblclick(195, 422);

    await expect.poll(() => getWidth(findImage(page))).toBe(390);
  });
});
