export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a tap on a notification opens. */
export interface NotificationTarget {
  orgId: string;
  path: string;
}

export interface DeviceNotification extends NotificationTarget {
  title: string;
  body: string;
}

export interface ScheduledReminder extends DeviceNotification {
  /** Epoch milliseconds. */
  showAt: number;
}

export interface NotificationAdapters {
  notifier: {
    /** `undetermined` means that the system can still show its prompt. */
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Resolves to null when the build or the device has no push service. */
    getPushToken(): Promise<string | null>;
    present(notification: DeviceNotification): Promise<void>;
    replaceReminders(reminders: ScheduledReminder[]): Promise<void>;
    /** Removes the shown notifications and the scheduled ones. */
    clearAll(): Promise<void>;
    /** Reports the tap that launched the app, and each later one. */
    subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
  };
}
