import type { tasks as english } from '@/i18n/en/tasks';

export const tasks: typeof english = {};
