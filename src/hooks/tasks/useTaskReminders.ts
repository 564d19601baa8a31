import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PERSISTED } from '@/hooks/api/useApiQuery';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useIsForeground } from '@/hooks/checkIn/useIsForeground';
import { listTasksInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { PageTaskSummary } from '@/services/api/generated/types.gen';

const getOwnTaskListOptions = (orgId: string) => ({
  ...listTasksInfiniteOptions({ path: { orgId }, query: { scope: 'mine' } }),
  ...PERSISTED,
  initialPageParam: { path: { orgId } },
  getNextPageParam: (page: PageTaskSummary) => page.nextCursor,
});

/**
 * Reminders of the user's unsubmitted tasks, for the phone to show while the app is closed.
 * It refreshes the task list on entering and leaving the app, which also keeps it for offline use.
 */
export const useTaskReminders = () => {
  const { t } = useTranslation('tasks');
  const { orgId } = useMembership();
  const { formatTime } = useDateFormatter();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  // Disabled, so that the invalidation after every write in the app does not refetch it.
  const { data } = useInfiniteQuery({ ...getOwnTaskListOptions(orgId), enabled: false });
  const firstPage = data?.pages[0] as PageTaskSummary | undefined;

  useEffect(() => {
    void queryClient.prefetchInfiniteQuery(getOwnTaskListOptions(orgId));
  }, [isForeground, orgId, queryClient]);

  return useMemo(
    () =>
      (firstPage?.items ?? []).flatMap(({ id, title, dueAt, remindAt }) =>
        dueAt && remindAt
          ? {
              orgId,
              path: `tasks/${id}`,
              title: t('dueReminder', { time: formatTime(dueAt) }),
              body: title,
              showAt: Date.parse(remindAt),
            }
          : []
      ),
    [firstPage, formatTime, orgId, t]
  );
};
