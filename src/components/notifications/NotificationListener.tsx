import { useDeviceRegistration } from '@/hooks/notifications/useDeviceRegistration';
import { useDueReminders } from '@/hooks/notifications/useDueReminders';
import { useIncomingNotifications } from '@/hooks/notifications/useIncomingNotifications';

export const NotificationListener = () => {
  useDeviceRegistration();
  useIncomingNotifications();
  useDueReminders();
  return null;
};
