import {
  attachFile,
  confirmDialog,
  fillField,
  findText,
  openLink,
  pressButton,
  pressTab,
} from './support/actions';
import { PASSWORD } from './support/api';
import { expect, test } from './support/fixtures';

test('a wrong password is shown on the form', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp();

  await fillField(page, 'E-mail', admin.email);
  await fillField(page, 'Password', 'wrong');
  await pressButton(page, 'Sign in');

  await expect(findText(page, 'Those sign-in details don’t match')).toBeVisible();
});

test('the e-mailed link sets a new password and signs in', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp();
  await pressButton(page, 'Forgot password');
  await fillField(page, 'E-mail', admin.email);
  await pressButton(page, 'Send link');
  await findText(page, 'Check your inbox').waitFor();
  const [mail] = await api.listMails(admin.email);

  await openLink(page, mail.body.match(/reset-password\S+/)[0]);
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save and sign in');

  await expect(findText(page, 'Hello Ada')).toBeVisible();
});

test('a person switches between their organisations', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work', 'First Company');
  await api.request('POST', '/orgs', { name: 'Second School', type: 'school' }, admin.token);
  const page = await openApp(admin);

  await pressButton(page, /Switch organisation/);
  await page.getByRole('radio', { name: 'Second School' }).click();

  await expect(page.getByRole('tab', { name: 'Classes' })).toBeVisible();
});

test('sign-out erases the user’s data from the device', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Ada Admin');

  await pressTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');

  await expect.poll(readStorage).not.toContain(admin.userId);
});

test('a revoked session returns to Sign in', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin);

  await api.request('POST', '/auth/logout', undefined, admin.token);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a new name shows on the profile', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin);
  await pressTab(page, 'Profile');

  await pressButton(page, 'Edit name');
  await fillField(page, 'Full name', 'Ada Lovelace');
  await pressButton(page, 'Save');

  await expect(findText(page, 'Ada Lovelace')).toBeVisible();
});

test('a new photo shows on the profile', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin);
  await pressTab(page, 'Profile');

  await pressButton(page, 'Change photo');
  await attachFile(page, 'Photos', 'assets/icon.png');

  await expect(page.getByRole('button', { name: 'Change photo' }).locator('img')).toBeVisible();
});

test('a deleted account cannot sign in', async ({ api, openApp }) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin);
  await pressTab(page, 'Profile');

  await pressButton(page, 'Delete account');
  await fillField(page, 'Current password', PASSWORD);
  await pressButton(page, 'Delete my account');
  await confirmDialog(page, 'Delete account');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(api.signIn(admin.email, PASSWORD)).rejects.toThrow('401');
});
