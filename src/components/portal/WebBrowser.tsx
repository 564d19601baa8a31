import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, ProgressBar, Row, Screen, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import { useExternalOpener } from '@/hooks/portal/usePortalItemActions';
import { useWebBrowser } from '@/hooks/portal/useWebBrowser';
import type { PortalEntry } from '@/services/api/generated/types.gen';
import { createStylesHook, spacing } from '@/theme';
import { getHost, getScheme } from '@/utils/portal/addresses';
import { joinDetails } from '@/utils/text';

import { OpenFailure } from './OpenFailure';
import { PortalItemButtons } from './PortalItemButtons';

const HostLabel = ({ item, url }: { item: PortalEntry; url: string }) => {
  const { t } = useTranslation('portal');
  const isSecure = getScheme(url) === 'https';
  // Only the host that the admin entered is shown in Thai. Others stay in punycode, as look-alikes would.
  const host = getHost(url) === getHost(item.url ?? '') ? item.host : getHost(url);

  return (
    <Row gap="xs">
      <Icon
        source={isSecure ? Lock : LockOpen}
        color={isSecure ? 'mutedText' : 'amber'}
        size={12}
      />
      <Text variant="secondary" numberOfLines={1} ellipsizeMode="head">
        {joinDetails(!isSecure && t('browser.notSecure'), host)}
      </Text>
    </Row>
  );
};

export const WebBrowser = ({ item, startUrl }: { item: PortalEntry; startUrl: string }) => {
  const { t } = useTranslation(['portal', 'common']);
  const styles = useStyles();
  const { WebView, system } = useAdapters();
  const openExternally = useExternalOpener();
  const { webViewKey, webViewProps, page, progress, hasFailed, ...browser } =
    useWebBrowser(startUrl);

  const toolbar = (
    <Row fill justify="space-between" style={styles.toolbar}>
      <IconButton
        icon={ChevronLeft}
        label={t('browser.back')}
        isDisabled={!page.canGoBack}
        onPress={browser.goBack}
      />
      <IconButton
        icon={ChevronRight}
        label={t('browser.forward')}
        isDisabled={!page.canGoForward}
        onPress={browser.goForward}
      />
      <IconButton icon={RotateCw} label={t('browser.reload')} onPress={browser.reloadPage} />
      <IconButton
        icon={Share}
        label={t('common:share')}
        onPress={() => system.shareText(page.url)}
      />
      <IconButton
        icon={ExternalLink}
        label={t('openInBrowser')}
        onPress={() => openExternally(page.url)}
      />
    </Row>
  );

  return (
    <Screen
      variant="modal"
      title={item.title}
      subtitle={<HostLabel item={item} url={page.url} />}
      actions={<PortalItemButtons item={item} />}
      offlineMessage={null}
      footer={toolbar}
    >
      <WebView key={webViewKey} {...webViewProps} />
      {hasFailed && (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          <OpenFailure itemId={item.id} url={page.url} onRetry={browser.reloadPage} />
        </View>
      )}
      {!hasFailed && progress < 1 && (
        <View style={styles.progress}>
          <ProgressBar
            label={t('browser.loading')}
            segments={[{ fraction: Math.max(progress, 0.05), tone: 'cyan' }]}
            height={3}
          />
        </View>
      )}
    </Screen>
  );
};

const useStyles = createStylesHook(palette => ({
  toolbar: { marginVertical: -spacing.sm },
  failure: { backgroundColor: palette.background },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
