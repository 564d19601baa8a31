import type { chat as english } from '@/i18n/en/chat';

export const chat: typeof english = {};
