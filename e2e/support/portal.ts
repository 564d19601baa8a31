import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Member } from './api';

const EXAMPLE_HOST = /^https?:\/\/[^/]*\.example(\.com)?\//;
const EXAMPLE_PAGE = `<meta name="viewport" content="width=device-width">
<body style="font-family: sans-serif; padding: 16px"><h2>Example page</h2><p>Served by the test.</p>`;

/** Answers every example address, so that no test reaches a real host. Returns the requests. */
export const serveExampleSites = async (page: Page) => {
  const requests: { url: string; headers: Record<string, string> }[] = [];
  await page.context().route(EXAMPLE_HOST, async route => {
    const request = route.request();
    requests.push({ url: request.url(), headers: await request.allHeaders() });
    await route.fulfill({ contentType: 'text/html', body: EXAMPLE_PAGE });
  });
  return requests;
};

export const failExampleSites = (page: Page) => page.route(EXAMPLE_HOST, route => route.abort());

export const createPortalItem = async (admin: Member, title: string, fields = {}) => {
  const item = { id: randomUUID(), kind: 'link', title, url: 'site.example.com', ...fields };
  await admin.callApi('POST', '/portal/items', item);
  return item.id;
};

export const holdButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).first().click({ delay: 800 });
