import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useSocketEvent } from '@/hooks/app/useSocketEvent';

/** Each change that another person makes to a task or a request notifies the people involved. */
export const useRefreshOnNotification = (queryKey: QueryKey) => {
  const queryClient = useQueryClient();
  useSocketEvent('notification:new', () => void queryClient.invalidateQueries({ queryKey }));
};
