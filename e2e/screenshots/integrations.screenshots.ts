import { test } from './fixtures';
import { fillField, openLink, pressButton } from '../support/actions';

test('keys', async ({ openApp, signInDemo, capture }) => {
  const page = await openApp(await signInDemo('owner'));
  await openLink(page, 'integrations');
  await capture(page, 'keys');
});

test('first key', async ({ api, openApp, capture, text }) => {
  const page = await openApp((await api.createOrganisation('work')).admin);
  await openLink(page, 'integrations');
  await capture(page, 'empty');
  await pressButton(page, text.integrations.create);
  await fillField(page, text.integrations.systemName, 'ERP');
  await pressButton(page, text.integrations.confirmCreate);
  await page.getByTestId('api-key-secret').waitFor();
  await capture(page, 'secret');
});
