import { useMemo } from 'react';

import { useMembership } from '@/hooks/app/useMembership';
import type { MemberScope } from '@/services/lessonDownloads';

export const useMemberScope = (): MemberScope => {
  const { userId, orgId } = useMembership();
  return useMemo(() => ({ userId, orgId }), [userId, orgId]);
};
