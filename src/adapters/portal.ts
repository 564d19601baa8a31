import type { ComponentType, Ref } from 'react';

export interface WebPage {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

export interface WebViewHandle {
  goBack(): void;
  goForward(): void;
  reload(): void;
  loadUrl(url: string): void;
}

/** There is no way to pass headers, so the session token cannot reach a page. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  initialUrl: string;
  shouldLoad: (url: string, isTopFrame: boolean) => boolean;
  onOpenWindow: (url: string) => void;
  /** Called for a download that the platform does not save by itself. */
  onDownload: (url: string) => void;
  /** The toasts of a download that the platform saves by itself. */
  downloadMessages: { started: string; permissionDenied: string };
  onNavigate: (page: WebPage) => void;
  onProgress: (fraction: number) => void;
  /** `canReload` is false when the view holds no page, or its process has ended. */
  onError: (canReload: boolean) => void;
}

export interface ExternalApps {
  storeName: 'appStore' | 'playStore';
  /** Resolves to false when no installed app opens `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Answers truly only for the schemes that plugins/withAppShortcuts.js declares. */
  canOpenUrl(url: string): Promise<boolean>;
}

export interface PortalAdapters {
  /** Fills its parent. */
  WebView: ComponentType<WebViewProps>;
  externalApps: ExternalApps;
}
