import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CoreAdapters } from '@/adapters/core';

/** A build without Google service files has no Firebase app, and drops its reports. */
export const createCrashReporter = (): CoreAdapters['crashReporter'] => {
  // Creating the instance also installs the handlers for unhandled errors and rejections.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    recordError: error => {
      if (crashlytics) recordError(crashlytics, error);
    },
  };
};
