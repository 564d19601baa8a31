import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

const error = new Error('failure');
const enablePromiseRejectionTracker = jest.fn();
global.HermesInternal = { enablePromiseRejectionTracker };

beforeEach(() => jest.clearAllMocks());

test('an error goes to Crashlytics', () => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);

  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('an unhandled rejection goes to Crashlytics', () => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  createCrashReporter();

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('a build without Firebase drops the report', () => {
  getApps.mockReturnValue([]);

  createCrashReporter().recordError(error);

  expect(recordError).not.toHaveBeenCalled();
});
