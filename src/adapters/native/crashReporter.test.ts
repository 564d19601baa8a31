import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

const error = new Error('failure');

beforeEach(() => jest.clearAllMocks());

test('an error goes to Crashlytics', () => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);

  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('a build without Firebase drops the report', () => {
  getApps.mockReturnValue([]);

  createCrashReporter().recordError(error);

  expect(recordError).not.toHaveBeenCalled();
});
