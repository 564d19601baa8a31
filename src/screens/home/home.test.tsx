import { buildId, currentPerson, school } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

import { HomeScreen } from './HomeScreen';

const home = {
  person: currentPerson,
  tiles: ['classes'],
  agenda: [1, 2, 3, 4].map(number => ({
    id: buildId(number),
    kind: 'assignment',
    title: `Exercise ${number}`,
    context: 'Maths 4',
    room: null,
    at: '2027-01-11T09:00:00Z',
    count: null,
    learningArea: null,
    path: 'to-do',
  })),
  waitingJoinerCount: 0,
  unreadNotificationCount: 0,
  unreadChats: { count: 0, conversationNames: [] },
  checkIn: { today: '2027-01-11', todaySeconds: 0, openSession: null },
  setupChecklist: null,
};

test('a long Today list opens on request', async () => {
  await renderScreen(HomeScreen, { routes: { 'GET /home': home } });

  fireEvent.press(await screen.findByRole('button', { name: 'Show 1 more' }));

  expect(screen.getByText('Exercise 4')).toBeOnTheScreen();
});

test('work that is due tomorrow says so', async () => {
  const at = new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString();
  const agenda = [{ ...home.agenda[0], at }];
  await renderScreen(HomeScreen, { routes: { 'GET /home': { ...home, agenda } } });

  expect(await screen.findByText('Due tomorrow')).toBeOnTheScreen();
});

test('a waiting joiner does not request Home', async () => {
  const { calls } = await renderScreen(HomeScreen, {
    organisation: { status: 'invited' },
    routes: { 'GET /home': home },
  });

  await screen.findByText('Waiting for approval');

  expect(calls).toEqual([]);
});

test('a waiting joiner is greeted by name', async () => {
  const account = { ...currentPerson, email: null, language: 'en', createdAt: school.createdAt };

  await renderScreen(HomeScreen, {
    organisation: { status: 'invited' },
    routes: { 'GET /me': account },
  });

  expect(await screen.findByText('Hello Somsri')).toBeOnTheScreen();
});

test('an open exam says that its time is the closing time', async () => {
  const agenda = [{ ...home.agenda[0], kind: 'closingExam' }];
  await renderScreen(HomeScreen, { routes: { 'GET /home': { ...home, agenda } } });

  expect(await screen.findByText(/^Closes /)).toBeOnTheScreen();
});

test('Home links to the Library’s saved documents when it cannot load', async () => {
  await renderScreen(HomeScreen);

  expect(await screen.findByRole('button', { name: /^Library/ })).toBeOnTheScreen();
});
