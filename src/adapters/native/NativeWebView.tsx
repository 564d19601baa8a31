import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '@/adapters/portal';

// The library hands a URL outside its whitelist to Linking, without asking `shouldLoad`.
const EVERY_ORIGIN = ['*'];

export const NativeWebView = ({ ref, ...props }: WebViewProps) => {
  const { initialUrl, shouldLoad, onOpenWindow, onDownload, onNavigate, onProgress, onError } =
    props;
  const webViewRef = useRef<WebView<object>>(null);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    reload: () => webViewRef.current?.reload(),
    loadUrl: url =>
      webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`),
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
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => shouldLoad(url, isTopFrame !== false)}
      onOpenWindow={({ nativeEvent }) => onOpenWindow(nativeEvent.targetUrl)}
      // iOS only. Android's DownloadManager saves the file.
      onFileDownload={({ nativeEvent }) => onDownload(nativeEvent.downloadUrl)}
      onNavigationStateChange={({ url, title, canGoBack, canGoForward }) =>
        onNavigate({ url, title, canGoBack, canGoForward })
      }
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={event => {
        // Keeps the library from drawing its own error page.
        event.preventDefault();
        onError();
      }}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
};
