import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getClassExamOptions,
  getExamAnalysisOptions,
  getExamProgressOptions,
  getExamResultOptions,
  getPastExamOptions,
  listExamPapersInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ClassExamDetail } from '@/services/api/generated/types.gen';

const MIN_INTERVAL_MS = 1_000;
const LIVE_INTERVAL_MS = 5_000;
const WAITING_INTERVAL_MS = 30_000;

/** Only the server's clock opens an exam, so a waiting phone asks again at that moment. */
const getExamRefetchDelay = (exam: ClassExamDetail | undefined) => {
  if (exam?.phase !== 'scheduled') return WAITING_INTERVAL_MS;
  const msUntilOpen = Date.parse(exam.opensAt) - Date.parse(exam.serverTime);
  return Math.min(Math.max(msUntilOpen, MIN_INTERVAL_MS), WAITING_INTERVAL_MS);
};

export const useClassExamQuery = (classExamId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getClassExamOptions({ path: { orgId, classExamId } }),
    ...PERSISTED,
    staleTime: 0,
    refetchInterval: ({ state }) => getExamRefetchDelay(state.data),
  });
};

export const usePastExamQuery = (itemId: string, isEnabled = true) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getPastExamOptions({ path: { orgId, itemId } }),
    ...PERSISTED,
    enabled: isEnabled,
  });
};

export const useExamResultQuery = (attemptId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getExamResultOptions({ path: { orgId, attemptId } }),
    staleTime: ({ state }) => (state.data?.report ? WAITING_INTERVAL_MS : 0),
    refetchInterval: ({ state }) => !state.data?.report && WAITING_INTERVAL_MS,
  });
};

export const useExamProgressQuery = (classExamId: string, isEnabled = true) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getExamProgressOptions({ path: { orgId, classExamId } }),
    staleTime: 0,
    refetchInterval: LIVE_INTERVAL_MS,
    enabled: isEnabled,
  });
};

export const useExamAnalysisQuery = (classExamId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getExamAnalysisOptions({ path: { orgId, classExamId } }), staleTime: 0 });
};

export const useExamPaperListQuery = () => {
  const { orgId } = useMembership();
  return usePagedQuery(listExamPapersInfiniteOptions({ path: { orgId } }));
};
