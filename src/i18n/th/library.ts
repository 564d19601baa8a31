import type { library as english } from '@/i18n/en/library';

export const library: typeof english = {};
