import type { discover as english } from '@/i18n/en/discover';

export const discover: typeof english = {};
