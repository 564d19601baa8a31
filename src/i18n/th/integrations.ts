import type { integrations as english } from '@/i18n/en/integrations';

export const integrations: typeof english = {};
