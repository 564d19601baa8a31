import { keepPreviousData } from '@tanstack/react-query';

import { PERSISTED, useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getCheckInRulesOptions,
  getCheckInSessionOptions,
  getCheckInStateOptions,
  getCheckInWeekOptions,
  getWorkHoursOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { WorkHoursPeriod } from '@/services/api/generated/types.gen';

const LIVE_REFRESH_INTERVAL_MS = 60_000;

export const getStateQueryOptions = (orgId: string) => ({
  ...getCheckInStateOptions({ path: { orgId } }),
  ...PERSISTED,
  staleTime: 0,
});

export const useCheckInStateQuery = () =>
  useApiQuery({
    ...getStateQueryOptions(useMembership().orgId),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  });

export const useCheckInRulesQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getCheckInRulesOptions({ path: { orgId } }), ...PERSISTED });
};

/** The defaults are the current week and the current user. */
export const useCheckInWeekQuery = (query: { day?: string; userId?: string } = {}) => {
  const { orgId } = useMembership();
  return useApiQuery({
    ...getCheckInWeekOptions({ path: { orgId }, query }),
    ...PERSISTED,
    ...(!query.day && { refetchInterval: LIVE_REFRESH_INTERVAL_MS }),
    placeholderData: keepPreviousData,
  });
};

export const useCheckInSessionQuery = (sessionId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getCheckInSessionOptions({ path: { orgId, sessionId } }), staleTime: 0 });
};

export const useWorkHoursQuery = (query: { period: WorkHoursPeriod; day?: string }) => {
  const { orgId } = useMembership();
  const isCurrentWeek = query.period === 'week' && !query.day;
  return useApiQuery({
    ...getWorkHoursOptions({ path: { orgId }, query }),
    ...(isCurrentWeek && { ...PERSISTED, refetchInterval: LIVE_REFRESH_INTERVAL_MS }),
    placeholderData: keepPreviousData,
  });
};
