import type { Page } from '@playwright/test';

import {
  attachFile,
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
  receiveSharedFile,
} from './support/actions';
import { PASSWORD, type Api } from './support/api';
import {
  createConversation,
  interceptSocket,
  listStoredTexts,
  sendMessages,
  typeAndSend,
} from './support/chat';
import { expect, test } from './support/fixtures';

const DAY_SECONDS = 86_400;
const PLAN_FILE = { name: 'แผนงาน.txt', mimeType: 'text/plain', buffer: Buffer.from('The plan') };

const isMessageAcknowledgement = (frame: string) => /^43\d+.*"sequence"/.test(frame);

const createTeam = async (api: Api) => {
  const company = await api.createOrganisation('work');
  const mali = await company.addMember('member', 'Mali Tangtrong');
  const anan = await company.addMember('member', 'Anan Saijai');
  return { admin: company.admin, mali, anan };
};

test.describe(() => {
  test.use({ hasOwnServer: true });

  test('acceptance 8: a file sent to a group of 3 opens for all after 30 days', async ({
    api,
    openApp,
  }) => {
    const { admin, mali, anan } = await createTeam(api);
    const pages = [await openApp(mali), await openApp(anan), await openApp(admin)] as const;
    const [sender] = pages;
    for (const page of pages) await pressTab(page, /Chats/);
    await pressButton(sender, 'New chat');
    await sender.getByRole('checkbox', { name: /Anan/ }).click();
    await sender.getByRole('checkbox', { name: /Ada/ }).click();
    await pressButton(sender, 'Start a group of 3');
    await fillField(sender, 'Group name', 'Launch team');
    await pressButton(sender, 'Create group');
    await pressButton(sender, 'Attach');
    await attachFile(sender, /^Files/, PLAN_FILE);
    for (const page of pages.slice(1)) {
      await expect(findText(page, `Mali: ${PLAN_FILE.name}`)).toBeVisible();
    }

    await api.advanceClock(30 * DAY_SECONDS);

    for (const page of pages) {
      await page.reload();
      await pressTab(page, /Chats/);
      await pressButton(page, /Launch team/);
      await pressButton(page, /แผนงาน\.txt/);
      const file = await receiveSharedFile(page, 'Open in another app');
      expect(file).toEqual({ name: PLAN_FILE.name, content: PLAN_FILE.buffer });
    }
  });
});

test('two people see presence, typing, unread counts, read state and replies', async ({
  api,
  openApp,
}) => {
  const { mali, anan } = await createTeam(api);
  const directId = await createConversation(mali, [anan]);
  const maliPage = await openApp(mali);
  const ananPage = await openApp(anan);
  await openLink(maliPage, `chats/${directId}`);
  await expect(findText(maliPage, 'Online')).toBeVisible();

  await typeAndSend(maliPage, 'Lunch?');
  await expect(ananPage.getByRole('tab', { name: /Chats/ })).toContainText('1');
  await pressTab(ananPage, /Chats/);
  await pressButton(ananPage, /Lunch\?/);
  await expect(findText(maliPage, 'Read')).toBeVisible();

  await pressButton(ananPage, 'Lunch?');
  await pressButton(ananPage, 'Reply');
  await fillField(ananPage, 'Message', 'At noon');
  await expect(findText(maliPage, 'Anan is typing…')).toBeVisible();
  await pressButton(ananPage, 'Send');
  await expect(maliPage.getByRole('button', { name: /Lunch\?.*At noon/ })).toBeVisible();
});

test('messages queued in two chats survive a restart and a flapping link, once each in order', async ({
  api,
  openApp,
}) => {
  const { admin, mali, anan } = await createTeam(api);
  const directId = await createConversation(mali, [anan]);
  const groupId = await createConversation(mali, [anan, admin], 'Launch team');
  const page = await openApp(mali);
  const link = await interceptSocket(page);
  link.isDown = true;
  await link.close();
  await openLink(page, `chats/${groupId}`);
  await typeAndSend(page, 'Message B');
  await openLink(page, `chats/${directId}`);
  await findText(page, 'Anan Saijai').waitFor();
  await typeAndSend(page, 'Message A');
  await pressButton(page, 'Attach');
  await attachFile(page, /^Files/, PLAN_FILE);
  await findText(page, PLAN_FILE.name).waitFor();
  await typeAndSend(page, 'Message C');
  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await openLink(page, `chats/${directId}`);
  await expect(findText(page, 'Pending')).toHaveCount(3);

  let remainingDropCount = 2;
  link.shouldDrop = frame => {
    if (!isMessageAcknowledgement(frame) || remainingDropCount-- <= 0) return false;
    void link.close();
    return true;
  };
  link.isDown = false;

  await expect(findText(page, 'Sent')).toHaveCount(3, { timeout: 60_000 });
  expect(await listStoredTexts(anan, directId)).toEqual(['Message A', PLAN_FILE.name, 'Message C']);
  await expect.poll(() => listStoredTexts(anan, groupId)).toEqual(['Message B']);
});

test('a dropped acknowledgement leaves one bubble, marked sent', async ({ api, openApp }) => {
  const { mali, anan } = await createTeam(api);
  const page = await openApp(mali);
  const link = await interceptSocket(page);
  link.shouldDrop = isMessageAcknowledgement;
  await openLink(page, `chats/${await createConversation(mali, [anan])}`);

  await typeAndSend(page, 'Hello there');

  await expect(findText(page, 'Sent')).toBeVisible();
  await expect(findText(page, 'Hello there')).toHaveCount(1);
});

test('a receiver who missed m2 shows m1, m2 and m3', async ({ api, openApp, serverUrl }) => {
  const { mali, anan } = await createTeam(api);
  const directId = await createConversation(mali, [anan]);
  await sendMessages(serverUrl, mali, directId, ['m1']);
  const page = await openApp(anan);
  const link = await interceptSocket(page);
  await openLink(page, `chats/${directId}`);
  await findText(page, 'Connecting…').waitFor({ state: 'hidden' });
  await findText(page, 'm1').waitFor();

  link.isDown = true;
  await link.close();
  await findText(page, 'Connecting…').waitFor();
  await sendMessages(serverUrl, mali, directId, ['m2']);
  link.isDown = false;
  await expect(findText(page, 'm2')).toBeVisible();
  await sendMessages(serverUrl, mali, directId, ['m3']);

  await expect(findText(page, /^m\d$/)).toHaveText(['m1', 'm2', 'm3']);
});

test('on a shared phone, nothing that A queued is shown or sent after B signs in', async ({
  api,
  openApp,
}) => {
  const { admin, mali, anan } = await createTeam(api);
  const groupId = await createConversation(mali, [anan, admin], 'Launch team');
  const page = await openApp(mali);
  const link = await interceptSocket(page);
  await openLink(page, `chats/${groupId}`);
  await findText(page, 'No messages yet').waitFor();
  link.isDown = true;
  await link.close();
  await page.context().setOffline(true);
  await typeAndSend(page, 'Private note');
  await expect(findText(page, 'You’re offline. 1 message will send later.')).toBeVisible();
  await pressButton(page, 'Back');
  await pressTab(page, 'Profile');
  await pressButton(page, /Sign out/);
  await expect(findText(page, /You have work that hasn’t been sent yet/)).toBeVisible();
  await confirmDialog(page, 'Sign out');
  await fillField(page, 'E-mail', anan.email);

  link.isDown = false;
  await page.context().setOffline(false);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await pressTab(page, /Chats/);
  await pressButton(page, /Launch team/);
  await typeAndSend(page, 'From Anan');

  await expect.poll(() => listStoredTexts(admin, groupId)).toEqual(['From Anan']);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private note');
});

test('old messages load on scrolling and are found by search', async ({
  api,
  openApp,
  serverUrl,
}) => {
  const { mali, anan } = await createTeam(api);
  const directId = await createConversation(mali, [anan]);
  const laterTexts = Array.from({ length: 50 }, (_, index) => `Note ${index}`);
  await sendMessages(serverUrl, mali, directId, ['ขอลาป่วยวันนี้', ...laterTexts]);
  const page = await openApp(anan, { viewport: { width: 360, height: 340 } });
  await openLink(page, `chats/${directId}`);
  await expect(findText(page, 'Note 49')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeInViewport();

  await findText(page, 'Note 49').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_000);
    await expect(findText(page, 'ขอลาป่วยวันนี้')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await pressButton(page, 'Chat details');
  await pressButton(page, 'Search this chat');
  await fillField(page, 'Words or a file name', 'ลาป่วย');
  await pressButton(page, /ขอลาป่วยวันนี้/);
  await expect(findText(page, 'Note 1')).toBeVisible();
});

test.describe('in a long conversation', () => {
  const openLongConversation = async ({ api, openApp, serverUrl }) => {
    const { mali, anan } = await createTeam(api);
    const directId = await createConversation(mali, [anan]);
    const sendAsMali = (texts: string[]) => sendMessages(serverUrl, mali, directId, texts);
    await sendAsMali(Array.from({ length: 90 }, (_, index) => `Note ${index}`));
    const page = await openApp(anan);
    await openLink(page, `chats/${directId}`);
    await expect(findText(page, 'Note 89')).toBeInViewport();
    return { page, sendAsMali };
  };

  const scrollUpTo = async (page: Page, text: string) => {
    await findText(page, 'Note 89').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -300);
      await expect(findText(page, text)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  };

  test('the newest message stays visible when the screen shrinks and another arrives', async ({
    api,
    openApp,
    serverUrl,
  }) => {
    const { page, sendAsMali } = await openLongConversation({ api, openApp, serverUrl });

    await page.setViewportSize({ width: 390, height: 450 });
    await expect(findText(page, 'Note 89')).toBeInViewport();
    await sendAsMali(['Newest']);

    await expect(findText(page, 'Newest')).toBeInViewport();
  });

  test('a reader of an older page stays there until they jump to the newest message', async ({
    api,
    openApp,
    serverUrl,
  }) => {
    const { page, sendAsMali } = await openLongConversation({ api, openApp, serverUrl });
    await scrollUpTo(page, 'Note 45');

    const readMark = page.waitForRequest(/\/read$/);
    await sendAsMali(['Newest']);
    await readMark;
    await expect(findText(page, 'Note 45')).toBeInViewport();
    await pressButton(page, 'Go to the newest message');

    await expect(findText(page, 'Newest')).toBeInViewport();
  });
});

test('the owner renames a group and removes a member, who loses it at once', async ({
  api,
  openApp,
}) => {
  const { admin, mali, anan } = await createTeam(api);
  const path = `chats/${await createConversation(mali, [anan, admin], 'Launch team')}`;
  const maliPage = await openApp(mali);
  const ananPage = await openApp(anan);
  await openLink(maliPage, path);
  await openLink(ananPage, path);
  await pressButton(maliPage, 'Chat details');

  await pressButton(maliPage, 'Rename group');
  await fillField(maliPage, 'Group name', 'Sales team');
  await pressButton(maliPage, 'Save');
  await expect(findText(ananPage, 'Sales team')).toBeVisible();
  await expect(findText(ananPage, /^Mali renamed the group to “Sales team”/)).toBeVisible();

  await pressButton(maliPage, 'Remove Anan Saijai');
  await confirmDialog(maliPage, 'Remove');
  await expect(findText(ananPage, 'This isn’t available')).toBeVisible();

  await pressButton(maliPage, 'Leave group');
  await confirmDialog(maliPage, 'Leave group');
  await expect(findText(maliPage, 'No chats yet')).toBeVisible();
});
