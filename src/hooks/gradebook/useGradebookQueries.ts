import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getGradebookOptions,
  getRunningScoresOptions,
  listReportCorrectionsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useGradebookQuery = (classId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getGradebookOptions({ path: { orgId, classId } }), ...PERSISTED });
};

export const useRunningScoresQuery = (classId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getRunningScoresOptions({ path: { orgId, classId } }), ...PERSISTED });
};

export const useCorrectionListQuery = (classId: string) => {
  const { orgId } = useMembership();
  return usePagedQuery(listReportCorrectionsInfiniteOptions({ path: { orgId, classId } }));
};
