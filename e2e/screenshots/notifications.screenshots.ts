import { test } from './fixtures';
import { openLink, pressButton } from '../support/actions';

test('inbox and settings', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('student'));
  await openLink(page, 'notifications');
  await capture(page, 'inbox');
  await pressButton(page, text.notifications.settings.title);
  await capture(page, 'settings');
});

test('empty inbox', async ({ openApp, api, capture }) => {
  const page = await openApp((await api.createOrganisation('work')).admin);
  await openLink(page, 'notifications');
  await capture(page, 'inbox-empty');
});
