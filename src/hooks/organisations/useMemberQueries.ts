import { keepPreviousData } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import { useRefreshOnNotification } from '@/hooks/notifications/useRefreshOnNotification';
import {
  listJoinersInfiniteOptions,
  listMembersInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { Role } from '@/services/api/generated/types.gen';

// Only the first of several join requests is notified, and a cancellation is not.
const JOINER_INTERVAL_MS = 3_000;

export const useMemberListQuery = (search: string, roles?: Role[]) => {
  const { orgId } = useMembership();
  const query = { search: useSettledValue(search), roles, limit: 50 };
  return usePagedQuery({
    ...listMembersInfiniteOptions({ path: { orgId }, query }),
    placeholderData: keepPreviousData,
  });
};

export const useJoinerListQuery = () => {
  const { orgId } = useMembership();
  const options = listJoinersInfiniteOptions({ path: { orgId }, query: { limit: 100 } });
  useRefreshOnNotification(options.queryKey);
  return usePagedQuery({ ...options, staleTime: 0, refetchInterval: JOINER_INTERVAL_MS });
};
