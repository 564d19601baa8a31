import type {
  DeviceNotification,
  NotificationAdapters,
  NotificationTarget,
} from '@/adapters/notifications';

const tapListeners = new Set<(target: NotificationTarget) => void>();
let reminderTimers: ReturnType<typeof setTimeout>[] = [];

const getPermission = async () =>
  Notification.permission === 'default' ? 'undetermined' : Notification.permission;

const present = async ({ title, body, ...target }: DeviceNotification) => {
  if (Notification.permission !== 'granted') return;
  new Notification(title, { body }).onclick = () =>
    tapListeners.forEach(listener => listener(target));
};

const cancelReminders = async () => reminderTimers.forEach(timer => clearTimeout(timer));

/** The browser's notifications. Reminders last only while the page is open. */
export const browserNotificationAdapters: NotificationAdapters = {
  notifier: {
    getPermission,
    requestPermission: () => Notification.requestPermission().then(getPermission),
    getPushToken: async () => null,
    present,
    replaceReminders: async reminders => {
      void cancelReminders();
      reminderTimers = reminders.map(reminder =>
        setTimeout(() => present(reminder), reminder.showAt - Date.now())
      );
    },
    clearAll: cancelReminders,
    subscribeToTaps: listener => {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  },
};
