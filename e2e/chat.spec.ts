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
import { createConversation, createTeam, PLAN_FILE, typeAndSend } from './support/chat';
import { expect, test } from './support/fixtures';

const DAY_SECONDS = 86_400;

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

test('a primary student is offered only staff for a new chat', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  // A student without a homeroom or a class counts as primary.
  const page = await openApp(await school.addMember('student', 'Nicha Saengthong'));
  await school.addMember('student', 'Anan Boonma');
  await school.addMember('teacher', 'Somsri Jaingam');

  await openLink(page, 'chats/new');

  await expect(page.getByRole('checkbox', { name: /Somsri/ })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Anan/ })).toBeHidden();
});
