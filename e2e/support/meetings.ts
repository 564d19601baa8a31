import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, type Locator } from '@playwright/test';

import { openLink, pressButton } from './actions';
import type { Member } from './api';
import { test as base } from './fixtures';
import { configureJanus } from '../../dev/scripts/janus';

/** Short, so that a test outlasts it and shows that the server keeps sessions alive. */
export const JANUS_TIMEOUT_SECONDS = 15;

const findFreePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/** A `serverEnv` fixture that runs Janus for the worker, when it is installed. */
// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
export const provideJanus = async ({}, provide) => {
  const directory = mkdtempSync(join(tmpdir(), 'rabiang-janus-'));
  const janus = configureJanus(directory, await findFreePort(), JANUS_TIMEOUT_SECONDS);
  const child = janus && spawn('janus', janus.commandArguments, { stdio: 'ignore' });
  await provide(janus?.serverEnv ?? {});
  child?.kill();
  rmSync(directory, { recursive: true });
};

export const scheduleMeeting = (host: Member, invitees: Member[], title = 'Weekly review') =>
  host.callApi('PUT', `/meetings/${randomUUID()}`, {
    title,
    startAt: new Date().toISOString(),
    inviteeIds: invitees.map(invitee => invitee.userId),
  });

/** Passes once the video in `tile` has decoded more frames than it had at the call. */
export const expectMovingVideo = async (tile: Locator) => {
  const countFrames = () =>
    tile.locator('video').evaluate(video => video.getVideoPlaybackQuality().totalVideoFrames);
  const initialFrameCount = await countFrames();
  await expect.poll(countFrames, { timeout: 60_000 }).toBeGreaterThan(initialFrameCount + 2);
};

export const test = base.extend({
  serverEnv: [provideJanus, { scope: 'worker' }],

  /** A host and a guest who are both in a meeting. */
  room: async ({ api, openApp }, provide) => {
    const company = await api.createOrganisation('work');
    const guestMember = await company.addMember('member', 'Gus Guest');
    const meeting = await scheduleMeeting(company.admin, [guestMember]);
    const [host, guest] = await Promise.all([openApp(company.admin), openApp(guestMember)]);
    for (const page of [host, guest]) {
      await openLink(page, `meetings/${meeting.id}`);
      await pressButton(page, 'Join');
      await page.getByRole('button', { name: /^Participants/ }).waitFor();
    }
    const guestTile = host.getByTestId(`tile-${guestMember.userId}`);
    await provide({
      host,
      guest,
      guestTile,
      hostTile: guest.getByTestId(`tile-${company.admin.userId}`),
    });
  },
});
