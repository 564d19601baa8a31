import { useQueryClient } from '@tanstack/react-query';

import { useMembership } from '@/hooks/app/useMembership';
import { listHomeroomAssessmentsQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';

import type { RoomTerm } from './useReportQueries';

/** Await the result before leaving a form, so that the next form never starts from old ratings. */
export const useRefreshAssessments = ({ termId, homeroomId }: RoomTerm) => {
  const queryClient = useQueryClient();
  const { orgId } = useMembership();

  return function refreshAssessments() {
    const queryKey = listHomeroomAssessmentsQueryKey({ path: { orgId, termId, homeroomId } });
    return queryClient.refetchQueries({ queryKey });
  };
};
