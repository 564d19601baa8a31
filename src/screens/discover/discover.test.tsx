import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { mali, thread } from '@test/fixtures/chat';
import { buildId, buildPage, school } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DiscoverProfileScreen } from './DiscoverProfileScreen';
import { DiscoverScreen } from './DiscoverScreen';
import { ThreadFormScreen } from './ThreadFormScreen';
import { ThreadScreen } from './ThreadScreen';

const params = { threadId: thread.id, userId: mali.id };
const routes = {
  'GET /discover/access': { canPost: true },
  'GET /discover/threads': buildPage([thread]),
  'GET /discover/threads/:id': thread,
  'GET /discover/threads/:id/comments': buildPage([]),
};

test('a like shows before the server answers', async () => {
  const likeRoute = { 'PUT /discover/threads/:id/like': () => new Promise(() => undefined) };
  await renderScreen(DiscoverScreen, { routes: { ...routes, ...likeRoute } });

  fireEvent.press(await screen.findByRole('checkbox', { name: '2 likes' }));

  expect(await screen.findByRole('checkbox', { name: '3 likes' })).toBeChecked();
});

test('a like that fails is undone', async () => {
  await renderScreen(DiscoverScreen, { routes });

  fireEvent.press(await screen.findByRole('checkbox', { name: '2 likes' }));

  await screen.findByRole('button', { name: 'Retry' });
  expect(await screen.findByRole('checkbox', { name: '2 likes' })).not.toBeChecked();
});

test('a comment that fails returns to the composer', async () => {
  await renderScreen(ThreadScreen, { params, routes });
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'Well done');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByRole('button', { name: 'Retry' });
  expect(await screen.findByDisplayValue('Well done')).toBeOnTheScreen();
});

test('a comment that Retry has sent leaves the composer', async () => {
  const createComment = jest.fn().mockRejectedValueOnce(createRefusal(503, 'service_unavailable'));
  await renderScreen(ThreadScreen, {
    params,
    routes: { ...routes, 'POST /discover/threads/:id/comments': createComment },
  });
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'Well done');
  await pressButton('Send');
  await screen.findByDisplayValue('Well done');

  await pressButton('Retry');

  await waitFor(() => expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(''));
});

test('a new comment appears while its thread is open', async () => {
  const comments = [];
  const { realtime } = await renderScreen(ThreadScreen, {
    params,
    routes: { ...routes, 'GET /discover/threads/:id/comments': () => buildPage([...comments]) },
  });
  await screen.findByText('Nobody has commented yet.');

  comments.push({ ...thread, id: buildId(906), text: 'Well done' });
  act(() => realtime.receiveEvent('notification:new', { orgId: school.id }));

  expect(await screen.findByText('Well done')).toBeOnTheScreen();
});

test('a post of more than 2,000 characters is stopped at its field', async () => {
  await renderScreen(ThreadFormScreen);
  fireEvent.changeText(screen.getByLabelText('Your story'), 'ก'.repeat(2_001));

  fireEvent.press(screen.getByRole('button', { name: 'Post' }));

  expect(await screen.findByText('Use at most 2000 characters')).toBeOnTheScreen();
});

test.each([
  [
    ['follow', 'message'],
    ['Follow', 'Message'],
  ],
  [['follow'], ['Follow']],
  [['unblock'], ['Unblock']],
])('a profile that allows %j has the buttons %j', async (allowedActions, expectedLabels) => {
  const counts = { threadCount: 0, followerCount: 0, followingCount: 0 };
  const profile = { ...mali, ...counts, allowedActions };
  await renderScreen(DiscoverProfileScreen, {
    params,
    routes: { 'GET /discover/threads': buildPage([]), 'GET /discover/people/:id': profile },
  });

  const labels = await screen.findAllByText(/^(Follow|Message|Unblock)$/);

  expect(labels.map(label => label.props.children)).toEqual(expectedLabels);
});
