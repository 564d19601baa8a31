import { createHash, randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { attachFile, findText, openLink } from './support/actions';
import { createAssignment, createSchoolWithClass } from './support/classes';
import { test as base, expect } from './support/fixtures';

// The default takes 20 s, which outlasts the 15 s request timeout. 20 MB takes three minutes.
const FILE_BYTES = Number(process.env.UPLOAD_MEGABYTES ?? 2.5) * 1_000_000;
const BYTES_PER_SECOND = 1_000_000 / 8;
const UPLOAD_TIMEOUT_MS = 2 * 1000 * (FILE_BYTES / BYTES_PER_SECOND);
const SUSPENSION_MS = 3_000;
const FILE = {
  name: 'homework.bin',
  mimeType: 'application/octet-stream',
  buffer: randomBytes(FILE_BYTES),
};

const computeChecksum = (content: Buffer) => createHash('sha256').update(content).digest('hex');

const waitUntilHalfway = (page: Page) =>
  page.getByRole('progressbar', { name: /\b5\d%/ }).waitFor({ timeout: UPLOAD_TIMEOUT_MS });

const test = base.extend({
  /** A student who has begun to upload `FILE` at 1 Mbit/s. */
  upload: async ({ api, openApp, serverUrl }, provide, testInfo) => {
    testInfo.setTimeout(testInfo.timeout + UPLOAD_TIMEOUT_MS);
    const { teacher, nicha, classId } = await createSchoolWithClass(api);
    const path = `assignments/${await createAssignment(teacher, classId)}`;
    const page = await openApp(nicha);
    await openLink(page, path);
    const devTools = await page.context().newCDPSession(page);
    const setNetwork = (conditions: { offline?: boolean; uploadThroughput?: number }) =>
      devTools.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: -1,
        ...conditions,
      });
    await devTools.send('Network.enable');
    await setNetwork({ uploadThroughput: BYTES_PER_SECOND });
    await attachFile(page, 'Files', FILE);

    /** Submits once the upload has ended, and returns the checksum of each file that the teacher gets. */
    const submitWork = async () => {
      await page
        .getByRole('button', { name: 'Submit', exact: true })
        .click({ timeout: UPLOAD_TIMEOUT_MS });
      await findText(page, 'Your teacher has your work').waitFor();
      const { versions } = await teacher.callApi('GET', `/${path}/submissions/${nicha.userId}`);
      const headers = { Authorization: `Bearer ${teacher.token}` };
      return Promise.all(
        versions[0].files.map(async ({ url }) =>
          computeChecksum(await (await page.request.get(serverUrl + url, { headers })).body())
        )
      );
    };

    await provide({ page, path, devTools, setNetwork, submitWork });
  },
});

test('a slow upload shows progress and completes in one request', async ({ upload }) => {
  const failedUrls: string[] = [];
  upload.page.on('requestfailed', request => failedUrls.push(request.url()));

  await waitUntilHalfway(upload.page);

  expect(await upload.submitWork()).toEqual([computeChecksum(FILE.buffer)]);
  expect(failedUrls.filter(url => url.endsWith('/files'))).toEqual([]);
});

test('an upload that is suspended halfway gives one intact file', async ({ upload }) => {
  const { page, devTools, setNetwork } = upload;
  await waitUntilHalfway(page);

  await devTools.send('Page.setWebLifecycleState', { state: 'frozen' });
  await setNetwork({ offline: true, uploadThroughput: BYTES_PER_SECOND });
  await setTimeout(SUSPENSION_MS);
  await devTools.send('Page.setWebLifecycleState', { state: 'active' });
  await setNetwork({});

  expect(await upload.submitWork()).toEqual([computeChecksum(FILE.buffer)]);
});

test('an upload resumes after the app is killed halfway', async ({ upload }) => {
  const { page, path, setNetwork } = upload;
  await waitUntilHalfway(page);

  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await setNetwork({});
  await openLink(page, path);

  expect(await upload.submitWork()).toEqual([computeChecksum(FILE.buffer)]);
});
