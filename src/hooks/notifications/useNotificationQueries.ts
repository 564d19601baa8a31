import { useQuery } from '@tanstack/react-query';

import { PERSISTED, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import {
  listNotificationsInfiniteOptions,
  listPushSettingsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useInboxQuery = () => {
  const { orgId } = useMembership();
  const options = listNotificationsInfiniteOptions({ path: { orgId } });
  return usePagedQuery({ ...options, ...PERSISTED, staleTime: 0 });
};

/** Also used above the screens, so it does not follow a screen's focus. */
export const usePushSettingsQuery = (isEnabled = true) => {
  const { orgId } = useMembership();
  return useQuery({
    ...listPushSettingsOptions({ path: { orgId } }),
    ...PERSISTED,
    enabled: isEnabled,
  });
};

/** Read again whenever the app returns to the foreground, such as from the phone's settings. */
export const useNotificationPermission = () => {
  const { notifier } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  const requestPermission = async () => {
    await notifier.requestPermission();
    await refetch();
  };

  return { permission, requestPermission };
};
