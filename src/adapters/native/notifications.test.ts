import * as Notifications from 'expo-notifications';

import { nativeNotificationAdapters } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const { notifier } = nativeNotificationAdapters;
const target = { orgId: 'org', path: 'assignments/1' };

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the status %j is the permission %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await notifier.getPermission()).toBe(expected);
});

test('a build without a push service has no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is missing'));

  expect(await notifier.getPushToken()).toBeNull();
});

test('replacing the reminders cancels the earlier ones', async () => {
  await notifier.replaceReminders([]);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('a reminder is scheduled for its time, with its target', async () => {
  await notifier.replaceReminders([{ ...target, title: 'Due', body: '3.2', showAt: 1_000 }]);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { data: target },
    trigger: { type: 'date', date: 1_000 },
  });
});

describe('the tap that launched the app', () => {
  const listener = jest.fn();

  beforeEach(() => {
    const response = { notification: { request: { content: { data: target } } } };
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    notifier.subscribeToTaps(listener);
  });

  test('is reported', () => {
    expect(listener).toHaveBeenCalledWith(target);
  });

  test('is cleared for the next subscriber', () => {
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
