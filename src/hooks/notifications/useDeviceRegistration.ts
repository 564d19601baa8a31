import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/hooks/app/useServices';
import { registerPushToken, updateAccount } from '@/services/api/generated/sdk.gen';
import { ignoreFailure } from '@/services/session';
import { usePreferences } from '@/store/preferences';

import { useNotificationPermission } from './useNotificationQueries';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

/** Asks for permission once, and tells the server the push token and the language of pushes. */
export const useDeviceRegistration = () => {
  const { notifier } = useAdapters();
  const language = usePreferences(preferences => preferences.language);
  const { permission, requestPermission } = useNotificationPermission();

  const promptOnce = useEffectEvent(async () => {
    if (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) return;
    await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
    await requestPermission();
  });

  const registerToken = useEffectEvent(async () => {
    const token = await notifier.getPushToken();
    if (token) await registerPushToken({ body: { token } }).catch(ignoreFailure);
  });

  useEffect(() => {
    if (permission === 'undetermined') void promptOnce();
    if (permission === 'granted') void registerToken();
  }, [permission]);

  useEffect(() => {
    updateAccount({ body: { language } }).catch(ignoreFailure);
  }, [language]);
};
