import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
  DeviceNotification,
  NotificationAdapters,
  NotificationPermission,
} from '@/adapters/notifications';

const CHANNEL_ID = 'default';
const targetSchema = z.object({ orgId: z.string(), path: z.string() });

// Without a handler, the system drops a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before its permission prompt and before any notification. */
const createChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('title', { ns: 'notifications' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const toPermission = (
  status: Notifications.NotificationPermissionsStatus
): NotificationPermission => {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
};

const toContent = ({ title, body, orgId, path }: DeviceNotification) => ({
  title,
  body,
  sound: true,
  data: { orgId, path },
});

export const nativeNotificationAdapters: NotificationAdapters = {
  notifier: {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    getPushToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        token => String(token.data),
        () => null
      ),
    present: async notification => {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: toContent(notification),
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    replaceReminders: async reminders => {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const reminder of reminders) {
        await Notifications.scheduleNotificationAsync({
          // A stable identifier keeps two overlapping calls from scheduling a reminder twice.
          identifier: reminder.path,
          content: toContent(reminder),
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: reminder.showAt,
            channelId: CHANNEL_ID,
          },
        });
      }
    },
    clearAll: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps: listener => {
      const handleResponse = (response: Notifications.NotificationResponse | null) => {
        if (!response) return;
        // The module keeps the last response, and the next subscriber would open it again.
        Notifications.clearLastNotificationResponse();
        const target = targetSchema.safeParse(response.notification.request.content.data).data;
        if (target) listener(target);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  },
};
