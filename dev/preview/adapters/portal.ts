import type { PortalAdapters } from '@/adapters/portal';

import { BrowserWebView } from './BrowserWebView';

// A page cannot tell which apps are installed, so it acts as a phone that has only the built-in ones.
const canOpenUrl = async (url: string) => /^(https?|mailto|tel|sms):/.test(url);

export const browserPortalAdapters: PortalAdapters = {
  WebView: BrowserWebView,
  externalApps: {
    storeName: 'playStore',
    canOpenUrl,
    openUrl: async url => {
      const canOpen = await canOpenUrl(url);
      if (canOpen) window.open(url, '_blank', 'noopener');
      return canOpen;
    },
  },
};
