import type { Page } from '@playwright/test';

import { fillField, findText, openLink, pressButton } from './support/actions';
import { createConversation, createTeam, sendMessages } from './support/chat';
import { expect, test } from './support/fixtures';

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
