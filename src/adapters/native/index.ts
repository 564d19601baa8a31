import type { Adapters } from '@/adapters';

import { createNativeCoreAdapters } from './core';

export const createNativeAdapters = (apiUrl: string): Adapters => ({
  ...createNativeCoreAdapters(apiUrl),
});
