import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import {
  getConversationQueryKey,
  getHomeQueryKey,
  getUnreadChatsQueryKey,
  listChatMessagesInfiniteOptions,
  listConversationsInfiniteQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type {
  ChatMessage,
  ConversationDetail,
  ConversationRead,
  ListChatMessagesResponse,
  ListConversationsResponse,
} from '@/services/api/generated/types.gen';
import { ignoreFailure } from '@/services/session';

export const HISTORY_PAGE_SIZE = 40;

const UNKNOWN_DETAILS = {
  externalId: '',
  ownerId: null,
  members: [],
  contactRefusal: null,
  allowedActions: [],
};

type History = InfiniteData<ListChatMessagesResponse>;

export const getHistoryOptions = (orgId: string, conversationId: string) =>
  listChatMessagesInfiniteOptions({
    path: { orgId, conversationId },
    query: { limit: HISTORY_PAGE_SIZE },
  });

const listMessages = (history: History) => history.pages.flatMap(page => page.items);

const insertMessage = (history: History, message: ChatMessage): History => {
  const [newestPage, ...olderPages] = history.pages;
  if (!newestPage || listMessages(history).some(({ id }) => id === message.id)) return history;
  const items = [message, ...newestPage.items].sort((a, b) => b.sequence - a.sequence);
  return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
};

const hasGap = (history: History) => {
  const messages = listMessages(history);
  const newestSequence = messages[0]?.sequence ?? 0;
  const isComplete = history.pages.at(-1)?.nextCursor === null;
  const oldestSequence = isComplete ? 1 : (messages.at(-1)?.sequence ?? 1);
  return messages.length !== newestSequence - oldestSequence + 1;
};

/** Applies the server's chat events to the query cache of one organisation. */
export const createChatCache = (queryClient: QueryClient, orgId: string) => {
  const getHistoryKey = (conversationId: string): QueryKey =>
    getHistoryOptions(orgId, conversationId).queryKey;

  const getDetailKey = (conversationId: string) =>
    getConversationQueryKey({ path: { orgId, conversationId } });

  /** A fetch that began before an event would overwrite what the event changed. */
  const waitForFetch = (queryKey: QueryKey) =>
    queryClient.getQueryCache().find({ queryKey })?.promise?.catch(ignoreFailure);

  const refreshQuery = async (queryKey: QueryKey) => {
    await waitForFetch(queryKey);
    await queryClient.invalidateQueries({ queryKey });
  };

  const updateHistory = (conversationId: string, update: (history: History) => History) =>
    queryClient.setQueryData<History>(
      getHistoryKey(conversationId),
      history => history && update(history)
    );

  return {
    /** Built from the chats list, so that a conversation opens at once, and offline. */
    buildPlaceholderDetail: (conversationId: string): ConversationDetail | undefined => {
      const summary = queryClient
        .getQueriesData<InfiniteData<ListConversationsResponse>>({
          queryKey: listConversationsInfiniteQueryKey({ path: { orgId } }),
        })
        .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
        .find(({ id }) => id === conversationId);
      return summary && { ...summary, ...UNKNOWN_DETAILS };
    },
    refreshHistory: (conversationId: string) => refreshQuery(getHistoryKey(conversationId)),
    refreshDetail: (conversationId: string) => refreshQuery(getDetailKey(conversationId)),
    /** The chats list and the unread counts. */
    refreshSummaries: () => {
      const options = { path: { orgId } };
      void refreshQuery(listConversationsInfiniteQueryKey(options));
      void refreshQuery(getUnreadChatsQueryKey(options));
      void refreshQuery(getHomeQueryKey(options));
    },
    /** Every history and detail, for the events that were missed while disconnected. */
    refreshConversations: () => {
      void refreshQuery([{ _id: 'listChatMessages' }]);
      void refreshQuery([{ _id: 'getConversation' }]);
    },
    /** Shows `message` at once, and fetches the history when messages before it are missing. */
    addMessage: async (message: ChatMessage) => {
      const queryKey = getHistoryKey(message.conversationId);
      const updateCache = () =>
        updateHistory(message.conversationId, history => insertMessage(history, message));
      updateCache();
      await waitForFetch(queryKey);
      const history = updateCache();
      if (history && hasGap(history)) await queryClient.invalidateQueries({ queryKey });
    },
    /** Drops the older pages, so that reopening the conversation fetches only one. */
    trimHistory: (conversationId: string) =>
      updateHistory(conversationId, ({ pages, pageParams }) => ({
        pages: pages.slice(0, 1),
        pageParams: pageParams.slice(0, 1),
      })),
    recordRead: async ({ conversationId, userId, sequence }: ConversationRead) => {
      const queryKey = getDetailKey(conversationId);
      await waitForFetch(queryKey);
      queryClient.setQueryData<ConversationDetail>(
        queryKey,
        detail =>
          detail && {
            ...detail,
            members: detail.members.map(member =>
              member.id === userId && member.readSequence < sequence
                ? { ...member, readSequence: sequence }
                : member
            ),
          }
      );
    },
  };
};
