import { useMembership } from '@/hooks/app/useMembership';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';

import { useChatCache } from './useChatQueries';
import { useMessageQueue } from './useMessageQueue';

/** Keeps the cached chats current, and catches up after a reconnect. */
export const useChatEvents = () => {
  const { userId } = useMembership();
  const cache = useChatCache();
  const queue = useMessageQueue();

  useSocketEvent('connect', () => {
    cache.refreshConversations();
    cache.refreshSummaries();
  });
  useSocketEvent('message:new', ({ conversationId, message }) => {
    cache.refreshSummaries();
    if (!message) return void cache.refreshHistory(conversationId);
    void cache.addMessage(message);
    void queue.removeMessage(message.id);
  });
  useSocketEvent('message:deleted', ({ conversationId }) => {
    void cache.refreshHistory(conversationId);
    cache.refreshSummaries();
  });
  useSocketEvent('conversation:changed', ({ conversationId }) => {
    void cache.refreshDetail(conversationId);
    cache.refreshSummaries();
  });
  useSocketEvent('conversation:read', event => {
    void cache.recordRead(event);
    if (event.userId === userId) cache.refreshSummaries();
  });
};
