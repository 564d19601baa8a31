import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import {
  getPortalOptions,
  reportBrokenPortalLinkMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import {
  addPortalFavourite,
  recordPortalItemOpen,
  removePortalFavourite,
} from '@/services/api/generated/sdk.gen';
import type { PortalEntry } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';
import { playLightHaptic } from '@/utils/haptics';

export const opensOutsideApp = (item: PortalEntry) => item.kind === 'app' || item.opensExternally;

/** Returns a function that opens the first of `urls` that the phone can, or says that none could. */
export const useExternalOpener = () => {
  const { t } = useTranslation('portal');
  const { externalApps } = useAdapters();

  return async function openExternally(...urls: (string | null)[]) {
    for (const url of urls) {
      if (url && (await externalApps.openUrl(url))) return;
    }
    showToast({ kind: 'error', message: t('noAppForLink') });
  };
};

export const usePortalItemActions = () => {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { orgId } = useMembership();
  const { externalApps } = useAdapters();
  const openExternally = useExternalOpener();

  const updateCachedItem = (itemId: string, changes: Partial<PortalEntry>) =>
    queryClient.setQueryData(
      getPortalOptions({ path: { orgId } }).queryKey,
      portal =>
        portal && {
          ...portal,
          items: portal.items.map(item => (item.id === itemId ? { ...item, ...changes } : item)),
        }
    );

  const favourite = useApiMutation({
    mutationFn: ({ id, favouritedAt }: PortalEntry) =>
      (favouritedAt ? removePortalFavourite : addPortalFavourite)({
        path: { orgId, itemId: id },
        throwOnError: true,
      }),
    invalidatesQueries: false,
    onMutate: ({ id, favouritedAt }) => {
      playLightHaptic();
      updateCachedItem(id, { favouritedAt: favouritedAt ? null : new Date().toISOString() });
    },
    onError: (_error, { id, favouritedAt }) => updateCachedItem(id, { favouritedAt }),
  });
  const report = useApiMutation({
    ...reportBrokenPortalLinkMutation(),
    invalidatesQueries: false,
    onSuccess: () => showToast({ message: t('reportSent') }),
  });

  const recordOpen = (itemId: string) => {
    updateCachedItem(itemId, { isNew: false, lastOpenedAt: new Date().toISOString() });
    // A lost count is not worth an error message over the page that has just opened.
    recordPortalItemOpen({ path: { orgId, itemId } }).catch(() => undefined);
  };

  const launchItem = (item: PortalEntry) => {
    recordOpen(item.id);
    const storeUrl =
      externalApps.storeName === 'appStore' ? item.iosStoreUrl : item.androidStoreUrl;
    return openExternally(item.appUrl, storeUrl, item.url);
  };

  return {
    recordOpen,
    openItem: (item: PortalEntry) =>
      opensOutsideApp(item)
        ? void launchItem(item)
        : navigation.navigate('PortalItem', { itemId: item.id }),
    toggleFavourite: favourite.mutate,
    reportItem: (itemId: string) => report.mutate({ path: { orgId, itemId } }),
  };
};
