import { test } from './fixtures';
import { fillField, openLink, pressButton, pressTab } from '../support/actions';
import { generateEmail, PASSWORD } from '../support/api';

test('signing in and up', async ({ openApp, capture, text }) => {
  const page = await openApp();
  await capture(page, 'sign-in');
  await pressTab(page, text.accounts.studentCode);
  await capture(page, 'sign-in-student');
  await pressButton(page, text.accounts.activation.open);
  await capture(page, 'activation');
  await pressButton(page, text.common.back);
  await pressTab(page, text.accounts.email);
  await pressButton(page, text.accounts.signIn.forgotPassword);
  await fillField(page, text.accounts.email, generateEmail());
  await pressButton(page, text.accounts.forgot.action);
  await capture(page, 'forgot-password');
  await openLink(page, 'reset-password?token=unused');
  await capture(page, 'reset-password');
  await openLink(page, 'sign-up');
  await pressButton(page, text.accounts.signUp.submit);
  await capture(page, 'sign-up-errors');
  await fillField(page, text.accounts.name, 'สมชาย ใจดี');
  await fillField(page, text.accounts.email, generateEmail());
  await fillField(page, text.accounts.password, PASSWORD);
  await pressButton(page, text.accounts.signUp.submit);
  await capture(page, 'join');
  await pressTab(page, text.organisations.create.tab);
  await capture(page, 'create-organisation');
});

test('profile', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('teacher'));
  await openLink(page, 'profile');
  await page.getByRole('button', { name: text.accounts.profile.changePhoto }).waitFor();
  await capture(page, 'profile');
  for (const [label, name] of [
    [text.accounts.profile.editName, 'edit-name'],
    [text.accounts.passwordChange.title, 'change-password'],
    [text.accounts.deletion.title, 'delete-account'],
  ]) {
    await pressButton(page, label);
    await capture(page, name);
    await pressButton(page, text.common.close);
  }
  await pressButton(page, text.accounts.signOut.action);
  await capture(page, 'sign-out');
});

test('account deletion by the last admin', async ({ openApp, signInDemo, capture, text }) => {
  const page = await openApp(await signInDemo('admin'));
  await openLink(page, 'profile');
  await pressButton(page, text.accounts.deletion.title);
  await page.getByText(text.accounts.deletion.blockedTitle).waitFor();
  await capture(page, 'delete-account-last-admin');
});

test('last admin', async ({ api, openApp, capture, text }) => {
  const { admin } = await api.createOrganisation('work');
  const page = await openApp(admin);
  await openLink(page, 'profile');
  await page.getByText(text.organisations.lastAdmin.beforeLeaving).scrollIntoViewIfNeeded();
  await capture(page, 'profile-last-admin');
  await openLink(page, 'people');
  await pressButton(page, /Ada/);
  await capture(page, 'person-last-admin');
});
