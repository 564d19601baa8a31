import { keepPreviousData } from '@tanstack/react-query';

import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getLevelOverviewOptions,
  getReportCardOptions,
  getReportDirectoryOptions,
  getReportMasteryOptions,
  getRoomOverviewOptions,
  listHomeroomAssessmentsOptions,
  listReportStudentsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { Level } from '@/services/api/generated/types.gen';

export interface RoomTerm {
  termId: string;
  homeroomId: string;
}

export const useReportCardQuery = (studentId: string) => {
  const { orgId, userId } = useMembership();
  return useApiQuery({
    ...getReportCardOptions({ path: { orgId, studentId } }),
    // A notification can open the card moments after it was last fetched.
    staleTime: 0,
    // A teacher's hundreds of cards would crowd out the rest of the offline cache.
    ...(studentId === userId && PERSISTED),
  });
};

export const useMasteryQuery = (studentId: string, termId: string | undefined) => {
  const { orgId } = useMembership();
  return useApiQuery(getReportMasteryOptions({ path: { orgId, studentId }, query: { termId } }));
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
  return usePagedQuery({
    ...listReportStudentsInfiniteOptions({ path: { orgId }, query: { search } }),
    ...(!search && PERSISTED),
    placeholderData: keepPreviousData,
  });
};

export const useRoomOverviewQuery = ({ termId, homeroomId }: RoomTerm) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getRoomOverviewOptions({ path: { orgId, termId, homeroomId } }),
    ...PERSISTED,
  });
};

export const useLevelOverviewQuery = (termId: string, level: Level) => {
  const { orgId } = useMembership();
  return useApiQuery(getLevelOverviewOptions({ path: { orgId, termId, level } }));
};

export const useAssessmentListQuery = ({ termId, homeroomId }: RoomTerm) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...listHomeroomAssessmentsOptions({ path: { orgId, termId, homeroomId } }),
    ...PERSISTED,
  });
};
