import type { Adapters } from '@/adapters';

import { nativeCheckInAdapters } from './checkIn';
import { createNativeCoreAdapters } from './core';
import { nativeMeetingAdapters } from './meetings';
import { nativeNotificationAdapters } from './notifications';
import { nativePortalAdapters } from './portal';

export const createNativeAdapters = (apiUrl: string): Adapters => ({
  ...createNativeCoreAdapters(apiUrl),
  ...nativeMeetingAdapters,
  ...nativeCheckInAdapters,
  ...nativePortalAdapters,
  ...nativeNotificationAdapters,
});
