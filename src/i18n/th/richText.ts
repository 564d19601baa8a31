import type { richText as english } from '@/i18n/en/richText';

export const richText: typeof english = {};
