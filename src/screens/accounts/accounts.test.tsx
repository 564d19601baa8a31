import { createRefusal } from '@test/fakeApi';
import { currentPerson } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

import { ActivateSchoolLoginScreen } from './ActivateSchoolLoginScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditNameScreen } from './EditNameScreen';
import { ProfileScreen } from './ProfileScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

const submitSignUp = (password: string) => {
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Somsri');
  fireEvent.changeText(screen.getByLabelText('E-mail'), ' somsri@example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
};

test('a short password is refused beside its field', async () => {
  await renderScreen(SignUpScreen);

  submitSignUp('short');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters');
});

test('a refusal from the server is shown beside its field', async () => {
  const refuseEmail = () => Promise.reject(createRefusal(409, 'email_taken', 'email'));
  await renderScreen(SignUpScreen, { routes: { 'POST /auth/signup': refuseEmail } });

  submitSignUp('long enough');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
});

test('a lost connection offers a retry', async () => {
  await renderScreen(SignUpScreen);

  submitSignUp('long enough');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the Student ID tab asks for the school code', async () => {
  await renderScreen(SignInScreen);

  fireEvent.press(screen.getByRole('tab', { name: 'Student ID' }));

  expect(screen.getByLabelText('School code')).toBeOnTheScreen();
});

test('a wrong activation code is refused beside its field', async () => {
  const refuseRequest = () =>
    Promise.reject(createRefusal(409, 'activation_code_invalid', 'activationCode'));
  await renderScreen(ActivateSchoolLoginScreen, {
    params: { schoolCode: 'K7M2QX', studentCode: '04202' },
    routes: { 'POST /auth/school-activation': refuseRequest },
  });

  fireEvent.changeText(screen.getByLabelText('Activation code'), 'AAAA-AAAA');
  fireEvent.changeText(screen.getByLabelText('New password'), 'long enough');
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/ask your teacher/);
});

const renderProfile = (email, profile) =>
  renderScreen(ProfileScreen, {
    routes: {
      'GET /me': { ...currentPerson, email, language: 'en', createdAt: '2027-01-01T00:00:00Z' },
      'GET /profile': {
        photoUrl: null,
        schoolCode: null,
        studentCode: null,
        homeroom: null,
        rollNumber: null,
        isLastAdmin: false,
        ...profile,
      },
    },
  });

const renderSchoolLoginProfile = () =>
  renderProfile(null, { schoolCode: 'K7M2QX', studentCode: '04202' });

test('the last admin is told why they cannot leave', async () => {
  await renderProfile('somsri@example.com', { isLastAdmin: true });

  expect(await screen.findByText('Make someone else an admin first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Leave organisation/ })).toBeNull();
});

test('a school login sees its codes', async () => {
  await renderSchoolLoginProfile();

  expect(await screen.findByText(/School code K7M2QX/)).toBeOnTheScreen();
});

test('a school login cannot delete itself', async () => {
  await renderSchoolLoginProfile();

  await screen.findByText(/School code/);

  expect(screen.queryByText('Delete account')).toBeNull();
});

test('a blank name is refused', async () => {
  await renderScreen(EditNameScreen, { params: { displayName: ' ' } });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in');
});

test('a wrong current password is refused beside its field', async () => {
  const refuseRequest = () =>
    Promise.reject(createRefusal(409, 'current_password_wrong', 'currentPassword'));
  await renderScreen(ChangePasswordScreen, { routes: { 'PUT /me/password': refuseRequest } });

  fireEvent.changeText(screen.getByLabelText('Current password'), 'wrong');
  fireEvent.changeText(screen.getByLabelText('New password'), 'long enough');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your current password');
});

test('account deletion waits for a confirmation', async () => {
  const { calls } = await renderScreen(DeleteAccountScreen, {
    routes: {
      'GET /me/deletion': { blockingOrganisationNames: [] },
      'POST /me/deletion': undefined,
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Current password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));

  expect(await screen.findByText('Delete your account?')).toBeOnTheScreen();
  expect(calls.map(call => call.route)).not.toContain('POST /me/deletion');
});

const renderBlockedDeletion = () =>
  renderScreen(DeleteAccountScreen, {
    routes: { 'GET /me/deletion': { blockingOrganisationNames: ['Alpha', 'Beta'] } },
  });

test('the last admin is told which organisations need another admin', async () => {
  await renderBlockedDeletion();

  expect(await screen.findByText(/only admin of Alpha, Beta/)).toBeOnTheScreen();
});

test('the last admin is not offered account deletion', async () => {
  await renderBlockedDeletion();

  await screen.findByText('Choose another admin first');

  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});
