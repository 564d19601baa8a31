import type { CheckInAdapters } from './checkIn';
import type { CoreAdapters } from './core';
import type { MeetingAdapters } from './meetings';
import type { NotificationAdapters } from './notifications';
import type { PortalAdapters } from './portal';

/** The device features that an entry point hands to `App`. */
export type Adapters = CoreAdapters &
  MeetingAdapters &
  CheckInAdapters &
  PortalAdapters &
  NotificationAdapters;
