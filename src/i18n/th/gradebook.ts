import type { gradebook as english } from '@/i18n/en/gradebook';

export const gradebook: typeof english = {};
