import { useQuery } from '@tanstack/react-query';

import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { COMMENT_PAGE_SIZE } from '@/hooks/classes/useClassQueries';
import { useRefreshOnNotification } from '@/hooks/notifications/useRefreshOnNotification';
import {
  getAssignmentOptions,
  getGradingQueueQueryKey,
  getStudentSubmissionOptions,
  listPrivateCommentsInfiniteOptions,
  listReusableAssignmentsInfiniteOptions,
  listSavedCommentsOptions,
  listSubmissionsInfiniteOptions,
  listToDoItemsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { getGradingQueue } from '@/services/api/generated/sdk.gen';
import type { ToDoSection, TrackingFilter } from '@/services/api/generated/types.gen';

const TRACKING_PAGE_SIZE = 50;
const TRACKING_INTERVAL_MS = 20_000;

export const useAssignmentQuery = (assignmentId: string) => {
  const { orgId } = useMembership();
  const options = getAssignmentOptions({ path: { orgId, assignmentId } });
  useRefreshOnNotification(options.queryKey);
  return useApiQuery({
    ...options,
    ...PERSISTED,
    // Only a teacher gets `progress`, and is not notified of each submission.
    refetchInterval: ({ state }) => !!state.data?.progress && TRACKING_INTERVAL_MS,
  });
};

export const useReusableAssignmentsQuery = () => {
  const { orgId } = useMembership();
  return usePagedQuery(listReusableAssignmentsInfiniteOptions({ path: { orgId } }));
};

export const useTrackingQuery = (assignmentId: string, filter: TrackingFilter) => {
  const { orgId, hasPermission } = useMembership();
  const options = listSubmissionsInfiniteOptions({
    path: { orgId, assignmentId },
    query: { filter, limit: TRACKING_PAGE_SIZE },
  });
  return usePagedQuery({
    ...options,
    enabled: hasPermission('teach'),
    refetchInterval: TRACKING_INTERVAL_MS,
    ...(filter === 'all' && PERSISTED),
  });
};

/**
 * Fetched once for each visit, so that the queue keeps its order while it is being graded.
 * It brings the first submission, which it hands to `useStudentSubmissionQuery`.
 */
export const useGradingQueueQuery = (
  assignmentId: string,
  query: { filter: TrackingFilter; studentId?: string }
) => {
  const { orgId } = useMembership();
  const request = { path: { orgId, assignmentId }, query };

  return useQuery({
    queryKey: getGradingQueueQueryKey(request),
    queryFn: async ({ client, signal }) => {
      const { data } = await getGradingQueue({ ...request, signal, throwOnError: true });
      if (data.firstSubmission) {
        const path = { ...request.path, studentId: data.firstSubmission.student.id };
        client.setQueryData(getStudentSubmissionOptions({ path }).queryKey, data.firstSubmission);
      }
      return data;
    },
    staleTime: 'static',
    gcTime: 0,
  });
};

export const useStudentSubmissionQuery = (assignmentId: string, studentId: string) => {
  const { orgId } = useMembership();
  return useApiQuery(getStudentSubmissionOptions({ path: { orgId, assignmentId, studentId } }));
};

export const usePrivateCommentsQuery = (assignmentId: string, studentId: string) => {
  const { orgId } = useMembership();
  const options = listPrivateCommentsInfiniteOptions({
    path: { orgId, assignmentId, studentId },
    query: { limit: COMMENT_PAGE_SIZE },
  });
  return usePagedQuery({ ...options, staleTime: 0 });
};

export const useSavedCommentsQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery(listSavedCommentsOptions({ path: { orgId } }));
};

/** Without `section`, lists all outstanding work. */
export const useToDoQuery = (section?: ToDoSection) => {
  const { orgId } = useMembership();
  const query = { sections: section ? [section] : [] };
  const options = listToDoItemsInfiniteOptions({ path: { orgId }, query });
  useRefreshOnNotification(options.queryKey);
  return usePagedQuery({ ...options, ...PERSISTED });
};
