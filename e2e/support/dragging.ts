import type { Locator } from '@playwright/test';

const SETTLE_DELAY_MS = 300;

/** Drags a sortable list's `handle` vertically, to the top edge of `target`. */
export const dragOnto = async (handle: Locator, target: Locator) => {
  const page = handle.page();
  // A list that has just mounted cannot be dragged until it has measured its rows.
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await handle.hover();
  const [handleBox, targetBox] = [await handle.boundingBox(), await target.boundingBox()];
  if (!handleBox || !targetBox) throw new Error('handle or target has no bounding box');
  await page.mouse.down();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.mouse.move(handleBox.x + handleBox.width / 2, targetBox.y, { steps: 20 });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.mouse.up();
};
