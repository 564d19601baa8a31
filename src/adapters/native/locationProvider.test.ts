import * as Location from 'expo-location';

import { FIX_TIMEOUT_MS } from '@/adapters/checkIn';

import { nativeLocationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };

afterEach(() => jest.useRealTimers());

test.each([
  [true, { ...GRANTED, ios: { accuracy: 'full' } }, 'granted'],
  [true, { ...GRANTED, ios: { accuracy: 'reduced' } }, 'approximate'],
  [true, { ...GRANTED, android: { accuracy: 'coarse' } }, 'approximate'],
  [true, { status: 'denied', granted: false }, 'denied'],
  [true, { status: 'undetermined', granted: false }, 'undetermined'],
  [false, { status: 'denied', granted: false }, 'servicesOff'],
])('services=%s with permission=%j is %s', async (hasServices, permission, expectedAccess) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeLocationProvider.getAccess()).toBe(expectedAccess);
});

test('declining the dialog that turns location on leaves it off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('settings unsatisfied'));

  expect(await nativeLocationProvider.requestAccess()).toBe('servicesOff');
  expect(Location.enableNetworkProviderAsync).toHaveBeenCalled();
});

test('a fix of unknown accuracy is too poor to check in with', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 1, longitude: 2, accuracy: null },
  });

  expect((await nativeLocationProvider.getFix()).accuracyM).toBeGreaterThan(100);
});

test('a fix that never arrives times out', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const outcome = nativeLocationProvider.getFix().catch(error => error.message);

  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(await outcome).toMatch('no location fix');
});

test('a watch that is stopped before it has started is still removed', async () => {
  const removal = new Promise(remove => Location.watchPositionAsync.mockResolvedValue({ remove }));

  nativeLocationProvider.watchFixes(jest.fn())();

  await expect(removal).resolves.toBeUndefined();
});
