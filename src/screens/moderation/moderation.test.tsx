import { mali, thread } from '@test/fixtures/chat';
import { buildId, buildPage, currentPerson, school } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ModerationListScreen } from './ModerationListScreen';
import { StudentSocialSettingsScreen } from './StudentSocialSettingsScreen';

const report = {
  id: buildId(905),
  targetKind: 'thread',
  targetId: thread.id,
  author: mali,
  text: thread.text,
  files: [],
  reporter: currentPerson,
  reason: 'spam',
  status: 'open',
  createdAt: thread.createdAt,
};

test('a report shows its reason and its reporter', async () => {
  const routes = { 'GET /moderation/reports': buildPage([report]) };
  await renderScreen(ModerationListScreen, { routes });

  expect(await screen.findByText('Spam or a scam')).toBeOnTheScreen();
  expect(screen.getByText(/Reported by Somsri Jaingam/)).toBeOnTheScreen();
});

test('a new report appears while the list is open', async () => {
  const reports = [];
  const routes = { 'GET /moderation/reports': () => buildPage([...reports]) };
  const { realtime } = await renderScreen(ModerationListScreen, { routes });
  await screen.findByText('Nothing to review');

  reports.push(report);
  act(() => realtime.receiveEvent('notification:new', { orgId: school.id }));

  expect(await screen.findByText('Spam or a scam')).toBeOnTheScreen();
});

test('a switch saves its own setting and keeps the others', async () => {
  const route = 'PUT /moderation/student-settings';
  const settings = {
    canPrimaryChat: false,
    canSecondaryChat: true,
    canPrimaryPost: false,
    canSecondaryPost: true,
  };
  const { calls } = await renderScreen(StudentSocialSettingsScreen, {
    routes: { 'GET /moderation/student-settings': settings, [route]: undefined },
  });

  fireEvent(await screen.findByLabelText('Primary can chat'), 'valueChange', true);

  const body = { ...settings, canPrimaryChat: true };
  await waitFor(() => expect(calls).toContainEqual({ route, body }));
});

test('an unblocked person leaves the list', async () => {
  const blockedPeople = [mali];
  await renderScreen(BlockedPeopleScreen, {
    routes: {
      'GET /moderation/blocks': () => buildPage([...blockedPeople]),
      'DELETE /moderation/blocks/:id': () => void blockedPeople.pop(),
    },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock' }));

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
