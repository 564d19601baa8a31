import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import type { MemberTyping } from '@/services/api/generated/types.gen';
import { ignoreFailure } from '@/services/session';

const TYPING_SIGNAL_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = 5_000;

/** Returns a function to call on each keystroke. It emits at most once per interval. */
export const useTypingSignal = (conversationId: string) => {
  const { realtime } = useServices();
  const lastSignalTime = useRef(0);

  return function signalTyping() {
    if (Math.abs(Date.now() - lastSignalTime.current) < TYPING_SIGNAL_INTERVAL_MS) return;
    lastSignalTime.current = Date.now();
    realtime.sendEvent('typing', { conversationId }).catch(ignoreFailure);
  };
};

/** The member who typed last, until they send or pause. */
export const useTypingMember = (conversationId: string) => {
  const [member, setMember] = useState<MemberTyping | null>(null);

  useSocketEvent('typing', event => {
    if (event.conversationId === conversationId) setMember(event);
  });
  useSocketEvent('message:new', ({ message }) => {
    if (message?.senderId === member?.userId) setMember(null);
  });
  useEffect(() => {
    if (!member) return;
    const timer = setTimeout(() => setMember(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [member]);

  return member;
};
