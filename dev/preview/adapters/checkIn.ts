import {
  FIX_TIMEOUT_MS,
  type CheckInAdapters,
  type LocationAccess,
  type LocationFix,
} from '@/adapters/checkIn';

import { SchematicZoneMap } from './SchematicZoneMap';

const ACCESS_BY_STATE = { granted: 'granted', prompt: 'undetermined', denied: 'denied' } as const;

// A browser has no approximate permission, so a fix that comes from the IP address stands for it.
const MIN_APPROXIMATE_ACCURACY_M = 2_000;

const watchIds = new Set<number>();

const toFix = ({ coords }: GeolocationPosition): LocationFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
});

const getFix = () =>
  new Promise<LocationFix>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(position => resolve(toFix(position)), reject, {
      timeout: FIX_TIMEOUT_MS,
      // During a watch, the cached position is current, and Chromium sends no new one until it moves.
      maximumAge: watchIds.size > 0 ? Infinity : 0,
    })
  );

const toAccess = (error: GeolocationPositionError): LocationAccess => {
  if (error.code === error.PERMISSION_DENIED) return 'denied';
  return error.code === error.POSITION_UNAVAILABLE ? 'servicesOff' : 'granted';
};

export const browserCheckInAdapters: CheckInAdapters = {
  locationProvider: {
    getAccess: async () =>
      ACCESS_BY_STATE[(await navigator.permissions.query({ name: 'geolocation' })).state],
    requestAccess: () =>
      getFix().then(
        fix => (fix.accuracyM >= MIN_APPROXIMATE_ACCURACY_M ? 'approximate' : 'granted'),
        toAccess
      ),
    getFix,
    watchFixes: listener => {
      const watchId = navigator.geolocation.watchPosition(position => listener(toFix(position)));
      watchIds.add(watchId);
      return () => {
        watchIds.delete(watchId);
        navigator.geolocation.clearWatch(watchId);
      };
    },
  },
  ZoneMap: SchematicZoneMap,
};
