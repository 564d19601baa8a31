import type { approvals as english } from '@/i18n/en/approvals';

export const approvals: typeof english = {};
