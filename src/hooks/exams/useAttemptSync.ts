import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Adapters } from '@/adapters';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import { restoreAttempts, updateAttempt } from '@/services/exams/attemptStorage';
import { endAttempt, syncAttempt } from '@/services/exams/attemptSync';
import { listUnsettledAttempts, useExamAttemptStore } from '@/store/examAttempts';
import { openPath, usePendingLink } from '@/store/pendingLink';
import { anchorClock, getRemainingSeconds, getServerTime, resumeClock } from '@/utils/examClock';

const CHECKPOINT_INTERVAL_MS = 5_000;

const syncAttempts = (adapters: Adapters) =>
  listUnsettledAttempts().forEach(({ id }) => void syncAttempt(adapters, id));

/** Stores each clock for a restart, submits what has timed out, and retries what failed. */
const runCheckpoint = (adapters: Adapters, isOnline: boolean) => {
  // A timer can fire after a sleep and before `resumeAttempts`, which needs the old wall time.
  if (AppState.currentState === 'background') return;
  for (const { id, clock, deadlineMs, ending, hasSyncFailed } of listUnsettledAttempts()) {
    void updateAttempt(id, () => ({ clock: anchorClock(getServerTime(clock)) }));
    const hasTimedOut = !ending && getRemainingSeconds(clock, deadlineMs) === 0;
    if (hasTimedOut) void endAttempt(adapters, id, 'timeout');
    else if (hasSyncFailed && isOnline) void syncAttempt(adapters, id);
  }
};

const resumeAttempts = (adapters: Adapters) => {
  for (const { id, clock } of listUnsettledAttempts()) {
    void updateAttempt(id, () => ({ clock: resumeClock(clock) }));
  }
  syncAttempts(adapters);
};

const reopenRunningAttempt = () => {
  const running = listUnsettledAttempts().find(
    ({ ending, clock, deadlineMs }) => !ending && getRemainingSeconds(clock, deadlineMs) > 0
  );
  if (running && !usePendingLink.getState().path) openPath(`exam-attempts/${running.id}`);
};

/** Keeps the device's attempts timed and sent, whether or not the exam screen is open. */
export const useAttemptSync = () => {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { userId, orgId } = useMembership();
  const settledCount = useExamAttemptStore(
    attempts => Object.values(attempts).filter(attempt => attempt.isSettled).length
  );

  useEffect(() => {
    void restoreAttempts({ userId, orgId }).then(() => {
      reopenRunningAttempt();
      syncAttempts(adapters);
    });
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') resumeAttempts(adapters);
    });
    return () => {
      subscription.remove();
      useExamAttemptStore.setState({}, true);
    };
  }, [adapters, orgId, userId]);

  useEffect(() => {
    if (isOnline) syncAttempts(adapters);
    const timer = setInterval(() => runCheckpoint(adapters, isOnline), CHECKPOINT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [adapters, isOnline]);

  useEffect(() => {
    if (settledCount > 0) void queryClient.invalidateQueries();
  }, [queryClient, settledCount]);

  useSocketEvent('exam:deadline', ({ attemptId }) => void syncAttempt(adapters, attemptId));
  useSocketEvent('connect', () => syncAttempts(adapters));
};
