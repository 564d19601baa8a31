import type { cards as english } from '@/i18n/en/cards';

export const cards: typeof english = {};
