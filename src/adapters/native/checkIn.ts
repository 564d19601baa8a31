import type { CheckInAdapters } from '@/adapters/checkIn';

import { nativeLocationProvider } from './locationProvider';
import { NativeZoneMap } from './NativeZoneMap';

export const nativeCheckInAdapters: CheckInAdapters = {
  locationProvider: nativeLocationProvider,
  ZoneMap: NativeZoneMap,
};
