import { randomUUID } from 'node:crypto';

import {
  attachFile,
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
} from './support/actions';
import type { Member } from './support/api';
import { expect, test } from './support/fixtures';

const createThread = (author: Member, text: string) =>
  author.callApi('POST', '/discover/threads', { id: randomUUID(), text, imageIds: [] });

test('a post with a photo is viewed, liked, commented on and followed', async ({
  api,
  openApp,
}) => {
  const company = await api.createOrganisation('work');
  const author = await openApp(await company.addMember('member', 'Mali Tangtrong'));
  await createThread(company.admin, 'Office notice');
  await openLink(author, 'discover');
  await pressButton(author, 'New post');
  await fillField(author, 'Your story', 'My new desk');
  const photo = { name: 'desk.png', mimeType: 'image/png', buffer: await author.screenshot() };
  await attachFile(author, 'Photos', photo);
  await findText(author, /(PNG|JPG) · /).waitFor();
  await pressButton(author, 'Post');
  await author.getByRole('button', { name: 'Open photo 1' }).waitFor();

  const reader = await openApp(await company.addMember('member', 'Anan Saijai'));
  await openLink(reader, 'discover');
  await pressButton(reader, 'Open photo 1');
  await expect(reader.getByRole('heading', { name: /^desk/ })).toBeVisible();
  await pressButton(reader, 'Close');
  await pressButton(reader, 'My new desk');
  await reader.getByRole('heading', { name: '0 comments' }).waitFor();
  await reader.getByRole('checkbox', { name: '0 likes' }).click();
  await fillField(reader, 'Write a comment', 'Very tidy');
  await pressButton(reader, 'Send');
  await expect(reader.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await expect(reader.getByRole('checkbox', { name: '1 like' })).toBeChecked();

  await pressButton(reader, /^Mali Tangtrong/);
  await pressButton(reader, 'Follow');
  await reader.getByRole('button', { name: 'Following' }).waitFor();
  await pressButton(reader, 'Back');
  await pressButton(reader, 'Back');
  await pressTab(reader, 'Following');
  await expect(findText(reader, 'My new desk')).toBeVisible();
  await expect(findText(reader, 'Office notice')).toBeHidden();
});

test('a reported post is hidden by a block and then removed by the admin', async ({
  api,
  openApp,
}) => {
  const company = await api.createOrganisation('work');
  await createThread(await company.addMember('member', 'Sam Seller'), 'Buy my stickers');
  const reader = await openApp(await company.addMember('member', 'Anan Saijai'));
  await openLink(reader, 'discover');
  await pressButton(reader, /^Options for Sam/);
  await pressButton(reader, 'Report');
  await reader.getByRole('radio', { name: 'Spam or a scam' }).click();
  await pressButton(reader, 'Send report');
  await findText(reader, 'Reported to the admin').waitFor();
  await pressButton(reader, /^Options for Sam/);
  await pressButton(reader, 'Block');
  await confirmDialog(reader, 'Block');
  await expect(findText(reader, 'No posts yet')).toBeVisible();

  const admin = await openApp(company.admin);
  await openLink(admin, 'discover');
  await pressButton(admin, 'Reported content');
  await pressButton(admin, 'Remove');
  await confirmDialog(admin, 'Remove');
  await expect(findText(admin, 'Nothing to review')).toBeVisible();
  await pressButton(admin, 'Back');
  await expect(findText(admin, 'No posts yet')).toBeVisible();
});

test('a primary student can post only after the admin allows it', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const student = await openApp(await school.addMember('student', 'Nicha Saengthong'));
  await openLink(student, 'discover');
  await findText(student, 'Stories that people share will appear here.').waitFor();
  const admin = await openApp(school.admin);
  await openLink(admin, 'moderation/settings');

  await Promise.all([
    admin.waitForResponse(response => response.request().method() === 'PUT'),
    admin.getByRole('switch', { name: 'Primary can post' }).click(),
  ]);

  await student.reload();
  await student.getByRole('heading').first().waitFor();
  await openLink(student, 'discover');
  await expect(student.getByRole('button', { name: 'New post' })).toBeVisible();
});
