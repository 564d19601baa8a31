import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQueries } from '@tanstack/react-query';

import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useMembership } from '@/hooks/app/useMembership';
import { useRefreshOnNotification } from '@/hooks/notifications/useRefreshOnNotification';
import {
  getReportCardOptions,
  getReportDirectoryOptions,
  getReportMasteryOptions,
  getRoomOverviewOptions,
  listHomeroomAssessmentsOptions,
  listReportStudentsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export interface RoomTerm {
  termId: string;
  homeroomId: string;
}

export const useReportCardQuery = (studentId: string) => {
  const { orgId, userId } = useMembership();
  const options = getReportCardOptions({ path: { orgId, studentId } });
  useRefreshOnNotification(options.queryKey);
  return useApiQuery({
    ...options,
    // A notification can open the card moments after it was last fetched.
    staleTime: 0,
    // A teacher's hundreds of cards would crowd out the rest of the offline cache.
    ...(studentId === userId && PERSISTED),
  });
};

export const useMasteryQuery = (studentId: string) => {
  const { orgId, userId } = useMembership();
  return useApiQuery({
    ...getReportMasteryOptions({ path: { orgId, studentId } }),
    ...(studentId === userId && PERSISTED),
  });
};

export const useReportDirectoryQuery = (termId: string | undefined) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getReportDirectoryOptions({ path: { orgId }, query: { termId } }),
    ...PERSISTED,
  });
};

export const useReportStudentListQuery = (search: string) => {
  const { orgId } = useMembership();
  const isOnline = useIsOnline();
  return usePagedQuery({
    ...listReportStudentsInfiniteOptions({ path: { orgId }, query: { search } }),
    ...(!search && PERSISTED),
    // Offline, the previous list would stay as if it were the result of `search`.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
};

export const useRoomOverviewQuery = ({ termId, homeroomId }: RoomTerm) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getRoomOverviewOptions({ path: { orgId, termId, homeroomId } }),
    ...PERSISTED,
  });
};

/** One request for each room, so that none is large and each room's own screen opens at once. */
export const useRoomOverviewsQuery = (termId: string, homeroomIds: string[]) => {
  const { orgId } = useMembership();
  return useQueries({
    queries: homeroomIds.map(homeroomId =>
      getRoomOverviewOptions({ path: { orgId, termId, homeroomId } })
    ),
    subscribed: useIsFocused(),
    combine: queries => {
      const overviews = queries.flatMap(query => query.data ?? []);
      return {
        data: overviews.length === queries.length ? overviews : undefined,
        dataUpdatedAt: Math.min(...queries.map(query => query.dataUpdatedAt)),
        error: queries.find(query => query.error)?.error,
        isPaused: queries.some(query => query.isPaused),
        isFetching: queries.some(query => query.isFetching),
        refetch: () => Promise.all(queries.map(query => query.refetch())),
      };
    },
  });
};

export const useAssessmentListQuery = ({ termId, homeroomId }: RoomTerm) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...listHomeroomAssessmentsOptions({ path: { orgId, termId, homeroomId } }),
    ...PERSISTED,
  });
};
