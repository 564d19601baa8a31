import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';

import type { NotificationTarget } from '@/adapters/notifications';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import {
  getHomeQueryKey,
  listNotificationsInfiniteQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { openPath } from '@/store/pendingLink';
import { useSessionStore } from '@/store/session';

import type { ReminderIdentity } from './useDueReminders';

const openTarget = ({ orgId, path }: NotificationTarget) => {
  if (!useSessionStore.getState().organisations.some(({ id }) => id === orgId)) return;
  useSessionStore.setState({ orgId });
  openPath(path);
};

/** Shows pushes, follows taps on them, and keeps the inbox and its badge current. */
export const useIncomingNotifications = (wasScheduled: (reminder: ReminderIdentity) => boolean) => {
  const { notifier, crashReporter } = useAdapters();
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContainerRefContext);

  /** Whether the user is looking at the record that `path` names, such as an open conversation. */
  const isOnScreen = (path: string) => {
    const params = Object.values(navigation?.getCurrentRoute()?.params ?? {});
    return AppState.currentState === 'active' && params.includes(path.split('/').pop());
  };

  useEffect(() => notifier.subscribeToTaps(openTarget), [notifier]);

  useSocketEvent('push', ({ remindAt, ...notification }) => {
    const { path } = notification;
    const isDuplicate = !!remindAt && wasScheduled({ path, showAt: Date.parse(remindAt) });
    if (isDuplicate || isOnScreen(path)) return;
    notifier.present(notification).catch(crashReporter.recordError);
  });

  useSocketEvent('notification:new', () => {
    // A tap on the notification must not open a cached copy from before the change.
    void queryClient.invalidateQueries({ refetchType: 'none' });
    const request = { path: { orgId } };
    void queryClient.invalidateQueries({ queryKey: getHomeQueryKey(request) });
    void queryClient.invalidateQueries({ queryKey: listNotificationsInfiniteQueryKey(request) });
  });
};
