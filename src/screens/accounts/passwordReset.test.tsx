import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

test('a reset request says to check the inbox', async () => {
  await renderScreen(ForgotPasswordScreen, {
    params: { email: 'somsri@example.com' },
    routes: { 'POST /auth/reset-request': undefined },
  });

  await pressButton('Send link');

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
});

test('an expired reset link says to ask for a new one', async () => {
  const refuseRequest = () => Promise.reject(createRefusal(409, 'reset_link_invalid'));
  await renderScreen(ResetPasswordScreen, {
    params: { token: 'expired' },
    routes: { 'POST /auth/reset': refuseRequest },
  });

  fireEvent.changeText(screen.getByLabelText('New password'), 'long enough');
  await pressButton('Save and sign in');

  expect(await screen.findByText(/Ask for a new one/)).toBeOnTheScreen();
});
