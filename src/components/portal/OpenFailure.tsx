import Flag from 'lucide-react-native/icons/flag';
import GlobeX from 'lucide-react-native/icons/globe-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScrollContent } from '@/components/ui';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useExternalOpener, usePortalItemActions } from '@/hooks/portal/usePortalItemActions';

interface OpenFailureProps {
  itemId: string;
  /** Null for an uploaded file, which a browser cannot open. */
  url: string | null;
  onRetry: () => void;
}

/** The error page of a link or of media. */
export const OpenFailure = ({ itemId, url, onRetry }: OpenFailureProps) => {
  const { t } = useTranslation(['portal', 'common']);
  const isOnline = useIsOnline();
  const openExternally = useExternalOpener();
  const { reportItem } = usePortalItemActions();

  return (
    <ScrollContent>
      <EmptyState
        icon={isOnline ? GlobeX : WifiOff}
        tone={isOnline ? 'red' : 'amber'}
        title={isOnline ? t('failure.title') : t('common:offline.title')}
        message={isOnline ? t('failure.message') : t('failure.offline')}
        action={{ label: t('common:retry'), icon: RefreshCw, onPress: onRetry }}
        secondaryAction={
          isOnline && !!url && { label: t('openInBrowser'), onPress: () => openExternally(url) }
        }
      />
      {isOnline && (
        <Button
          variant="outline"
          icon={Flag}
          label={t('report')}
          onPress={() => reportItem(itemId)}
        />
      )}
    </ScrollContent>
  );
};
