import { PERSISTED, useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getHomeroomOptions,
  listHomeroomsOptions,
  listTermsOptions,
  previewRolloverOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useHomeroomListQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...listHomeroomsOptions({ path: { orgId } }), ...PERSISTED });
};

export const useTermListQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...listTermsOptions({ path: { orgId } }), ...PERSISTED });
};

export const useHomeroomQuery = (homeroomId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getHomeroomOptions({ path: { orgId, homeroomId } }), ...PERSISTED });
};

export const useRolloverPreviewQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...previewRolloverOptions({ path: { orgId } }), staleTime: 0 });
};
