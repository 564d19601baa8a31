import { useEffect } from 'react';

import { PERSISTED, POLLED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useRefreshOnNotification } from '@/hooks/notifications/useRefreshOnNotification';
import {
  getAnnouncementOptions,
  getClassOptions,
  getClassRosterInfiniteOptions,
  getRollCallOptions,
  listAnnouncementCommentsInfiniteOptions,
  listClassesInfiniteOptions,
  listClassResourcesOptions,
  listClassStreamInfiniteOptions,
  listClassUnitsOptions,
  listClassworkInfiniteOptions,
  listRollCallsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const COMMENT_PAGE_SIZE = 100;
const ROSTER_PAGE_SIZE = 100;

const useClassPath = (classId: string) => ({ path: { orgId: useMembership().orgId, classId } });

/** A student is notified of what concerns them, so only teachers poll. */
const useClassQueryOptions = () => ({
  ...PERSISTED,
  ...(useMembership().hasPermission('teach') && POLLED),
});

export const useClassListQuery = ({ archived = false } = {}) => {
  const { orgId } = useMembership();
  const options = listClassesInfiniteOptions({ path: { orgId }, query: { archived } });
  return usePagedQuery({ ...options, ...PERSISTED });
};

export const useClassQuery = (classId: string) =>
  useApiQuery({ ...getClassOptions(useClassPath(classId)), ...useClassQueryOptions() });

/** `items` are the students, in roll order. */
export const useClassRosterQuery = (classId: string) => {
  const request = { ...useClassPath(classId), query: { limit: ROSTER_PAGE_SIZE } };
  const query = usePagedQuery({
    ...getClassRosterInfiniteOptions(request),
    ...useClassQueryOptions(),
  });
  return { ...query, teachers: query.data?.pages[0]?.teachers ?? [] };
};

/** Fetches every page. `data` is the students, once they have all arrived. */
export const useWholeRosterQuery = (classId: string) => {
  const query = useClassRosterQuery(classId);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [fetchNextPage, hasNextPage, isError, isFetching]);

  return { ...query, data: query.data && !hasNextPage ? query.items : undefined };
};

export const useClassStreamQuery = (classId: string) => {
  const options = listClassStreamInfiniteOptions(useClassPath(classId));
  useRefreshOnNotification(options.queryKey);
  return usePagedQuery({ ...options, ...useClassQueryOptions() });
};

export const useClassworkQuery = (classId: string) => {
  const query = { isTeacher: useMembership().organisation.role === 'teacher' };
  const options = listClassworkInfiniteOptions({ ...useClassPath(classId), query });
  useRefreshOnNotification(options.queryKey);
  return usePagedQuery({ ...options, ...useClassQueryOptions() });
};

export const useClassUnitsQuery = (classId: string) =>
  useApiQuery(listClassUnitsOptions(useClassPath(classId)));

export const useClassResourcesQuery = (classId: string) =>
  useApiQuery({ ...listClassResourcesOptions(useClassPath(classId)), ...PERSISTED });

export const useRollCallListQuery = (classId: string) =>
  usePagedQuery({ ...listRollCallsInfiniteOptions(useClassPath(classId)), ...PERSISTED });

export const useRollCallQuery = (classId: string, rollCallId: string) => {
  const { orgId } = useMembership();
  return useApiQuery(getRollCallOptions({ path: { orgId, classId, rollCallId } }));
};

export const useAnnouncementQuery = (announcementId: string) => {
  const { orgId } = useMembership();
  const options = getAnnouncementOptions({ path: { orgId, announcementId } });
  return useApiQuery({ ...options, ...PERSISTED });
};

export const useAnnouncementCommentsQuery = (announcementId: string) => {
  const { orgId } = useMembership();
  const options = listAnnouncementCommentsInfiniteOptions({
    path: { orgId, announcementId },
    query: { limit: COMMENT_PAGE_SIZE },
  });
  useRefreshOnNotification(options.queryKey);
  return usePagedQuery(options);
};
