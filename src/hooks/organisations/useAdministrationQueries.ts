import { keepPreviousData } from '@tanstack/react-query';

import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useSettledValue } from '@/hooks/app/useSettledValue';
import {
  getDirectoryEntryOptions,
  getOrganisationSettingsOptions,
  listDirectoryInfiniteOptions,
  listStaffInvitationsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { Role } from '@/services/api/generated/types.gen';

export interface DirectoryFilter {
  search: string;
  role?: Role;
  homeroomId?: string;
  isFormer?: boolean;
}

export const useDirectoryQuery = ({ search, role, homeroomId, isFormer }: DirectoryFilter) => {
  const { orgId } = useMembership();
  const query = { search: useSettledValue(search), role, homeroomId, isFormer, limit: 50 };
  const isFiltered = !!(query.search || role || homeroomId || isFormer);
  return usePagedQuery({
    ...listDirectoryInfiniteOptions({ path: { orgId }, query }),
    ...(!isFiltered && PERSISTED),
    placeholderData: keepPreviousData,
  });
};

export const useDirectoryEntryQuery = (userId: string) => {
  const { orgId } = useMembership();
  return useApiQuery(getDirectoryEntryOptions({ path: { orgId, userId } }));
};

export const useOrganisationSettingsQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getOrganisationSettingsOptions({ path: { orgId } }), ...PERSISTED });
};

export const useStaffInvitationListQuery = () => {
  const { orgId } = useMembership();
  return usePagedQuery(listStaffInvitationsInfiniteOptions({ path: { orgId } }));
};
