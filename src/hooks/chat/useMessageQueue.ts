import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useMembership } from '@/hooks/app/useMembership';
import { useServices } from '@/hooks/app/useServices';
import { createChatCache } from '@/services/chat/chatCache';
import {
  createMessageQueue,
  type MessageQueue,
  type QueuedMessage,
} from '@/services/chat/messageQueue';
import type { Services } from '@/services/startup';

// A query client lasts for one login session in one organisation, and so must a queue.
const queuesByClient = new WeakMap<QueryClient, MessageQueue>();

const getQueue = (queryClient: QueryClient, services: Services, userId: string, orgId: string) => {
  const existingQueue = queuesByClient.get(queryClient);
  if (existingQueue) return existingQueue;
  const onSent = createChatCache(queryClient, orgId).addMessage;
  const queue = createMessageQueue({ ...services, userId, orgId, onSent });
  queuesByClient.set(queryClient, queue);
  return queue;
};

export const useMessageQueue = () => {
  const { userId, orgId } = useMembership();
  return getQueue(useQueryClient(), useServices(), userId, orgId);
};

/** The unsent messages that match `predicate`, in send order. */
export const useQueuedMessages = (predicate: (message: QueuedMessage) => boolean) =>
  useStore(
    useMessageQueue().store,
    useShallow(messages => messages.filter(predicate))
  );
