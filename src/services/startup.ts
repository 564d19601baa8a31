import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { changeLanguage } from 'i18next';
import { AppState } from 'react-native';
import { z } from 'zod';

import type { Adapters } from '@/adapters';
import { initialiseI18n } from '@/i18n';
import { openPath } from '@/store/pendingLink';
import { usePreferences } from '@/store/preferences';
import { fontAssets } from '@/theme/fontAssets';
import { translateValidationIssue } from '@/utils/validation';

import { configureHttpClient } from './api/httpClient';
import { createRealtimeConnection, type RealtimeConnection } from './realtime/connection';
import { restoreSession } from './session';

export interface Services {
  adapters: Adapters;
  realtime: RealtimeConnection;
}

const restorePreferences = async ({ system }: Adapters) => {
  await usePreferences.persist.rehydrate();
  await initialiseI18n(usePreferences.getState().language);
  system.setTheme(usePreferences.getState().theme);
  usePreferences.subscribe(({ language, theme }) => {
    void changeLanguage(language);
    system.setTheme(theme);
  });
  z.config({ customError: translateValidationIssue });
};

const watchDeviceState = ({ adapters, realtime }: Services) => {
  onlineManager.setEventListener(adapters.connectivity.subscribe);
  onlineManager.subscribe(isOnline => isOnline && realtime.reconnect());
  AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') realtime.reconnect();
  });
  adapters.deepLinks.subscribe(openPath);
};

/** Reads only the device, so that the first screen never waits for the network. */
export const startServices = async (adapters: Adapters): Promise<Services> => {
  configureHttpClient(adapters);
  const services = { adapters, realtime: createRealtimeConnection(adapters) };
  watchDeviceState(services);
  await Promise.all([
    restorePreferences(adapters),
    restoreSession(adapters),
    loadFonts(fontAssets),
  ]);
  return services;
};
