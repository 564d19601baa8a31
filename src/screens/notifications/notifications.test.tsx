import { createFakeAdapters } from '@test/fakeServices';
import { buildId, buildPage, currentPerson, school } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NotificationListener } from '@/components/notifications/NotificationListener';
import { endSession } from '@/services/session';
import { usePendingLink } from '@/store/pendingLink';

import { NotificationInboxScreen } from './NotificationInboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const HOUR_MS = 3_600_000;

const unreadItem = {
  id: buildId(10),
  category: 'classes',
  titleTh: 'งานใหม่',
  titleEn: 'New work',
  body: 'Exercise 3.2',
  path: 'assignments/1',
  createdAt: '2027-01-11T02:00:00Z',
  readAt: null,
};

const ownTask = {
  isPersonal: false,
  id: buildId(40),
  title: 'Price list',
  priority: 'high',
  status: 'todo',
  assignee: currentPerson,
  needsAssignee: false,
  sourceName: null,
};

const buildToDoItem = (id, dueAt) => ({
  id,
  kind: 'assignment',
  title: 'Exercise 3.2',
  dueAt: new Date(dueAt).toISOString(),
  unit: '',
  postedAt: null,
  opensAt: null,
  maxScore: 10,
  durationMinutes: null,
  lessonId: null,
  className: 'Maths 4',
  level: 'M2',
  roomNumber: 1,
  learningArea: 'mathematics',
  section: 'today',
  standing: { status: 'assigned', late: false, score: null },
});

const listScheduledReminders = async (isEnabled, items) => {
  const { adapters } = await renderScreen(NotificationListener, {
    routes: {
      'GET /push-settings': [{ category: 'classes', isEnabled }],
      'GET /to-do': buildPage(items),
    },
  });
  await waitFor(() => expect(adapters.notifier.replaceReminders).toHaveBeenCalled());
  return adapters.notifier.replaceReminders.mock.lastCall[0];
};

const openNotification = async () => {
  const { calls } = await renderScreen(NotificationInboxScreen, {
    routes: {
      'GET /notifications': buildPage([unreadItem]),
      'POST /notifications/read': undefined,
    },
  });

  fireEvent.press(await screen.findByText('New work'));
  return calls;
};

test('opening a notification follows its link', async () => {
  await openNotification();

  expect(usePendingLink.getState().path).toBe('assignments/1');
});

test('opening a notification marks it read', async () => {
  const calls = await openNotification();

  await waitFor(() =>
    expect(calls.map(call => call.body)).toContainEqual({ notificationId: unreadItem.id })
  );
});

test('a denied permission offers the phone’s settings', async () => {
  const adapters = createFakeAdapters();
  adapters.notifier.getPermission.mockResolvedValue('denied');
  await renderScreen(NotificationSettingsScreen, { adapters });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(adapters.system.openSettings).toHaveBeenCalled();
});

test('a setting that fails to save switches back', async () => {
  await renderScreen(NotificationSettingsScreen, {
    routes: { 'GET /push-settings': [{ category: 'chat', isEnabled: true }] },
  });

  fireEvent(await screen.findByRole('switch', { name: 'Chats' }), 'valueChange', false);

  await screen.findByRole('button', { name: 'Retry' });
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Chats' })).toBeChecked());
});

test('a push from the socket is presented', async () => {
  const { adapters, realtime } = await renderScreen(NotificationListener);
  const push = { orgId: school.id, title: 'New work', body: '3.2', path: 'assignments/1' };

  realtime.receiveEvent('push', push);

  expect(adapters.notifier.present).toHaveBeenCalledWith(push);
});

test('work is reminded two hours before it is due', async () => {
  const now = Date.now();
  const items = [buildToDoItem(buildId(12), now + 5 * HOUR_MS)];

  expect(await listScheduledReminders(true, items)).toMatchObject([
    { path: `assignments/${buildId(12)}`, showAt: now + 3 * HOUR_MS },
  ]);
});

test('work that is due within two hours gets no reminder', async () => {
  const items = [buildToDoItem(buildId(11), Date.now() + HOUR_MS)];

  expect(await listScheduledReminders(true, items)).toEqual([]);
});

test.each([
  [0, 0],
  [HOUR_MS, 1],
])(
  'a reminder push %i ms from the scheduled one is presented %i times',
  async (offsetMs, expectedCount) => {
    const showAt = Date.now() + HOUR_MS;
    const remindAt = new Date(showAt).toISOString();
    const task = { ...ownTask, dueAt: remindAt, remindAt };
    const { adapters, realtime } = await renderScreen(NotificationListener, {
      routes: {
        'GET /push-settings': [],
        'GET /to-do': buildPage([]),
        'GET /tasks': buildPage([task]),
      },
    });
    await waitFor(() =>
      expect(adapters.notifier.replaceReminders).toHaveBeenCalledWith([expect.anything()])
    );

    realtime.receiveEvent('push', {
      path: `tasks/${task.id}`,
      remindAt: new Date(showAt + offsetMs).toISOString(),
    });

    expect(adapters.notifier.present).toHaveBeenCalledTimes(expectedCount);
  }
);

test('muting classes cancels the reminders', async () => {
  const items = [buildToDoItem(buildId(12), Date.now() + 5 * HOUR_MS)];

  expect(await listScheduledReminders(false, items)).toEqual([]);
});

const signOut = async () => {
  const { adapters, calls } = await renderScreen(() => null, {
    routes: { 'DELETE /me/push-token': undefined, 'POST /auth/logout': undefined },
  });

  await endSession(adapters, buildId(1));
  return { adapters, calls };
};

test('sign-out unregisters the push token first', async () => {
  const { calls } = await signOut();

  expect(calls.map(call => call.route)).toEqual(['DELETE /me/push-token', 'POST /auth/logout']);
});

test('sign-out clears the notifications', async () => {
  const { adapters } = await signOut();

  expect(adapters.notifier.clearAll).toHaveBeenCalled();
});
