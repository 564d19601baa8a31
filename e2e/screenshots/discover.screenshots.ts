import { test } from './fixtures';
import { fillField, openLink, pressButton, pressTab } from '../support/actions';

test('student', async ({ openApp, signInDemo, capture, text: { discover, chat, common } }) => {
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'discover');
  await capture(page, 'feed');
  await pressButton(page, /^พา ม\.2/);
  await capture(page, 'thread');
  await pressButton(page, discover.openImage.replace('{{number}}', '1'));
  await capture(page, 'image');
  await pressButton(page, common.close);
  await pressButton(page, discover.optionsFor.replace('{{name}}', 'วิภา รุ่งเรือง'));
  await capture(page, 'actions');
  await pressButton(page, chat.report.action);
  await page.getByRole('radio', { name: chat.report.reasons.other }).click();
  await capture(page, 'report');
  await pressButton(page, common.close);
  await pressButton(page, /^วิภา รุ่งเรือง/);
  await capture(page, 'profile');
  await pressButton(page, common.back);
  await pressButton(page, common.back);
  await pressTab(page, discover.following);
  await capture(page, 'following');
  await pressButton(page, discover.newThread);
  await fillField(page, discover.form.text, 'วันนี้ลองทำว่าวจุฬากับคุณตา ขึ้นได้จริงด้วย');
  await capture(page, 'form');
});

test('admin', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('admin'));
  await openLink(page, 'moderation');
  await capture(page, 'moderation');
  await openLink(page, 'moderation/settings');
  await capture(page, 'student-settings');
});

test('empty', async ({ api, openApp, capture, text }) => {
  const page = await openApp((await api.createOrganisation('work')).admin);
  await openLink(page, 'discover');
  await capture(page, 'empty');
  await pressTab(page, text.discover.following);
  await capture(page, 'following-empty');
  await openLink(page, 'moderation');
  await capture(page, 'moderation-empty');
});
