import {
  attachFile,
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
} from './support/actions';
import { PASSWORD } from './support/api';
import {
  createConversation,
  createTeam,
  interceptSocket,
  listStoredTexts,
  PLAN_FILE,
  sendMessages,
  typeAndSend,
} from './support/chat';
import { expect, test } from './support/fixtures';

const isMessageAcknowledgement = (frame: string) => /^43\d+.*"sequence"/.test(frame);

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
