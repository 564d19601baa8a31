import type { forms as english } from '@/i18n/en/forms';

export const forms: typeof english = {};
