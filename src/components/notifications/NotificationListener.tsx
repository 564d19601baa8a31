import { useDeviceRegistration } from '@/hooks/notifications/useDeviceRegistration';
import { useDueReminders } from '@/hooks/notifications/useDueReminders';
import { useIncomingNotifications } from '@/hooks/notifications/useIncomingNotifications';

export const NotificationListener = () => {
  useDeviceRegistration();
  const wasScheduled = useDueReminders();
  useIncomingNotifications(wasScheduled);
  return null;
};
