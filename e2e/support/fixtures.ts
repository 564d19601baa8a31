import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { createApi, type Api, type Member } from './api';
import { startServer, type TestServer } from './server';

const SERVER_TIMEOUT_MS = 180_000;

interface TestFixtures {
  /** For a test that moves the clock, or needs an empty database. */
  hasOwnServer: boolean;
  server: TestServer;
  serverUrl: string;
  api: Api;
  /** Opens the app on a new phone, signed in as `member` or signed out. */
  openApp: (member?: Member, options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  isSeeded: boolean;
  /** Extra environment variables of the test server. */
  serverEnv: object;
  sharedServer: TestServer;
}

const buildLocalStorage = async (api: Api, { token, userId, orgId }: Member) => {
  const organisations = await api.request('GET', '/orgs', undefined, token);
  const session = { state: { userId, orgId, organisations }, version: 0 };
  return [
    { name: 'secure:accessToken', value: token },
    { name: 'session', value: JSON.stringify(session) },
  ];
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { option: true, scope: 'worker' }],
  serverEnv: [{}, { option: true, scope: 'worker' }],
  hasOwnServer: [false, { option: true }],

  sharedServer: [
    async ({ isSeeded, serverEnv }, provide) => {
      const server = await startServer({ isSeeded, env: serverEnv });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_TIMEOUT_MS },
  ],

  server: [
    async ({ hasOwnServer, isSeeded, serverEnv, sharedServer }, provide) => {
      const server = hasOwnServer ? await startServer({ isSeeded, env: serverEnv }) : null;
      await provide(server ?? sharedServer);
      await server?.stop();
    },
    { timeout: SERVER_TIMEOUT_MS },
  ],

  serverUrl: ({ server }, provide) => provide(server.url),

  api: ({ serverUrl }, provide) => provide(createApi(serverUrl)),

  openApp: async ({ browser, serverUrl, api }, provide) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provide(async (member, options) => {
      const localStorage = member ? await buildLocalStorage(api, member) : [];
      const storageState = { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
      const page = await (await browser.newContext({ storageState, ...options })).newPage();
      pages.push(page);
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(serverUrl);
      await page.getByRole('heading').first().waitFor();
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
