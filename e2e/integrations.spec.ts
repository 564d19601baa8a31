import { confirmDialog, fillField, findText, openLink, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a key brings in a task that links to its source, until the key is revoked', async ({
  api,
  openApp,
  serverUrl,
}) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin);
  await openLink(page, 'integrations');
  await pressButton(page, 'New API key');
  await fillField(page, 'Name of the system', 'Accounting');
  await pressButton(page, 'Create key');
  const secret = await page.getByTestId('api-key-secret').innerText();
  await pressButton(page, 'Done');
  await expect(findText(page, secret)).toBeHidden();

  const sourceUrl = `${serverUrl}/?invoice=7`;
  const body = { title: 'Check invoice 7', assigneeId: admin.userId, sourceUrl };
  const task = await api.request('PUT', '/integration/tasks/INV-7', body, secret);
  await openLink(page, `tasks/${task.id}`);
  const sourcePage = page.context().waitForEvent('page');
  await pressButton(page, /Open in your work system/);
  expect((await sourcePage).url()).toContain(serverUrl);
  await (await sourcePage).close();

  await pressButton(page, 'Back');
  await expect(findText(page, /Last used: Today/)).toBeVisible();
  await pressButton(page, 'Revoke');
  await confirmDialog(page, 'Revoke');
  await findText(page, 'Revoked').waitFor();
  await expect(api.request('GET', '/integration/people', undefined, secret)).rejects.toThrow('401');
});
