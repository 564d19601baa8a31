import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getAssignmentOptions,
  listAssignmentsInfiniteOptions,
  listSubmissionsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useAssignmentListQuery = (classId: string) => {
  const { orgId } = useMembership();
  const options = listAssignmentsInfiniteOptions({ path: { orgId, classId } });
  return usePagedQuery({ ...options, ...PERSISTED });
};

export const useAssignmentQuery = (assignmentId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getAssignmentOptions({ path: { orgId, assignmentId } }), ...PERSISTED });
};

export const useSubmissionListQuery = (assignmentId: string) => {
  const { orgId } = useMembership();
  return useApiQuery(listSubmissionsOptions({ path: { orgId, assignmentId } }));
};
