import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getClassOptions,
  getClassRosterOptions,
  listClassesInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useClassListQuery = () => {
  const { orgId } = useMembership();
  return usePagedQuery({ ...listClassesInfiniteOptions({ path: { orgId } }), ...PERSISTED });
};

export const useClassQuery = (classId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getClassOptions({ path: { orgId, classId } }), ...PERSISTED });
};

export const useClassRosterQuery = (classId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getClassRosterOptions({ path: { orgId, classId } }), ...PERSISTED });
};
