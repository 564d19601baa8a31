import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { LocationAccess, LocationFix } from '@/adapters/checkIn';
import { useAdapters } from '@/hooks/app/useServices';

import { useIsForeground } from './useIsForeground';

export type LocationProblem = 'denied' | 'approximate' | 'servicesOff' | 'noFix';

/** The device's position while the screen is visible. It stays on the device. */
export const useLivePosition = () => {
  const { locationProvider } = useAdapters();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const [fix, setFix] = useState<LocationFix | null>(null);

  // Runs again on a return from the system's settings.
  useEffect(() => {
    if (isVisible) void locationProvider.getAccess().then(setAccess);
  }, [isVisible, locationProvider]);

  useEffect(() => {
    if (access === 'undetermined') void locationProvider.requestAccess().then(setAccess);
  }, [access, locationProvider]);

  useEffect(() => {
    if (isVisible && access === 'granted') return locationProvider.watchFixes(setFix);
  }, [access, isVisible, locationProvider]);

  const requestFix = async (): Promise<LocationFix | LocationProblem> => {
    const newAccess = await locationProvider.requestAccess();
    setAccess(newAccess);
    if (newAccess !== 'granted') return newAccess === 'undetermined' ? 'denied' : newAccess;
    return locationProvider.getFix().catch(() => 'noFix' as const);
  };

  return { access, fix: access === 'granted' ? fix : null, requestFix };
};
