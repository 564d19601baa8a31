import type { DiscoverThread } from '@/services/api/generated/types.gen';

export type DiscoverRouteParams = {
  Discover: undefined;
  DiscoverThread: { threadId: string };
  DiscoverThreadForm: { thread: DiscoverThread } | undefined;
  DiscoverProfile: { userId: string };
};
