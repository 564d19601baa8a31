import type { Adapters } from '@/adapters';

import { createBrowserCoreAdapters } from './core';

export const createBrowserAdapters = (apiUrl: string): Adapters => ({
  ...createBrowserCoreAdapters(apiUrl),
});
