import { test } from './fixtures';
import { openLink, pressButton, pressTab } from '../support/actions';

test('teacher', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('teacher'));
  await openLink(page, 'classes');
  await capture(page, 'list');
  await pressButton(page, /คณิตศาสตร์ 4/);
  await capture(page, 'classwork');
  await pressButton(page, /แบบฝึกหัด 3.2/);
  await capture(page, 'tracking');
  await pressButton(page, text.common.back);
  await pressTab(page, text.classes.tabs.members);
  await capture(page, 'members');
  await openLink(page, 'classes/new');
  await page.getByRole('button', { name: text.common.learningArea }).click();
  await capture(page, 'form');
});

test('empty', async ({ api, openApp, capture }) => {
  const page = await openApp((await api.createOrganisation('school')).admin);
  await openLink(page, 'classes');
  await capture(page, 'empty');
});
