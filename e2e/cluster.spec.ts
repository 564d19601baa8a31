import { findText, openLink } from './support/actions';
import { createConversation, listStoredTexts, sendMessages, typeAndSend } from './support/chat';
import { test as base, expect } from './support/fixtures';
import { IS_CLUSTER } from './support/server';

const test = base.extend({
  /** Mali has the conversation open, and has received Anan's first message as an event. */
  chat: async ({ api, openApp, serverUrl }, provide) => {
    const company = await api.createOrganisation('work');
    const mali = await company.addMember('member', 'Mali Tangtrong');
    const anan = await company.addMember('member', 'Anan Saijai');
    const conversationId = await createConversation(mali, [anan]);
    const sendAsAnan = (text: string) => sendMessages(serverUrl, anan, conversationId, [text]);
    const page = await openApp(mali);
    await openLink(page, `chats/${conversationId}`);
    await sendAsAnan('Before');
    await findText(page, 'Before').waitFor();
    await provide({ page, sendAsAnan, listTexts: () => listStoredTexts(anan, conversationId) });
  },
});

test.skip(!IS_CLUSTER, 'needs `npm run test:e2e:cluster`');

test('after a Redis restart, the app shows what it missed and receives events again', async ({
  chat,
  server,
}) => {
  await server.controlService('kill', 'redis');
  // Each message takes a new connection, so one of them reaches the process that Mali is not on.
  for (const text of ['Missed 1', 'Missed 2']) await chat.sendAsAnan(text);
  await server.controlService('start', 'redis');

  for (const text of ['Missed 1', 'Missed 2'])
    await expect(findText(chat.page, text)).toBeVisible();
  for (const text of ['After 1', 'After 2']) {
    await chat.sendAsAnan(text);
    await expect(findText(chat.page, text)).toBeVisible();
  }
});

test('a message typed while every API process is down is sent once', async ({ chat, server }) => {
  await server.controlService('kill', 'api-1');
  await server.controlService('kill', 'api-2');
  await typeAndSend(chat.page, 'During');
  await server.controlService('start', 'api-1');
  await server.controlService('start', 'api-2');

  await expect.poll(chat.listTexts, { timeout: 60_000 }).toEqual(['Before', 'During']);
});
