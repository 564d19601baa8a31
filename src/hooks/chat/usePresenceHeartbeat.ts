import { useEffect } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import { ignoreFailure } from '@/services/session';
import { listUnsettledAttempts, useExamAttemptStore } from '@/store/examAttempts';
import { setOnlineIds, usePresenceStore } from '@/store/presence';

import { useIsAppActive, useIsSocketConnected } from './useConnectionState';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Reports the user as online while the app is in the foreground, and learns who else is. */
export const usePresenceHeartbeat = () => {
  const { realtime } = useServices();
  const isAppActive = useIsAppActive();
  const isConnected = useIsSocketConnected();
  // A student who is sitting an exam is not available, and the server has answers to save.
  const isInExam = useExamAttemptStore(attempts => listUnsettledAttempts(attempts).length > 0);

  useEffect(() => {
    if (!isAppActive || !isConnected || isInExam) return;
    const sendHeartbeat = (isArrival: boolean) =>
      realtime
        .sendEvent('presence', { isArrival })
        .then(({ userIds }) => setOnlineIds(userIds), ignoreFailure);
    void sendHeartbeat(true);
    const timer = setInterval(() => sendHeartbeat(false), HEARTBEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setOnlineIds([]);
    };
  }, [isAppActive, isConnected, isInExam, realtime]);

  useSocketEvent('presence', ({ userId }) =>
    setOnlineIds([...usePresenceStore.getState().onlineIds, userId])
  );
};
