import { PERSISTED, useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { getHomeOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export const useHomeQuery = () => {
  const { orgId, organisation } = useMembership();
  return useApiQuery({
    ...getHomeOptions({ path: { orgId } }),
    ...PERSISTED,
    enabled: organisation.status === 'active',
  });
};
