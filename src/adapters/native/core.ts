import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';

import type { CoreAdapters } from '@/adapters/core';

import { createCrashReporter } from './crashReporter';
import { nativeFilePicker } from './filePicker';
import { nativeFileStore } from './fileStore';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePdfView } from './NativePdfView';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { nativePrinter } from './printer';

const APP_URL_PREFIX = 'rabiang://';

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
    setItem: SecureStore.setItemAsync,
    deleteItem: SecureStore.deleteItemAsync,
  },
  crashReporter: createCrashReporter(),
  connectivity: { subscribe: subscribeToConnectivity },
  deepLinks: { subscribe: subscribeToDeepLinks },
  system: {
    openSettings: () => Linking.openSettings(),
    shareText: async message => {
      await Share.share({ message });
    },
  },
  fileStore: nativeFileStore,
  filePicker: nativeFilePicker,
  printer: nativePrinter,
  dateTimePicker: {
    presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
    Picker: NativeDateTimePicker,
  },
  PdfView: NativePdfView,
  VideoPlayer: NativeVideoPlayer,
});
