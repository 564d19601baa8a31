import type { Adapters } from '@/adapters';

import { browserCheckInAdapters } from './checkIn';
import { createBrowserCoreAdapters } from './core';
import { browserMeetingAdapters } from './meetings';
import { browserNotificationAdapters } from './notifications';
import { browserPortalAdapters } from './portal';

export const createBrowserAdapters = (apiUrl: string): Adapters => ({
  ...createBrowserCoreAdapters(apiUrl),
  ...browserMeetingAdapters,
  ...browserCheckInAdapters,
  ...browserPortalAdapters,
  ...browserNotificationAdapters,
});
