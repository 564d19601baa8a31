import { expect, type Locator } from '@playwright/test';

const ACTIVATION_DELAY_MS = 300;
const REORDER_TIMEOUT_MS = 5_000;

const getBoundingBox = async (locator: Locator) => {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
};

const dragUntilReordered = async (handle: Locator, target: Locator) => {
  const page = handle.page();
  await handle.hover();
  const [handleBox, targetBox] = [await getBoundingBox(handle), await getBoundingBox(target)];
  await page.mouse.down();
  try {
    await page.waitForTimeout(ACTIVATION_DELAY_MS);
    await page.mouse.move(handleBox.x + handleBox.width / 2, targetBox.y, { steps: 20 });
    await expect
      .poll(async () => (await getBoundingBox(target)).y, { timeout: REORDER_TIMEOUT_MS })
      .toBeGreaterThan(targetBox.y + targetBox.height);
  } finally {
    await page.mouse.up();
  }
};

/**
 * Drags a sortable list's `handle` up to the top edge of `target`, and drops it once `target` has
 * moved down. The gesture is repeated, because a list ignores it until it has measured its rows.
 */
export const dragOnto = (handle: Locator, target: Locator) =>
  expect(() => dragUntilReordered(handle, target)).toPass({ timeout: 30_000 });
