import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMembership } from '@/hooks/app/useMembership';
import { markConversationRead } from '@/services/api/generated/sdk.gen';
import type { ConversationDetail } from '@/services/api/generated/types.gen';
import { ignoreFailure } from '@/services/session';

import { useIsAppActive, useIsSocketConnected } from './useConnectionState';

/** Marks the conversation as read up to `sequence` while it is on screen. */
export const useReadMarker = (conversation: ConversationDetail, sequence: number) => {
  const { orgId, userId } = useMembership();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isConnected = useIsSocketConnected();
  const conversationId = conversation.id;
  const readSequence = conversation.members.find(({ id }) => id === userId)?.readSequence ?? 0;
  const shouldMark = isFocused && isAppActive && isConnected && sequence > readSequence;

  useEffect(() => {
    if (!shouldMark) return;
    markConversationRead({ path: { orgId, conversationId }, body: { sequence } }).catch(
      ignoreFailure
    );
  }, [conversationId, orgId, sequence, shouldMark]);
};
