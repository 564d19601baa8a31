import { requireOptionalNativeModule } from 'expo';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebPage, WebViewProps } from '@/adapters/portal';

// The library hands a URL outside its whitelist to Linking, without asking `shouldLoad`.
const EVERY_ORIGIN = ['*'];

/** modules/web-storage. It exists only on Android, where `incognito` keeps local storage. */
const deleteSiteStorage = () =>
  void requireOptionalNativeModule<{ deleteAllData(): Promise<void> }>(
    'WebStorage'
  )?.deleteAllData();

const toWebPage = ({ url, canGoBack, canGoForward }: WebPage): WebPage => ({
  url,
  canGoBack,
  canGoForward,
});

/**
 * iOS reports a navigation before it commits. If it then fails or becomes a download, the previous
 * page stays in the view and no event says so. Android instead commits an error page to the history.
 */
export const NativeWebView = ({ ref, ...props }: WebViewProps) => {
  const { initialUrl, downloadMessages, shouldLoad } = props;
  const { onOpenWindow, onDownload, onNavigate, onProgress, onError } = props;
  const webViewRef = useRef<WebView<object>>(null);
  const loadedPage = useRef<WebPage>(null);
  const requestedUrl = useRef(initialUrl);
  const hasUncommittedFailure = useRef(false);

  const loadUrl = (url: string) =>
    webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);

  const restoreLoadedPage = () => {
    hasUncommittedFailure.current = false;
    if (loadedPage.current) onNavigate(loadedPage.current);
  };

  useLayoutEffect(deleteSiteStorage, []);

  useImperativeHandle(ref, () => ({
    goBack: () =>
      hasUncommittedFailure.current ? restoreLoadedPage() : webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    reload: () =>
      hasUncommittedFailure.current ? loadUrl(requestedUrl.current) : webViewRef.current?.reload(),
    loadUrl,
  }));

  return (
    <WebView<object>
      ref={webViewRef}
      source={{ uri: initialUrl }}
      originWhitelist={EVERY_ORIGIN}
      // Phones are shared, so a site's cookies must not outlive the visit.
      incognito
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      // Android does not send `isTopFrame`.
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => shouldLoad(url, isTopFrame !== false)}
      onOpenWindow={({ nativeEvent }) => onOpenWindow(nativeEvent.targetUrl)}
      // iOS only. Android's DownloadManager saves the file.
      onFileDownload={({ nativeEvent }) => {
        restoreLoadedPage();
        onDownload(nativeEvent.downloadUrl);
      }}
      downloadingMessage={downloadMessages.started}
      lackPermissionToDownloadMessage={downloadMessages.permissionDenied}
      onLoadStart={({ nativeEvent }) => {
        requestedUrl.current = nativeEvent.url;
        hasUncommittedFailure.current = false;
      }}
      onLoad={({ nativeEvent }) => {
        loadedPage.current = toWebPage(nativeEvent);
      }}
      onNavigationStateChange={page => onNavigate(toWebPage(page))}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={event => {
        // Keeps the library from drawing its own error page.
        event.preventDefault();
        if (Platform.OS === 'ios' && loadedPage.current) {
          hasUncommittedFailure.current = true;
          onNavigate({ url: requestedUrl.current, canGoBack: true, canGoForward: false });
        }
        onError(Platform.OS === 'android' || !!loadedPage.current);
      }}
      onContentProcessDidTerminate={() => onError(false)}
      onRenderProcessGone={() => onError(false)}
    />
  );
};
