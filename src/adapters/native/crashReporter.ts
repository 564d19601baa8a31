import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CoreAdapters } from '@/adapters/core';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
};

/** A build without Google service files has no Firebase app, and drops its reports. */
export const createCrashReporter = (): CoreAdapters['crashReporter'] => {
  if (getApps().length === 0) return { recordError: () => undefined };
  // Creating the instance also installs the handler for uncaught errors.
  const crashlytics = getCrashlytics();
  // The library tracks rejections only in the `promise` polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) =>
      recordError(crashlytics, reason instanceof Error ? reason : new Error(String(reason))),
  });
  return { recordError: error => recordError(crashlytics, error) };
};
