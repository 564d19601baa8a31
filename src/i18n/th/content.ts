import type { content as english } from '@/i18n/en/content';

export const content: typeof english = {};
