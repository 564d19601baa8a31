import type { ReactElement, ReactNode } from 'react';

import { PaginatedList, type ListQueryState } from '@/components/ui';
import { useSheetSubject } from '@/hooks/chat/useSheetSubject';
import type { DiscoverPost, DiscoverThread } from '@/services/api/generated/types.gen';

import { PostActions } from './PostActions';
import { ThreadCard } from './ThreadCard';

interface ThreadFeedProps {
  query: ListQueryState<DiscoverThread>;
  header?: ReactNode;
  emptyState: ReactElement;
}

export const ThreadFeed = (props: ThreadFeedProps) => {
  const sheet = useSheetSubject<DiscoverPost>();

  return (
    <>
      <PaginatedList
        {...props}
        getKey={thread => thread.id}
        renderItem={thread => <ThreadCard thread={thread} onShowActions={sheet.open} />}
      />
      <PostActions sheet={sheet} />
    </>
  );
};
