import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useMemberScope } from '@/hooks/content/useMemberScope';
import { cancelAllDownloads } from '@/services/lessonDownloads';
import { sendPendingProgress } from '@/services/lessonProgressQueue';

/** Sends the progress that was made offline, and stops downloads when the session ends. */
export const LessonSync = () => {
  const scope = useMemberScope();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    void sendPendingProgress(scope).then(sentCount => {
      if (sentCount > 0) void queryClient.invalidateQueries();
    });
  }, [isOnline, queryClient, scope]);
  useEffect(() => cancelAllDownloads, []);

  return null;
};
