import type { notifications as english } from '@/i18n/en/notifications';

export const notifications: typeof english = {};
