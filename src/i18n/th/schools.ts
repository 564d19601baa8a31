import type { schools as english } from '@/i18n/en/schools';

export const schools: typeof english = {};
