import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  deletePortalItemMutation,
  deletePortalSectionMutation,
  getManagedPortalOptions,
  movePortalItemMutation,
  movePortalSectionMutation,
  restorePortalItemMutation,
  restorePortalSectionMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type {
  ManagedPortal,
  ManagedPortalItem,
  PortalSectionSummary,
} from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';

import type { ItemDestination } from './managedRows';

export const usePortalItemDeletion = (onDeleted?: () => void) => {
  const { t } = useTranslation(['portal', 'common']);
  const { orgId } = useMembership();
  const restore = useApiMutation(restorePortalItemMutation());
  const deletion = useApiMutation({
    ...deletePortalItemMutation(),
    onSuccess: (_data, { path }) => {
      onDeleted?.();
      const action = { label: t('common:undo'), onPress: () => restore.mutate({ path }) };
      showToast({ message: t('manage.itemDeleted'), action });
    },
  });

  return function deleteItem(itemId: string) {
    deletion.mutate({ path: { orgId, itemId } });
  };
};

export const usePortalSectionDeletion = () => {
  const { t } = useTranslation(['portal', 'common']);
  const { orgId } = useMembership();
  const restore = useApiMutation(restorePortalSectionMutation());
  const deletion = useApiMutation({
    ...deletePortalSectionMutation(),
    onSuccess: (_data, { path }) => {
      const action = { label: t('common:undo'), onPress: () => restore.mutate({ path }) };
      showToast({ message: t('manage.sectionDeleted'), action });
    },
  });

  return function deleteSection(sectionId: string) {
    deletion.mutate({ path: { orgId, sectionId } });
  };
};

/** Each move shows at once and is sent in order. A failed one returns to the last saved order. */
export const usePortalReordering = (portal: ManagedPortal) => {
  const queryClient = useQueryClient();
  const { orgId } = useMembership();
  const { queryKey } = getManagedPortalOptions({ path: { orgId } });
  const savedPortal = useRef(portal);
  const behaviour = {
    scope: { id: 'portalReordering' },
    onError: () => {
      queryClient.setQueryData(queryKey, savedPortal.current);
      void queryClient.invalidateQueries({ queryKey });
    },
  };
  const itemMove = useApiMutation({ ...movePortalItemMutation(), ...behaviour });
  const sectionMove = useApiMutation({ ...movePortalSectionMutation(), ...behaviour });

  const showOrder = (changes: Partial<ManagedPortal>) => {
    if (!itemMove.isPending && !sectionMove.isPending) savedPortal.current = portal;
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, { ...portal, ...changes });
  };

  return {
    moveItem: (item: ManagedPortalItem, destination: ItemDestination) => {
      const items = portal.items.filter(other => other.id !== item.id);
      const index = items.findIndex(other => other.id === destination.afterId) + 1;
      items.splice(index, 0, { ...item, sectionId: destination.sectionId });
      showOrder({ items });
      itemMove.mutate({ path: { orgId, itemId: item.id }, body: destination });
    },
    moveSection: (
      sections: PortalSectionSummary[],
      section: PortalSectionSummary,
      index: number
    ) => {
      showOrder({ sections });
      const body = { afterId: sections[index - 1]?.id ?? null };
      sectionMove.mutate({ path: { orgId, sectionId: section.id }, body });
    },
  };
};
