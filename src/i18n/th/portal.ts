import type { portal as english } from '@/i18n/en/portal';

export const portal: typeof english = {};
