import type { checkIn as english } from '@/i18n/en/checkIn';

export const checkIn: typeof english = {};
