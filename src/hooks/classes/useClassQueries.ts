import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getAnnouncementOptions,
  getClassOptions,
  getClassRosterOptions,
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

const useClassPath = (classId: string) => ({ path: { orgId: useMembership().orgId, classId } });

export const useClassListQuery = ({ archived = false } = {}) => {
  const { orgId } = useMembership();
  const options = listClassesInfiniteOptions({ path: { orgId }, query: { archived } });
  return usePagedQuery({ ...options, ...PERSISTED });
};

export const useClassQuery = (classId: string) =>
  useApiQuery({ ...getClassOptions(useClassPath(classId)), ...PERSISTED });

export const useClassRosterQuery = (classId: string) =>
  useApiQuery({ ...getClassRosterOptions(useClassPath(classId)), ...PERSISTED });

export const useClassStreamQuery = (classId: string) =>
  usePagedQuery({ ...listClassStreamInfiniteOptions(useClassPath(classId)), ...PERSISTED });

export const useClassworkQuery = (classId: string) =>
  usePagedQuery({ ...listClassworkInfiniteOptions(useClassPath(classId)), ...PERSISTED });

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
  return usePagedQuery(
    listAnnouncementCommentsInfiniteOptions({
      path: { orgId, announcementId },
      query: { limit: COMMENT_PAGE_SIZE },
    })
  );
};
