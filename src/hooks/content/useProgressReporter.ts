import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';

import { getLessonQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import type { LessonDetail } from '@/services/api/generated/types.gen';
import {
  queueProgress,
  sendPendingProgress,
  type StudyPosition,
} from '@/services/lessonProgressQueue';

import { useMemberScope } from './useMemberScope';

const SAVE_INTERVAL_MS = 10_000;

/** Saves the resume point now and then, and whenever the user leaves the lesson or the app. */
export const useProgressReporter = ({ id: itemId, allowedActions }: LessonDetail) => {
  const scope = useMemberScope();
  const queryClient = useQueryClient();
  const unsavedFraction = useRef<number>(null);
  const savedAt = useRef(0);
  const isTracked = allowedActions.includes('trackProgress');

  const savePosition = useCallback(
    async (position: StudyPosition, refetchType: 'active' | 'none') => {
      if (!isTracked) return;
      unsavedFraction.current = null;
      savedAt.current = Date.now();
      queryClient.setQueryData<LessonDetail>(
        getLessonQueryKey({ path: { orgId: scope.orgId, itemId } }),
        lesson =>
          lesson && {
            ...lesson,
            progressFraction: position.fraction,
            isFinished: lesson.isFinished || position.isFinished,
          }
      );
      await queueProgress(scope, itemId, position);
      await sendPendingProgress(scope);
      await queryClient.invalidateQueries({ refetchType });
    },
    [isTracked, itemId, queryClient, scope]
  );

  useFocusEffect(
    useCallback(() => {
      const flushPosition = () => {
        const fraction = unsavedFraction.current;
        if (fraction !== null) void savePosition({ fraction, isFinished: false }, 'active');
      };
      const subscription = AppState.addEventListener('change', flushPosition);
      return () => {
        subscription.remove();
        flushPosition();
      };
    }, [savePosition])
  );

  return {
    reportPosition: (fraction: number) => {
      unsavedFraction.current = fraction;
      if (Date.now() - savedAt.current >= SAVE_INTERVAL_MS) {
        void savePosition({ fraction, isFinished: false }, 'none');
      }
    },
    reportFinish: () => void savePosition({ fraction: 1, isFinished: true }, 'active'),
  };
};

export type ProgressReporter = ReturnType<typeof useProgressReporter>;
