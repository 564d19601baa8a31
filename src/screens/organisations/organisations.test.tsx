import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { buildPage, school } from '@test/fixtures/organisations';
import {
  adminMembership,
  homeroom,
  organisationSettings,
  schoolLogin,
  slipBatch,
} from '@test/fixtures/schools';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/store/session';

import { AcceptInvitationScreen } from './AcceptInvitationScreen';
import { JoinersScreen } from './JoinersScreen';
import { OrganisationFormScreen } from './OrganisationFormScreen';
import { OrganisationSettingsScreen } from './OrganisationSettingsScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonDetailScreen } from './PersonDetailScreen';
import { StaffInvitationsScreen } from './StaffInvitationsScreen';

const renderAsAdmin = (Screen, routes = {}) =>
  renderScreen(Screen, {
    organisation: adminMembership,
    routes: {
      'GET /organisation-settings': organisationSettings,
      'GET /homerooms': [homeroom],
      'GET /joiners': buildPage([]),
      'GET /invitations': buildPage([]),
      ...routes,
    },
  });

test('a student’s row shows their roll number and ID', async () => {
  await renderAsAdmin(PeopleScreen, { 'GET /directory': buildPage([schoolLogin]) });

  expect(await screen.findByText('No. 7 · 04202')).toBeOnTheScreen();
});

test('a former student’s row is marked', async () => {
  const entry = { ...schoolLogin, isFormer: true };

  await renderAsAdmin(PeopleScreen, { 'GET /directory': buildPage([entry]) });

  expect(await screen.findByText('Left')).toBeOnTheScreen();
});

test('a former student can be brought back', async () => {
  const person = { ...schoolLogin, isFormer: true, allowedActions: ['restore', 'deleteLogin'] };

  await renderScreen(PersonDetailScreen, {
    params: { userId: person.id },
    routes: { 'GET /directory/:id': person },
  });

  expect(await screen.findByRole('button', { name: /Bring student back/ })).toBeOnTheScreen();
});

const renderAsHomeroomTeacher = async () => {
  await renderScreen(PersonDetailScreen, {
    params: { userId: schoolLogin.id },
    routes: { 'GET /directory/:id': schoolLogin, 'POST /school-logins/:id/reset': slipBatch },
  });
};

test('a homeroom teacher sees the new code', async () => {
  await renderAsHomeroomTeacher();

  await pressButton('Issue a new code');
  await screen.findByText('New code for Nicha Saengthong?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Issue a new code' }).at(-1));

  expect(await screen.findByText('WXYZ-2345')).toBeOnTheScreen();
});

test('a homeroom teacher has no admin actions', async () => {
  await renderAsHomeroomTeacher();

  await screen.findByText('Issue a new code');

  expect(screen.queryByText('Remove from organisation')).toBeNull();
});

test('the last admin is told why their role is fixed', async () => {
  const person = { ...schoolLogin, role: 'admin', allowedActions: [] };

  await renderScreen(PersonDetailScreen, {
    params: { userId: person.id },
    routes: { 'GET /directory/:id': person },
  });

  expect(await screen.findByText('You’re the only admin')).toBeOnTheScreen();
});

test('a mistyped address among several is named', async () => {
  await renderAsAdmin(StaffInvitationsScreen);

  fireEvent.changeText(
    screen.getByLabelText('E-mail addresses'),
    'a@example.com\nwipa@\nb@example.com'
  );
  await pressButton('Send invitations');

  expect(await screen.findByRole('alert')).toHaveTextContent('“wipa@” isn’t an e-mail address');
});

test('a used invitation says what to do', async () => {
  const refuseRequest = () => Promise.reject(createRefusal(409, 'invitation_invalid'));
  await renderAsAdmin(AcceptInvitationScreen, { 'POST /invitations/preview': refuseRequest });

  expect(await screen.findByText(/Ask your admin for a new one/)).toBeOnTheScreen();
});

test('settings show the school code', async () => {
  await renderAsAdmin(OrganisationSettingsScreen);

  expect(await screen.findByText('K7M2QX')).toBeOnTheScreen();
});

test('a blank organisation name is refused', async () => {
  await renderAsAdmin(OrganisationFormScreen);

  fireEvent.changeText(await screen.findByLabelText('School name'), ' ');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in');
});

test('an open list of join requests shows a new one', async () => {
  const pages = [buildPage([]), buildPage([schoolLogin])];
  const { realtime } = await renderAsAdmin(JoinersScreen, { 'GET /joiners': () => pages.shift() });
  await screen.findByText('Nobody is waiting');

  act(() => realtime.receiveEvent('notification:new'));

  expect(await screen.findByText(schoolLogin.displayName)).toBeOnTheScreen();
});

test('a changed invite code replaces the stored one', async () => {
  await renderAsAdmin(JoinersScreen, {
    'POST /invite-code': { ...school, inviteCode: 'NEWC2345' },
  });

  await pressButton('Change code');
  await screen.findByText('Change the invite code?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Change code' }).at(-1));

  await waitFor(() =>
    expect(useSessionStore.getState().organisations[0].inviteCode).toBe('NEWC2345')
  );
});
