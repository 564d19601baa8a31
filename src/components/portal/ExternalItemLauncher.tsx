import { useQuery } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScrollContent } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import { usePortalItemActions } from '@/hooks/portal/usePortalItemActions';
import type { PortalEntry } from '@/services/api/generated/types.gen';
import { isKnownAppUrl } from '@/utils/portal/addresses';

import { PortalItemButtons } from './PortalItemButtons';
import { useItemDescription } from './PortalTiles';
import { TILE_ICONS } from './tileIcons';

/** Where a notification lands for an item that opens outside the app. */
export const ExternalItemLauncher = ({ item }: { item: PortalEntry }) => {
  const { t } = useTranslation('portal');
  const { externalApps } = useAdapters();
  const { openItem } = usePortalItemActions();
  const describeItem = useItemDescription();
  const appUrl = item.appUrl ?? '';
  const installedQuery = useQuery({
    queryKey: ['isAppInstalled', appUrl],
    queryFn: () => externalApps.canOpenUrl(appUrl),
    enabled: isKnownAppUrl(appUrl),
    networkMode: 'always',
    staleTime: 0,
  });
  const target = item.kind === 'link' ? 'link' : 'app';
  const state = installedQuery.data === false ? 'missingApp' : target;

  return (
    <Screen
      variant="modal"
      title={item.title}
      subtitle={describeItem(item)}
      actions={<PortalItemButtons item={item} />}
    >
      <ScrollContent>
        <EmptyState
          icon={TILE_ICONS[item.icon]}
          tone={item.tone}
          title={item.title}
          message={t(`launcher.${state}.message`)}
          action={{
            label: t(`launcher.${state}.action`),
            icon: ExternalLink,
            onPress: () => openItem(item),
          }}
        />
      </ScrollContent>
    </Screen>
  );
};
