import { findText, openLink, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const BELOW_REQUEST_TIMEOUT_MS = 12_000;

test('a lost role shows a message and returns to Home', async ({ api, openApp }) => {
  const school = await api.createOrganisation('school');
  const teacher = await school.addMember('teacher', 'Tom Teacher');
  const page = await openApp(teacher);
  await findText(page, 'Hello Tom').waitFor();
  await api.updateMembership(teacher, 'student', 'active');

  await openLink(page, 'joiners');

  await expect(findText(page, 'You no longer have access')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('without the server, Home opens from the cache and offers a retry', async ({
  api,
  openApp,
}) => {
  const { admin } = await api.createOrganisation('school');
  const page = await openApp(admin);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Ada Admin'));

  await page.route('**/orgs/**', route => route.abort());
  // A socket that connects makes the app refresh by itself, before Retry is pressed.
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();

  await expect(findText(page, 'Hello Ada')).toBeVisible();
  await expect(findText(page, 'Couldn’t refresh')).toBeVisible();
  await page.unroute('**/orgs/**');
  await pressButton(page, 'Retry');
  await expect(findText(page, 'Couldn’t refresh')).toBeHidden();
});

test('a warm start draws Home before any request is answered', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('school');
  const page = await openApp(admin);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Ada Admin'));

  await page.route(/\/(auth|me|orgs)\b/, () => undefined);
  await page.reload();

  await expect(findText(page, 'Hello Ada')).toBeVisible({ timeout: BELOW_REQUEST_TIMEOUT_MS });
});
