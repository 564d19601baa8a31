import { PERSISTED, useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getManagedPortalOptions,
  getPortalOptions,
  previewPortalOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { PreviewPortalData } from '@/services/api/generated/types.gen';

export type PortalViewer = PreviewPortalData['query'];

const lacksItem = (data: { items: { id: string }[] } | undefined, itemId: string | undefined) =>
  itemId !== undefined && !data?.items.some(item => item.id === itemId);

/** A notification can name an `itemId` that the cache does not hold yet. That forces a fetch. */
export const usePortalQuery = (itemId?: string) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getPortalOptions({ path: { orgId } }),
    ...PERSISTED,
    refetchOnMount: query => (lacksItem(query.state.data, itemId) ? 'always' : true),
  });
};

export const useManagedPortalQuery = () => {
  const { orgId } = useMembership();
  // Counts, reports and other admins' edits arrive without any write from this phone.
  return useApiQuery({ ...getManagedPortalOptions({ path: { orgId } }), staleTime: 0 });
};

export const usePortalPreviewQuery = (viewer: PortalViewer) => {
  const { orgId } = useMembership();
  return useApiQuery(previewPortalOptions({ path: { orgId }, query: viewer }));
};
