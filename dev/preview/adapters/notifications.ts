import type { NotificationAdapters } from '@/adapters/notifications';

export const browserNotificationAdapters: NotificationAdapters = {};
