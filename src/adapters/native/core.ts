import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { Appearance, Linking, Platform, Share } from 'react-native';

import type { CoreAdapters } from '@/adapters/core';

import { createCrashReporter } from './crashReporter';
import { nativeFilePicker } from './filePicker';
import { nativeFileStore } from './fileStore';
import { AndroidPickerDialog, IosPickerWheel } from './NativeDateTimePicker';
import { NativePdfView } from './NativePdfView';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { nativePrinter } from './printer';

const APP_URL_PREFIX = 'rabiang://';
// iOS can launch the app while the phone is locked. A backup must not carry the token to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const subscribeToConnectivity = (listener: (isOnline: boolean) => void) => {
  // The reachability test polls a Google host, and says nothing about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
};

const subscribeToDeepLinks = (listener: (path: string) => void) => {
  const reportUrl = (url: string | null) => {
    if (url?.startsWith(APP_URL_PREFIX)) listener(url.slice(APP_URL_PREFIX.length));
  };
  void Linking.getInitialURL().then(reportUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
  return () => subscription.remove();
};

export const createNativeCoreAdapters = (apiUrl: string): CoreAdapters => ({
  apiUrl,
  secureStore: {
    getItem: SecureStore.getItemAsync,
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    deleteItem: SecureStore.deleteItemAsync,
  },
  crashReporter: createCrashReporter(),
  connectivity: { subscribe: subscribeToConnectivity },
  deepLinks: { subscribe: subscribeToDeepLinks },
  system: {
    openSettings: () => Linking.openSettings(),
    setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    shareText: async message => {
      await Share.share({ message });
    },
  },
  fileStore: nativeFileStore,
  filePicker: nativeFilePicker,
  printer: nativePrinter,
  dateTimePicker:
    Platform.OS === 'android'
      ? { presentation: 'dialog', Picker: AndroidPickerDialog }
      : { presentation: 'inline', Picker: IosPickerWheel },
  PdfView: NativePdfView,
  VideoPlayer: NativeVideoPlayer,
});
