import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WebPage, WebViewHandle, WebViewProps } from '@/adapters/portal';
import { useAndroidBack } from '@/hooks/app/useAndroidBack';
import { askConfirmation, showToast } from '@/store/feedback';
import { getNavigationAction, isWebUrl } from '@/utils/portal/addresses';

import { useExternalOpener } from './usePortalItemActions';

const buildFirstPage = (url: string): WebPage => ({
  url,
  canGoBack: false,
  canGoForward: false,
});

export const useWebBrowser = (startUrl: string) => {
  const { t } = useTranslation('portal');
  const openExternally = useExternalOpener();
  const webViewRef = useRef<WebViewHandle>(null);
  const [mount, setMount] = useState({ key: 0, url: startUrl });
  const [page, setPage] = useState(buildFirstPage(startUrl));
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<{ canReload: boolean } | null>(null);

  const confirmOpen = async (kind: 'app' | 'download', url: string) => {
    const isConfirmed = await askConfirmation({
      title: t(`browser.${kind}.title`),
      message: t(`browser.${kind}.message`),
      confirmLabel: t('open'),
    });
    if (isConfirmed) await openExternally(url);
  };

  const showRefusal = () => showToast({ kind: 'error', message: t('browser.refused') });

  const shouldLoad = (url: string, isTopFrame: boolean) => {
    const action = getNavigationAction(url, isTopFrame);
    if (action === 'openExternally') void openExternally(url);
    if (action === 'confirmApp') void confirmOpen('app', url);
    if (action === 'refuse' && isTopFrame) showRefusal();
    return action === 'load';
  };

  const goBack = () => {
    setFailure(null);
    webViewRef.current?.goBack();
  };
  const goForward = () => {
    setFailure(null);
    webViewRef.current?.goForward();
  };
  // A new view starts with no cookies or history, so one is mounted only when it must be.
  const reloadPage = () => {
    setFailure(null);
    if (!failure || failure.canReload) return webViewRef.current?.reload();
    setMount({ key: mount.key + 1, url: page.url });
    setProgress(0);
  };
  useAndroidBack(useIsFocused() && page.canGoBack, goBack);

  const webViewProps: WebViewProps = {
    ref: webViewRef,
    initialUrl: mount.url,
    shouldLoad,
    onOpenWindow: url => {
      if (shouldLoad(url, true) && isWebUrl(url)) webViewRef.current?.loadUrl(url);
    },
    onDownload: url => (isWebUrl(url) ? void confirmOpen('download', url) : showRefusal()),
    downloadMessages: {
      started: t('browser.download.started'),
      permissionDenied: t('browser.download.permissionDenied'),
    },
    // `about:blank` and the engine's own error page have no address to show or share.
    onNavigate: next =>
      setPage(current => (isWebUrl(next.url) ? next : { ...next, url: current.url })),
    onProgress: setProgress,
    onError: canReload => {
      setFailure({ canReload });
      if (!canReload) setPage(current => buildFirstPage(current.url));
    },
  };

  return {
    webViewKey: mount.key,
    webViewProps,
    page,
    progress,
    hasFailed: !!failure,
    goBack,
    goForward,
    reloadPage,
  };
};
