import { PERSISTED, useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  listHomeroomsOptions,
  listTermsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useHomeroomListQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...listHomeroomsOptions({ path: { orgId } }), ...PERSISTED });
};

export const useTermListQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...listTermsOptions({ path: { orgId } }), ...PERSISTED });
};
