import { PERSISTED, POLLED, useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getAccountOptions,
  getOwnProfileOptions,
  previewAccountDeletionOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useAccountQuery = (isEnabled = true) =>
  useApiQuery({ ...getAccountOptions(), ...PERSISTED, enabled: isEnabled });

/** Has no data while the membership waits for approval. */
export const useOwnProfileQuery = () => {
  const { orgId, organisation } = useMembership();
  return useApiQuery({
    ...getOwnProfileOptions({ path: { orgId } }),
    ...PERSISTED,
    ...(organisation.role === 'admin' && POLLED),
    enabled: organisation.status === 'active',
  });
};

/** Refetched on each visit, because other admins change the result. */
export const useAccountDeletionPreviewQuery = () =>
  useApiQuery({ ...previewAccountDeletionOptions(), staleTime: 0 });
