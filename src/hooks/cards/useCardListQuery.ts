import { PERSISTED, useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { listCardsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Every card with its items, so that each one also opens offline. */
export const useCardListQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...listCardsOptions({ path: { orgId } }), ...PERSISTED });
};
