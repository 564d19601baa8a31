import { NotificationListener } from '@/components/notifications/NotificationListener';
import type { DomainNavigation } from '@/navigation/definitions';
import type { NotificationRouteParams } from '@/routes/notifications';
import { NotificationInboxScreen } from '@/screens/notifications/NotificationInboxScreen';
import { NotificationSettingsScreen } from '@/screens/notifications/NotificationSettingsScreen';

export const notificationNavigation: DomainNavigation<NotificationRouteParams> = {
  screens: {
    NotificationInbox: { getComponent: () => NotificationInboxScreen, path: 'notifications' },
    NotificationSettings: {
      getComponent: () => NotificationSettingsScreen,
      path: 'notifications/settings',
    },
  },
  Overlay: NotificationListener,
};
