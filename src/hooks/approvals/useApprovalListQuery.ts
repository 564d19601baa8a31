import { PERSISTED, POLLED, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useRefreshOnNotification } from '@/hooks/notifications/useRefreshOnNotification';
import { listApprovalsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ApprovalKind } from '@/services/api/generated/types.gen';

export const useApprovalListQuery = (kind: ApprovalKind | undefined) => {
  const { orgId } = useMembership();
  const options = listApprovalsInfiniteOptions({ path: { orgId }, query: { kind } });
  useRefreshOnNotification(options.queryKey);
  return usePagedQuery({ ...options, ...PERSISTED, ...POLLED, staleTime: 0 });
};
