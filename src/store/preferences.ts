import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  language: 'th' | 'en';
  theme: 'system' | 'light' | 'dark';
}

/** Settings of the device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0]?.languageCode === 'th' ? 'th' : 'en',
      theme: 'system',
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true }
  )
);
