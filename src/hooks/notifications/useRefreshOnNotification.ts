import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useSocketEvent } from '@/hooks/app/useSocketEvent';

/** Refetches `queryKey` on each notification, for data whose changes notify the people involved. */
export const useRefreshOnNotification = (queryKey: QueryKey) => {
  const queryClient = useQueryClient();
  useSocketEvent('notification:new', () => void queryClient.invalidateQueries({ queryKey }));
};
