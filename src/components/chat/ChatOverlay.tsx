import { useEffect } from 'react';

import { useChatEvents } from '@/hooks/chat/useChatEvents';
import { useMessageQueue } from '@/hooks/chat/useMessageQueue';
import { usePresenceHeartbeat } from '@/hooks/chat/usePresenceHeartbeat';

/** Runs the message queue and follows chat events, whichever screen is open. */
export const ChatOverlay = () => {
  const queue = useMessageQueue();
  useEffect(() => queue.start(), [queue]);
  useChatEvents();
  usePresenceHeartbeat();
  return null;
};
