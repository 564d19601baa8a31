export type NotificationAdapters = Record<never, never>;
