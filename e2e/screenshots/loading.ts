import type { Page, Route } from '@playwright/test';

const PDF_RENDER_DELAY_MS = 3_000;

/** Holds the requests that match `url`. The returned function fails them, and any later ones. */
export const holdRequests = async (page: Page, url: RegExp) => {
  const heldRoutes: Route[] = [];
  await page.route(url, route => void heldRoutes.push(route));
  return async function failRequests() {
    await page.route(url, route => route.abort());
    await Promise.all(heldRoutes.map(route => route.abort()));
  };
};

/** Chromium draws a PDF in another process, which gives the page no event to wait for. */
export const waitForPdf = async (page: Page) => {
  await page.getByTitle('PDF').waitFor();
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
};
