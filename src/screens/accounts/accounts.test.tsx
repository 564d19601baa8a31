import { createRefusal } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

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
