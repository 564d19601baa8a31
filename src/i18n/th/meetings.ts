import type { meetings as english } from '@/i18n/en/meetings';

export const meetings: typeof english = {};
