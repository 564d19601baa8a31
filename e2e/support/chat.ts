import { randomUUID } from 'node:crypto';

import type { Page, WebSocketRoute } from '@playwright/test';
import { io } from 'socket.io-client';

import { fillField, pressButton } from './actions';
import type { Api, Member } from './api';

export const PLAN_FILE = {
  name: 'แผนงาน.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('The plan'),
};

export const createTeam = async (api: Api) => {
  const company = await api.createOrganisation('work');
  const mali = await company.addMember('member', 'Mali Tangtrong');
  const anan = await company.addMember('member', 'Anan Saijai');
  return { admin: company.admin, mali, anan };
};

/** Without `name`, the direct conversation of two members. Returns the conversation's id. */
export const createConversation = async (creator: Member, others: Member[], name?: string) => {
  const body = { id: randomUUID(), memberIds: others.map(member => member.userId), name };
  return (await creator.callApi('POST', '/conversations', body)).id as string;
};

/** Sends as a member who has no page open. */
export const sendMessages = async (
  serverUrl: string,
  { token, orgId }: Member,
  conversationId: string,
  texts: string[]
) => {
  const socket = io(serverUrl, { transports: ['websocket'], auth: { token, orgId } });
  for (const text of texts) {
    const payload = { clientId: randomUUID(), conversationId, text };
    const { error } = await socket.emitWithAck('message:send', payload);
    if (error) throw new Error(`message:send was refused: ${error.detail}`);
  }
  socket.disconnect();
};

/** What the server holds, oldest first. */
export const listStoredTexts = async (member: Member, conversationId: string) => {
  const page = await member.callApi('GET', `/conversations/${conversationId}/messages`);
  return page.items
    .map((message: { text: string; file?: { name: string } }) => message.file?.name ?? message.text)
    .reverse();
};

export const typeAndSend = async (page: Page, text: string) => {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
  await page.getByRole('button', { name: text }).last().waitFor();
};

/** Puts a proxy on the page's socket, which can go down and drop the server's frames. */
export const interceptSocket = async (page: Page) => {
  let current: WebSocketRoute | undefined;
  const link = {
    isDown: false,
    shouldDrop: (_frame: string) => false,
    close: () => current?.close(),
  };
  await page.routeWebSocket(/socket\.io/, client => {
    if (link.isDown) return client.close();
    current = client;
    const server = client.connectToServer();
    server.onMessage(frame => !link.shouldDrop(String(frame)) && client.send(frame));
  });
  await page.reload();
  await page.getByRole('heading').first().waitFor();
  return link;
};
