import type { WebViewProps } from '@/adapters/portal';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

/** A frame hides its navigation from its parent, so this reports only the URLs that it is given. */
export const BrowserWebView = ({
  ref,
  initialUrl,
  onNavigate,
  onProgress,
  onError,
}: WebViewProps) => {
  const [{ urls, index }, setHistory] = useState({ urls: [initialUrl], index: 0 });
  const [loadCount, setLoadCount] = useState(0);
  const url = urls[index] ?? initialUrl;

  useImperativeHandle(ref, () => ({
    goBack: () => setHistory({ urls, index: index - 1 }),
    goForward: () => setHistory({ urls, index: index + 1 }),
    reload: () => setLoadCount(loadCount + 1),
    loadUrl: nextUrl =>
      setHistory({ urls: [...urls.slice(0, index + 1), nextUrl], index: index + 1 }),
  }));

  const reportLoadStart = useEffectEvent(() => {
    onNavigate({ url, canGoBack: index > 0, canGoForward: index < urls.length - 1 });
    onProgress(0.3);
    // A frame has no error event.
    fetch(url, { mode: 'no-cors', credentials: 'omit' }).catch(() => onError(true));
  });
  useEffect(() => reportLoadStart(), [url, loadCount]);

  return (
    <iframe
      key={loadCount}
      title="Web page"
      src={url}
      sandbox="allow-scripts allow-forms allow-popups allow-downloads"
      onLoad={() => onProgress(1)}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, background: 'white' }}
    />
  );
};
