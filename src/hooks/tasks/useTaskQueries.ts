import { PERSISTED, POLLED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useRefreshOnNotification } from '@/hooks/notifications/useRefreshOnNotification';
import {
  getTaskOptions,
  listTasksInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { TaskPriority, TaskScope, TaskStatus } from '@/services/api/generated/types.gen';

export interface TaskFilter {
  scope: TaskScope;
  status?: TaskStatus;
  priority?: TaskPriority;
}

export const useTaskListQuery = (filter: TaskFilter, search?: string) => {
  const { orgId } = useMembership();
  const options = listTasksInfiniteOptions({
    path: { orgId },
    query: search ? { ...filter, search } : filter,
  });
  useRefreshOnNotification(options.queryKey);
  return usePagedQuery({ ...options, ...(!search && PERSISTED) });
};

export const useTaskQuery = (taskId: string) => {
  const options = getTaskOptions({ path: { orgId: useMembership().orgId, taskId } });
  useRefreshOnNotification(options.queryKey);
  return useApiQuery({ ...options, ...PERSISTED, ...POLLED, staleTime: 0 });
};
