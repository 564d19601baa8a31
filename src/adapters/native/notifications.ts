import type { NotificationAdapters } from '@/adapters/notifications';

export const nativeNotificationAdapters: NotificationAdapters = {};
