import { useQueryClient } from '@tanstack/react-query';

import { useMembership } from '@/hooks/app/useMembership';
import { getGradebookQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';

/** Await the result before leaving a form, so that the next screen never starts from old scores. */
export const useRefreshGradebook = (classId: string) => {
  const queryClient = useQueryClient();
  const { orgId } = useMembership();

  return function refreshGradebook() {
    const queryKey = getGradebookQueryKey({ path: { orgId, classId } });
    return queryClient.refetchQueries({ queryKey });
  };
};
