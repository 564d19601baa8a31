import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useRefreshOnNotification } from '@/hooks/notifications/useRefreshOnNotification';
import {
  getDiscoverAccessOptions,
  getDiscoverProfileOptions,
  getThreadOptions,
  listThreadCommentsInfiniteOptions,
  listThreadsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useFeedQuery = (filter: { isFollowingOnly?: boolean; authorId?: string }) => {
  const { orgId } = useMembership();
  return usePagedQuery({
    ...listThreadsInfiniteOptions({ path: { orgId }, query: filter }),
    ...(!filter.authorId && PERSISTED),
  });
};

/** Undefined until it is known. */
export const useCanPost = () => {
  const { orgId } = useMembership();
  const options = getDiscoverAccessOptions({ path: { orgId } });
  return useApiQuery({ ...options, ...PERSISTED }).data?.canPost;
};

export const useThreadQuery = (threadId: string) => {
  const { orgId } = useMembership();
  const options = getThreadOptions({ path: { orgId, threadId } });
  useRefreshOnNotification(options.queryKey);
  return useApiQuery({ ...options, staleTime: 0 });
};

export const useCommentListQuery = (threadId: string) => {
  const path = { orgId: useMembership().orgId, threadId };
  const options = listThreadCommentsInfiniteOptions({ path, query: { limit: 50 } });
  useRefreshOnNotification(options.queryKey);
  return usePagedQuery({ ...options, staleTime: 0 });
};

export const useDiscoverProfileQuery = (userId: string) => {
  const { orgId } = useMembership();
  return useApiQuery(getDiscoverProfileOptions({ path: { orgId, userId } }));
};
