import { test } from './fixtures';
import { openLink, pressButton, pressTab } from '../support/actions';

test('student', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'cards');
  await capture(page, 'list');
  await pressButton(page, /เตรียมตัว/);
  await capture(page, 'checklist');
  await pressButton(page, text.common.back);
  await pressButton(page, /ตารางเรียน/);
  await pressTab(page, /Monday|จันทร์/);
  await capture(page, 'timetable');
  await pressButton(page, text.cards.addItem);
  await capture(page, 'item');
});

test('follow-up', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('member'));
  await openLink(page, 'cards');
  await pressButton(page, /ติดตามงานโบรชัวร์.*ขอใบเสนอราคา/);
  await capture(page, 'follow-up');
});

test('empty', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('manager'));
  await openLink(page, 'cards');
  await capture(page, 'empty');
  await pressButton(page, text.cards.create);
  await capture(page, 'new');
});
