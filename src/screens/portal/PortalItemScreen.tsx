import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalItemLauncher } from '@/components/portal/ExternalItemLauncher';
import { ItemLookup } from '@/components/portal/ItemLookup';
import { MediaViewer } from '@/components/portal/MediaViewer';
import { WebBrowser } from '@/components/portal/WebBrowser';
import { opensOutsideApp, usePortalItemActions } from '@/hooks/portal/usePortalItemActions';
import { usePortalQuery } from '@/hooks/portal/usePortalQueries';
import type { ScreenProps } from '@/routes';
import type { PortalEntry } from '@/services/api/generated/types.gen';

const renderItem = (item: PortalEntry) => {
  if (item.kind === 'media')
    return <MediaViewer key={item.mediaFile?.id ?? item.url} item={item} />;
  if (opensOutsideApp(item) || !item.url) return <ExternalItemLauncher item={item} />;
  return <WebBrowser key={item.url} item={item} startUrl={item.url} />;
};

export const PortalItemScreen = ({ route }: ScreenProps<'PortalItem'>) => {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const query = usePortalQuery(itemId);
  const { recordOpen } = usePortalItemActions();
  const item = query.data?.items.find(({ id }) => id === itemId);
  const isOpenInApp = item !== undefined && !opensOutsideApp(item);

  const recordThisOpen = useEffectEvent(() => recordOpen(itemId));
  useEffect(() => {
    if (isOpenInApp) recordThisOpen();
  }, [isOpenInApp]);

  return (
    <ItemLookup title={t('tabs.Portal')} query={query} item={item}>
      {renderItem}
    </ItemLookup>
  );
};
