import { findText, openLink, pressTab } from './support/actions';
import { createConversation, interceptSocket, listStoredTexts, typeAndSend } from './support/chat';
import { expect, test } from './support/fixtures';
import { createCompany, createTask } from './support/work';

test('acceptance 12: offline, cached tasks show and a pending message sends on reconnecting', async ({
  api,
  openApp,
}) => {
  const { manager, member } = await createCompany(api);
  await createTask(manager, member, 'January price list');
  const conversationId = await createConversation(manager, [member]);
  const page = await openApp(member);
  await pressTab(page, 'Tasks');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('January price list'));
  const link = await interceptSocket(page);
  await openLink(page, `chats/${conversationId}`);
  await findText(page, 'No messages yet').waitFor();
  link.isDown = true;
  await link.close();
  await page.context().setOffline(true);

  await openLink(page, 'tasks');
  await expect(findText(page, 'January price list')).toBeVisible();
  await openLink(page, `chats/${conversationId}`);
  await typeAndSend(page, 'On the train');
  await expect(findText(page, 'Pending')).toBeVisible();

  link.isDown = false;
  await page.context().setOffline(false);

  await expect(findText(page, 'Sent')).toBeVisible();
  expect(await listStoredTexts(manager, conversationId)).toEqual(['On the train']);
});
