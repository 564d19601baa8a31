import * as Location from 'expo-location';

import {
  FIX_TIMEOUT_MS,
  type CheckInAdapters,
  type LocationAccess,
  type LocationFix,
} from '@/adapters/checkIn';

const UNKNOWN_ACCURACY_M = 10_000;
const RECENT_FIX = { maxAge: 10_000, requiredAccuracy: 50 };
// Without the flag, Android opens a settings dialog at each background position update.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

const toFix = ({ coords }: Location.LocationObject): LocationFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
});

const resolveAccess = async (
  loadPermission: () => Promise<Location.LocationPermissionResponse>
): Promise<LocationAccess> => {
  // iOS reports a denied permission while location services are off, so check those first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { status, granted, ios, android } = await loadPermission();
  if (!granted) return status === 'undetermined' ? 'undetermined' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
};

const requestCurrentPosition = () =>
  new Promise<Location.LocationObject>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS
    );
    Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export const nativeLocationProvider: CheckInAdapters['locationProvider'] = {
  getAccess: () => resolveAccess(Location.getForegroundPermissionsAsync),
  requestAccess: async () => {
    // Android's app settings have no location switch, so its own dialog offers one. iOS ignores it.
    if (!(await Location.hasServicesEnabledAsync()))
      await Location.enableNetworkProviderAsync().catch(() => undefined);
    return resolveAccess(Location.requestForegroundPermissionsAsync);
  },
  getFix: async () =>
    toFix(
      (await Location.getLastKnownPositionAsync(RECENT_FIX)) ?? (await requestCurrentPosition())
    ),
  watchFixes: listener => {
    // A watch that fails to start leaves the map without a position. `getFix` reports the cause.
    const subscription = Location.watchPositionAsync(
      { ...FIX_OPTIONS, timeInterval: 3_000, distanceInterval: 0 },
      position => listener(toFix(position))
    ).catch(() => null);
    return () => void subscription.then(started => started?.remove());
  },
};
