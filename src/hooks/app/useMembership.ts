import { createContext, useContext } from 'react';

import type { JoinedOrganisation, Permission } from '@/services/api/generated/types.gen';

export const MembershipContext = createContext<{
  userId: string;
  organisation: JoinedOrganisation;
} | null>(null);

/** The signed-in user and the open organisation. The screens remount when either changes. */
export const useMembership = () => {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error('useMembership requires an open organisation');
  const { userId, organisation } = membership;
  return {
    userId,
    organisation,
    orgId: organisation.id,
    hasPermission: (permission: Permission) => organisation.permissions.includes(permission),
  };
};
