import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import {
  getConversationOptions,
  getUnreadChatsOptions,
  listChatContactRolesOptions,
  listChatMessagesInfiniteOptions,
  listConversationsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ListChatMessagesData } from '@/services/api/generated/types.gen';
import { createChatCache, getHistoryOptions, HISTORY_PAGE_SIZE } from '@/services/chat/chatCache';

export const useChatCache = () => {
  const queryClient = useQueryClient();
  const { orgId } = useMembership();
  return useMemo(() => createChatCache(queryClient, orgId), [orgId, queryClient]);
};

export const useConversationListQuery = (typedSearch: string) => {
  const { orgId } = useMembership();
  const search = useSettledValue(typedSearch.trim());
  return usePagedQuery({
    ...listConversationsInfiniteOptions({ path: { orgId }, query: { search } }),
    ...(!search && PERSISTED),
    placeholderData: keepPreviousData,
  });
};

/** Undefined means every role. Only students are restricted, by their school's settings. */
export const useContactRoles = () => {
  const { orgId, organisation } = useMembership();
  const options = listChatContactRolesOptions({ path: { orgId } });
  return useApiQuery({ ...options, ...PERSISTED, enabled: organisation.role === 'student' }).data;
};

export const useUnreadChatsQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getUnreadChatsOptions({ path: { orgId } }), ...PERSISTED });
};

export const useConversationQuery = (conversationId: string) => {
  const { orgId } = useMembership();
  const cache = useChatCache();
  const placeholder = useMemo(
    () => cache.buildPlaceholderDetail(conversationId),
    [cache, conversationId]
  );
  const options = getConversationOptions({ path: { orgId, conversationId } });
  const query = useApiQuery({ ...options, ...PERSISTED, staleTime: 0 });
  // Not `placeholderData`, which a failed fetch drops: the composer must work without the server.
  return { ...query, data: query.data ?? placeholder };
};

/** The conversation's messages, newest first, which socket events keep current. */
export const useHistoryQuery = (conversationId: string) => {
  const { orgId } = useMembership();
  const cache = useChatCache();
  useEffect(() => () => void cache.trimHistory(conversationId), [cache, conversationId]);
  return usePagedQuery({ ...getHistoryOptions(orgId, conversationId), ...PERSISTED, staleTime: 0 });
};

export const useFilteredMessagesQuery = (
  conversationId: string,
  filter: ListChatMessagesData['query'],
  { isEnabled = true } = {}
) => {
  const { orgId } = useMembership();
  const query = { ...filter, limit: HISTORY_PAGE_SIZE };
  return usePagedQuery({
    ...listChatMessagesInfiniteOptions({ path: { orgId, conversationId }, query }),
    enabled: isEnabled,
    staleTime: 0,
  });
};
