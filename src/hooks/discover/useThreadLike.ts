import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getThreadQueryKey,
  listThreadsInfiniteQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { likeThread, unlikeThread } from '@/services/api/generated/sdk.gen';
import type { DiscoverThread, ListThreadsResponse } from '@/services/api/generated/types.gen';

interface LikeChange {
  threadId: string;
  isLiked: boolean;
}

const applyLike = (thread: DiscoverThread, { threadId, isLiked }: LikeChange) =>
  thread.id === threadId && thread.isLiked !== isLiked
    ? { ...thread, isLiked, likeCount: thread.likeCount + (isLiked ? 1 : -1) }
    : thread;

/** Returns a function that shows a like at once in every feed, and undoes it if the call fails. */
export const useThreadLike = () => {
  const queryClient = useQueryClient();
  const { orgId } = useMembership();

  const updateCache = (change: LikeChange) => {
    queryClient.setQueryData<DiscoverThread>(
      getThreadQueryKey({ path: { orgId, threadId: change.threadId } }),
      thread => thread && applyLike(thread, change)
    );
    queryClient.setQueriesData<InfiniteData<ListThreadsResponse>>(
      // A write would mark a hidden, invalidated feed as fresh, so that it would not refetch.
      {
        queryKey: listThreadsInfiniteQueryKey({ path: { orgId } }),
        predicate: query => query.isActive() || !query.state.isInvalidated,
      },
      feed =>
        feed && {
          ...feed,
          pages: feed.pages.map(page => ({
            ...page,
            items: page.items.map(thread => applyLike(thread, change)),
          })),
        }
    );
  };

  return useApiMutation({
    mutationFn: ({ threadId, isLiked }: LikeChange) =>
      (isLiked ? likeThread : unlikeThread)({ path: { orgId, threadId } }),
    // Calls run in order, so that the last tap wins.
    scope: { id: 'threadLike' },
    invalidatesQueries: false,
    onMutate: updateCache,
    onError: (_error, change) => updateCache({ ...change, isLiked: !change.isLiked }),
  }).mutate;
};
