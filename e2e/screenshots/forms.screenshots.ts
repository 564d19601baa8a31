import { test } from './fixtures';
import { openLink, pressButton, pressTab } from '../support/actions';
import { dragDown } from '../support/work';

test('member', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('member'));
  await openLink(page, 'forms');
  await pressTab(page, text.forms.tabs.mine);
  await capture(page, 'mine');
  await pressTab(page, text.forms.tabs.forms);
  await pressButton(page, /^ใบลา/);
  await capture(page, 'fill');
  await dragDown(page, page.getByRole('img', { name: 'ลงชื่อผู้ลา' }), 40);
  await capture(page, 'signature');
  await pressButton(page, text.forms.submit);
  await capture(page, 'fill-errors');
});

test('manager', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('manager'));
  await openLink(page, 'forms');
  await capture(page, 'list');
  await pressButton(page, `${text.forms.manage}: ใบลา`);
  await capture(page, 'responses');
  await pressButton(page, /อนุชา/);
  await capture(page, 'response');
  await pressButton(page, text.common.back);
  await pressButton(page, text.common.more);
  await pressButton(page, text.common.edit);
  await capture(page, 'builder');
  await pressTab(page, text.forms.builder.preview);
  await capture(page, 'preview');
  await pressTab(page, text.forms.builder.build);
  await pressButton(page, /ประเภทการลา/);
  await capture(page, 'question');
  await pressButton(page, text.common.done);
  await pressButton(page, /จำนวนวัน/);
  await capture(page, 'number-question');
});

test('empty', async ({ api, openApp, capture, text }) => {
  const page = await openApp((await api.createOrganisation('work')).admin);
  await openLink(page, 'forms');
  await capture(page, 'empty');
  await pressButton(page, text.forms.create);
  await capture(page, 'new');
  await pressButton(page, text.forms.builder.publish);
  await capture(page, 'new-errors');
});
