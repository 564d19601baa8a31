import { Linking, Platform } from 'react-native';

import type { PortalAdapters } from '@/adapters/portal';

import { NativeWebView } from './NativeWebView';

export const nativePortalAdapters: PortalAdapters = {
  WebView: NativeWebView,
  externalApps: {
    storeName: Platform.OS === 'ios' ? 'appStore' : 'playStore',
    // Unlike canOpenURL, openURL needs no declaration, so it works for any scheme an admin enters.
    openUrl: url =>
      Linking.openURL(url).then(
        () => true,
        () => false
      ),
    canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
  },
};
